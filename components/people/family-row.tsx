import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import type { Family } from '@/domain/family/family';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';

/** Shows the master, followed by `detail` or the number of relatives. */
export function FamilyRow({ family, detail }: { family: Family; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const master = useGateCollection('users').get(family.masterUserId);
  return (
    <Row
      leading={<Photo name={master?.name || family.name} url={master?.photoUrl ?? null} />}
      title={t('common.familyName', { name: family.name })}
      subtitle={joinDetails(
        master?.name,
        detail ?? t('people.families.relativeCount', { count: family.memberIds.length }),
      )}
      onPress={() => router.push(`/admin/families/${family.id}`)}
    />
  );
}
