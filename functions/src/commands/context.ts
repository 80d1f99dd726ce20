import { type School, schoolsCollection } from '@/domain/school/school';
import { getSchoolDay } from '@/domain/time/school-time';
import type { DocumentStore } from '@/functions/src/database/document-store';
import type { ServerServices } from '@/functions/src/services';
import type { CallerSession } from './caller';

/** One transaction in one school. */
export interface SchoolContext {
  services: ServerServices;
  store: DocumentStore;
  school: School;
  now: number;
  schoolDay: string;
}

export interface CommandContext extends SchoolContext, CallerSession {
  requestId: string;
}

export async function loadSchoolContext(
  services: ServerServices,
  store: DocumentStore,
  schoolId: string,
  now: number,
): Promise<SchoolContext> {
  const school = await store.get(schoolsCollection, schoolId);
  if (!school) throw new Error(`No school has the id "${schoolId}"`);
  return { services, store: store.scopeToSchool(schoolId), school, now, schoolDay: getSchoolDay(now, school.timeZone) };
}
