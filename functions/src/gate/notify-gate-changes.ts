import { findById } from '@/domain/directory/directory';
import type { AccessEvent } from '@/domain/gate/access-event';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { GateChanges, GateRecords } from '@/domain/gate/gate-records';
import { isOnCampus } from '@/domain/gate/student-status';
import { getTimeOfDay } from '@/domain/time/school-time';
import type { SchoolContext } from '@/functions/src/commands/context';
import { type LocalizedText, notifyAdmins, notifyFamily, notifyMaster } from '@/functions/src/notifications/notify';
import { type EventDescription, GATE_MESSAGES } from './messages';

function createEventText(
  records: GateRecords,
  event: AccessEvent,
  studentId: string,
  description: EventDescription,
): LocalizedText {
  if (event.type === 'cancellation') {
    const previousStatus = records.dailyStudentStatuses.get(getDailyRecordId(event.schoolDay, studentId));
    return GATE_MESSAGES[previousStatus && isOnCampus(previousStatus) ? 'entryCancelled' : 'exitCancelled'](
      description,
    );
  }
  if (event.type === 'entry') return GATE_MESSAGES.entry(description);
  if (event.type === 'exit') return GATE_MESSAGES.exitAlone(description);
  return GATE_MESSAGES[event.routeId === null ? 'handover' : 'boarding'](description);
}

async function notifyAccessEvent(context: SchoolContext, records: GateRecords, event: AccessEvent): Promise<void> {
  const student = findById(records.students, event.studentId);
  if (!student) return;

  const description = {
    studentName: student.name,
    companionName: findById(records.users, event.personId)?.name ?? event.label,
    time: getTimeOfDay(event.at, context.school.timeZone),
    cancelReason: event.cancelReason,
  };
  const subject = { type: 'student', id: student.id } as const;
  await notifyFamily(context, student.familyId, {
    subject,
    text: createEventText(records, event, student.id, description),
  });

  if (event.hasConflict) {
    const text = GATE_MESSAGES.conflict(description);
    await notifyMaster(context, student.familyId, { subject, text });
    await notifyAdmins(context, { subject: { type: 'conflict', id: event.id }, text });
  }
}

export async function notifyGateChanges(
  context: SchoolContext,
  records: GateRecords,
  changes: GateChanges,
): Promise<void> {
  await Promise.all(changes.accessEvents.map((event) => notifyAccessEvent(context, records, event)));
}
