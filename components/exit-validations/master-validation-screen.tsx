import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { getValidationStatus } from '@/domain/exit-validations/exit-validation';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { AnswerButtons } from './answer-buttons';
import { PROGRESS_STYLES } from './progress-styles';
import { type ValidationProps, ValidationQuestion } from './validation-question';

export function MasterValidationScreen({ validation, student }: ValidationProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const status = getValidationStatus(validation, useSchoolDay());
  const isAnswerable = status === 'pending' || status === 'approved';
  const { icon, tone } = PROGRESS_STYLES[status === 'denied' ? 'denied' : 'approved'];

  return (
    <Screen
      title={t('exitValidations.title')}
      footer={isAnswerable && <AnswerButtons validation={validation} student={student} />}
    >
      <Card style={styles.card}>
        <ValidationQuestion validation={validation} student={student} />
      </Card>
      <Row
        icon="hand-left-outline"
        title={t('exitValidations.requestedLabel')}
        subtitle={formatDateTime(validation.requestedAt)}
      />
      {validation.answeredAt !== null && (
        <Row
          leading={<IconTile name={icon} tone={tone} />}
          title={t(`exitValidations.answeredLabels.${validation.adminReason === null ? 'master' : 'phone'}`)}
          subtitle={formatDateTime(validation.answeredAt)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 28 } });
