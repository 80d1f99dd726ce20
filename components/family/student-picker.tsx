import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { Field, type FieldProps } from '@/components/ui/field';
import { Photo } from '@/components/ui/photo';
import { layout } from '@/constants/layout';
import type { Student } from '@/domain/school/student';
import { useGroupName } from '@/hooks/family/use-group-name';
import { joinDetails } from '@/utils/format';
import { toggleItem } from '@/utils/selection';

interface StudentPickerProps extends FieldProps {
  students: readonly Student[];
  value: string[];
  onChange(studentIds: string[]): void;
  /** Follows the group name. */
  getNote?(student: Student): string | false;
}

/** Preselects a student only when there is no choice, so that no one is authorized by default. */
export function getInitialStudentIds(students: readonly Student[]): string[] {
  return students.length === 1 ? students.map(({ id }) => id) : [];
}

function StudentOption({
  student,
  value,
  onChange,
  getNote,
}: Pick<StudentPickerProps, 'value' | 'onChange' | 'getNote'> & { student: Student }): ReactNode {
  return (
    <CheckboxRow
      leading={<Photo name={student.name} url={student.photoUrl} />}
      title={student.name}
      subtitle={joinDetails(useGroupName(student), getNote?.(student))}
      isChecked={value.includes(student.id)}
      onChange={() => onChange(toggleItem(value, student.id))}
    />
  );
}

export function StudentPicker({ students, label, hint, error, ...optionProps }: StudentPickerProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} style={layout.tightStack}>
        {students.map((student) => (
          <StudentOption key={student.id} student={student} {...optionProps} />
        ))}
      </View>
    </Field>
  );
}
