import { addDays } from '@/domain/time/school-time';
import { createTestStudent } from '@/tests/support/test-school';
import { createAttendanceFixture } from './attendance-fixture';

let fixture;

beforeAll(async () => {
  fixture = await createAttendanceFixture();
});

describe('createAttendanceNotices', () => {
  const createNotices = (input, caller = 'staff') =>
    fixture.clients[caller].api.runCommand('createAttendanceNotices', input);

  it('notifies the family', async () => {
    const noticeId = await fixture.createNotice();

    expect(await fixture.readNotificationTitles(fixture.master, noticeId)).toEqual(['Attendance notice for Sofía']);
  });

  it('skips a student who already has that notice', async () => {
    const input = fixture.buildNoticeInput();
    await createNotices(input);

    expect(await createNotices({ ...input, studentIds: [fixture.student.id, fixture.sibling.id] })).toMatchObject({
      output: { noticeCount: 1 },
    });
  });

  it('refuses when every notice already exists', async () => {
    const input = fixture.buildNoticeInput();
    await createNotices(input);

    expect(await createNotices(input)).toMatchObject({ reason: 'noticeAlreadyExists' });
  });

  it('refuses a future date', async () => {
    const input = fixture.buildNoticeInput({ date: addDays(fixture.today, 1) });

    expect(await createNotices(input)).toMatchObject({ reason: 'noticeDateInFuture' });
  });

  it('refuses a withdrawn student', async () => {
    const { id } = await createTestStudent(fixture.school, { status: 'withdrawn' });

    expect(await createNotices(fixture.buildNoticeInput({ studentIds: [id] }))).toMatchObject({ reason: 'notFound' });
  });

  it('accepts a student with no family', async () => {
    const { id } = await createTestStudent(fixture.school);

    expect(await createNotices(fixture.buildNoticeInput({ studentIds: [id] }))).toMatchObject({ isAccepted: true });
  });

  it.each([
    ['master', 'forbidden'],
    ['otherSchoolAdmin', 'notFound'],
  ])('refuses %s with %s', async (caller, reason) => {
    expect(await createNotices(fixture.buildNoticeInput(), caller)).toMatchObject({ reason });
  });
});

describe('deleteAttendanceNotice', () => {
  const deleteNotice = (noticeId, caller) =>
    fixture.clients[caller].api.runCommand('deleteAttendanceNotice', { noticeId });

  it('lets staff delete their own pending notice', async () => {
    expect(await deleteNotice(await fixture.createNotice(), 'staff')).toMatchObject({ isAccepted: true });
  });

  it("refuses staff for another user's notice", async () => {
    const noticeId = await fixture.createNotice(fixture.clients.admin);

    expect(await deleteNotice(noticeId, 'staff')).toMatchObject({ reason: 'forbidden' });
  });

  it.each([
    ['staff', 'forbidden'],
    ['master', 'forbidden'],
    ['otherSchoolAdmin', 'notFound'],
  ])('refuses %s with %s for a justified notice', async (caller, reason) => {
    const notice = await fixture.createJustifiedNotice();

    expect(await deleteNotice(notice.id, caller)).toMatchObject({ reason });
  });

  it('deletes the outcome and the justification too', async () => {
    const { id, justification } = await fixture.createJustifiedNotice();

    await deleteNotice(id, 'admin');

    expect(await fixture.readOutcome(id)).toBeNull();
    expect(await fixture.clients.admin.mediaStore.get(justification.url)).toMatchObject({ reason: 'fileNotFound' });
  });
});
