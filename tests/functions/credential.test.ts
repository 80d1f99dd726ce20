import { usersCollection } from '@/domain/account/user';
import { selectCurrentToken } from '@/domain/credential/credential-tokens';
import { verifyQrToken } from '@/domain/gate/qr-token';
import { HOUR_MS } from '@/domain/time/duration';
import { getOutput, signInAs } from '@/tests/support/test-client';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  readDocument,
} from '@/tests/support/test-school';

let campus;

beforeAll(async () => {
  campus = await createTestCampus();
});

describe('issueCredentialTokens', () => {
  it('signs a token that verifies 35 hours later', async () => {
    const batch = getOutput(await (await signInAs(campus.master)).api.runCommand('issueCredentialTokens', {}));
    const scannedAt = Date.now() + 35 * HOUR_MS;

    expect(verifyQrToken(selectCurrentToken(batch, scannedAt).qrToken, batch.qrPublicKey, scannedAt)).toMatchObject({
      isValid: true,
      payload: { id: campus.master.qrSubjectId },
    });
  });
});

describe('updatePhone', () => {
  async function updatePhoneAs(caller, user, extraFields = {}) {
    return (await signInAs(caller)).api.runCommand('updatePhone', {
      userId: user.id,
      phone: '202 555 0133',
      ...extraFields,
    });
  }

  it('lets the master change only the phone of a relative', async () => {
    await updatePhoneAs(campus.master, campus.relative, { name: 'Changed', role: 'admin' });

    expect(await readDocument(campus.school, usersCollection, campus.relative.id)).toEqual({
      ...campus.relative,
      phone: '202 555 0133',
    });
  });

  it('refuses a relative who edits the master', async () => {
    expect(await updatePhoneAs(campus.relative, campus.master)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the master of another family', async () => {
    const { master } = await createTestFamily(campus.school, 'Kim');

    expect(await updatePhoneAs(master, campus.relative)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    const admin = await createTestUser(await createTestSchool(), { role: 'admin' });

    expect(await updatePhoneAs(admin, campus.relative)).toMatchObject({ reason: 'notFound' });
  });
});
