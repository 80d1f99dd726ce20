import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { PendingRelativeCard } from './pending-relative-card';
import { RelativeRow } from './relative-row';

export function RelativeList({ members }: { members: readonly User[] }): ReactNode {
  const { t } = useTranslation();
  const isMaster = useAccount().user.role === 'master';
  const needsAnswer = ({ status }: User): boolean => isMaster && status === 'pending';
  const listedMembers = members.filter((member) => !needsAnswer(member));
  return (
    <>
      {members.filter(needsAnswer).map((relative) => (
        <PendingRelativeCard key={relative.id} relative={relative} />
      ))}
      <SectionLabel>{t('family.relatives')}</SectionLabel>
      {listedMembers.map((relative) => (
        <RelativeRow key={relative.id} relative={relative} />
      ))}
      {isMaster && members.length === 1 && (
        <Row
          icon="person-add-outline"
          title={t('family.invite.title')}
          subtitle={t('family.invite.rowHint')}
          onPress={() => router.navigate('/invite')}
        />
      )}
    </>
  );
}
