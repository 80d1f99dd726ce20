import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RefusalNotice } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useAccount } from '@/contexts/account-context';
import type { AttendanceOutcome } from '@/domain/attendance/attendance-notice';
import type { ReviewDecision } from '@/domain/attendance/commands';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

const REJECTION_SUGGESTIONS = ['unreadable', 'wrongDate', 'unsigned'] as const;

interface ReviewActionsProps {
  outcome: AttendanceOutcome;
  justificationUrl: string;
}

/** Offers both decisions before a review, and the opposite one after it. */
export function ReviewActions({ outcome, justificationUrl }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const { attendanceStatusVisible } = useAccount().school;
  const { runCommand, isPending, refusal } = useCommand('reviewJustification');
  const [isRejecting, setIsRejecting] = useState(false);
  const isReviewed = outcome.status !== 'justified';

  async function submitDecision(decision: ReviewDecision): Promise<void> {
    const result = await runCommand({ noticeId: outcome.id, justificationUrl, decision });
    if (!result.isAccepted) return;
    setIsRejecting(false);
    showToast(t(`attendance.review.${decision.status}`));
  }

  return (
    <>
      {!isRejecting && <RefusalNotice refusal={refusal} />}
      {outcome.status !== 'accepted' && (
        <Button
          variant={isReviewed ? 'secondary' : 'primary'}
          label={t(isReviewed ? 'attendance.review.acceptInstead' : 'attendance.review.accept')}
          isLoading={isPending && !isRejecting}
          onPress={() => submitDecision({ status: 'accepted' })}
        />
      )}
      {outcome.status !== 'rejected' && (
        <Button
          variant="danger"
          label={t(isReviewed ? 'attendance.review.rejectInstead' : 'attendance.review.reject')}
          isDisabled={isPending}
          onPress={() => setIsRejecting(true)}
        />
      )}
      {isRejecting && (
        <ReasonSheet
          title={t('attendance.review.rejectTitle')}
          message={t(attendanceStatusVisible ? 'attendance.review.rejectVisible' : 'attendance.review.rejectHidden')}
          suggestions={REJECTION_SUGGESTIONS.map((key) => t(`attendance.review.suggestions.${key}`))}
          confirmLabel={t('attendance.review.reject')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={(reason) => submitDecision({ status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
