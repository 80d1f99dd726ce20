import { usersCollection } from '@/domain/account/user';
import { studentsCollection } from '@/domain/school/student';
import { signInAs } from '@/tests/support/test-client';
import { createTestCampus, createTestUser, readDocument } from '@/tests/support/test-school';

export const STUDENT_FIELDS = {
  name: 'Lola Vega',
  externalId: '',
  familyId: null,
  groupId: null,
  exitScheduleId: null,
};
export const CONTACT_FIELDS = { name: 'Marta Vega', relationship: 'aunt', phone: '', email: '', language: 'en' };
export const PERSON_FIELDS = { ...CONTACT_FIELDS, role: 'staff', familyId: null, lastDay: null };

/** A test campus with a signed-in admin. */
export async function createTestOffice(schoolFields = {}) {
  const campus = await createTestCampus(schoolFields);
  const admin = await createTestUser(campus.school, { role: 'admin' });
  const { api } = await signInAs(admin);
  return {
    ...campus,
    admin,
    runCommand: api.runCommand,
    readUser: (id: string) => readDocument(campus.school, usersCollection, id),
    readStudent: (id: string) => readDocument(campus.school, studentsCollection, id),
  };
}
