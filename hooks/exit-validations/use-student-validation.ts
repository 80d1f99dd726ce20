import type { User } from '@/domain/account/user';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import type { Student } from '@/domain/school/student';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';

/** The student's current exit validation, from the gate directory. A request to a previous family does not count. */
export function useStudentValidation(student: Student): ExitValidation | null {
  const { exitValidationId } = useStudentStatus(student);
  const validation = useGateRecord((records) => records.exitValidations, exitValidationId);
  return validation?.familyId === student.familyId ? validation : null;
}

/** Null unless the student's family has an active master. */
export function useStudentMaster({ familyId }: Student): User | null {
  const family = useGateRecord((records) => records.families, familyId);
  const master = useGateRecord((records) => records.users, family?.masterUserId);
  return master?.status === 'active' ? master : null;
}
