import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningChip } from '@/components/ui/chip';
import { ChipRow, type ChipRowProps } from '@/components/ui/chip-row';
import { Photo } from '@/components/ui/photo';
import type { Student } from '@/domain/school/student';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { joinDetails } from '@/utils/format';
import type { StudentSheetTarget } from './student-sheets';

export interface StudentRowTarget {
  student: Student;
  onOpen(target: StudentSheetTarget): void;
}

interface StudentRowProps extends StudentRowTarget, Pick<ChipRowProps, 'chip' | 'lowerChip' | 'chipLabel' | 'actions'> {
  /** Follows the group name. */
  detail: string;
}

/** A student with the colour of their exit schedule, and a mark when they have a pickup restriction. */
export function StudentRow({ student, onOpen, detail, chipLabel, lowerChip, ...props }: StudentRowProps): ReactNode {
  const { t } = useTranslation();
  const group = useGateRecord((records) => records.groups, student.groupId);
  const exitSchedule = useGateRecord((records) => records.exitSchedules, student.exitScheduleId);
  const restriction = useGateRecord((records) => records.pickupRestrictions, student.id);
  const subtitle = joinDetails(group?.name, detail);
  const restrictionLabel = restriction && t('studentLog.restricted');
  const chipsWithRestriction = restrictionLabel !== null && (
    <>
      {lowerChip}
      <WarningChip icon="hand-left" label={restrictionLabel} />
    </>
  );

  return (
    <ChipRow
      {...props}
      testID="student-row"
      stripeColorHex={exitSchedule?.colorHex}
      leading={<Photo name={student.name} url={student.photoUrl} />}
      title={student.name}
      subtitle={subtitle}
      lowerChip={chipsWithRestriction || lowerChip}
      onPress={() => onOpen({ type: 'details', studentId: student.id })}
      chipLabel={joinDetails(chipLabel, restrictionLabel)}
    />
  );
}
