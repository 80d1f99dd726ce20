import { createLetterPdf } from '@/dev/seed/sample-files';
import { addMedia, type SeedContext } from '@/dev/seed/seed-context';
import {
  type AttendanceNotice,
  attendanceNoticesCollection,
  attendanceOutcomesCollection,
  createUnreviewedOutcome,
  getNoticeId,
  type NoticeStatus,
} from '@/domain/attendance/attendance-notice';
import { studentsCollection } from '@/domain/school/student';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { addDays } from '@/domain/time/school-time';

interface NoticePlan extends Pick<AttendanceNotice, 'studentId' | 'kind' | 'note'> {
  ageInDays: number;
  status: NoticeStatus;
}

const NOTICE_PLANS: NoticePlan[] = [
  { studentId: 'sofia', kind: 'absence', ageInDays: 1, status: 'pending', note: 'She missed the science quiz.' },
  { studentId: 'mateo', kind: 'lateArrival', ageInDays: 5, status: 'rejected', note: 'Arrived at 9:10.' },
  { studentId: 'mateo', kind: 'earlyExit', ageInDays: 8, status: 'accepted', note: '' },
  { studentId: 'arjun', kind: 'absence', ageInDays: 2, status: 'justified', note: '' },
  { studentId: 'liam', kind: 'lateArrival', ageInDays: 3, status: 'justified', note: 'Arrived at 8:45.' },
];

async function addNotice(context: SeedContext, { ageInDays, status, ...fields }: NoticePlan): Promise<void> {
  const student = context.list(studentsCollection).find(({ id }) => id === fields.studentId);
  if (!student?.familyId) throw new Error(`studentId (${fields.studentId}) is not a seeded student with a family`);
  const { familyId, name: studentName } = student;
  const date = addDays(context.schoolDay, -ageInDays);
  const notice: AttendanceNotice = {
    ...fields,
    id: getNoticeId({ ...fields, date }),
    studentName,
    familyId,
    date,
    status: 'pending',
    justification: null,
    createdBy: 'staff',
    createdAt: context.now - ageInDays * DAY_MS,
  };
  context.set(attendanceNoticesCollection, notice);
  if (status === 'pending') return;

  const pdf = await createLetterPdf({
    sender: 'Riverside Pediatrics',
    title: 'Visit confirmation',
    paragraphs: [`${studentName} had an appointment at our clinic and may return to school.`, 'Dr. Alma Whitfield'],
  });
  const url = addMedia(context, `justification-${notice.id}`, 'justification', pdf, { type: 'family', familyId });
  const justification = { url, mime: pdf.mime, sentAt: notice.createdAt + 2 * HOUR_MS };
  context.set(attendanceNoticesCollection, { ...notice, status: 'justified', justification });
  context.set(attendanceOutcomesCollection, {
    ...createUnreviewedOutcome(notice),
    status,
    rejectionReason: status === 'rejected' ? 'The note has no date.' : null,
    reviewedAt: status === 'justified' ? null : notice.createdAt + DAY_MS,
  });
}

/** One notice of each status. The Ruiz family has the pending one, and the Kim family has none. */
export async function seedAttendance(context: SeedContext): Promise<void> {
  for (const plan of NOTICE_PLANS) await addNotice(context, plan);
}
