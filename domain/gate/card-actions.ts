import type { GateActionOf, Identification } from './operation';
import type { CardStudent } from './scan-card';
import { isOnCampus } from './student-status';
import { isRepeatedAction } from './evaluate-release';

export interface CardSelection {
  identification: Identification;
  selectedStudents: readonly CardStudent[];
  acknowledgedIds: string[];
}

function getStudentIds(cardStudents: readonly CardStudent[]): string[] {
  return cardStudents.map(({ student }) => student.id);
}

/** Names the selected students who are not on campus. With none, it registers the adult. */
export function createEntryAction({ identification, selectedStudents }: CardSelection): GateActionOf<'entry'> {
  const arrivingStudents = selectedStudents.filter(({ status }) => !isOnCampus(status));
  // A repeated scan still names its students, so that it is refused as already registered.
  const repeatedStudents = selectedStudents.filter(
    ({ status }) =>
      identification.subjectType === 'student' || isRepeatedAction(status.lastTransitionAt, identification.scannedAt),
  );
  return {
    type: 'entry',
    identification,
    studentIds: getStudentIds(arrivingStudents.length > 0 ? arrivingStudents : repeatedStudents),
  };
}

export function createExitAction({
  identification,
  selectedStudents,
  acknowledgedIds,
}: CardSelection): GateActionOf<'exit'> {
  const authorizationIds = [...new Set(selectedStudents.flatMap(({ authorization }) => authorization?.id ?? []))];
  return {
    type: 'exit',
    identification,
    studentIds: getStudentIds(selectedStudents),
    authorizationIds,
    acknowledgedIds,
  };
}

/** Skips students who are already queued, unless all are, which is refused as a repeat. */
export function createEnqueueAction(selection: CardSelection, islandId: string): GateActionOf<'enqueue'> {
  const unqueuedStudents = selection.selectedStudents.filter(({ status }) => status.state !== 'queued');
  const selectedStudents = unqueuedStudents.length > 0 ? unqueuedStudents : selection.selectedStudents;
  return { ...createExitAction({ ...selection, selectedStudents }), type: 'enqueue', islandId };
}
