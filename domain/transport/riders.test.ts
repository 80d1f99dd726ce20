import { getBoardingState } from './riders';

const ENTRY = { type: 'entry' };
const buildRelease = (routeId) => ({ type: 'release', receiverRef: { routeId } });

describe('getBoardingState', () => {
  it.each([
    ['has no entry', 'notRiding', 'notArrived', []],
    ['is on campus', 'missing', 'onCampus', [ENTRY]],
    ['is in the carousel', 'missing', 'queued', [ENTRY]],
    ['boarded this route', 'boarded', 'released', [ENTRY, buildRelease('north')]],
    ['boarded another route', 'notRiding', 'released', [ENTRY, buildRelease('south')]],
    ['was collected', 'notRiding', 'released', [ENTRY, buildRelease(null)]],
    ['entered again after boarding', 'missing', 'onCampus', [buildRelease('north'), ENTRY]],
  ])('a student who %s is %s', (_, expected, state, transitions) => {
    expect(getBoardingState({ state, transitions }, 'north')).toBe(expected);
  });
});
