import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { createInitialStatus, type DailyStudentStatus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';

/** Today's status of one student, from the gate directory. Another student's change causes no render. */
export function useStudentStatus(student: Student): DailyStudentStatus {
  const gateStore = useGateStore();
  const schoolDay = useStore(gateStore.directory, (state) => state.schoolDay);
  const status = useStore(gateStore, ({ records }) =>
    records.dailyStudentStatuses.get(getDailyRecordId(schoolDay, student.id)),
  );
  return status ?? createInitialStatus(student, schoolDay);
}
