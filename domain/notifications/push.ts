import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { HOUR_MS } from '@/domain/time/duration';
import { notificationSubjectSchema, notificationTextSchema } from './notification';

export const pushDataSchema = z.object({ notificationId: idSchema, subject: notificationSubjectSchema });
export type PushData = z.infer<typeof pushDataSchema>;

const pushMessageSchema = notificationTextSchema.extend({ data: pushDataSchema });
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushMessagesCollection = defineCollection(
  'pushMessages',
  pushMessageSchema.extend({ id: idSchema, userId: idSchema, sentAt: timestampSchema }),
  { location: 'root', retentionMs: HOUR_MS },
);

/** The part of PushService that runs in Cloud Functions. */
export interface PushSender {
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}

/** The part of PushService that runs on a device, for the signed-in user. */
export interface PushReceiver {
  register(token: string): Promise<void>;
  /** Returns a function that unsubscribes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export type PushService = PushSender & PushReceiver;
