import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { eventsCollection } from '@/domain/events/event';
import { checkAttendanceOpen, isInvited } from '@/domain/events/event-access';
import { eventAttendancesCollection, getEventAttendanceId } from '@/domain/events/event-attendance';
import { accessEventsCollection, createAccessEvent } from '@/domain/gate/access-event';
import { SCAN_VALIDITY_MS } from '@/domain/gate/evaluate-operation';
import type { Identification } from '@/domain/gate/operation';
import type { GateReason } from '@/domain/gate/reasons';
import { checkSubject, type Subject } from '@/domain/gate/subject';
import { checkProof } from '@/domain/gate/verify-proof';
import { type Student, studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import type { SchoolContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { type DocumentReader, openReader } from '@/functions/src/database/document-reader';
import { loadEnrolledStudents } from '@/functions/src/family/family-records';

/** Returns null for a pickup code or a visit, whose holders cannot be invited. */
async function loadAttendee(
  reader: DocumentReader,
  { subjectType, subjectId }: Identification,
): Promise<Subject | null> {
  if (subjectType === 'user') {
    const user = await reader.get(usersCollection, subjectId);
    return user && { type: 'user', user };
  }
  if (subjectType !== 'student') return null;
  const [student, boardingPass] = await Promise.all([
    reader.get(studentsCollection, subjectId),
    reader.get(boardingPassesCollection, subjectId),
  ]);
  return student && { type: 'student', student, boardingPass };
}

async function loadFamilyStudents({ services, school }: SchoolContext, subject: Subject): Promise<Student[]> {
  if (subject.type !== 'user' || subject.user.familyId === null) return [];
  // Read outside the transaction, so that a scan at an event takes no query lock that a gate could wait for.
  return loadEnrolledStudents(openReader(services.firestore, school.id), subject.user.familyId);
}

function checkIdentification(
  { services, now }: SchoolContext,
  subject: Subject,
  identification: Identification,
): GateReason | null {
  // Clamped, so that a scannedAt in the future cannot validate a token of a later period.
  const scannedAt = Math.min(identification.scannedAt, now);
  if (now - scannedAt >= SCAN_VALIDITY_MS) return 'scanExpired';
  const qrPublicKey = services.tokenSigner.getPublicKey();
  return checkProof(subject, identification.proof, qrPublicKey, scannedAt) ?? checkSubject(subject, scannedAt);
}

export const registerEventAttendance: CommandHandler<'registerEventAttendance'> = async (
  context,
  { eventId, identification },
) => {
  const { store, caller, school, now, schoolDay, requestId } = context;
  const attendanceId = getEventAttendanceId(eventId, identification.subjectId);
  const [event, subject, attendance] = await Promise.all([
    store.get(eventsCollection, eventId),
    loadAttendee(store, identification),
    store.get(eventAttendancesCollection, attendanceId),
  ]);
  if (!event) return createRefusal('notFound');
  if (!subject) return createRefusal('codeUnknown');

  const reason =
    checkAttendanceOpen(event, now, school.timeZone) ?? checkIdentification(context, subject, identification);
  if (reason) return createRefusal(reason);
  if (!isInvited(event, subject, await loadFamilyStudents(context, subject))) return createRefusal('eventNotInvited');
  if (attendance) return createRefusal('eventAlreadyAttended', { at: attendance.at });

  const student = subject.type === 'student' ? subject.student : null;
  const studentId = student?.id ?? null;
  const userId = student ? null : identification.subjectId;
  store.set(eventAttendancesCollection, { id: attendanceId, eventId, userId, studentId, at: now });
  store.set(
    accessEventsCollection,
    createAccessEvent({
      id: requestId,
      type: 'event',
      method: identification.proof.method,
      label: event.title,
      personId: userId,
      studentId,
      familyId: student?.familyId ?? null,
      staffId: caller.id,
      schoolDay,
      at: now,
    }),
  );
  const attendee = student ? { studentIds: [student.id] } : { userId: identification.subjectId };
  return acceptCommand(null, { ...attendee, recordId: eventId, label: event.title });
};
