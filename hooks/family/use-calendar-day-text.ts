import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { getSchoolDay } from '@/domain/time/school-time';
import { formatCalendarDate } from '@/utils/format';

/** Returns a function that gives "Mon, Jan 11" and never "Today", for text that is shared and read on another day. */
export function useCalendarDayText(): (timestamp: number) => string {
  const { t, i18n } = useTranslation();
  const { timeZone } = useAccount().school;
  return (timestamp) => formatCalendarDate(getSchoolDay(timestamp, timeZone), t('common.dayPattern'), i18n.language);
}
