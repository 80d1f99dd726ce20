import { createRefusal } from '@/domain/commands/result';
import type { GateActionOf } from '@/domain/gate/operation';
import type { Subject } from '@/domain/gate/subject';
import type { ActionContext, Evaluation } from './action-context';
import { createReleaseRequest } from './release-request';
import { releaseStudents } from './release-students';

export function boardRoute(
  context: ActionContext,
  { identification, routeId, acknowledgedIds }: GateActionOf<'board'>,
  subject: Subject,
): Evaluation {
  if (subject.type !== 'student') return createRefusal('invalidInput');

  // The route of an offline boarding can be deleted before the replay.
  const routeName = context.records.routes.get(routeId)?.name ?? '';
  const request = createReleaseRequest(context, {
    student: subject.student,
    receiver: { type: 'route', routeId, routeName, boardingPass: subject.boardingPass },
    acknowledgedIds,
    scannedAt: identification.scannedAt,
  });
  return releaseStudents(
    context,
    [request],
    identification.proof.method,
    context.checkIdentification(subject, identification),
  );
}
