import { buildAuthorization } from '@/dev/seed/builders';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { HOUR_MS } from '@/domain/time/duration';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestCampus, createTestSchool, createTestUser, saveDocument } from '@/tests/support/test-school';

let campus;

function saveAuthorization(fields = {}) {
  const { school, family, master, student, sibling } = campus;
  const authorization = buildAuthorization({
    id: 'grace',
    familyId: family.id,
    studentIds: [student.id, sibling.id],
    createdBy: master.id,
    validFrom: Date.now() - HOUR_MS,
    ...fields,
  });
  return saveDocument(school, authorizationsCollection, authorization);
}

async function lookUpPeople(user = campus.staff) {
  return (await signInAs(user)).api.runCommand('lookUpAuthorizedPeople', { studentId: campus.student.id });
}

beforeAll(async () => {
  campus = await createTestCampus();
});

it('names the holder without the code, the QR or the id', async () => {
  const { validTo } = await saveAuthorization();

  expect(getOutput(await lookUpPeople())).toEqual([
    { kind: 'temporary', personName: 'Grace Okafor', personPhotoUrl: null, holderUserId: null, validTo },
  ]);
});

it.each([
  ['is revoked', () => ({ revokedAt: Date.now() })],
  ['has expired', () => ({ validTo: Date.now() - 1 })],
  ['starts later', () => ({ validFrom: Date.now() + HOUR_MS })],
  ['was used for the student', () => ({ usedStudentIds: [campus.student.id] })],
  ['names only a sibling', () => ({ studentIds: [campus.sibling.id] })],
])('omits an authorization that %s', async (_, getFields) => {
  await saveAuthorization(getFields());

  expect(getOutput(await lookUpPeople())).toEqual([]);
});

it.each(['master', 'viewer'])('refuses the role %s', async (role) => {
  expect(await lookUpPeople(await createTestUser(campus.school, { role }))).toMatchObject({ reason: 'forbidden' });
});

it("refuses another school's admin", async () => {
  const admin = await createTestUser(await createTestSchool(), { role: 'admin' });

  expect(await lookUpPeople(admin)).toMatchObject({ reason: 'notFound' });
});
