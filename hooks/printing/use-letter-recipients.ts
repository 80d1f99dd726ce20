import { useMemo } from 'react';
import { isActiveUser, type User } from '@/domain/account/user';
import { isInLetterScope, isLetterRecipient } from '@/domain/printing/recipients';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useEnrolledStudents, useSortedByName } from '@/hooks/school/use-school-records';
import { useNow } from '@/hooks/time/use-now';

export function useLetterRecipients(scope: string): { recipients: User[]; registeredCount: number } {
  const users = useSortedByName(useGateCollection('users'));
  const getFamilyStudents = useEnrolledStudents('familyId');
  const now = useNow(MINUTE_MS);

  return useMemo(() => {
    const activeUsers = users.filter(
      (user) => isActiveUser(user, now) && isInLetterScope(user, getFamilyStudents(user.familyId), scope),
    );
    const recipients = activeUsers.filter((user) => isLetterRecipient(user, now));
    return { recipients, registeredCount: activeUsers.length - recipients.length };
  }, [users, getFamilyStudents, scope, now]);
}
