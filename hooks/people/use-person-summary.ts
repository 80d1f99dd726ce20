import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';

/** Returns a function that formats "Mother · Ruiz family" for a relative, and the role for anyone else. */
export function usePersonSummary(): (user: User) => string {
  const { t } = useTranslation();
  const families = useGateCollection('families');
  return ({ role, relationship, familyId }) => {
    const family = findById(families, familyId);
    return joinDetails(
      relationship ? t(`common.relationships.${relationship}`) : t(`common.roles.${role}`),
      family && t('common.familyName', { name: family.name }),
    );
  };
}
