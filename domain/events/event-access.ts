import { COMMUNITY_ROLES, hasRole, isFamilyMember } from '@/domain/account/user';
import type { Subject } from '@/domain/gate/subject';
import type { Student } from '@/domain/school/student';
import { HOUR_MS } from '@/domain/time/duration';
import { getSchoolDay, getTimestamp } from '@/domain/time/school-time';
import type { SchoolEvent } from './event';
import type { EventsReason } from './reasons';

/** Keeps attendance open after midnight for an event that starts in the evening. */
const MIN_ATTENDANCE_DURATION_MS = 6 * HOUR_MS;

/** Returns why attendance cannot be registered at `now`, or null. */
export function checkAttendanceOpen(event: SchoolEvent, now: number, timeZone: string): EventsReason | null {
  if (event.cancelReason !== null) return 'eventCancelled';
  const elapsedMs = now - getTimestamp(event.date, event.time, timeZone);
  const isInProgress = elapsedMs >= 0 && elapsedMs < MIN_ATTENDANCE_DURATION_MS;
  return isInProgress || getSchoolDay(now, timeZone) === event.date ? null : 'eventNotToday';
}

function isInAllowedGroup(event: SchoolEvent, { status, groupId }: Student): boolean {
  return status === 'enrolled' && groupId !== null && event.allowedGroupIds.includes(groupId);
}

/** A group invites its students and their relatives. `students` must include those of the subject's family. */
export function isInvited(event: SchoolEvent, subject: Subject, students: readonly Student[]): boolean {
  if (subject.type === 'student') return event.isOpenToEveryone || isInAllowedGroup(event, subject.student);
  if (subject.type !== 'user') return false;

  const { user } = subject;
  if (event.isOpenToEveryone) return hasRole(user, COMMUNITY_ROLES);
  return (
    event.allowedUserIds.includes(user.id) ||
    students.some((student) => isFamilyMember(user, student.familyId) && isInAllowedGroup(event, student))
  );
}
