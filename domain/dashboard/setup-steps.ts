import { FAMILY_ROLES, hasRole } from '@/domain/account/user';
import type { Directory } from '@/domain/directory/directory';

export interface SetupStep {
  name: 'roster' | 'exitSchedules' | 'islands' | 'staff' | 'letters' | 'pickup';
  isDone: boolean;
}

/** The checklist of a school that has had no handover yet, so its last step is never done. */
export function listSetupSteps(directory: Pick<Directory, 'students' | 'users' | 'islands'>): SetupStep[] {
  const students = [...directory.students.values()].filter(({ status }) => status === 'enrolled');
  const users = [...directory.users.values()].filter(({ status }) => status === 'active');
  return [
    { name: 'roster', isDone: students.some(({ familyId }) => familyId !== null) },
    { name: 'exitSchedules', isDone: students.some(({ exitScheduleId }) => exitScheduleId !== null) },
    { name: 'islands', isDone: directory.islands.size > 0 },
    { name: 'staff', isDone: users.some(({ role }) => role === 'staff') },
    { name: 'letters', isDone: users.some((user) => hasRole(user, FAMILY_ROLES) && user.registeredAt !== null) },
    { name: 'pickup', isDone: false },
  ];
}
