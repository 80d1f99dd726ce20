import { HOUR_MS } from '@/domain/time/duration';
import { getTimestamp } from '@/domain/time/school-time';
import { getVisitStatus, suggestEndTime } from './visit-status';

const VALID_TO = 1000;

it.each([
  [null, VALID_TO - 1, 'expected'],
  [null, VALID_TO, 'ended'],
  [{ isOnCampus: true }, VALID_TO - 1, 'onCampus'],
  [{ isOnCampus: true }, VALID_TO, 'overdue'],
  [{ isOnCampus: false }, VALID_TO, 'left'],
])('gives the presence %j at %d the status %s', (presence, now, expected) => {
  expect(getVisitStatus({ validTo: VALID_TO }, presence, now)).toBe(expected);
});

it.each([
  ['09:00', '11:00'],
  ['09:01', '11:05'],
  ['22:30', '23:59'],
])('suggests that a 2-hour visit from %s ends at %s', (timeOfDay, expected) => {
  const timeZone = 'America/Mexico_City';

  expect(suggestEndTime(getTimestamp('2027-01-11', timeOfDay, timeZone), 2 * HOUR_MS, timeZone)).toBe(expected);
});
