import { useTranslation } from 'react-i18next';

import { addWeeks, getWeekNumber, getWeekRange } from '@/domain/brigades/iso-week';
import { formatCalendarDate } from '@/utils/format';
import { useCurrentWeek } from './use-brigades';

interface WeekText {
  /** "This week", "Next week", "Last week" or "Week 14" */
  name: string;
  /** "Dec 28 – Jan 3, 2027" */
  dateRange: string;
}

export function useWeekText(): (week: string) => WeekText {
  const { t, i18n } = useTranslation();
  const currentWeek = useCurrentWeek();
  const nameByWeek = {
    [addWeeks(currentWeek, -1)]: t('brigades.weeks.last'),
    [currentWeek]: t('brigades.weeks.current'),
    [addWeeks(currentWeek, 1)]: t('brigades.weeks.next'),
  };

  return (week) => {
    const { firstDay, lastDay } = getWeekRange(week);
    const start = formatCalendarDate(firstDay, t('brigades.weeks.startPattern'), i18n.language);
    const end = formatCalendarDate(lastDay, t('common.datePattern'), i18n.language);
    return {
      name: nameByWeek[week] ?? t('brigades.weeks.numbered', { number: getWeekNumber(week) }),
      dateRange: `${start} – ${end}`,
    };
  };
}
