import type { Refusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { evaluateRelease } from '@/domain/gate/evaluate-release';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import { getPeopleToAcknowledge, type RestrictedPerson } from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';
import { getBoardingState } from '@/domain/transport/riders';
import { findStop, type Route, type RouteStop } from '@/domain/transport/route';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';

export interface BoardingCheck {
  /** The result of the release rule, assuming that staff acknowledge `peopleToAcknowledge`. */
  refusal: Refusal | null;
  isOnBoard: boolean;
  status: DailyStudentStatus;
  peopleToAcknowledge: RestrictedPerson[];
  assignedRoute: Route | null;
  assignedStop: RouteStop | null;
}

/** Evaluates a boarding from the gate directory, so that staff see a refusal before they press anything. */
export function useBoardingCheck(route: Route, student: Student, scannedAt: number): BoardingCheck {
  const status = useStudentStatus(student);
  const boardingPass = findById(useGateCollection('boardingPasses'), student.id);
  const restriction = findById(useGateCollection('pickupRestrictions'), student.id);
  const assignedRoute = findById(useGateCollection('routes'), boardingPass?.routeId);
  const peopleToAcknowledge = getPeopleToAcknowledge(restriction);

  const refusal = evaluateRelease({
    student,
    status,
    restriction,
    receiver: { type: 'route', routeId: route.id, routeName: route.name, boardingPass },
    acknowledgedIds: peopleToAcknowledge.map(({ id }) => id),
    scannedAt,
    releasedAt: Math.max(scannedAt, status.lastTransitionAt),
  });
  return {
    refusal,
    isOnBoard: getBoardingState(status, route.id) === 'boarded',
    status,
    peopleToAcknowledge,
    assignedRoute,
    assignedStop: assignedRoute && boardingPass && findStop(assignedRoute, boardingPass.stopId),
  };
}
