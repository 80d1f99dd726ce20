import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { type GateOperation, getActionStudentIds } from '@/domain/gate/operation';
import { findSubject, getSubjectProfile } from '@/domain/gate/subject';
import { useFormatters } from '@/hooks/time/use-formatters';
import { formatList, joinDetails } from '@/utils/format';

interface OperationDescription {
  /** The students, or the adult when the operation names no student. */
  names: string;
  photoUrl: string | null;
  /** "Exit with Daniel Ruiz · 14:06" */
  details: string;
}

export function useOperationDescription({ action, confirmedAt }: GateOperation): OperationDescription {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const records = useStore(useGateStore(), (state) => state.records);

  const subject = 'identification' in action ? findSubject(records, action.identification) : null;
  const adults = subject && subject.type !== 'student' ? [getSubjectProfile(subject)] : [];
  const students = getActionStudentIds(action).flatMap((studentId) => records.students.get(studentId) ?? []);
  const people = students.length > 0 ? students : adults;
  const companionName = students.length > 0 && adults[0]?.name;
  const actionName = t(`sync.actions.${action.type}`);
  const names = people.map(({ name }) => name);

  return {
    names: formatList(names, t) || t('sync.unknownPerson'),
    photoUrl: people[0]?.photoUrl ?? null,
    details: joinDetails(
      companionName ? t('sync.withPerson', { action: actionName, name: companionName }) : actionName,
      formatDeadline(confirmedAt),
    ),
  };
}
