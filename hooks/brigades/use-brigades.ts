import { useAccount } from '@/contexts/account-context';
import { type Brigade, brigadesCollection, MAX_WEEKLY_BRIGADE_COUNT } from '@/domain/brigades/brigade';
import { getIsoWeek } from '@/domain/brigades/iso-week';
import { useQuery } from '@/hooks/data/use-query';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { type Loadable, mapLoadable } from '@/utils/loadable';

/** The ISO week in the school's time zone. */
export function useCurrentWeek(): string {
  return getIsoWeek(useSchoolDay());
}

export function useWeekBrigades(week: string): Loadable<Brigade[]> {
  return useQuery(brigadesCollection, {
    where: [['week', '==', week]],
    orderBy: [['task', 'asc']],
    limit: MAX_WEEKLY_BRIGADE_COUNT,
  });
}

/** The signed-in user's first brigade from the current week on. */
export function useNextBrigade(): Loadable<Brigade | null> {
  const brigades = useQuery(brigadesCollection, {
    where: [
      ['userIds', 'array-contains', useAccount().user.id],
      ['week', '>=', useCurrentWeek()],
    ],
    orderBy: [['week', 'asc']],
    limit: 1,
  });
  return mapLoadable(brigades, ([brigade]) => brigade ?? null);
}
