import { useAccount } from '@/contexts/account-context';
import { MAX_TUTORIAL_COUNT, type Tutorial, tutorialsCollection } from '@/domain/help/tutorial';
import { useQuery } from '@/hooks/data/use-query';
import { type Loadable, mapLoadable } from '@/utils/loadable';

/** The tutorials for the signed-in user's role, oldest first. An admin manages them, and so gets all. */
export function useTutorials(): Loadable<Tutorial[]> {
  const { role } = useAccount().user;
  return mapLoadable(
    useQuery(tutorialsCollection, { orderBy: [['createdAt', 'asc']], limit: MAX_TUTORIAL_COUNT }),
    (tutorials) => tutorials.filter(({ roles }) => role === 'admin' || roles.length === 0 || roles.includes(role)),
  );
}
