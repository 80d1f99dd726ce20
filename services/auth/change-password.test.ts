import { createRefusal } from '@/domain/commands/result';
import { changePassword } from './change-password';

const ACCEPTED = { isAccepted: true, output: null };

/** The command never answers. `isCommitted` says whether the server changed the password nonetheless. */
function createUnansweredServices(isCommitted: boolean) {
  let password = 'old-password';
  async function runCommand(_name, { newPassword }) {
    if (isCommitted) password = newPassword;
    return createRefusal('offline');
  }
  const verifyPassword = async (candidate) =>
    candidate === password ? ACCEPTED : createRefusal('wrongCurrentPassword');
  return { api: { runCommand }, auth: { verifyPassword } };
}

it('accepts a change that committed although its response was lost', async () => {
  expect(await changePassword(createUnansweredServices(true), 'old-password', 'new-password')).toEqual(ACCEPTED);
});

it('reports "offline" for a change that never reached the server', async () => {
  expect(await changePassword(createUnansweredServices(false), 'old-password', 'new-password')).toMatchObject({
    reason: 'offline',
  });
});
