import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccount } from '@/contexts/account-context';
import { formatInvitationKey, type Invitation } from '@/domain/invitations/invitation';
import { useCommand } from '@/hooks/data/use-command';
import { useCalendarDayText } from '@/hooks/family/use-calendar-day-text';
import { useFormatters } from '@/hooks/time/use-formatters';
import { showToast } from '@/stores/toast-store';
import { SecretCodeCard } from './secret-code-card';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { formatTime } = useFormatters();
  const getCalendarDayText = useCalendarDayText();
  const { runCommand, isPending, refusal } = useCommand('cancelInvitation');
  const [isCancelling, setIsCancelling] = useState(false);
  const { expiresAt } = invitation;
  const key = formatInvitationKey(invitation.key);
  const date = `${getCalendarDayText(expiresAt)}, ${formatTime(expiresAt)}`;

  async function cancelInvitation(): Promise<void> {
    const result = await runCommand({ invitationId: invitation.id });
    if (result.isAccepted) showToast(t('family.invite.cancel.done'));
  }

  return (
    <SecretCodeCard
      label={t('family.invite.keyLabel')}
      code={key}
      expiresAt={expiresAt}
      message={t('family.invite.message', { school: school.name, key, date })}
    >
      <TextButton label={t('family.invite.cancel.open')} onPress={() => setIsCancelling(true)} />
      {isCancelling && (
        <ConfirmSheet
          title={t('family.invite.cancel.title', { key })}
          message={t('family.invite.cancel.message')}
          confirmLabel={t('family.invite.cancel.confirm')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={cancelInvitation}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </SecretCodeCard>
  );
}
