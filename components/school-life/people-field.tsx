import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/field';
import { LoadableView } from '@/components/ui/loadable-view';
import { MultiSelectField } from '@/components/ui/select-field';
import { hasRole, type Role } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { sortByName } from '@/domain/text/search';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';

interface PeopleFieldProps extends FieldProps {
  roles: readonly Role[];
  /** The stored selection. These users stay listed when they are no longer eligible, so that they can be removed. */
  savedIds: readonly string[] | undefined;
  value: string[];
  onChange(userIds: string[]): void;
}

/** Selects active users from the gate directory. */
export function PeopleField({ roles, savedIds, ...field }: PeopleFieldProps): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const families = useGateCollection('families');
  const directoryStatus = useDirectoryStatus();

  const options = useMemo(() => {
    const people = [...users.values()].filter(
      (user) => (user.status === 'active' && hasRole(user, roles)) || (user.status !== 'deleted' && savedIds?.includes(user.id)),
    );
    return sortByName(people).map(({ id, name, role, relationship, familyId }) => {
      const family = findById(families, familyId);
      const description = joinDetails(
        relationship ? t(`common.relationships.${relationship}`) : t(`common.roles.${role}`),
        family && t('common.familyName', { name: family.name }),
      );
      return { value: id, label: name, description };
    });
  }, [users, families, roles, savedIds, t]);

  return (
    <LoadableView loadable={directoryStatus} skeletonRowCount={1}>
      {() => <MultiSelectField {...field} options={options} />}
    </LoadableView>
  );
}
