import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { createInitialStatus, type DailyStudentStatus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { useGateRecord } from '@/hooks/gate/use-gate-record';

/** Today's status of one student, from the gate directory. */
export function useStudentStatus(student: Student): DailyStudentStatus {
  const schoolDay = useStore(useGateStore().directory, (state) => state.schoolDay);
  const status = useGateRecord((records) => records.dailyStudentStatuses, getDailyRecordId(schoolDay, student.id));
  return status ?? createInitialStatus(student, schoolDay);
}
