import { expect, type Page } from '@playwright/test';
import { attendanceNoticesCollection } from '@/domain/attendance/attendance-notice';
import { brigadesCollection } from '@/domain/brigades/brigade';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { schoolsCollection } from '@/domain/school/school';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import { DEMO_SCHOOL, waitUntilLoaded } from './browser';
import { readDocument, readDocuments, saveDocument } from './test-school';

/** Every route that a link can open, under a login that may open it. */
export const ROUTES_BY_LOGIN = {
  admin:
    `/ /people /logs /admin/announcements/[id] /admin/announcements/new /admin/authorizations /admin/authorizations/new
    /admin/brigades/[id] /admin/brigades/new /admin/conflicts /admin/deletion-requests /admin/documents /admin/documents/[id]
    /admin/documents/[id]/edit /admin/documents/new /admin/events/[id] /admin/events/new /admin/exit-schedules /admin/families
    /admin/families/[id] /admin/families/new /admin/family-records/[familyId] /admin/groups /admin/islands /admin/people/[id]
    /admin/people/[id]/edit /admin/people/new /admin/policies /admin/print /admin/privacy-notice /admin/restrictions
    /admin/restrictions/new /admin/roster /admin/routes /admin/routes/[id] /admin/routes/[id]/assign /admin/routes/[id]/edit
    /admin/routes/new /admin/students /admin/students/[id] /admin/students/[id]/edit /admin/students/new
    /admin/tutorials/[id] /admin/tutorials/new`.split(/\s+/),
  staff:
    `/ /scan /carousel /student-log /attendance-notices /attendance-notices/new /boarding /boarding/[id] /boarding/[id]/scan
    /event-attendance/[id] /event-attendance/[id]/scan /morning-entry /on-campus /sync /visits /visits/[id] /visits/new`.split(
      /\s+/,
    ),
  elena:
    `/ /credential /family /settings /address /announcements /announcements/[id] /attendance /attendance/[id] /brigades
    /codes /codes/[id] /codes/carpool /codes/new /documents /documents/[id] /events /events/[id] /exit-validations/[id] /invite
    /medical-record /my-students/[id] /notifications /relatives/[id] /transport /transport/[id]`.split(/\s+/),
  viewer: ['/', '/viewer'],
  signedOut: ['/sign-in', '/register', '/recover', '/join'],
  supplier: ['/', '/help'],
};

/** The routes that the state of an account forces. */
export const ACCOUNT_FIELDS_BY_ROUTE = {
  '/account-status': { status: 'pending' },
  '/profile-setup': { isProfileComplete: false },
};

const ID_BY_PARENT_SEGMENT = {
  announcements: 'road-works',
  boarding: 'north',
  codes: 'grace',
  documents: 'museum-trip',
  'event-attendance': 'science-fair',
  events: 'science-fair',
  families: 'ruiz',
  'family-records': 'ruiz',
  'my-students': 'sofia',
  people: 'elena',
  relatives: 'daniel',
  routes: 'north',
  students: 'sofia',
  transport: 'sofia',
  tutorials: 'welcome',
  visits: 'visit-nurse',
};

const DOCUMENT_LOADERS = {
  attendance: async () =>
    (await readDocuments(DEMO_SCHOOL, attendanceNoticesCollection, { where: [['familyId', '==', 'ruiz']] })).find(
      ({ status }) => status === 'pending',
    ),
  brigades: async () => (await readDocuments(DEMO_SCHOOL, brigadesCollection)).at(-1),
  'exit-validations': async () => {
    const { timeZone } = await readDocument(DEMO_SCHOOL, schoolsCollection, DEMO_SCHOOL.id);
    const requestedAt = Date.now() - DAY_MS;
    return saveDocument(DEMO_SCHOOL, exitValidationsCollection, {
      id: 'past',
      studentId: 'sofia',
      familyId: 'ruiz',
      schoolDay: getSchoolDay(requestedAt, timeZone),
      status: 'denied',
      requestedBy: 'staff',
      requestedAt,
      answeredBy: 'elena',
      answeredAt: requestedAt + MINUTE_MS,
      adminReason: null,
    });
  },
};

/** Replaces the parameter of `route` with the id of a record in the demo school. */
export async function loadRouteUrl(route: string) {
  const [, segment, parameter] = route.match(/([\w-]+)\/(\[\w+\])/) ?? [];
  return parameter
    ? route.replace(parameter, ID_BY_PARENT_SEGMENT[segment] ?? (await DOCUMENT_LOADERS[segment]()).id)
    : route;
}

/** Navigates inside the running app, which is faster than a reload. */
export async function openRoute(page: Page, url: string) {
  await page.evaluate((href) => window.bellgate.openRoute(href), url);
  await expect(page).toHaveURL(url);
  await waitUntilLoaded(page);
}
