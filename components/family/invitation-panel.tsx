import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { LoadableView } from '@/components/ui/loadable-view';
import { RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { useFamilyMembers } from '@/hooks/family/use-family-members';
import { useInvitations } from '@/hooks/family/use-invitations';
import { getLoadedData } from '@/utils/loadable';
import { InvitationCard } from './invitation-card';
import { PendingRelativeCard } from './pending-relative-card';

const STEPS = [
  { name: 'share', icon: 'paper-plane-outline' },
  { name: 'join', icon: 'phone-portrait-outline' },
  { name: 'confirm', icon: 'shield-checkmark-outline' },
] as const;

export function InvitationPanel(): ReactNode {
  const { t } = useTranslation();
  const { openInvitations, createInvitation, isCreating, refusal } = useInvitations();
  const pendingRelatives = getLoadedData(useFamilyMembers())?.filter(({ status }) => status === 'pending');

  return (
    <>
      <LoadableView loadable={openInvitations} skeletonRowCount={2}>
        {(invitations) => (
          <>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            <RefusalNotice refusal={refusal} />
            <Button
              variant={invitations.length > 0 ? 'secondary' : 'primary'}
              icon="add"
              label={t(invitations.length > 0 ? 'family.invite.createAnother' : 'family.invite.create')}
              isLoading={isCreating}
              onPress={createInvitation}
            />
          </>
        )}
      </LoadableView>
      {pendingRelatives?.map((relative) => (
        <PendingRelativeCard key={relative.id} relative={relative} />
      ))}
      <SectionLabel>{t('family.invite.howItWorks')}</SectionLabel>
      {STEPS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`family.invite.steps.${name}.title`)}
          subtitle={t(`family.invite.steps.${name}.message`)}
        />
      ))}
    </>
  );
}
