import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFileSync } from 'node:fs';
import { buildUser } from '@/dev/seed/builders';
import { PROJECT_ID } from '@/dev/settings';

const SCHOOL_PATH = 'schools/rules-school';

const CALLER_FIELDS = {
  master: { role: 'master', familyId: 'own' },
  relative: { role: 'relative', familyId: 'own' },
  otherMaster: { role: 'master', familyId: 'other' },
  noFamily: { role: 'relative', familyId: null },
  temporary: { role: 'temporary' },
  staff: { role: 'staff' },
  viewer: { role: 'viewer' },
  admin: { role: 'admin' },
  pending: { role: 'relative', familyId: 'own', status: 'pending' },
  deleted: { role: 'master', familyId: 'own', status: 'deleted' },
  deletedAndRevoked: { role: 'relative', status: 'deleted', sessionsValidAfter: 2_000_000 },
  suspended: { role: 'admin', status: 'suspended' },
  suspendedAndRevoked: { role: 'staff', status: 'suspended', sessionsValidAfter: 2_000_000 },
  expired: { role: 'temporary', validUntil: 1 },
  revokedSession: { role: 'admin', sessionsValidAfter: 2_000_000 },
  otherSchoolAdmin: { role: 'admin', schoolId: 'other-school' },
  otherSchoolMaster: { role: 'master', familyId: 'own', schoolId: 'other-school' },
};
const ALL_CALLERS = [...Object.keys(CALLER_FIELDS), 'signedOut'];

const OWN_FAMILY = ['master', 'relative'];
const FAMILIES = [...OWN_FAMILY, 'otherMaster', 'noFamily'];
const GATE = ['staff', 'admin'];
const COMMUNITY = [...FAMILIES, ...GATE, 'viewer'];
const MEMBERS = [...COMMUNITY, 'temporary'];

/** Every document belongs to the family "own" and the user "master". Each caller who is not listed must be denied. */
const READERS_BY_SCHOOL_PATH = {
  'families/own': [...OWN_FAMILY, ...GATE],
  'students/record': [...OWN_FAMILY, ...GATE],
  'groups/record': COMMUNITY,
  'exitSchedules/record': COMMUNITY,
  'islands/record': COMMUNITY,
  'notifications/record': ['master'],
  'activityLogs/record': ['admin'],
  'deletionRequests/master': ['master', 'admin'],
  'invitations/record': ['master'],
  'authorizations/record': [...OWN_FAMILY, 'admin'],
  'pickupRequests/record': [...OWN_FAMILY, ...GATE],
  'directoryRecords/record': GATE,
  'dailyStudentStatuses/record': [...OWN_FAMILY, ...GATE],
  'carouselEntries/record': [...OWN_FAMILY, ...GATE, 'viewer'],
  'accessEvents/record': ['master', ...GATE],
  'exitValidations/record': ['master', ...GATE],
  'campusPresences/record': GATE,
  'visits/record': GATE,
  'conflicts/record': ['admin'],
  'documents/record': [...FAMILIES, 'admin'],
  'docResponses/record': [...OWN_FAMILY, 'admin'],
  'documentConfirmations/record': ['master'],
  'attendanceNotices/record': [...OWN_FAMILY, ...GATE],
  'attendanceOutcomes/record': [...OWN_FAMILY, 'admin'],
  'addresses/own': ['master', 'admin'],
  'medicalRecords/own': ['master', 'admin'],
  'announcements/record': COMMUNITY,
  'events/record': COMMUNITY,
  'eventAttendances/record': ['master', ...GATE],
  'brigades/record': COMMUNITY,
  'routes/record': [...FAMILIES, ...GATE],
  'boardingPasses/record': [...OWN_FAMILY, ...GATE],
  'tutorials/record': MEMBERS,
  'pickupRestrictions/record': [],
  'reservedCodes/record': [],
  'notificationJobs/record': [],
  'erasureJobs/master': [],
};

const READERS_BY_PATH = {
  'appConfig/public': ALL_CALLERS,
  'users/relative': [...OWN_FAMILY, ...GATE],
  'users/viewer': ['viewer', ...GATE],
  'users/pending': ['pending', ...OWN_FAMILY, ...GATE],
  'users/suspendedAndRevoked': ['suspendedAndRevoked', ...GATE],
  'users/deletedAndRevoked': ['deletedAndRevoked', ...GATE],
  'users/revokedSession': GATE,
  'pushMessages/record': ['master'],
  'pushInstallations/master': [],
  'registrationCodes/record': [],
  'confirmationCodes/record': [],
  'attemptCounters/record': [],
  'media/record': [],
  'mediaChunks/record': [],
  'uploadUsages/master': [],
  [SCHOOL_PATH]: MEMBERS,
  ...Object.fromEntries(
    Object.entries(READERS_BY_SCHOOL_PATH).map(([path, readers]) => [`${SCHOOL_PATH}/${path}`, readers]),
  ),
};

const rules = readFileSync('firestore.rules', 'utf8');
const firestoreByCaller = {};
let environment;

async function listAllowedCallers(sendRequest) {
  const outcomes = await Promise.allSettled(ALL_CALLERS.map((caller) => sendRequest(firestoreByCaller[caller])));
  const unexpected = outcomes.find(
    ({ status, reason }) => status === 'rejected' && reason.code !== 'permission-denied',
  );
  if (unexpected) throw unexpected.reason;
  return ALL_CALLERS.filter((_, index) => outcomes[index].status === 'fulfilled').sort();
}

beforeAll(async () => {
  environment = await initializeTestEnvironment({ projectId: `${PROJECT_ID}-rules`, firestore: { rules } });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of Object.keys(READERS_BY_PATH))
      await firestore.doc(path).set({ familyId: 'own', userId: 'master', attendanceStatusVisible: true });
    for (const [id, fields] of Object.entries(CALLER_FIELDS))
      await firestore.doc(`users/${id}`).set(buildUser({ id, schoolId: 'rules-school', ...fields }));
  });
  for (const caller of Object.keys(CALLER_FIELDS))
    firestoreByCaller[caller] = environment.authenticatedContext(caller, { auth_time: 1000 }).firestore();
  firestoreByCaller.signedOut = environment.unauthenticatedContext().firestore();
});

afterAll(() => environment.cleanup());

describe.each(Object.entries(READERS_BY_PATH))('%s', (path, expectedReaders) => {
  it(`is readable only by [${expectedReaders}]`, async () => {
    expect(await listAllowedCallers((firestore) => firestore.doc(path).get())).toEqual([...expectedReaders].sort());
  });

  it('is writable by no client', async () => {
    expect(await listAllowedCallers((firestore) => firestore.doc(path).update({ role: 'admin' }))).toEqual([]);
  });
});

it('has a case for every collection in the rules', () => {
  const collectionNames = Array.from(rules.matchAll(/match \/(\w+)\//g), ([, name]) => name).filter(
    (name) => name !== 'databases',
  );

  expect(Object.keys(READERS_BY_PATH).map((path) => path.split('/').at(-2))).toEqual(
    expect.arrayContaining(collectionNames),
  );
});

it('denies creating a user', async () => {
  expect(await listAllowedCallers((firestore) => firestore.doc('users/created').set({ role: 'admin' }))).toEqual([]);
});

it('denies deleting a log row', async () => {
  expect(await listAllowedCallers((firestore) => firestore.doc(`${SCHOOL_PATH}/activityLogs/record`).delete())).toEqual(
    [],
  );
});

it('allows listing every student only to gate staff', async () => {
  expect(await listAllowedCallers((firestore) => firestore.collection(`${SCHOOL_PATH}/students`).get())).toEqual([
    'admin',
    'staff',
  ]);
});

it('denies listing users across schools', async () => {
  expect(await listAllowedCallers((firestore) => firestore.collection('users').get())).toEqual([]);
});

describe('with attendanceStatusVisible off', () => {
  const setVisibility = (attendanceStatusVisible) =>
    environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(SCHOOL_PATH).update({ attendanceStatusVisible }),
    );
  beforeAll(() => setVisibility(false));
  afterAll(() => setVisibility(true));

  it('hides an attendance outcome from the family', async () => {
    expect(
      await listAllowedCallers((firestore) => firestore.doc(`${SCHOOL_PATH}/attendanceOutcomes/record`).get()),
    ).toEqual(['admin']);
  });
});
