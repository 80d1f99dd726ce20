import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '@/domain/notifications/push';
import type { TokenSigner } from './credential/token-signer';

export interface ServerClock {
  getTime(): Promise<number>;
}

export const systemClock: ServerClock = { getTime: async () => Date.now() };

export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  clock: ServerClock;
  pushSender: PushSender;
  tokenSigner: TokenSigner;
}
