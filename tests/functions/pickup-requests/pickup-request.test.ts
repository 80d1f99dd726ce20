import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestStudent,
  createTestUser,
  readDocuments,
} from '@/tests/support/test-school';

let campus;

const requestPickup = async (user, student) =>
  (await signInAs(user)).api.runCommand('requestPickup', { studentIds: [student.id] });
const withdrawRequest = async (user, requester) =>
  (await signInAs(user)).api.runCommand('withdrawPickupRequest', { userId: requester.id });
const readRequests = () => readDocuments(campus.school, pickupRequestsCollection);

beforeEach(async () => {
  campus = await createTestCampus();
});

describe('requestPickup', () => {
  it('replaces the earlier request of the caller', async () => {
    await requestPickup(campus.relative, campus.student);

    await requestPickup(campus.relative, campus.sibling);

    expect(await readRequests()).toMatchObject([{ userId: campus.relative.id, studentIds: [campus.sibling.id] }]);
  });

  it('queues no student by itself', async () => {
    await requestPickup(campus.master, campus.student);

    expect(await readDocuments(campus.school, carouselEntriesCollection)).toEqual([]);
  });

  it('refuses a student of another family', async () => {
    const otherStudent = await createTestStudent(campus.school, { familyId: 'other-family' });

    expect(await requestPickup(campus.master, otherStudent)).toMatchObject({ reason: 'studentNotInFamily' });
  });

  it('refuses a student who has left', async () => {
    await (await createTestGate(campus.staff)).sendAction(buildExit(identifyUser(campus.relative), [campus.student]));

    expect(await requestPickup(campus.master, campus.student)).toMatchObject({ reason: 'studentNotAwaitingPickup' });
  });
});

describe('withdrawPickupRequest', () => {
  it.each(['relative', 'master'])('lets the %s empty the request of the relative', async (role) => {
    await requestPickup(campus.relative, campus.student);

    await withdrawRequest(campus[role], campus.relative);

    expect(await readRequests()).toMatchObject([{ studentIds: [] }]);
  });

  it('refuses a relative who did not send the request', async () => {
    expect(await withdrawRequest(campus.relative, campus.master)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the master of another family', async () => {
    const otherFamily = await createTestFamily(campus.school, 'Kim');

    expect(await withdrawRequest(otherFamily.master, campus.master)).toMatchObject({ reason: 'notFound' });
  });

  it('refuses the admin of another school', async () => {
    const otherAdmin = await createTestUser(await createTestSchool(), { role: 'admin' });

    expect(await withdrawRequest(otherAdmin, campus.master)).toMatchObject({ reason: 'forbidden' });
  });
});
