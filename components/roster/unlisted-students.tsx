import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import type { RosterComparison } from '@/domain/roster/compare-roster';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { WithdrawSheet } from './withdraw-sheet';

interface UnlistedStudentsProps {
  importId: string;
  comparison: RosterComparison;
  /** A row that was not imported may belong to any of the unlisted students. */
  hasSkippedRows: boolean;
}

export function UnlistedStudents({ importId, comparison, hasSkippedRows }: UnlistedStudentsProps): ReactNode {
  const { t } = useTranslation();
  const currentStudents = useGateCollection('students');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const students = comparison.studentsToWithdraw.filter(({ id }) => currentStudents.get(id)?.status === 'enrolled');

  if (hasSkippedRows)
    return comparison.unlistedStudentCount > 0 && <Notice tone="warning" message={t('roster.unlisted.blocked')} />;
  return (
    <>
      {students.length > 0 && (
        <Row
          icon="person-remove-outline"
          title={t('roster.unlisted.title', { count: students.length })}
          subtitle={t('roster.unlisted.hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <WithdrawSheet importId={importId} students={students} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
