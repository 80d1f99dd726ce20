import { buildAuthorization } from '@/dev/seed/builders';
import { drawPortrait } from '@/dev/seed/portrait';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { HOUR_MS } from '@/domain/time/duration';
import { generateId } from '@/functions/src/codes/generate-code';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, createTestUser, saveDocument } from '@/tests/support/test-school';

const PHOTO_BYTES = drawPortrait('victor', { hasLongHair: false, age: 'adult' });

/** A test campus with a gate and an admin. Restrictions and authorizations name `student` by default. */
export async function createRestrictionCampus() {
  const campus = await createTestCampus();
  const admin = await createTestUser(campus.school, { role: 'admin' });
  const [gate, { api, mediaStore }] = await Promise.all([createTestGate(campus.staff), signInAs(admin)]);
  const studentIds = [campus.student.id];
  const details = { studentIds, note: 'Custody order' };

  return {
    ...campus,
    admin,
    gate,
    restrictAccount: (user, fields = {}) =>
      api.runCommand('restrictAccount', { ...details, userId: user.id, successorId: null, ...fields }),
    async restrictPerson(fields = {}) {
      const photoUrl = getOutput(await mediaStore.put('photo', PHOTO_BYTES, 'image/png'));
      return api.runCommand('restrictPerson', { ...details, name: 'Victor Crane', photoUrl, ...fields });
    },
    liftRestriction: (personId, fields = {}) => api.runCommand('liftRestriction', { personId, studentIds, ...fields }),
    saveAuthorization(fields = {}) {
      const authorization = buildAuthorization({
        id: generateId(),
        familyId: campus.family.id,
        studentIds,
        createdBy: campus.master.id,
        validFrom: Date.now() - HOUR_MS,
        ...fields,
      });
      return saveDocument(campus.school, authorizationsCollection, authorization);
    },
  };
}
