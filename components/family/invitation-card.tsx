import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { TextButton } from '@/components/ui/button';
import { useAccount } from '@/contexts/account-context';
import { formatInvitationKey, type Invitation } from '@/domain/invitations/invitation';
import { useCalendarDayText } from '@/hooks/family/use-calendar-day-text';
import { useFormatters } from '@/hooks/time/use-formatters';
import { SecretCodeCard } from './secret-code-card';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { formatTime } = useFormatters();
  const getCalendarDayText = useCalendarDayText();
  const [isCancelling, setIsCancelling] = useState(false);
  const { expiresAt } = invitation;
  const key = formatInvitationKey(invitation.key);
  const date = `${getCalendarDayText(expiresAt)}, ${formatTime(expiresAt)}`;

  return (
    <SecretCodeCard
      label={t('family.invite.keyLabel')}
      code={key}
      expiresAt={expiresAt}
      message={t('family.invite.message', { school: school.name, key, date })}
    >
      <TextButton label={t('family.invite.cancel.open')} onPress={() => setIsCancelling(true)} />
      {isCancelling && (
        <ConfirmCommandSheet
          command="cancelInvitation"
          input={{ invitationId: invitation.id }}
          text={t('family.invite.cancel', { returnObjects: true, key })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </SecretCodeCard>
  );
}
