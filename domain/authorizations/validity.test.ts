import { buildSchool } from '@/dev/seed/builders';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { checkValidity, getDefaultValidity, listAllowedPresets, resolveValidity } from './validity';

const NOW = Date.parse('2027-01-11T13:00:00-05:00');

const createSchool = (tempAuthMaxHours = 24) =>
  buildSchool({ id: 'school', timeZone: 'America/New_York', policy: { ...DEFAULT_SCHOOL_POLICY, tempAuthMaxHours } });

describe('resolveValidity', () => {
  it('ends "today" at 23:59 in the time zone of the school', () => {
    expect(resolveValidity({ type: 'today' }, createSchool(), NOW).validTo).toBe(
      Date.parse('2027-01-11T23:59:00-05:00'),
    );
  });

  it('starts "tomorrow" at midnight in the time zone of the school', () => {
    expect(resolveValidity({ type: 'tomorrow' }, createSchool(), NOW).validFrom).toBe(
      Date.parse('2027-01-12T00:00:00-05:00'),
    );
  });

  it('moves a past validFrom to now', () => {
    const validity = { type: 'custom', validFrom: NOW - HOUR_MS, validTo: NOW + HOUR_MS } as const;

    expect(resolveValidity(validity, createSchool(), NOW).validFrom).toBe(NOW);
  });
});

describe('checkValidity', () => {
  it.each([
    ['exactly tempAuthMaxHours', 0, DAY_MS, undefined],
    ['1 ms over tempAuthMaxHours', 0, DAY_MS + 1, 'validityTooLong'],
    ['validTo equal to validFrom', HOUR_MS, HOUR_MS, 'validityReversed'],
    ['validTo before validFrom', 2 * HOUR_MS, HOUR_MS, 'validityReversed'],
    ['validTo equal to now', -HOUR_MS, 0, 'validityEnded'],
    ['a start in 30 days', 30 * DAY_MS, 30 * DAY_MS + HOUR_MS, undefined],
    ['a start in 31 days', 31 * DAY_MS, 31 * DAY_MS + HOUR_MS, 'validityTooFarAhead'],
  ])('evaluates %s', (_, startOffsetMs, endOffsetMs, expectedReason) => {
    const validity = { type: 'custom', validFrom: NOW + startOffsetMs, validTo: NOW + endOffsetMs } as const;

    expect(checkValidity(validity, createSchool(), NOW)?.reason).toBe(expectedReason);
  });
});

describe('listAllowedPresets', () => {
  it.each([
    [2, ['oneHour']],
    [12, ['oneHour', 'threeHours', 'today']],
    [24, ['oneHour', 'threeHours', 'today', 'tomorrow']],
  ])('respects a tempAuthMaxHours of %i', (tempAuthMaxHours, expectedPresets) => {
    expect(listAllowedPresets(createSchool(tempAuthMaxHours), NOW)).toEqual(expectedPresets);
  });

  it.each([1, 2, 3, 24])('includes the default validity when tempAuthMaxHours is %i', (tempAuthMaxHours) => {
    const school = createSchool(tempAuthMaxHours);

    expect(listAllowedPresets(school, NOW)).toContain(getDefaultValidity(school).type);
  });
});
