import { addDays, getSchoolDay, getTimeOfDay, getTimestamp } from './school-time';

const MEXICO_CITY = 'America/Mexico_City';

describe('getSchoolDay', () => {
  it.each(['2027-01-08T17:59:00-06:00', '2027-01-08T18:01:00-06:00'])('ignores UTC midnight at %s', (instant) => {
    expect(getSchoolDay(Date.parse(instant), MEXICO_CITY)).toBe('2027-01-08');
  });

  it('starts a day at local midnight', () => {
    expect(getSchoolDay(Date.parse('2027-01-09T00:00:00-06:00'), MEXICO_CITY)).toBe('2027-01-09');
  });
});

describe('getTimeOfDay', () => {
  it('formats the first hour as 00', () => {
    expect(getTimeOfDay(Date.parse('2027-01-09T00:05:00-06:00'), MEXICO_CITY)).toBe('00:05');
  });
});

describe('getTimestamp', () => {
  it('applies the offset of the time zone', () => {
    expect(getTimestamp('2027-01-08', '14:30', MEXICO_CITY)).toBe(Date.parse('2027-01-08T14:30:00-06:00'));
  });

  it('applies the new offset after a daylight saving transition', () => {
    expect(getTimestamp('2027-03-14', '04:00', 'America/New_York')).toBe(Date.parse('2027-03-14T04:00:00-04:00'));
  });
});

describe('with the h24 hour cycle of Hermes on Android', () => {
  // Formatters are cached by time zone, so no other test may use this one.
  const BOGOTA = 'America/Bogota';

  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }));
  });
  afterAll(() => jest.restoreAllMocks());

  it('formats the first hour as 00', () => {
    expect(getTimeOfDay(Date.parse('2027-01-09T00:05:00-05:00'), BOGOTA)).toBe('00:05');
  });

  it.each(['00:00', '05:30'])('returns the timestamp of %s', (timeOfDay) => {
    expect(getTimestamp('2027-01-09', timeOfDay, BOGOTA)).toBe(Date.parse(`2027-01-09T${timeOfDay}:00-05:00`));
  });
});

describe('addDays', () => {
  it('crosses a year boundary', () => {
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  });
});
