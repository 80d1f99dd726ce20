import { invitationsCollection } from '@/domain/invitations/invitation';
import { buildExit, identifyStudent } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { readDocument } from '@/tests/support/test-school';
import { createTestOffice } from './test-office';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

describe.each([
  ['transferMasterRole', () => ({ userId: office.relative.id })],
  ['suspendPerson', () => ({ userId: office.master.id })],
  [
    'restrictAccount',
    () => ({ userId: office.master.id, successorId: office.relative.id, studentIds: [office.student.id], note: '' }),
  ],
])('%s', (commandName, getInput) => {
  it("ends the master's approval of a lone exit", async () => {
    const { staff, master, student } = office;
    const [gate, { api }] = await Promise.all([createTestGate(staff), signInAs(master)]);
    const { validationId } = getOutput(await gate.api.runCommand('requestExitValidation', { studentId: student.id }));
    getOutput(await api.runCommand('answerExitValidation', { validationId, answer: 'approved' }));

    getOutput(await office.runCommand(commandName, getInput()));

    const result = await gate.sendAction(buildExit(identifyStudent(student), [student]));
    expect(result).toMatchObject({ reason: 'validationRequired' });
  });

  it("revokes the master's open invitation", async () => {
    const { id } = getOutput(await (await signInAs(office.master)).api.runCommand('createInvitation', {}));

    getOutput(await office.runCommand(commandName, getInput()));

    expect(await readDocument(office.school, invitationsCollection, id)).toMatchObject({
      revokedAt: expect.any(Number),
    });
  });
});
