import type { SchoolContext } from '@/functions/src/commands/context';
import { closeExitValidation } from '@/functions/src/gate/open-records';
import { revokeOpenInvitations } from '@/functions/src/invitations/open-invitations';
import { loadEnrolledStudents } from './family-records';

/** Revokes the open invitations and exit approvals of a master who loses the role or their access. */
export async function revokeMasterGrants(context: SchoolContext, familyId: string): Promise<void> {
  await revokeOpenInvitations(context, familyId);
  const students = await loadEnrolledStudents(context.store, familyId);
  await Promise.all(students.map(({ id }) => closeExitValidation(context, id)));
}
