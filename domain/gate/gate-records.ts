import type { Authorization } from '@/domain/authorizations/authorization';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { StoredDocument } from '@/domain/database/collection';
import { type Directory, EMPTY_DIRECTORY } from '@/domain/directory/directory';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import type { Visit } from '@/domain/visits/visit';
import type { AccessEvent } from './access-event';
import type { CampusPresence } from './campus-presence';
import type { Conflict } from './conflict';
import type { DailyStudentStatus } from './student-status';

/** The records that the gate rules read, by id. A device passes its replica; the server loads what one operation names. */
export interface GateRecords extends Directory {
  dailyStudentStatuses: ReadonlyMap<string, DailyStudentStatus>;
  carouselEntries: ReadonlyMap<string, CarouselEntry>;
  campusPresences: ReadonlyMap<string, CampusPresence>;
  exitValidations: ReadonlyMap<string, ExitValidation>;
  authorizations: ReadonlyMap<string, Authorization>;
  visits: ReadonlyMap<string, Visit>;
}

/** The documents that an accepted operation writes. */
export interface GateChanges {
  dailyStudentStatuses: DailyStudentStatus[];
  carouselEntries: CarouselEntry[];
  campusPresences: CampusPresence[];
  exitValidations: ExitValidation[];
  authorizations: Authorization[];
  accessEvents: AccessEvent[];
  conflicts: Conflict[];
}

export function mergeChanges(parts: readonly Partial<GateChanges>[]): GateChanges {
  return {
    dailyStudentStatuses: parts.flatMap((part) => part.dailyStudentStatuses ?? []),
    carouselEntries: parts.flatMap((part) => part.carouselEntries ?? []),
    campusPresences: parts.flatMap((part) => part.campusPresences ?? []),
    exitValidations: parts.flatMap((part) => part.exitValidations ?? []),
    authorizations: parts.flatMap((part) => part.authorizations ?? []),
    accessEvents: parts.flatMap((part) => part.accessEvents ?? []),
    conflicts: parts.flatMap((part) => part.conflicts ?? []),
  };
}

export function indexById<T extends StoredDocument>(documents: readonly T[]): Map<string, T> {
  return new Map(documents.map((document) => [document.id, document]));
}

export const EMPTY_GATE_RECORDS: GateRecords = {
  ...EMPTY_DIRECTORY,
  dailyStudentStatuses: new Map(),
  carouselEntries: new Map(),
  campusPresences: new Map(),
  exitValidations: new Map(),
  authorizations: new Map(),
  visits: new Map(),
};
