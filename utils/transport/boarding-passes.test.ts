import { createI18n } from '@/locales/create-i18n';
import { renderBoardingPasses } from './boarding-passes';

describe('renderBoardingPasses', () => {
  it('escapes the names of the student, the route, the stop and the school', () => {
    const name = '<b>A & B</b>';
    const boardingPass = { stopId: 'stop', code: 'BUS4N7RT', qrToken: 'token', validTo: 0 };

    const html = renderBoardingPasses([{ student: { name }, boardingPass }], {
      route: { name, stops: [{ id: 'stop', name, time: '16:00' }] },
      school: { name, timeZone: 'UTC' },
      i18n: createI18n('en'),
    });

    expect(html.match(/&lt;b&gt;A &amp; B/g)).toHaveLength(4);
  });
});
