import type { SeedContext } from '@/dev/seed/seed-context';
import { usersCollection } from '@/domain/account/user';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { indexById } from '@/domain/gate/gate-records';
import { notificationsCollection } from '@/domain/notifications/notification';
import { studentsCollection } from '@/domain/school/student';
import { getTimeOfDay } from '@/domain/time/school-time';
import { GATE_MESSAGES } from '@/functions/src/gate/messages';

/** This morning's arrival notifications, for the relatives who can sign in. */
export function seedNotifications(context: SeedContext): void {
  const students = indexById(context.list(studentsCollection));
  const recipients = context.list(usersCollection).filter(({ registeredAt }) => registeredAt !== null);

  for (const { studentId, familyId, at } of context
    .list(accessEventsCollection)
    .filter(({ type }) => type === 'entry')) {
    const student = students.get(studentId ?? '');
    if (!student) continue;
    const text = GATE_MESSAGES.entry({
      studentName: student.name,
      companionName: null,
      time: getTimeOfDay(at, context.school.timeZone),
      cancelReason: null,
    });
    for (const user of recipients.filter((recipient) => recipient.familyId === familyId)) {
      context.set(notificationsCollection, {
        id: `arrival-${student.id}-${user.id}`,
        userId: user.id,
        ...text[user.language],
        subject: { type: 'student', id: student.id },
        read: false,
        at,
      });
    }
  }
}
