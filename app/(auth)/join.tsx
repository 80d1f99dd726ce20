import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CheckedKey, InvitationKeyStep } from '@/components/account/sign-up/invitation-key-step';
import { JoinDetailsStep } from '@/components/account/sign-up/join-details-step';
import { JoinedScreen } from '@/components/account/sign-up/joined-screen';
import { PrivacyStep } from '@/components/account/sign-up/privacy-step';
import type { RedemptionOutput } from '@/domain/account/redemption';

export default function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const [checkedKey, setCheckedKey] = useState<CheckedKey | null>(null);
  const [isNoticeAccepted, setIsNoticeAccepted] = useState(false);
  const [grant, setGrant] = useState<RedemptionOutput<'joinFamily'> | null>(null);

  if (!checkedKey) return <InvitationKeyStep onChecked={setCheckedKey} />;
  if (!isNoticeAccepted)
    return (
      <PrivacyStep title={t('signUp.join.title')} school={checkedKey} onAccept={() => setIsNoticeAccepted(true)} />
    );
  if (!grant) return <JoinDetailsStep invitationKey={checkedKey.invitationKey} onJoined={setGrant} />;
  return <JoinedScreen {...grant} />;
}
