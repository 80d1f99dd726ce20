import { seedAccount } from './features/account';
import { seedAnnouncements } from './features/announcements';
import { seedAttendance } from './features/attendance';
import { seedAuthorizations } from './features/authorizations';
import { seedBrigades } from './features/brigades';
import { seedDocuments } from './features/documents';
import { seedEvents } from './features/events';
import { seedFamily } from './features/family';
import { seedGate } from './features/gate';
import { seedHelp } from './features/help';
import { seedNotifications } from './features/notifications';
import { seedPickupRequests } from './features/pickup-requests';
import { seedRecords } from './features/records';
import { seedRestrictions } from './features/restrictions';
import { seedTransport } from './features/transport';
import { seedVisits } from './features/visits';
import type { SeedContext } from './seed-context';

/** Each runs after the people and the gate day exist, and depends on no other entry. */
export const FEATURE_SEEDERS: ((context: SeedContext) => void | Promise<void>)[] = [
  seedAccount,
  seedAnnouncements,
  seedAttendance,
  seedAuthorizations,
  seedBrigades,
  seedDocuments,
  seedEvents,
  seedFamily,
  seedGate,
  seedHelp,
  seedNotifications,
  seedPickupRequests,
  seedRecords,
  seedRestrictions,
  seedTransport,
  seedVisits,
];
