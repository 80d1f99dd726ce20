import { backend } from '@/dev/backend';
import { notificationJobsCollection, processNotificationJob } from '@/functions/src/notifications/notification-job';
import { signInAs } from './test-client';
import { createTestCampus, createTestSchool, createTestUser, readDocuments, readNotifications } from './test-school';

/** A campus whose `runCommand` is signed in as its admin. */
export async function createAdminCampus() {
  const campus = await createTestCampus();
  const admin = await createTestUser(campus.school, { role: 'admin' });
  return { ...campus, admin, runCommand: (await signInAs(admin)).api.runCommand };
}

export async function runCommandAs(user, name, input) {
  return (await signInAs(user)).api.runCommand(name, input);
}

export async function runCommandAsOtherAdmin(name, input) {
  return runCommandAs(await createTestUser(await createTestSchool(), { role: 'admin' }), name, input);
}

/** Runs the school's jobs in this process, as a retry of their triggers would. They are complete when it resolves. */
export async function runNotificationJobs(school) {
  for (const { id } of await readDocuments(school, notificationJobsCollection)) {
    await processNotificationJob(backend, school.id, id);
  }
}

/** Oldest first. */
export async function readNotificationTitles(user) {
  const notifications = await readNotifications(user);
  return notifications.sort((first, second) => first.at - second.at).map(({ title }) => title);
}
