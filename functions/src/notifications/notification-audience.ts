import { z } from 'zod';
import { COMMUNITY_ROLES, hasRole, type User, usersCollection } from '@/domain/account/user';
import { splitIntoBatches } from '@/domain/database/batches';
import { MAX_IN_FILTER_SIZE } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { familiesCollection } from '@/domain/family/family';
import { studentsCollection } from '@/domain/school/student';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import { isNotifiedOfStudents } from './notify';

export const notificationAudienceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('school') }),
  z.object({ type: z.literal('groups'), groupIds: z.array(idSchema) }),
  z.object({ type: z.literal('users'), userIds: z.array(idSchema) }),
  z.object({ type: z.literal('groupsAndUsers'), groupIds: z.array(idSchema), userIds: z.array(idSchema) }),
]);
export type NotificationAudience = z.infer<typeof notificationAudienceSchema>;

/** Returns the members of the families that have an enrolled student in one of `groupIds`. */
export async function loadGroupRelatives(reader: DocumentReader, groupIds: readonly string[]): Promise<User[]> {
  const studentPages = await Promise.all(
    splitIntoBatches(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
      reader.query(studentsCollection, {
        where: [
          ['groupId', 'in', ids],
          ['status', '==', 'enrolled'],
        ],
      }),
    ),
  );
  const families = await reader.getMany(
    familiesCollection,
    studentPages.flat().map(({ familyId }) => familyId),
  );
  return reader.getMany(
    usersCollection,
    families.flatMap(({ memberIds }) => memberIds),
  );
}

async function loadAudienceUsers(reader: DocumentReader, audience: NotificationAudience): Promise<User[]> {
  switch (audience.type) {
    case 'school':
      return reader.query(usersCollection, { where: [['status', '==', 'active']] });
    case 'groups':
      return loadGroupRelatives(reader, audience.groupIds);
    case 'users':
      return reader.getMany(usersCollection, audience.userIds);
    case 'groupsAndUsers': {
      const relatives = await loadGroupRelatives(reader, audience.groupIds);
      // getMany returns a user who is in both lists once.
      return reader.getMany(usersCollection, [...relatives.map(({ id }) => id), ...audience.userIds]);
    }
  }
}

/** False for a temporary account, and for a relative whose master has not enabled their notifications. */
export function isNotifiedOfSchoolLife(user: User): boolean {
  return hasRole(user, COMMUNITY_ROLES) && (user.role !== 'relative' || isNotifiedOfStudents(user));
}

export async function loadRecipients(reader: DocumentReader, audience: NotificationAudience): Promise<User[]> {
  return (await loadAudienceUsers(reader, audience)).filter(isNotifiedOfSchoolLife);
}
