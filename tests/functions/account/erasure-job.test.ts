import { backend } from '@/dev/backend';
import { processErasureJob } from '@/functions/src/account/deletion/erasure-job';
import { createTestSchool, createTestUser } from '@/tests/support/test-school';

let user;

function runJob() {
  return processErasureJob(backend, user.schoolId, user.id);
}

beforeEach(async () => {
  user = await createTestUser(await createTestSchool(), { role: 'staff' });
});

it('rejects when Auth fails, which makes the trigger retry', async () => {
  jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

  await expect(runJob()).rejects.toThrow('Auth is unavailable');
});

it('succeeds when an earlier attempt deleted the Auth account', async () => {
  await runJob();

  await expect(runJob()).resolves.toBeUndefined();
});
