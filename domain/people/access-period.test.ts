import { getLastDay, getValidUntil } from './access-period';

const TIME_ZONE = 'America/Mexico_City';

describe('getValidUntil', () => {
  it('ends a temporary account at the midnight after lastDay in the time zone', () => {
    expect(getValidUntil({ role: 'temporary', lastDay: '2027-03-01' }, TIME_ZONE)).toBe(
      Date.parse('2027-03-02T06:00:00Z'),
    );
  });

  it('ignores lastDay for any other role', () => {
    expect(getValidUntil({ role: 'staff', lastDay: '2027-03-01' }, TIME_ZONE)).toBeNull();
  });
});

describe('getLastDay', () => {
  it('returns the day that a midnight ends', () => {
    expect(getLastDay(Date.parse('2027-03-02T06:00:00Z'), TIME_ZONE)).toBe('2027-03-01');
  });
});
