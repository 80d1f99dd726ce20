import { useAccount } from '@/contexts/account-context';
import { type ExitValidation, exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { useQuery } from '@/hooks/data/use-query';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { getLoadedData } from '@/utils/loadable';

/** Today's requests that wait for the signed-in master, oldest first. Empty for every other role. */
export function usePendingValidations(): ExitValidation[] {
  const { role, familyId } = useAccount().user;
  const where = [
    ['familyId', '==', familyId],
    ['schoolDay', '==', useSchoolDay()],
    ['status', '==', 'pending'],
  ] as const;
  const validations = useQuery(exitValidationsCollection, role === 'master' && familyId !== null ? { where } : null);
  return [...(getLoadedData(validations) ?? [])].sort((first, second) => first.requestedAt - second.requestedAt);
}
