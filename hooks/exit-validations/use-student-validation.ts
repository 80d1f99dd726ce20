import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import type { Student } from '@/domain/school/student';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';

/** The student's current exit validation, from the gate directory. */
export function useStudentValidation(student: Student): ExitValidation | null {
  const { exitValidationId } = useStudentStatus(student);
  return useStore(useGateStore(), ({ records }) => findById(records.exitValidations, exitValidationId));
}

/** Null unless the student's family has an active master. */
export function useStudentMaster({ familyId }: Student): User | null {
  const master = useStore(useGateStore(), ({ records }) =>
    findById(records.users, findById(records.families, familyId)?.masterUserId),
  );
  return master?.status === 'active' ? master : null;
}
