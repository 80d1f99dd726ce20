import { activityLogsCollection } from '@/domain/commands/activity-log';
import { addressesCollection } from '@/domain/records/address';
import { createEmptyMedicalSection } from '@/domain/records/medical-record';
import { createSignedInSchool } from '@/tests/support/signed-in-school';
import { getOutput } from '@/tests/support/test-client';
import { readDocument } from '@/tests/support/test-school';

const ADDRESS = { street: '12 Alder Street', city: 'Maple Grove', zip: '20011' };
const EMERGENCY_PHONE = '202 555 0133';

let fixture;
let medicalRecord;

const runCommandAs = (caller, name, input, requestId?) =>
  fixture.clients[caller].api.runCommand(name, input, requestId);

beforeAll(async () => {
  fixture = await createSignedInSchool();
  medicalRecord = {
    emergencyPhone: EMERGENCY_PHONE,
    sections: [
      { ...createEmptyMedicalSection(fixture.student.id), allergies: 'Peanuts' },
      { ...createEmptyMedicalSection(fixture.sibling.id), conditions: 'Asthma' },
    ],
  };
  getOutput(await runCommandAs('master', 'saveMedicalRecord', medicalRecord));
});

describe('saveAddress', () => {
  it("writes the caller's own family whatever id the input names", async () => {
    await runCommandAs('otherMaster', 'saveAddress', { ...ADDRESS, id: fixture.family.id });

    expect(await readDocument(fixture.school, addressesCollection, fixture.otherFamily.family.id)).toMatchObject(
      ADDRESS,
    );
    expect(await readDocument(fixture.school, addressesCollection, fixture.family.id)).toBeNull();
  });

  it('refuses a blank street', async () => {
    expect(await runCommandAs('master', 'saveAddress', { ...ADDRESS, street: ' ' })).toMatchObject({
      reason: 'invalidInput',
    });
  });

  it.each(['relative', 'staff', 'admin', 'otherSchoolAdmin'])('refuses %s', async (caller) => {
    expect(await runCommandAs(caller, 'saveAddress', ADDRESS)).toMatchObject({ reason: 'forbidden' });
  });
});

describe('saveMedicalRecord', () => {
  it('refuses two sections for one student', async () => {
    const [section] = medicalRecord.sections;

    expect(
      await runCommandAs('master', 'saveMedicalRecord', { ...medicalRecord, sections: [section, section] }),
    ).toMatchObject({ reason: 'invalidInput' });
  });

  it.each(['relative', 'otherMaster', 'staff', 'admin', 'otherSchoolAdmin'])('refuses %s', async (caller) => {
    expect(await runCommandAs(caller, 'saveMedicalRecord', medicalRecord)).toMatchObject({ reason: 'forbidden' });
  });
});

describe('readMedicalSection', () => {
  const readSection = (caller, student, requestId?) =>
    runCommandAs(caller, 'readMedicalSection', { studentId: student.id }, requestId);

  it("gives staff one student's section and the emergency phone", async () => {
    expect(getOutput(await readSection('staff', fixture.student))).toEqual({
      section: medicalRecord.sections[0],
      emergencyPhone: EMERGENCY_PHONE,
      savedAt: expect.any(Number),
    });
  });

  it('logs the read without its content', async () => {
    const requestId = fixture.clients.staff.generateUuid();

    await readSection('staff', fixture.student, requestId);

    const row = await readDocument(fixture.school, activityLogsCollection, requestId);
    expect(row).toMatchObject({ userId: fixture.staff.id, target: { studentIds: [fixture.student.id] } });
    expect(JSON.stringify(row)).not.toContain('Peanuts');
  });

  it('returns null for a family with no record', async () => {
    expect(getOutput(await readSection('staff', fixture.otherFamily.student))).toBeNull();
  });

  it.each([
    ['relative', 'forbidden'],
    ['otherMaster', 'forbidden'],
    ['otherSchoolAdmin', 'notFound'],
  ])('refuses %s with %s', async (caller, reason) => {
    expect(await readSection(caller, fixture.student)).toMatchObject({ reason });
  });
});
