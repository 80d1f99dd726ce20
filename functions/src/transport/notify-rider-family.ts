import type { Student } from '@/domain/school/student';
import type { SchoolContext } from '@/functions/src/commands/context';
import { type LocalizedText, notifyFamily } from '@/functions/src/notifications/notify';

export async function notifyRiderFamily(context: SchoolContext, student: Student, text: LocalizedText): Promise<void> {
  if (student.status !== 'enrolled') return;
  await notifyFamily(context, student.familyId, { subject: { type: 'transport', id: student.id }, text });
}
