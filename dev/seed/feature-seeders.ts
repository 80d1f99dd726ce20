import { seedGate } from './features/gate';
import { seedNotifications } from './features/notifications';
import { seedRestrictions } from './features/restrictions';
import { seedVisits } from './features/visits';
import type { SeedContext } from './seed-context';

/** Each runs after the people and the gate day exist, and depends on no other entry. */
export const FEATURE_SEEDERS: ((context: SeedContext) => void | Promise<void>)[] = [
  seedGate,
  seedNotifications,
  seedRestrictions,
  seedVisits,
];
