import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { campusPresencesCollection } from '@/domain/gate/campus-presence';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { EMPTY_GATE_RECORDS, type GateRecords, indexById } from '@/domain/gate/gate-records';
import { type GateAction, getActionStudentIds, type Identification } from '@/domain/gate/operation';
import { type DailyStudentStatus, dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { islandsCollection } from '@/domain/school/island';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { routesCollection } from '@/domain/transport/route';
import { visitsCollection } from '@/domain/visits/visit';
import type { DocumentReader } from '@/functions/src/database/document-reader';

function getSubjectIds(action: GateAction, ...subjectTypes: Identification['subjectType'][]): string[] {
  return 'identification' in action && subjectTypes.includes(action.identification.subjectType)
    ? [action.identification.subjectId]
    : [];
}

function getLastAuthorizationId({ transitions }: DailyStudentStatus): string | null {
  const transition = transitions.at(-1);
  return transition?.type === 'release' ? transition.receiverRef.authorizationId : null;
}

/** Loads the records whose ids are in `action`, in one request. */
export async function loadNamedRecords(reader: DocumentReader, action: GateAction): Promise<GateRecords> {
  const studentIds = getActionStudentIds(action);
  const heldAuthorizationIds = 'authorizationIds' in action ? action.authorizationIds : [];
  const [students, restrictions, users, authorizations, visits, boardingPasses, entries, islands, routes] =
    await Promise.all([
      reader.getMany(studentsCollection, [...studentIds, ...getSubjectIds(action, 'student')]),
      reader.getMany(pickupRestrictionsCollection, 'acknowledgedIds' in action ? studentIds : []),
      reader.getMany(usersCollection, getSubjectIds(action, 'user')),
      reader.getMany(authorizationsCollection, [...getSubjectIds(action, 'authorization'), ...heldAuthorizationIds]),
      reader.getMany(visitsCollection, getSubjectIds(action, 'visit')),
      reader.getMany(boardingPassesCollection, getSubjectIds(action, 'student')),
      reader.getMany(carouselEntriesCollection, 'entryId' in action ? [action.entryId] : []),
      reader.getMany(islandsCollection, 'islandId' in action ? [action.islandId] : []),
      reader.getMany(routesCollection, 'routeId' in action ? [action.routeId] : []),
    ]);
  return {
    ...EMPTY_GATE_RECORDS,
    students: indexById(students),
    pickupRestrictions: indexById(restrictions),
    users: indexById(users),
    authorizations: indexById(authorizations),
    visits: indexById(visits),
    boardingPasses: indexById(boardingPasses),
    carouselEntries: indexById(entries),
    islands: indexById(islands),
    routes: indexById(routes),
  };
}

/** Adds the records of `schoolDay`, and the records that `named` refers to. Every read is by id. */
export async function loadRelatedRecords(
  reader: DocumentReader,
  action: GateAction,
  named: GateRecords,
  schoolDay: string,
): Promise<GateRecords> {
  const students = [...named.students.values()];
  const receiverRefs = Array.from(named.carouselEntries.values(), (entry) => entry.receiverRef);
  const adultIds = students.length === 0 ? getSubjectIds(action, 'user', 'authorization', 'visit') : [];
  const [statuses, presences, receivers, receiverAuthorizations] = await Promise.all([
    reader.getMany(
      dailyStudentStatusesCollection,
      students.map(({ id }) => getDailyRecordId(schoolDay, id)),
    ),
    reader.getMany(
      campusPresencesCollection,
      adultIds.map((id) => getDailyRecordId(schoolDay, id)),
    ),
    reader.getMany(
      usersCollection,
      receiverRefs.map(({ userId }) => userId),
    ),
    reader.getMany(
      authorizationsCollection,
      receiverRefs.map(({ authorizationId }) => authorizationId),
    ),
  ]);
  const [openEntries, exitValidations, usedAuthorizations] = await Promise.all([
    reader.getMany(
      carouselEntriesCollection,
      statuses.map(({ carouselEntryId }) => carouselEntryId),
    ),
    reader.getMany(
      exitValidationsCollection,
      statuses.map(({ exitValidationId }) => exitValidationId),
    ),
    reader.getMany(authorizationsCollection, action.type === 'cancelEvent' ? statuses.map(getLastAuthorizationId) : []),
  ]);
  return {
    ...named,
    dailyStudentStatuses: indexById(statuses),
    campusPresences: indexById(presences),
    exitValidations: indexById(exitValidations),
    users: indexById([...named.users.values(), ...receivers]),
    carouselEntries: indexById([...named.carouselEntries.values(), ...openEntries]),
    authorizations: indexById([...named.authorizations.values(), ...receiverAuthorizations, ...usedAuthorizations]),
  };
}
