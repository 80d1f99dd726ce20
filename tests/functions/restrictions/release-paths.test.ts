import { usersCollection } from '@/domain/account/user';
import { conflictsCollection } from '@/domain/gate/conflict';
import { studentsCollection } from '@/domain/school/student';
import { DAY_MS } from '@/domain/time/duration';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { routesCollection } from '@/domain/transport/route';
import {
  buildDeliver,
  buildEnqueue,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import { getOutput } from '@/tests/support/test-client';
import { createTestUser, readDocuments, saveDocument, updateDocument } from '@/tests/support/test-school';
import { createRestrictionCampus } from './restriction-campus';

/** Each prepares a release that the gate would accept. `receiver` is the account to restrict. */
const RELEASE_PATHS = {
  exit: ({ relative, student }) => ({ action: buildExit(identifyUser(relative), [student]), receiver: relative }),
  exitByPhoto: ({ relative, student }) => ({
    action: buildExit({ ...identifyUser(relative), proof: { method: 'photo' } }, [student]),
    receiver: relative,
  }),
  enqueue: ({ relative, student }) => ({ action: buildEnqueue(identifyUser(relative), [student]), receiver: relative }),
  deliver: async ({ gate, relative, student }) => ({
    action: buildDeliver(await gate.enqueueStudent(identifyUser(relative), student)),
    receiver: relative,
  }),
  pickupCode: async ({ saveAuthorization, relative, student }) => ({
    action: buildExit(identifyAuthorization(await saveAuthorization()), [student]),
    receiver: relative,
  }),
  pickupCodeDelivery: async ({ gate, saveAuthorization, relative, student }) => ({
    action: buildDeliver(await gate.enqueueStudent(identifyAuthorization(await saveAuthorization()), student)),
    receiver: relative,
  }),
  async carpool({ school, saveAuthorization, student }) {
    const holder = await createTestUser(school, { role: 'relative', familyId: 'kim' });
    const { id } = await saveAuthorization({ holderUserId: holder.id });
    return { action: buildExit(identifyUser(holder), [student], { authorizationIds: [id] }), receiver: holder };
  },
  async loneExit({ school, student }) {
    await updateDocument(school, studentsCollection, student.id, { mayLeaveAlone: true });
    return { action: buildExit(identifyStudent(student), [student]) };
  },
  async boarding({ school, student }) {
    const routeId = 'north';
    const pass = {
      id: student.id,
      routeId,
      stopId: 'stop',
      code: 'B7SK3TRA',
      qrToken: '',
      validTo: Date.now() + DAY_MS,
    };
    await saveDocument(school, routesCollection, { id: routeId, name: 'North', stops: [] });
    await saveDocument(school, boardingPassesCollection, pass);
    return { action: { type: 'board', identification: identifyStudent(student), routeId, acknowledgedIds: [] } };
  },
};

let campus;

beforeEach(async () => {
  campus = await createRestrictionCampus();
});

describe('a restricted account', () => {
  it.each([
    ['exit', 'receiverRestricted'],
    ['exitByPhoto', 'receiverRestricted'],
    // The restriction replaces qrSubjectId, and queueing checks the QR first.
    ['enqueue', 'codeUnknown'],
    ['deliver', 'receiverRestricted'],
    ['carpool', 'receiverRestricted'],
    ['pickupCode', 'authorizationRevoked'],
    ['pickupCodeDelivery', 'authorizationRevoked'],
  ])('is refused on the path %s with %s', async (pathName, reason) => {
    const { action, receiver } = await RELEASE_PATHS[pathName](campus);
    getOutput(await campus.restrictAccount(receiver));

    expect(await campus.gate.sendAction(action)).toMatchObject({ reason });
  });

  it.each([
    ['exit', buildExit],
    ['enqueue', buildEnqueue],
  ])('is refused on the path %s even when it is active with a valid QR', async (_, buildAction) => {
    await campus.restrictAccount(campus.relative);
    const user = await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'active' });

    expect(await campus.gate.sendAction(buildAction(identifyUser(user), [campus.student]))).toMatchObject({
      reason: 'receiverRestricted',
    });
  });

  it('does not stop another relative', async () => {
    await campus.restrictAccount(campus.relative);

    expect(await campus.gate.sendAction(buildExit(identifyUser(campus.master), [campus.student]))).toMatchObject({
      isAccepted: true,
    });
  });

  it.each(['exit', 'deliver'])('causes a conflict when an offline %s is replayed', async (pathName) => {
    const { action, receiver } = await RELEASE_PATHS[pathName](campus);
    await campus.restrictAccount(receiver);

    await campus.gate.sendAction(action, { isAcceptedOffline: true });

    expect(await readDocuments(campus.school, conflictsCollection)).toMatchObject([{ reason: 'receiverRestricted' }]);
  });
});

describe('a restricted person with no account', () => {
  it.each(Object.keys(RELEASE_PATHS))('must be acknowledged on the path %s', async (pathName) => {
    const { action } = await RELEASE_PATHS[pathName](campus);
    const { personId } = getOutput(await campus.restrictPerson());

    expect(await campus.gate.sendAction(action)).toMatchObject({ reason: 'acknowledgementRequired' });
    expect(await campus.gate.sendAction({ ...action, acknowledgedIds: [personId] })).toMatchObject({
      isAccepted: true,
    });
  });

  it('causes a conflict when an offline exit with no acknowledgement is replayed', async () => {
    await campus.restrictPerson();

    await campus.gate.sendAction(RELEASE_PATHS.exit(campus).action, { isAcceptedOffline: true });

    expect(await readDocuments(campus.school, conflictsCollection)).toMatchObject([
      { reason: 'acknowledgementRequired' },
    ]);
  });
});
