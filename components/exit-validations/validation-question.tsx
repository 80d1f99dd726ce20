import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { type ExitValidation, getValidationStatus } from '@/domain/exit-validations/exit-validation';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useSchoolDay } from '@/hooks/time/use-school-day';

export interface ValidationProps {
  validation: ExitValidation;
  student: Student;
}

/** What the master is asked, or how the request ended. */
export function ValidationQuestion({ validation, student }: ValidationProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const status = getValidationStatus(validation, useSchoolDay());
  const values = { name: getFirstName(student.name), time: formatTime(validation.requestedAt) };
  return (
    <View aria-live="polite" style={[layout.centered, layout.tightStack]}>
      <Photo name={student.name} url={student.photoUrl} size={112} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {t(`exitValidations.statuses.${status}.title`, values)}
      </Text>
      <Text color="secondary" isCentered>
        {t(`exitValidations.statuses.${status}.message`, values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 4 } });
