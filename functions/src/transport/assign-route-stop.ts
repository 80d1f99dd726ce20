import { createRefusal } from '@/domain/commands/result';
import { type Student, studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { findStop, type Route, routesCollection, type RouteStop } from '@/domain/transport/route';
import type { SchoolContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { TRANSPORT_MESSAGES } from './messages';
import { notifyRiderFamily } from './notify-rider-family';
import { issuePassCredential } from './pass-credential';

/** A valid pass keeps its code, so a printed copy still identifies a student who changes stop or route. */
async function assignStudent(context: SchoolContext, student: Student, route: Route, stop: RouteStop): Promise<void> {
  const pass = await context.store.get(boardingPassesCollection, student.id);
  const isValid = pass !== null && context.now < pass.validTo;
  if (isValid && pass.routeId === route.id && pass.stopId === stop.id) return;

  const credential = isValid ? pass : await issuePassCredential(context);
  context.store.set(boardingPassesCollection, { ...credential, id: student.id, routeId: route.id, stopId: stop.id });
  await notifyRiderFamily(context, student, TRANSPORT_MESSAGES.assigned(student.name, route, stop));
}

export const assignRouteStop: CommandHandler<'assignRouteStop'> = async (context, { routeId, stopId, studentIds }) => {
  const [route, students] = await Promise.all([
    context.store.get(routesCollection, routeId),
    context.store.getMany(studentsCollection, studentIds),
  ]);
  const stop = route && findStop(route, stopId);
  if (!route || !stop || students.length < new Set(studentIds).size) return createRefusal('notFound');
  if (students.some(({ status }) => status !== 'enrolled')) return createRefusal('studentWithdrawn');

  await Promise.all(students.map((student) => assignStudent(context, student, route, stop)));
  return acceptCommand(null, { studentIds, recordId: routeId, label: route.name });
};
