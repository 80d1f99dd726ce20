import type { School } from '@/domain/school/school';
import { signInAs } from './test-client';
import { createTestCampus, createTestFamily, createTestSchool, createTestUser } from './test-school';

/** A school with two families, and a client for each kind of caller that an ownership test needs. */
export async function createSignedInSchool(schoolFields: Partial<School> = {}) {
  const campus = await createTestCampus(schoolFields);
  const [otherFamily, admin, otherSchoolAdmin] = await Promise.all([
    createTestFamily(campus.school, 'Kim'),
    createTestUser(campus.school, { role: 'admin' }),
    createTestUser(await createTestSchool(), { role: 'admin' }),
  ]);
  const clients = {
    master: await signInAs(campus.master),
    relative: await signInAs(campus.relative),
    staff: await signInAs(campus.staff),
    admin: await signInAs(admin),
    otherMaster: await signInAs(otherFamily.master),
    otherSchoolAdmin: await signInAs(otherSchoolAdmin),
  };
  return { ...campus, admin, otherFamily, clients };
}
