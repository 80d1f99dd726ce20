import { MINUTE_MS } from '@/domain/time/duration';
import { getValidationProgress, getValidationStatus } from './exit-validation';

it.each([
  ['pending', 15 * MINUTE_MS - 1, 'waiting'],
  ['pending', 15 * MINUTE_MS, 'unanswered'],
  ['approved', 60 * MINUTE_MS, 'approved'],
  ['denied', 60 * MINUTE_MS, 'denied'],
  ['used', 0, 'notRequested'],
])('shows a %s request after %d ms as %s', (status, now, expected) => {
  expect(getValidationProgress({ status, requestedAt: 0 }, now)).toBe(expected);
});

it.each([
  ['pending', 'expired'],
  ['approved', 'expired'],
  ['denied', 'denied'],
  ['used', 'used'],
])('reads a %s request of an earlier day as %s', (status, expected) => {
  expect(getValidationStatus({ status, schoolDay: '2027-01-11' }, '2027-01-12')).toBe(expected);
});
