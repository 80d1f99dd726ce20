import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { canDeleteNotice } from '@/domain/attendance/attendance-notice';
import type { NoticeWithOutcome } from '@/hooks/attendance/use-attendance-notices';
import { DeleteNoticeButton } from './delete-notice-button';
import { JustificationCard } from './justification-card';
import { NoticeSummaryCard } from './notice-summary-card';
import { ReviewActions } from './review-actions';

/** For staff and admins. Only an admin receives `outcome` and can open the justification. */
export function SchoolNoticeScreen({ notice, outcome }: NoticeWithOutcome): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { justification } = notice;

  function renderJustification(): ReactNode {
    if (notice.familyId === null) return <Notice tone="warning" message={t('attendance.noFamily')} />;
    if (!justification)
      return <Notice tone="muted" icon="hourglass-outline" message={t('attendance.awaitingFamily')} />;
    if (user.role === 'admin') return <JustificationCard justification={justification} />;
    return <Notice tone="muted" icon="lock-closed" message={t('attendance.justification.adminOnly')} />;
  }

  return (
    <Screen
      title={t('attendance.detailTitle')}
      action={canDeleteNotice(user, notice) && <DeleteNoticeButton notice={notice} />}
      footer={outcome && justification && <ReviewActions outcome={outcome} justificationUrl={justification.url} />}
    >
      <NoticeSummaryCard notice={notice} outcome={outcome} />
      {renderJustification()}
    </Screen>
  );
}
