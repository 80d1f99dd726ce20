import { warn } from 'firebase-functions/logger';
import { isActiveUser, type User, usersCollection } from '@/domain/account/user';
import type { Language } from '@/domain/database/fields';
import { familiesCollection } from '@/domain/family/family';
import {
  notificationsCollection,
  type NotificationSubject,
  type NotificationText,
} from '@/domain/notifications/notification';
import { loadActiveAdmins } from '@/functions/src/account/admins';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { type DocumentReader, openReader } from '@/functions/src/database/document-reader';

export type LocalizedText = Record<Language, NotificationText>;

export interface NotificationContent {
  subject: NotificationSubject;
  text: LocalizedText;
}

/** Writes a Notification row in the recipient's language, and pushes it after the commit. Skips inactive users. */
export function notifyUser(
  { store, services, now }: SchoolContext,
  user: User,
  { subject, text }: NotificationContent,
  notificationId: string = generateId(),
): void {
  if (!isActiveUser(user, now)) return;

  const { title, body } = text[user.language];
  store.set(notificationsCollection, {
    id: notificationId,
    userId: user.id,
    title,
    body,
    subject,
    read: false,
    at: now,
  });
  // The row stays unread when delivery fails, so the failure must not fail the command.
  store.runAfterCommit(() =>
    services.pushSender
      .send(user.id, title, body, { notificationId, subject })
      .catch((error: unknown) => warn(`Push delivery failed for notificationId (${notificationId})`, error)),
  );
}

async function loadFamilyMembers(reader: DocumentReader, familyId: string | null): Promise<User[]> {
  const family = await reader.get(familiesCollection, familyId);
  return reader.getMany(usersCollection, family?.memberIds ?? []);
}

export function isNotifiedOfStudents(user: User): boolean {
  return user.role === 'master' || user.notifyEnabled;
}

/** Notifies the master, and the relatives whose notifications are on. */
export async function notifyFamily(
  context: SchoolContext,
  familyId: string | null,
  content: NotificationContent,
): Promise<void> {
  const members = await loadFamilyMembers(context.store, familyId);
  for (const member of members.filter(isNotifiedOfStudents)) notifyUser(context, member, content);
}

export async function notifyMaster(
  context: SchoolContext,
  familyId: string | null,
  content: NotificationContent,
): Promise<void> {
  const family = await context.store.get(familiesCollection, familyId);
  const master = await context.store.get(usersCollection, family?.masterUserId ?? null);
  if (master) notifyUser(context, master, content);
}

export async function notifyAdmins(context: SchoolContext, content: NotificationContent): Promise<void> {
  // Read outside the transaction, because a query inside it would lock every admin's document.
  const admins = await loadActiveAdmins(openReader(context.services.firestore, context.school.id));
  for (const admin of admins) notifyUser(context, admin, content);
}
