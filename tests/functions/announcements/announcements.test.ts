import { usersCollection } from '@/domain/account/user';
import { announcementsCollection } from '@/domain/announcements/announcement';
import {
  createAdminCampus,
  readNotificationTitles,
  runCommandAs,
  runCommandAsOtherAdmin,
  runNotificationJobs,
} from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { createTestUser, readDocument, updateDocument } from '@/tests/support/test-school';

const TEXT = { title: 'No class', body: 'The school is closed on Friday.' };

let campus;

beforeEach(async () => {
  campus = await createAdminCampus();
});

async function runWithJobs(name, input) {
  const output = getOutput(await campus.runCommand(name, input));
  await runNotificationJobs(campus.school);
  return output;
}

describe('publishAnnouncement', () => {
  it('notifies a recipient in their language', async () => {
    await updateDocument(campus.school, usersCollection, campus.master.id, { language: 'es' });
    await runWithJobs('publishAnnouncement', TEXT);
    expect(await readNotificationTitles(campus.master)).toEqual(['Comunicado: No class']);
  });

  it('does not notify the author, a temporary account or a relative with notifications off', async () => {
    const supplier = await createTestUser(campus.school, { role: 'temporary' });
    await updateDocument(campus.school, usersCollection, campus.relative.id, { notifyEnabled: false });
    await runWithJobs('publishAnnouncement', TEXT);
    expect(await Promise.all([campus.admin, supplier, campus.relative].map(readNotificationTitles))).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('refuses a blank body', async () => {
    expect(await campus.runCommand('publishAnnouncement', { ...TEXT, body: ' ' })).toMatchObject({
      reason: 'invalidInput',
    });
  });
});

describe('with a published announcement', () => {
  let edit;

  beforeEach(async () => {
    const { announcementId } = getOutput(await campus.runCommand('publishAnnouncement', TEXT));
    edit = { announcementId, title: 'No class Monday', body: 'Corrected.', isNotifiedAgain: false };
  });

  it('an edit replaces the text and records its time', async () => {
    await campus.runCommand('editAnnouncement', edit);
    expect(await readDocument(campus.school, announcementsCollection, edit.announcementId)).toMatchObject({
      body: 'Corrected.',
      editedAt: expect.any(Number),
    });
  });

  it.each([
    [false, ['Announcement: No class']],
    [true, ['Announcement: No class', 'Updated: No class Monday']],
  ])('an edit with isNotifiedAgain %s leaves the notifications %j', async (isNotifiedAgain, expected) => {
    await runWithJobs('editAnnouncement', { ...edit, isNotifiedAgain });
    expect(await readNotificationTitles(campus.master)).toEqual(expected);
  });

  it('a withdrawal deletes the notifications that were delivered', async () => {
    await runWithJobs('editAnnouncement', { ...edit, isNotifiedAgain: true });
    await runWithJobs('withdrawAnnouncement', edit);
    expect(await readNotificationTitles(campus.master)).toEqual([]);
  });

  it.each(['publishAnnouncement', 'editAnnouncement', 'withdrawAnnouncement'])('%s refuses a master', async (name) => {
    expect(await runCommandAs(campus.master, name, edit)).toMatchObject({ reason: 'forbidden' });
  });

  it.each(['editAnnouncement', 'withdrawAnnouncement'])('%s refuses the admin of another school', async (name) => {
    expect(await runCommandAsOtherAdmin(name, edit)).toMatchObject({ reason: 'notFound' });
  });
});
