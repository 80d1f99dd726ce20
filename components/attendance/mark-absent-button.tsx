import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { Button } from '@/components/ui/button';
import { useSchoolDay } from '@/hooks/time/use-school-day';

export function MarkAbsentButton({ studentIds }: { studentIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const schoolDay = useSchoolDay();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = studentIds.length;
  const label = count === 0 ? t('attendance.noEntry.markNone') : t('attendance.noEntry.mark', { count });

  return (
    <>
      <Button label={label} isDisabled={count === 0} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmCommandSheet
          isDestructive={false}
          command="createAttendanceNotices"
          input={{ studentIds, kind: 'absence', date: schoolDay, note: '' }}
          text={{
            action: t('attendance.noEntry.confirm'),
            title: label,
            message: t('attendance.noEntry.confirmMessage'),
            done: t('attendance.form.created', { count }),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
