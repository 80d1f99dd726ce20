import { useTranslation } from 'react-i18next';
import { type Directory, findById } from '@/domain/directory/directory';
import type { AccessEvent } from '@/domain/gate/access-event';
import type { logs } from '@/locales/en/logs';

export type People = Pick<Directory, 'users' | 'students'>;

export interface AccessEventText {
  sentence: string;
  studentName: string;
  /** The adult, the visitor or the route. */
  personName: string;
  /** Empty when `people` lacks the staff member. */
  staffName: string;
}

function getSentenceKey({ type, studentId, personId, label, routeId }: AccessEvent): keyof typeof logs.access {
  const hasPerson = personId !== null || label !== null;
  switch (type) {
    case 'entry':
      return studentId !== null && hasPerson ? 'accompaniedEntry' : 'entry';
    case 'exit':
      return studentId === null ? 'exit' : 'loneExit';
    case 'handover':
      return routeId === null ? 'handover' : 'boarding';
    case 'event':
    case 'cancellation':
      return type;
  }
}

export function useAccessEventText({ users, students }: People): (event: AccessEvent) => AccessEventText {
  const { t } = useTranslation();

  function getPersonName({ personId, label, type, foreign }: AccessEvent): string {
    if (personId === null) return type === 'event' ? '' : (label ?? '');
    // A family cannot read the account of a carpool driver, and a deleted account has no name.
    return users.get(personId)?.name || t(foreign ? 'logs.authorizedPerson' : 'logs.removedPerson');
  }

  return (event) => {
    const studentName = findById(students, event.studentId)?.name ?? '';
    const personName = getPersonName(event);
    const sentence = t(`logs.access.${getSentenceKey(event)}`, {
      name: studentName || personName,
      person: personName,
      title: event.label,
      reason: event.cancelReason,
    });
    return { sentence, studentName, personName, staffName: users.get(event.staffId)?.name ?? '' };
  };
}
