import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { UploadStatus } from '@/components/ui/upload-status';
import { useAccount } from '@/contexts/account-context';
import type { NoticeWithOutcome } from '@/hooks/attendance/use-attendance-notices';
import { useCommand } from '@/hooks/data/use-command';
import { useFileSelection } from '@/hooks/documents/use-file-selection';
import { useUpload } from '@/hooks/media/use-upload';
import { showToast } from '@/stores/toast-store';
import { JustificationCard } from './justification-card';
import { JustificationPicker } from './justification-picker';
import { NoticeSummaryCard } from './notice-summary-card';

function JustificationForm({ notice, outcome, onClose }: NoticeWithOutcome & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const selection = useFileSelection('justification');
  const upload = useUpload('justification');
  const command = useCommand('sendJustification');
  const isSending = upload.progress !== null || command.isPending;
  const refusal = selection.file && (upload.refusal ?? command.refusal);
  const isReplacement = notice.justification !== null;

  async function sendJustification(): Promise<void> {
    const uploadResult = selection.file && (await upload.uploadFile(selection.file.bytes));
    if (!uploadResult?.isAccepted) return;
    const result = await command.runCommand({ noticeId: notice.id, justificationUrl: uploadResult.output });
    if (!result.isAccepted) return;
    showToast(t('attendance.justification.sent'));
    onClose();
  }

  const footer = (
    <>
      <UploadStatus progress={upload.progress} refusal={refusal} />
      <Button
        icon={refusal ? 'refresh' : 'paper-plane-outline'}
        label={t(refusal ? 'common.tryAgain' : 'attendance.justification.send')}
        isDisabled={selection.file === null}
        isLoading={isSending}
        onPress={sendJustification}
      />
    </>
  );

  return (
    <Screen title={t('attendance.detailTitle')} footer={footer}>
      <NoticeSummaryCard notice={notice} outcome={outcome} />
      <JustificationPicker
        label={t(isReplacement ? 'attendance.justification.newLabel' : 'attendance.justification.label')}
        selection={selection}
        isSending={isSending}
      />
      {isReplacement && <TextButton label={t('common.cancel')} isDisabled={isSending} onPress={onClose} />}
      <DiscardGuard hasUnsavedInput={selection.file !== null} />
    </Screen>
  );
}

export function FamilyNoticeScreen({ notice, outcome }: NoticeWithOutcome): ReactNode {
  const { t } = useTranslation();
  const isMaster = useAccount().user.role === 'master';
  const [isReplacing, setIsReplacing] = useState(false);

  if (isMaster && (notice.justification === null || isReplacing))
    return <JustificationForm notice={notice} outcome={outcome} onClose={() => setIsReplacing(false)} />;

  const replaceButton = isMaster && outcome?.status !== 'accepted' && (
    <Button
      variant={outcome?.status === 'rejected' ? 'primary' : 'secondary'}
      label={t('attendance.justification.sendAnother')}
      onPress={() => setIsReplacing(true)}
    />
  );

  return (
    <Screen title={t('attendance.detailTitle')} footer={replaceButton}>
      <NoticeSummaryCard notice={notice} outcome={outcome} />
      {notice.justification ? (
        <JustificationCard justification={notice.justification} />
      ) : (
        <Notice tone="accent" message={t('attendance.masterAnswers')} />
      )}
    </Screen>
  );
}
