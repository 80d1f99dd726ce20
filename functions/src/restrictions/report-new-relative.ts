import type { User } from '@/domain/account/user';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import type { SchoolContext } from '@/functions/src/commands/context';
import { loadEnrolledStudents } from '@/functions/src/family/family-records';
import { notifyAdmins } from '@/functions/src/notifications/notify';
import { NEW_RELATIVE_TEXT } from './messages';

/** Notifies the admins when a student of the family of `relative` has a restriction, which may name the same person. */
export async function reportNewRelative(context: SchoolContext, relative: User): Promise<void> {
  if (relative.familyId === null) return;

  const { store } = context;
  const studentIds = (await loadEnrolledStudents(store, relative.familyId)).map(({ id }) => id);
  const restrictions = await store.getMany(pickupRestrictionsCollection, studentIds);
  if (restrictions.length > 0)
    await notifyAdmins(context, { subject: { type: 'person', id: relative.id }, text: NEW_RELATIVE_TEXT });
}
