import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { DAY_MS } from '@/domain/time/duration';

/** The record that a notification opens. */
export const notificationSubjectSchema = z.object({
  type: z.enum([
    'student',
    'family',
    'authorization',
    'exitValidation',
    'conflict',
    'account',
    'person',
    'deletionRequest',
    'document',
    'attendanceNotice',
    'event',
    'announcement',
    'brigade',
    'transport',
  ]),
  id: idSchema,
});
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

export const notificationTextSchema = z.object({ title: z.string(), body: z.string() });
export type NotificationText = z.infer<typeof notificationTextSchema>;

const notificationSchema = notificationTextSchema.extend({
  id: idSchema,
  userId: idSchema,
  subject: notificationSubjectSchema,
  read: z.boolean(),
  at: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export const notificationsCollection = defineCollection('notifications', notificationSchema, {
  retentionMs: 90 * DAY_MS,
});
