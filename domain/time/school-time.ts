import { DAY_MS, MINUTE_MS } from './duration';

// Constructing an Intl.DateTimeFormat costs milliseconds on Hermes.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

type LocalDateTime = Readonly<{ schoolDay: string; timeOfDay: string }>;

// A gate converts the time of every queued scan on each change, and consecutive scans usually share a minute.
let lastConversion: { minuteIndex: number; timeZone: string; result: LocalDateTime } | undefined;

export function getLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const minuteIndex = Math.floor(timestamp / MINUTE_MS);
  if (lastConversion?.minuteIndex === minuteIndex && lastConversion.timeZone === timeZone) return lastConversion.result;

  // The en-US field order is fixed. formatToParts is avoided because its output differs between Hermes platforms.
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  // Hermes on Android treats hourCycle h23 as h24, which formats the first hour of a day as 24.
  const result = { schoolDay: `${year}-${month}-${day}`, timeOfDay: `${hour === '24' ? '00' : hour}:${minute}` };
  lastConversion = { minuteIndex, timeZone, result };
  return result;
}

/** Returns the YYYY-MM-DD date of `timestamp` in `timeZone`. */
export function getSchoolDay(timestamp: number, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).schoolDay;
}

/** Returns the HH:mm time of `timestamp` in `timeZone`. */
export function getTimeOfDay(timestamp: number, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).timeOfDay;
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const { schoolDay, timeOfDay } = getLocalDateTime(timestamp, timeZone);
  return Date.parse(`${schoolDay}T${timeOfDay}:00Z`) - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** Returns the instant at which `timeZone` shows `schoolDay` and `timeOfDay`. */
export function getTimestamp(schoolDay: string, timeOfDay: string, timeZone: string): number {
  const localAsUtc = Date.parse(`${schoolDay}T${timeOfDay}:00Z`);
  // The second lookup corrects an estimate that falls on the other side of a daylight saving transition.
  const estimate = localAsUtc - getUtcOffsetMs(localAsUtc, timeZone);
  return localAsUtc - getUtcOffsetMs(estimate, timeZone);
}

export function addDays(schoolDay: string, dayCount: number): string {
  return new Date(Date.parse(`${schoolDay}T00:00:00Z`) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
