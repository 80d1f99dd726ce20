import { activityLogsCollection } from '@/domain/commands/activity-log';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { createInitialStatus, dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { studentsCollection } from '@/domain/school/student';
import { createManualEntry, createManualExit } from '@/domain/student-log/manual-actions';
import { MINUTE_MS } from '@/domain/time/duration';
import { addDays } from '@/domain/time/school-time';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
  readNotifications,
  readRecordedPushes,
  saveDocument,
  updateDocument,
} from '@/tests/support/test-school';

let campus, gate, validation;

const sendLoneExit = (student = campus.student) => gate.sendAction(createManualExit(student.id, [], Date.now()));
const readValidations = () => readDocuments(campus.school, exitValidationsCollection);
const askAgain = () => gate.api.runCommand('requestExitValidation', { studentId: campus.student.id });

async function sendAnswer(answer, user = campus.master) {
  return (await signInAs(user)).api.runCommand('answerExitValidation', { validationId: validation.id, answer });
}

async function recordPhoneAnswer(fields = {}, { school = campus.school, role = 'admin' } = {}) {
  const { api } = await signInAs(await createTestUser(school, { role }));
  const input = { validationId: validation.id, answer: 'approved', reason: 'Called her mobile', ...fields };
  return api.runCommand('recordPhoneAnswer', input);
}

beforeEach(async () => {
  campus = await createTestCampus();
  gate = await createTestGate(campus.staff);
  await sendLoneExit();
  [validation] = await readValidations();
});

describe('a refused lone exit', () => {
  it('releases no one', async () => {
    expect(await readDocuments(campus.school, accessEventsCollection)).toEqual([]);
  });

  it('pushes the request to the master only', async () => {
    expect(await readRecordedPushes(campus.master)).toMatchObject([{ title: 'May Sofía leave alone?' }]);
    expect(await readRecordedPushes(campus.relative)).toEqual([]);
  });

  it('opens one request when three gates ask at once', async () => {
    await Promise.all(Array.from({ length: 3 }, () => sendLoneExit(campus.sibling)));

    expect((await readValidations()).filter(({ studentId }) => studentId === campus.sibling.id)).toHaveLength(1);
  });

  it('stays blocked, with the same request, after 15 minutes', async () => {
    const requestedAt = Date.now() - 16 * MINUTE_MS;
    await updateDocument(campus.school, exitValidationsCollection, validation.id, { requestedAt });

    expect(await sendLoneExit()).toMatchObject({ reason: 'validationRequired' });
    expect(await readValidations()).toMatchObject([{ id: validation.id, status: 'pending' }]);
  });
});

describe('an approval', () => {
  beforeEach(async () => getOutput(await sendAnswer('approved')));

  it('allows the exit', async () => {
    expect(await sendLoneExit()).toMatchObject({ isAccepted: true });
  });

  it('notifies the staff member who asked', async () => {
    expect(await readNotifications(campus.staff)).toMatchObject([{ title: 'Exit approved: Sofía Ruiz' }]);
  });

  it('does not cover a second exit', async () => {
    getOutput(await sendLoneExit());
    getOutput(await gate.sendAction(createManualEntry(campus.student.id, Date.now())));

    expect(await sendLoneExit()).toMatchObject({ reason: 'validationRequired' });
  });

  it('does not cover a sibling', async () => {
    expect(await sendLoneExit(campus.sibling)).toMatchObject({ reason: 'validationRequired' });
  });

  it('can be withdrawn before it is used', async () => {
    await sendAnswer('denied');

    expect(await sendLoneExit()).toMatchObject({ reason: 'validationDenied' });
  });

  it('cannot be withdrawn after it is used', async () => {
    await sendLoneExit();

    expect(await sendAnswer('denied')).toMatchObject({ reason: 'validationEnded' });
  });
});

it('ignores an unused approval of the previous day', async () => {
  const { school, sibling } = campus;
  const schoolDay = addDays(validation.schoolDay, -1);
  const approval = { ...validation, id: 'previous', studentId: sibling.id, schoolDay, status: 'approved' };
  await saveDocument(school, exitValidationsCollection, approval);
  await saveDocument(school, dailyStudentStatusesCollection, {
    ...createInitialStatus(sibling, schoolDay),
    exitValidationId: approval.id,
  });

  expect(await sendLoneExit(sibling)).toMatchObject({ reason: 'validationRequired' });
});

describe('a denial', () => {
  beforeEach(async () => getOutput(await sendAnswer('denied')));

  it('blocks the exit without asking the master again', async () => {
    expect(await sendLoneExit()).toMatchObject({ reason: 'validationDenied' });
    expect(await readRecordedPushes(campus.master)).toHaveLength(1);
  });

  it('cannot be replaced by a telephoned approval', async () => {
    expect(await recordPhoneAnswer()).toMatchObject({ reason: 'validationAnswered' });
  });

  it('is followed by a new request when staff ask again', async () => {
    const { validationId } = getOutput(await askAgain());

    const statusId = getDailyRecordId(validation.schoolDay, campus.student.id);
    expect(validationId).not.toBe(validation.id);
    expect(await readDocument(campus.school, dailyStudentStatusesCollection, statusId)).toMatchObject({
      exitValidationId: validationId,
    });
  });
});

describe('answerExitValidation', () => {
  it.each(['relative', 'staff'])('refuses the %s', async (userKey) => {
    expect(await sendAnswer('approved', campus[userKey])).toMatchObject({ reason: 'forbidden' });
  });

  it("refuses another family's master", async () => {
    const { master } = await createTestFamily(campus.school, 'Kim');

    expect(await sendAnswer('approved', master)).toMatchObject({ reason: 'notFound' });
  });

  it('refuses after the student moved to another family', async () => {
    await updateDocument(campus.school, studentsCollection, campus.student.id, { familyId: 'other' });

    expect(await sendAnswer('approved')).toMatchObject({ reason: 'validationEnded' });
  });

  it('refuses after a relative collected the student', async () => {
    await gate.sendAction(buildExit(identifyUser(campus.relative), [campus.student]));

    expect(await sendAnswer('approved')).toMatchObject({ reason: 'validationEnded' });
  });

  it('refuses a request of the previous day', async () => {
    const schoolDay = addDays(validation.schoolDay, -1);
    await updateDocument(campus.school, exitValidationsCollection, validation.id, { schoolDay });

    expect(await sendAnswer('approved')).toMatchObject({ reason: 'validationEnded' });
  });
});

describe('recordPhoneAnswer', () => {
  it('allows the exit', async () => {
    await recordPhoneAnswer();

    expect(await sendLoneExit()).toMatchObject({ isAccepted: true });
  });

  it('logs the answer and the reason', async () => {
    await recordPhoneAnswer();

    expect(
      await readDocuments(campus.school, activityLogsCollection, { where: [['action', '==', 'recordPhoneAnswer']] }),
    ).toMatchObject([{ target: { label: 'Called her mobile' }, result: { output: { answer: 'approved' } } }]);
  });

  it('tells the master what was recorded', async () => {
    await recordPhoneAnswer();

    const titles = (await readNotifications(campus.master)).map(({ title }) => title);
    expect(titles).toContain('The school recorded your approval');
  });

  it('requires a reason', async () => {
    expect(await recordPhoneAnswer({ reason: ' ' })).toMatchObject({ reason: 'invalidInput' });
  });

  it('refuses gate staff', async () => {
    expect(await recordPhoneAnswer({}, { role: 'staff' })).toMatchObject({ reason: 'forbidden' });
  });

  it("refuses another school's admin", async () => {
    expect(await recordPhoneAnswer({}, { school: await createTestSchool() })).toMatchObject({ reason: 'notFound' });
  });
});

describe('requestExitValidation', () => {
  it('returns the request that is open', async () => {
    expect(getOutput(await askAgain())).toEqual({ validationId: validation.id });
  });

  it('refuses a student who may leave alone', async () => {
    await updateDocument(campus.school, studentsCollection, campus.student.id, { mayLeaveAlone: true });

    expect(await askAgain()).toMatchObject({ reason: 'validationNotNeeded' });
  });

  it('refuses a student who has left', async () => {
    await gate.sendAction(buildExit(identifyUser(campus.relative), [campus.student]));

    expect(await askAgain()).toMatchObject({ isAccepted: false, details: { receiverName: 'Daniel Ruiz' } });
  });

  it("refuses another school's admin", async () => {
    const { api } = await signInAs(await createTestUser(await createTestSchool(), { role: 'admin' }));

    expect(await api.runCommand('requestExitValidation', { studentId: campus.student.id })).toMatchObject({
      reason: 'notFound',
    });
  });
});
