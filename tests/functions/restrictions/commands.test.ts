import { backend } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { familiesCollection } from '@/domain/family/family';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { invitationsCollection } from '@/domain/invitations/invitation';
import { MAX_RESTRICTED_PERSON_COUNT, pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { findCodeOwnerId, issueRegistrationCode } from '@/functions/src/account/registration-code';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import { buildCancelEvent, buildExit, identifyAuthorization, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestStudent, readDocument, readDocuments, saveDocument } from '@/tests/support/test-school';
import { createRestrictionCampus } from './restriction-campus';

let campus;

const readUser = (user) => readDocument(campus.school, usersCollection, user.id);
const readRestrictions = () => readDocuments(campus.school, pickupRestrictionsCollection);

beforeEach(async () => {
  campus = await createRestrictionCampus();
});

describe('restrictAccount', () => {
  it('suspends the account', async () => {
    await campus.restrictAccount(campus.relative);

    expect(await readUser(campus.relative)).toMatchObject({ status: 'suspended' });
  });

  it("revokes the family's invitations", async () => {
    getOutput(await (await signInAs(campus.master)).api.runCommand('createInvitation', {}));

    await campus.restrictAccount(campus.relative);

    expect(await readDocuments(campus.school, invitationsCollection)).toMatchObject([
      { revokedAt: expect.any(Number) },
    ]);
  });

  it("revokes another relative's registration code", async () => {
    const code = await runTransaction(backend.firestore, null, (store) => issueRegistrationCode(store, campus.master));

    await campus.restrictAccount(campus.relative);

    expect(await findCodeOwnerId(openReader(backend.firestore, null), code)).toBeNull();
  });

  it('revokes the link code of a student with no family', async () => {
    const { id: studentId } = await createTestStudent(campus.school);
    const { code } = getOutput(await (await signInAs(campus.admin)).api.runCommand('issueLinkCode', { studentId }));

    await campus.restrictAccount(campus.relative, { studentIds: [studentId] });

    const { api } = await signInAs(campus.master);
    expect(await api.runCommand('linkStudent', { code })).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('revokes a used pickup code, which a cancelled handover would restore', async () => {
    const { school, gate, student } = campus;
    const exit = buildExit(identifyAuthorization(await campus.saveAuthorization()), [student]);
    getOutput(await gate.sendAction(exit));
    const [handover] = await readDocuments(school, accessEventsCollection);

    await campus.restrictAccount(campus.relative);

    getOutput(await gate.sendAction(buildCancelEvent(student, handover.id)));
    expect(await gate.sendAction(exit)).toMatchObject({ reason: 'authorizationRevoked' });
  });

  it("transfers a master's role to the successor", async () => {
    const { school, family, master, relative } = campus;

    await campus.restrictAccount(master, { successorId: relative.id });

    expect(await readDocument(school, familiesCollection, family.id)).toMatchObject({ masterUserId: relative.id });
    expect(await readUser(relative)).toMatchObject({ role: 'master', status: 'active' });
    expect(await readUser(master)).toMatchObject({ role: 'relative', status: 'suspended' });
  });

  it.each([
    ['no successor', () => null, 'restrictionNeedsSuccessor'],
    ['a successor outside the family', () => campus.staff.id, 'successorNotEligible'],
  ])('stores nothing for a master with %s', async (_, getSuccessorId, reason) => {
    expect(await campus.restrictAccount(campus.master, { successorId: getSuccessorId() })).toMatchObject({ reason });
    expect(await readRestrictions()).toEqual([]);
  });

  it('keeps the master when a student does not exist', async () => {
    await campus.restrictAccount(campus.master, { successorId: campus.relative.id, studentIds: ['missing'] });

    expect(await readUser(campus.master)).toMatchObject({ role: 'master', status: 'active' });
  });

  it('replaces an earlier restriction of the same account', async () => {
    await campus.restrictAccount(campus.relative);

    await campus.restrictAccount(campus.relative, { note: 'Second order' });

    expect(await readRestrictions()).toMatchObject([{ people: [{ note: 'Second order' }] }]);
  });

  it.each(['student', 'sibling'])(
    'keeps the first createdAt of an account that is restricted again for the %s',
    async (key) => {
      await campus.restrictAccount(campus.relative);
      const [
        {
          people: [{ createdAt }],
        },
      ] = await readRestrictions();

      await campus.restrictAccount(campus.relative, { studentIds: [campus[key].id] });

      const restriction = await readDocument(campus.school, pickupRestrictionsCollection, campus[key].id);
      expect(restriction.people).toMatchObject([{ createdAt }]);
    },
  );

  it("refuses the admin's own account", async () => {
    expect(await campus.restrictAccount(campus.admin)).toMatchObject({ reason: 'restrictionOwnAccount' });
  });
});

describe('restrictPerson', () => {
  it('keeps the other people who have no account', async () => {
    await campus.restrictPerson();

    await campus.restrictPerson({ name: 'Irma Crane' });

    expect(await readRestrictions()).toMatchObject([{ people: [{ name: 'Victor Crane' }, { name: 'Irma Crane' }] }]);
  });

  it('refuses a photo that the admin did not upload', async () => {
    expect(await campus.restrictPerson({ photoUrl: 'media://missing' })).toMatchObject({ reason: 'fileNotFound' });
  });

  it('refuses more people than the limit', async () => {
    await campus.restrictPerson();
    const [{ id, people }] = await readRestrictions();
    await saveDocument(campus.school, pickupRestrictionsCollection, {
      id,
      people: Array.from({ length: MAX_RESTRICTED_PERSON_COUNT }, (_, index) => ({ ...people[0], id: `p${index}` })),
    });

    expect(await campus.restrictPerson()).toMatchObject({ reason: 'restrictionLimitReached' });
  });
});

describe('liftRestriction', () => {
  it('ends the acknowledgement at the gate', async () => {
    const { personId } = getOutput(await campus.restrictPerson());

    await campus.liftRestriction(personId);

    const exit = buildExit(identifyUser(campus.master), [campus.student]);
    expect(await campus.gate.sendAction(exit)).toMatchObject({ isAccepted: true });
  });

  it('keeps the restriction for a student who is not named', async () => {
    const { personId } = getOutput(await campus.restrictPerson({ studentIds: [campus.student.id, campus.sibling.id] }));

    await campus.liftRestriction(personId);

    expect(await readRestrictions()).toMatchObject([{ id: campus.sibling.id }]);
  });

  it("keeps the student's other restricted people", async () => {
    await campus.restrictPerson();
    const { personId } = getOutput(await campus.restrictAccount(campus.relative));

    await campus.liftRestriction(personId);

    expect(await readRestrictions()).toMatchObject([{ people: [{ name: 'Victor Crane' }] }]);
  });

  it.each([
    ['deletes the photo with the last restriction', ['student'], false],
    ["keeps the photo for a sibling's restriction", ['student', 'sibling'], true],
  ])('%s', async (_, studentKeys, isAccepted) => {
    await campus.restrictPerson({ studentIds: studentKeys.map((key) => campus[key].id) });
    const [person] = (await readRestrictions())[0].people;

    await campus.liftRestriction(person.id);

    expect(await campus.gate.mediaStore.get(person.photoUrl)).toMatchObject({ isAccepted });
  });

  it('leaves the account suspended', async () => {
    const { personId } = getOutput(await campus.restrictAccount(campus.relative));

    getOutput(await campus.liftRestriction(personId));

    expect(await readUser(campus.relative)).toMatchObject({ status: 'suspended' });
  });
});

describe('ownership', () => {
  it.each(['restrictAccount', 'restrictPerson', 'liftRestriction'])('allows %s only to admins', async (name) => {
    const clients = await Promise.all([campus.master, campus.staff].map(signInAs));

    const results = await Promise.all(clients.map(({ api }) => api.runCommand(name, {})));

    expect(results).toMatchObject([{ reason: 'forbidden' }, { reason: 'forbidden' }]);
  });

  it("refuses another school's admin", async () => {
    const { personId } = getOutput(await campus.restrictPerson());
    const otherCampus = await createRestrictionCampus();
    const studentIds = [campus.student.id];

    const results = await Promise.all([
      otherCampus.restrictAccount(campus.relative),
      otherCampus.restrictPerson({ studentIds }),
      otherCampus.liftRestriction(personId, { studentIds }),
    ]);

    expect(results.map(({ reason }) => reason)).toEqual(['notFound', 'notFound', 'notFound']);
  });
});
