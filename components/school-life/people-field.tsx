import { type ReactNode, useMemo } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { LoadableView } from '@/components/ui/loadable-view';
import { MultiSelectField } from '@/components/ui/select-field';
import { hasRole, type Role, type User } from '@/domain/account/user';
import { sortByName } from '@/domain/text/search';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSubjectDetails } from '@/hooks/gate/use-subject-details';

interface PeopleFieldProps extends FieldProps {
  roles: readonly Role[];
  /** The stored selection. These users stay listed when they are no longer eligible, so that they can be removed. */
  savedIds: readonly string[] | undefined;
  value: string[];
  onChange(userIds: string[]): void;
}

/** Selects active users from the gate directory. */
export function PeopleField({ roles, savedIds, ...field }: PeopleFieldProps): ReactNode {
  const users = useGateCollection('users');
  const directoryStatus = useDirectoryStatus();
  const getSubjectDetails = useSubjectDetails();

  const people = useMemo(() => {
    const isEligible = (user: User): boolean => user.status === 'active' && hasRole(user, roles);
    const isSaved = (user: User): boolean => user.status !== 'deleted' && savedIds?.includes(user.id) === true;
    return sortByName([...users.values()].filter((user) => isEligible(user) || isSaved(user)));
  }, [users, roles, savedIds]);
  const options = people.map((user) => ({
    value: user.id,
    label: user.name,
    description: getSubjectDetails({ type: 'user', user }),
  }));

  if (directoryStatus.status === 'ready') return <MultiSelectField {...field} options={options} />;
  return (
    <Field label={field.label}>
      <LoadableView isInline loadable={directoryStatus} skeletonRowCount={1}>
        {() => null}
      </LoadableView>
    </Field>
  );
}
