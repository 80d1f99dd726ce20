import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationPanel } from '@/components/family/invitation-panel';
import { UnavailableState } from '@/components/family/unavailable-state';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';

export default function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const isMaster = useAccount().user.role === 'master';
  return (
    <Screen title={t('family.invite.title')}>
      {isMaster ? <InvitationPanel /> : <UnavailableState subject="invitation" />}
    </Screen>
  );
}
