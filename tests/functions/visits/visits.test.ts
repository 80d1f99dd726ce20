import { drawPortrait } from '@/dev/seed/portrait';
import { campusPresencesCollection } from '@/domain/gate/campus-presence';
import { getTimeOfDay } from '@/domain/time/school-time';
import { createAdultAction } from '@/domain/visits/on-campus';
import { visitsCollection } from '@/domain/visits/visit';
import { buildEntry, buildExit } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
} from '@/tests/support/test-school';

const PHOTO_BYTES = drawPortrait('visitor', { hasLongHair: true, age: 'adult' });
const VISIT_INPUT = {
  kind: 'visitor',
  name: 'Naomi Wells',
  organization: '',
  host: 'Diana Foster',
  purpose: 'Inspection',
  endTime: '12:00',
  photoUrl: null,
};

let campus, gate, visit;

const registerVisit = (fields = {}, client = gate) =>
  client.api.runCommand('registerVisit', { ...VISIT_INPUT, ...fields });
const endVisit = (client = gate) => client.api.runCommand('endVisit', { visitId: visit.id });
const uploadPhoto = async (client) => getOutput(await client.mediaStore.put('photo', PHOTO_BYTES, 'image/png'));

function identifyVisit(proof = { method: 'manual', code: visit.code }) {
  return { subjectType: 'visit', subjectId: visit.id, proof, scannedAt: Date.now() };
}

beforeEach(async () => {
  campus = await createTestCampus();
  gate = await createTestGate(campus.staff);
  visit = await readDocument(campus.school, visitsCollection, getOutput(await registerVisit()).visitId);
});

describe('registerVisit', () => {
  it("ends the visit at the school's local time", () => {
    expect(getTimeOfDay(visit.validTo, campus.school.timeZone)).toBe('12:00');
  });

  it.each([
    ['code', () => ({ method: 'manual', code: visit.code })],
    ['QR', () => ({ method: 'qr', qrToken: visit.qrToken })],
  ])('issues a %s that admits the visitor', async (_, createProof) => {
    await gate.sendAction(buildEntry(identifyVisit(createProof()), []));

    expect(await readDocuments(campus.school, campusPresencesCollection)).toMatchObject([
      { label: 'Naomi Wells', isOnCampus: true },
    ]);
  });

  it('issues a code that collects no student', async () => {
    expect(await gate.sendAction(buildExit(identifyVisit(), [campus.student]))).toMatchObject({
      reason: 'notAuthorized',
    });
  });

  it('refuses an end time that has passed', async () => {
    expect(await registerVisit({ endTime: '07:59' })).toMatchObject({ reason: 'visitEndTimePassed' });
  });

  it('hides the photo from families', async () => {
    const photoUrl = await uploadPhoto(gate);
    getOutput(await registerVisit({ photoUrl }));

    expect(await (await signInAs(campus.master)).mediaStore.get(photoUrl)).toMatchObject({ isAccepted: false });
  });

  it('refuses a photo that another user uploaded', async () => {
    const photoUrl = await uploadPhoto(await signInAs(campus.master));

    expect(await registerVisit({ photoUrl })).toMatchObject({ reason: 'fileNotFound' });
  });

  it.each(['master', 'viewer', 'temporary'])('refuses the role %s', async (role) => {
    const client = await signInAs(await createTestUser(campus.school, { role }));

    expect(await registerVisit({}, client)).toMatchObject({ reason: 'forbidden' });
  });
});

describe('endVisit', () => {
  it('refuses a later entry', async () => {
    await endVisit();

    expect(await gate.sendAction(buildEntry(identifyVisit(), []))).toMatchObject({ reason: 'visitEnded' });
  });

  it('still allows the exit of a visitor who is on campus', async () => {
    await gate.sendAction(buildEntry(identifyVisit(), []));
    await endVisit();

    await gate.sendAction(createAdultAction('exit', identifyVisit(), Date.now()));

    expect(await readDocuments(campus.school, campusPresencesCollection)).toMatchObject([{ isOnCampus: false }]);
  });

  it('refuses a master', async () => {
    expect(await endVisit(await signInAs(campus.master))).toMatchObject({ reason: 'forbidden' });
  });

  it("refuses another school's admin", async () => {
    const client = await signInAs(await createTestUser(await createTestSchool(), { role: 'admin' }));

    expect(await endVisit(client)).toMatchObject({ reason: 'notFound' });
  });
});
