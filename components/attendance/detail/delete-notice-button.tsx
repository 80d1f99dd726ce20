import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { AttendanceNotice } from '@/domain/attendance/attendance-notice';

export function DeleteNoticeButton({ notice }: { notice: AttendanceNotice }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={t('attendance.delete.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmCommandSheet
          command="deleteAttendanceNotice"
          input={{ noticeId: notice.id }}
          text={{
            action: t('attendance.delete.action'),
            title: t('attendance.delete.title'),
            message: t('attendance.delete.message', { name: notice.studentName }),
            done: t('attendance.delete.done'),
          }}
          onAccepted={navigateBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
