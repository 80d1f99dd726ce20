import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { familiesCollection } from '@/domain/family/family';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { notificationsCollection } from '@/domain/notifications/notification';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import { buildDeliver, buildEnqueue, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestUser, readDocument, readDocuments } from '@/tests/support/test-school';
import { createRestrictionCampus } from './restriction-campus';

let campus, person;

// A day with both kinds of restriction: a cancelled entry, an acknowledged entry and an offline conflict.
beforeAll(async () => {
  campus = await createRestrictionCampus();
  const { school, gate, master, relative, student } = campus;
  campus.viewer = await createTestUser(school, { role: 'viewer' });
  await campus.saveAuthorization();
  const entry = await gate.enqueueStudent(identifyUser(relative), student);
  getOutput(await campus.restrictPerson());
  getOutput(await campus.restrictAccount(relative));
  [person] = (await readDocument(school, pickupRestrictionsCollection, student.id)).people;
  getOutput(await gate.sendAction(buildEnqueue(identifyUser(master), [student], { acknowledgedIds: [person.id] })));
  getOutput(await gate.sendAction(buildDeliver(entry), { isAcceptedOffline: true }));
});

describe.each(['master', 'viewer'])('the %s', (userKey) => {
  it("cannot read the student's restriction", async () => {
    const { firestore } = (await signInAs(campus[userKey])).clients;
    const reference = doc(firestore, `schools/${campus.school.id}/pickupRestrictions/${campus.student.id}`);

    await expect(getDoc(reference)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each(['directoryRecords', 'activityLogs', 'conflicts'])('cannot read %s', async (collectionName) => {
    const { firestore } = (await signInAs(campus[userKey])).clients;
    const reference = collection(firestore, `schools/${campus.school.id}/${collectionName}`);

    await expect(getDocs(reference)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

it.each([
  ['staff', true],
  ['master', false],
  ['viewer', false],
])("gives the %s the restricted person's photo: %s", async (userKey, isAccepted) => {
  const { mediaStore } = await signInAs(campus[userKey]);

  expect(await mediaStore.get(person.photoUrl)).toMatchObject({ isAccepted });
});

it.each([
  usersCollection,
  familiesCollection,
  studentsCollection,
  authorizationsCollection,
  dailyStudentStatusesCollection,
  carouselEntriesCollection,
  accessEventsCollection,
  notificationsCollection,
])('writes nothing about a restriction to $name, which families can read', async (readableCollection) => {
  const documents = await readDocuments(campus.school, readableCollection);

  expect(documents).not.toEqual([]);
  expect(JSON.stringify(documents)).not.toMatch(new RegExp(`restric|custody|Victor|${person.id}`, 'i'));
});
