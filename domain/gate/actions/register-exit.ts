import { createRefusal } from '@/domain/commands/result';
import type { GateActionOf } from '@/domain/gate/operation';
import type { Subject } from '@/domain/gate/subject';
import type { ActionContext, Evaluation } from './action-context';
import { createScanReleaseRequests } from './release-request';
import { releaseStudents } from './release-students';

export function registerExit(context: ActionContext, action: GateActionOf<'exit'>, subject: Subject): Evaluation {
  const requests = createScanReleaseRequests(context, action, subject);
  if (!requests) return createRefusal('notAuthorized');

  const { identification } = action;
  return releaseStudents(
    context,
    requests,
    identification.proof.method,
    context.checkIdentification(subject, identification),
  );
}
