import { addDays, getSchoolDay } from '@/domain/time/school-time';
import { addWeeks, getIsoWeek, getWeekRange, isoWeekSchema } from './iso-week';

describe('getIsoWeek', () => {
  it.each([
    ['2024-12-29', '2024-W52'],
    ['2024-12-30', '2025-W01'],
    ['2026-12-31', '2026-W53'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-04', '2027-W01'],
    ['2028-01-01', '2027-W52'],
  ])('puts %s in %s', (schoolDay, expected) => {
    expect(getIsoWeek(schoolDay)).toBe(expected);
  });

  it('keeps Sunday evening in its week when UTC is already on Monday', () => {
    expect(getIsoWeek(getSchoolDay(Date.parse('2027-01-04T03:00:00Z'), 'America/Mexico_City'))).toBe('2026-W53');
  });
});

describe('getWeekRange', () => {
  it('spans New Year', () => {
    expect(getWeekRange('2026-W53')).toEqual({ firstDay: '2026-12-28', lastDay: '2027-01-03' });
  });

  it('contains each day of a 28-year calendar cycle in the range of its own week', () => {
    const days = Array.from({ length: 28 * 366 }, (_, index) => addDays('2020-01-01', index));
    const daysOutOfRange = days.filter((day) => {
      const { firstDay, lastDay } = getWeekRange(getIsoWeek(day));
      return day < firstDay || day > lastDay;
    });
    expect(daysOutOfRange).toEqual([]);
  });
});

describe('addWeeks', () => {
  it.each([
    ['2026-W52', 1, '2026-W53'],
    ['2027-W52', 1, '2028-W01'],
    ['2027-W01', -1, '2026-W53'],
  ])('moves %s by %i to %s', (week, weekCount, expected) => {
    expect(addWeeks(week, weekCount)).toBe(expected);
  });
});

describe('isoWeekSchema', () => {
  it.each(['2027-W53', '2027-W00', '2027-W1', ''])('rejects "%s"', (week) => {
    expect(isoWeekSchema.safeParse(week).success).toBe(false);
  });
});
