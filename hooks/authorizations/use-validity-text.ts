import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import type { Authorization } from '@/domain/authorizations/authorization';
import type { ValidityWindow } from '@/domain/authorizations/validity';
import { getSchoolDay } from '@/domain/time/school-time';
import { useCalendarDayText } from '@/hooks/family/use-calendar-day-text';
import { useFormatters } from '@/hooks/time/use-formatters';

type DescribedWindow = ValidityWindow & Partial<Pick<Authorization, 'kind'>>;

/** Returns a function that gives "Today, 13:00 to 16:00" (`relative`) or "Mon, Jan 11, 13:00 to 16:00" (`calendar`). */
export function useValidityText(dayStyle: 'relative' | 'calendar'): (window: DescribedWindow) => string {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const { formatDay, formatTime } = useFormatters();
  const getCalendarDayText = useCalendarDayText();
  const getRelativeDayText = (timestamp: number): string => formatDay(getSchoolDay(timestamp, timeZone));
  const getDayText = dayStyle === 'relative' ? getRelativeDayText : getCalendarDayText;

  return ({ kind, validFrom, validTo }) => {
    if (kind === 'standing') return t('authorizations.until', { day: getRelativeDayText(validTo) });

    const startDay = getDayText(validFrom);
    const endDay = getDayText(validTo);
    const times = { start: formatTime(validFrom), end: formatTime(validTo) };
    return startDay === endDay
      ? t('authorizations.sameDayWindow', { day: startDay, ...times })
      : t('authorizations.window', { startDay, endDay, ...times });
  };
}
