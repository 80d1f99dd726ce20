import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { routesCollection } from '@/domain/transport/route';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import {
  createAdminCampus,
  readNotificationTitles,
  runCommandAs,
  runCommandAsOtherAdmin,
} from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestFamily, readDocument, saveDocument, updateDocument } from '@/tests/support/test-school';

const PARK = { stopId: 'park', name: 'Oak Park', time: '15:20' };
const MARKET = { stopId: 'market', name: 'Market', time: '15:40' };

let campus;
let routeId;
let pass;

function saveRoute(fields) {
  return campus.runCommand('saveRoute', { routeId, name: 'North', stops: [PARK, MARKET], ...fields });
}

function assignStop(fields = {}) {
  return campus.runCommand('assignRouteStop', { routeId, stopId: 'park', studentIds: [campus.student.id], ...fields });
}

function readPass() {
  return readDocument(campus.school, boardingPassesCollection, campus.student.id);
}

async function sendGateAction(action) {
  return (await createTestGate(campus.staff)).sendAction(action);
}

function boardWithPass(fields = {}) {
  const identification = {
    subjectType: 'student',
    subjectId: pass.id,
    proof: { method: 'qr', qrToken: pass.qrToken },
    scannedAt: Date.now(),
  };
  return sendGateAction({ type: 'board', identification, routeId, acknowledgedIds: [], ...fields });
}

beforeEach(async () => {
  campus = await createAdminCampus();
  ({ routeId } = getOutput(await saveRoute({ routeId: null })));
  getOutput(await assignStop());
  pass = await readPass();
});

describe('saveRoute', () => {
  it('orders the stops by time', async () => {
    await saveRoute({ stops: [MARKET, PARK, { stopId: null, name: 'Library', time: '15:30' }] });
    const { stops } = await readDocument(campus.school, routesCollection, routeId);
    expect(stops.map(({ name }) => name)).toEqual(['Oak Park', 'Library', 'Market']);
  });

  it('refuses to remove a stop that has a student', async () => {
    expect(await saveRoute({ stops: [MARKET] })).toMatchObject({
      reason: 'routeStopInUse',
      details: { name: 'Oak Park' },
    });
  });

  it('notifies the family when the time of their stop changes', async () => {
    await saveRoute({ stops: [{ ...PARK, time: '15:10' }] });
    expect(await readNotificationTitles(campus.master)).toContain("Sofía's bus stop changed");
  });

  it('does not notify the family when another stop is removed', async () => {
    getOutput(await saveRoute({ stops: [PARK] }));
    expect(await readNotificationTitles(campus.master)).toEqual(["Sofía's boarding pass is ready"]);
  });

  it('refuses the name of another route', async () => {
    expect(await saveRoute({ routeId: null, name: 'north' })).toMatchObject({ reason: 'routeNameTaken' });
  });
});

describe('deleteRoute', () => {
  it('refuses a route that has a student', async () => {
    expect(await campus.runCommand('deleteRoute', { routeId })).toMatchObject({
      reason: 'routeInUse',
      details: { studentCount: 1 },
    });
  });

  it('deletes a route after its last pass is removed', async () => {
    await campus.runCommand('removeBoardingPass', { studentId: pass.id });
    await campus.runCommand('deleteRoute', { routeId });
    expect(await readDocument(campus.school, routesCollection, routeId)).toBeNull();
  });
});

describe('assignRouteStop', () => {
  it('keeps the code of a student who changes stop', async () => {
    await assignStop({ stopId: 'market' });
    expect(await readPass()).toEqual({ ...pass, stopId: 'market' });
  });

  it('refuses a stop that is not on the route', async () => {
    expect(await assignStop({ stopId: 'unknown' })).toMatchObject({ reason: 'notFound' });
  });

  it('refuses a withdrawn student', async () => {
    await updateDocument(campus.school, studentsCollection, campus.sibling.id, { status: 'withdrawn' });
    expect(await assignStop({ studentIds: [campus.sibling.id] })).toMatchObject({ reason: 'studentWithdrawn' });
  });
});

describe('reissueBoardingPass', () => {
  beforeEach(() => campus.runCommand('reissueBoardingPass', { studentId: pass.id }));

  it('invalidates the earlier QR', async () => {
    expect(await boardWithPass()).toMatchObject({ reason: 'codeUnknown' });
  });

  it('issues a QR that boards', async () => {
    pass = await readPass();
    expect(await boardWithPass()).toMatchObject({ isAccepted: true });
  });
});

describe('boarding', () => {
  it('notifies the family, with no validation for a student who may not leave alone', async () => {
    await boardWithPass();
    expect(await readNotificationTitles(campus.master)).toContain('Sofía is on the bus');
  });

  it('refuses another route', async () => {
    const otherRoute = getOutput(await saveRoute({ routeId: null, name: 'South' }));
    expect(await boardWithPass({ routeId: otherRoute.routeId })).toMatchObject({ reason: 'wrongRoute' });
  });

  it('prevents a later handover', async () => {
    await boardWithPass();
    expect(await sendGateAction(buildExit(identifyUser(campus.master), [campus.student]))).toMatchObject({
      isAccepted: false,
      details: { receiverName: 'North' },
    });
  });

  it('requires the acknowledgement of a restricted person', async () => {
    const person = {
      id: 'person',
      userId: null,
      name: 'Victor Hale',
      photoUrl: null,
      note: '',
      createdBy: campus.admin.id,
      createdAt: 0,
    };
    await saveDocument(campus.school, pickupRestrictionsCollection, { id: pass.id, people: [person] });
    expect(await boardWithPass()).toMatchObject({ reason: 'acknowledgementRequired' });
  });
});

describe.each(['saveRoute', 'deleteRoute', 'assignRouteStop', 'reissueBoardingPass', 'removeBoardingPass'])(
  '%s',
  (name) => {
    const buildInput = () => ({
      routeId,
      name: 'North',
      stops: [PARK],
      stopId: 'park',
      studentId: pass.id,
      studentIds: [pass.id],
    });

    it('refuses the student’s own master', async () => {
      expect(await runCommandAs(campus.master, name, buildInput())).toMatchObject({ reason: 'forbidden' });
    });

    it('refuses the admin of another school', async () => {
      expect(await runCommandAsOtherAdmin(name, buildInput())).toMatchObject({ reason: 'notFound' });
    });
  },
);

it("refuses the pass to the previous family's stop after the student changes family", async () => {
  const { family } = await createTestFamily(campus.school, 'Kim');

  getOutput(await campus.runCommand('setStudentFamily', { studentId: campus.student.id, familyId: family.id }));

  expect(await boardWithPass()).toMatchObject({ isAccepted: false });
});
