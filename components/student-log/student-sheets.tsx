import type { ReactNode } from 'react';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { LoneExitSheet } from './lone-exit';
import { StudentDetailsSheet } from './student-details-sheet';

export interface StudentSheetTarget {
  type: 'details' | 'exit';
  studentId: string;
}

interface StudentSheetsProps {
  target: StudentSheetTarget | null;
  onChange(target: StudentSheetTarget | null): void;
}

/** Shows the sheet that `target` names, with the student's current record. */
export function StudentSheets({ target, onChange }: StudentSheetsProps): ReactNode {
  const student = useGateRecord((records) => records.students, target?.studentId);
  const closeSheet = (): void => onChange(null);
  if (!target || !student) return null;

  if (target.type === 'exit') return <LoneExitSheet key={student.id} student={student} onClose={closeSheet} />;
  return (
    <StudentDetailsSheet
      key={student.id}
      student={student}
      onExit={() => onChange({ ...target, type: 'exit' })}
      onClose={closeSheet}
    />
  );
}
