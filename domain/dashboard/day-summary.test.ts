import { MINUTE_MS } from '@/domain/time/duration';
import { countHandoversByInterval, getTypicalWaitMinutes } from './day-summary';

function countAtMinute(handoverMinutes: number[], currentMinute: number) {
  return countHandoversByInterval(
    handoverMinutes.map((minute) => minute * MINUTE_MS),
    currentMinute * MINUTE_MS,
  );
}

describe('countHandoversByInterval', () => {
  it('starts at the interval of the first handover', () => {
    const counts = countAtMinute([601, 604, 610], 612).map(({ handoverCount }) => handoverCount);

    expect(counts.slice(0, 4)).toEqual([2, 0, 1, 0]);
  });

  it('ends at the current interval during a long dismissal', () => {
    expect(countAtMinute([600, 700], 711).at(-1)).toMatchObject({ startsAt: 710 * MINUTE_MS, isCurrent: true });
  });

  it('still shows the latest handovers hours later', () => {
    expect(countAtMinute([600, 700], 1000).at(-1)).toMatchObject({ handoverCount: 1, isCurrent: false });
  });
});

describe('getTypicalWaitMinutes', () => {
  const buildEntry = (status, waitMinutes: number) => ({ status, createdAt: 0, closedAt: waitMinutes * MINUTE_MS });

  it('is the median, so one long wait does not change it', () => {
    expect(getTypicalWaitMinutes([40, 2, 3].map((minutes) => buildEntry('delivered', minutes)))).toBe(3);
  });

  it('ignores cancelled entries', () => {
    expect(getTypicalWaitMinutes([buildEntry('cancelled', 5)])).toBeNull();
  });
});
