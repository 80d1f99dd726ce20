import { CAROUSEL_ROLES, hasRole, type User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import type { CampusPresence } from '@/domain/gate/campus-presence';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { GateActionOf } from '@/domain/gate/operation';
import { isOnCampus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import type { Visit } from './visit';

/** `visitors` is every adult who does not work at the school: visits, suppliers, relatives and code holders. */
export const CAMPUS_CATEGORIES = ['visitors', 'staff', 'students'] as const;
export type CampusCategory = (typeof CAMPUS_CATEGORIES)[number];

interface PersonFields {
  id: string;
  name: string;
  photoUrl: string | null;
  /** Null for a queued student with no entry today. */
  enteredAt: number | null;
}

export interface AdultOnCampus extends PersonFields {
  category: 'visitors' | 'staff';
  presence: CampusPresence;
  user: User | null;
  visit: Visit | null;
}

export interface StudentOnCampus extends PersonFields {
  category: 'students';
  student: Student;
}

export type PersonOnCampus = AdultOnCampus | StudentOnCampus;

type CampusRecords = Pick<GateRecords, 'users' | 'visits' | 'campusPresences'>;

function describeAdult(records: CampusRecords, presence: CampusPresence): AdultOnCampus {
  const { subjectType, subjectId } = presence;
  const user = subjectType === 'user' ? findById(records.users, subjectId) : null;
  const visit = subjectType === 'visit' ? findById(records.visits, subjectId) : null;
  return {
    category: user && hasRole(user, CAROUSEL_ROLES) ? 'staff' : 'visitors',
    id: subjectId,
    name: user?.name ?? presence.label ?? '',
    photoUrl: (user ?? visit)?.photoUrl ?? null,
    enteredAt: presence.at,
    presence,
    user,
    visit,
  };
}

/** Returns the adults who are inside according to today's presences, by name. */
export function listAdultsOnCampus(records: CampusRecords): AdultOnCampus[] {
  const presences = [...records.campusPresences.values()].filter((presence) => presence.isOnCampus);
  return sortByName(presences.map((presence) => describeAdult(records, presence)));
}

/** Returns those of `students` who are inside according to today's `statuses`, in the same order. */
export function listStudentsOnCampus(
  students: readonly Student[],
  statuses: GateRecords['dailyStudentStatuses'],
): StudentOnCampus[] {
  const statusByStudentId = new Map(Array.from(statuses.values(), (status) => [status.studentId, status]));
  return students.flatMap((student): StudentOnCampus[] => {
    const status = statusByStudentId.get(student.id);
    if (status?.state !== 'onCampus' && status?.state !== 'queued') return [];
    const { id, name, photoUrl } = student;
    const enteredAt = isOnCampus(status) ? status.lastTransitionAt : null;
    return [{ category: 'students', id, name, photoUrl, enteredAt, student }];
  });
}

export type AdultRef = Pick<CampusPresence, 'subjectType' | 'subjectId'>;

/** The entry or exit of an adult whom staff chose from a list. */
export function createAdultAction(
  type: 'entry' | 'exit',
  { subjectType, subjectId }: AdultRef,
  now: number,
): GateActionOf<'entry' | 'exit'> {
  const identification = { subjectType, subjectId, proof: { method: 'photo' }, scannedAt: now } as const;
  if (type === 'entry') return { type, identification, studentIds: [] };
  return { type, identification, studentIds: [], authorizationIds: [], acknowledgedIds: [] };
}
