import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { addDays, getSchoolDay, getTimeOfDay } from '@/domain/time/school-time';
import { formatCalendarDate } from '@/utils/format';

/** Each formats in the school's time zone and the app's language. */
export interface Formatters {
  /** "14:30" */
  formatTime(timestamp: number): string;
  /** "Today", "Tomorrow", "Yesterday" or "Mon, Jan 11" */
  formatDay(schoolDay: string): string;
  /** "Today, 14:30" */
  formatDateTime(timestamp: number): string;
  /** "14:30" today, and "Tomorrow, 14:30" on another day. */
  formatDeadline(timestamp: number): string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useAccount().school;

  function formatDay(schoolDay: string): string {
    const today = getSchoolDay(clock.getTime(), timeZone);
    if (schoolDay === today) return t('common.today');
    if (schoolDay === addDays(today, 1)) return t('common.tomorrow');
    if (schoolDay === addDays(today, -1)) return t('common.yesterday');
    const isCurrentYear = schoolDay.slice(0, 4) === today.slice(0, 4);
    return formatCalendarDate(schoolDay, t(isCurrentYear ? 'common.dayPattern' : 'common.datePattern'), i18n.language);
  }

  const formatTime = (timestamp: number): string => getTimeOfDay(timestamp, timeZone);
  const formatDateTime = (timestamp: number): string =>
    `${formatDay(getSchoolDay(timestamp, timeZone))}, ${formatTime(timestamp)}`;
  const isToday = (timestamp: number): boolean =>
    getSchoolDay(timestamp, timeZone) === getSchoolDay(clock.getTime(), timeZone);
  return {
    formatTime,
    formatDay,
    formatDateTime,
    formatDeadline: (timestamp) => (isToday(timestamp) ? formatTime(timestamp) : formatDateTime(timestamp)),
  };
}
