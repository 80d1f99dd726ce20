import {
  attendanceNoticesCollection,
  attendanceOutcomesCollection,
  getNoticeId,
} from '@/domain/attendance/attendance-notice';
import type { School } from '@/domain/school/school';
import { addDays, getSchoolDay } from '@/domain/time/school-time';
import { createSignedInSchool } from '@/tests/support/signed-in-school';
import { getOutput } from '@/tests/support/test-client';
import { createTestPdf, uploadTestFile } from '@/tests/support/test-documents';
import { readDocument, readNotifications } from '@/tests/support/test-school';

export async function createAttendanceFixture(schoolFields: Partial<School> = {}) {
  const fixture = await createSignedInSchool(schoolFields);
  const { school, student, clients } = fixture;
  const today = getSchoolDay(Date.now(), school.timeZone);
  let inputCount = 0;

  /** Each input has its own date, so that tests do not share a notice. */
  function buildNoticeInput(fields = {}) {
    inputCount += 1;
    return {
      studentIds: [student.id],
      kind: 'absence',
      date: addDays(today, -inputCount),
      note: '',
      ...fields,
    } as const;
  }

  /** Returns the notice's id. */
  async function createNotice(client = clients.staff) {
    const input = buildNoticeInput();
    getOutput(await client.api.runCommand('createAttendanceNotices', input));
    return getNoticeId({ ...input, studentId: student.id });
  }

  async function sendJustification(noticeId, client = clients.master) {
    const justificationUrl = await uploadTestFile(client, 'justification', await createTestPdf());
    return client.api.runCommand('sendJustification', { noticeId, justificationUrl });
  }

  const readNotice = (noticeId) => readDocument(school, attendanceNoticesCollection, noticeId);

  return {
    ...fixture,
    today,
    buildNoticeInput,
    createNotice,
    sendJustification,
    readNotice,
    readOutcome: (noticeId) => readDocument(school, attendanceOutcomesCollection, noticeId),
    readNotificationTitles: async (user, noticeId) =>
      (await readNotifications(user)).filter(({ subject }) => subject.id === noticeId).map(({ title }) => title),
    reviewNotice: ({ id, justification }, decision, client = clients.admin) =>
      client.api.runCommand('reviewJustification', { noticeId: id, justificationUrl: justification.url, decision }),
    async createJustifiedNotice() {
      const noticeId = await createNotice();
      getOutput(await sendJustification(noticeId));
      return readNotice(noticeId);
    },
  };
}
