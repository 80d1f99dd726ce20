import type { ReactNode } from 'react';
import { NoStudents } from '@/components/family/no-students';
import { UnavailableState } from '@/components/family/unavailable-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { canCreateAuthorization } from '@/domain/authorizations/permissions';
import type { Student } from '@/domain/school/student';
import { useFamilyStudents } from '@/hooks/family/use-students-today';

interface AuthorizationFormGuardProps {
  title: string;
  /** Returns the form's own `Screen`. */
  children(students: Student[]): ReactNode;
}

/** Renders the form once the account may authorize someone and has a student. Otherwise says why not. */
export function AuthorizationFormGuard({ title, children }: AuthorizationFormGuardProps): ReactNode {
  const { user, school } = useAccount();
  const students = useFamilyStudents();
  const isAllowed = canCreateAuthorization(user, school.policy);
  if (isAllowed && students.status === 'ready' && students.data.length > 0) return children(students.data);

  return (
    <Screen title={title}>
      <LoadableView loadable={students}>
        {() => (isAllowed ? <NoStudents /> : <UnavailableState subject="authorization" />)}
      </LoadableView>
    </Screen>
  );
}
