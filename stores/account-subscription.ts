import { isActiveUser, type User, usersCollection } from '@/domain/account/user';
import { type School, schoolsCollection } from '@/domain/school/school';
import { isPermissionDenied } from '@/services/database/database';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/emitter';

export interface AccountRecords {
  user: User;
  /** Null for an account that is not active, which can read only its user document. */
  school: School | null;
}

interface AccountObserver {
  onRecords(records: AccountRecords): void;
  /** The user document is missing, or the rules deny it because this session predates `sessionsValidAfter`. */
  onRevoked(): void;
  onFailure(): void;
}

export function subscribeToAccount(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  userId: string,
  observer: AccountObserver,
): Unsubscribe {
  let latestUser: User | null = null;
  let latestSchool: School | null = null;
  let unsubscribeFromSchool: Unsubscribe | null = null;

  function stopSchoolSubscription(): void {
    unsubscribeFromSchool?.();
    unsubscribeFromSchool = null;
    latestSchool = null;
  }

  function handleSchool(school: School | null): void {
    if (!school || !latestUser) return observer.onFailure();
    latestSchool = school;
    observer.onRecords({ user: latestUser, school });
  }

  function handleUser(user: User | null, isFromCache: boolean): void {
    if (!user) return isFromCache ? observer.onFailure() : observer.onRevoked();
    latestUser = user;
    if (!isActiveUser(user, clock.getTime())) {
      stopSchoolSubscription();
      return observer.onRecords({ user, school: null });
    }

    if (latestSchool) observer.onRecords({ user, school: latestSchool });
    unsubscribeFromSchool ??= database.subscribeToDocument(schoolsCollection, null, user.schoolId, {
      onValue: handleSchool,
      onError: observer.onFailure,
    });
  }

  const unsubscribeFromUser = database.subscribeToDocument(usersCollection, null, userId, {
    onValue: handleUser,
    onError: (error) => (isPermissionDenied(error) ? observer.onRevoked() : observer.onFailure()),
  });
  return () => {
    latestUser = null;
    unsubscribeFromUser();
    stopSchoolSubscription();
  };
}
