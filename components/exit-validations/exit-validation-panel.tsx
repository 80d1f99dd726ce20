import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '@/components/ui/call-button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useStudentMaster, useStudentValidation } from '@/hooks/exit-validations/use-student-validation';
import { useValidationProgress } from '@/hooks/exit-validations/use-validation-progress';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';
import { AskAgainButton } from './ask-again-button';
import { PhoneAnswerButton } from './phone-answer-button';
import { PROGRESS_STYLES } from './progress-styles';

/** The live state of a student's lone exit, for gate staff. Renders nothing when the exit needs no validation. */
export function ExitValidationPanel({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const status = useStudentStatus(student);
  const master = useStudentMaster(student);
  const validation = useStudentValidation(student);
  const { progress, timingText } = useValidationProgress(validation);
  if (student.mayLeaveAlone || status.state === 'released') return null;

  const { icon, tone } = PROGRESS_STYLES[progress];
  const isPending = validation?.status === 'pending';
  return (
    <Card testID="exit-validation" borderColor={validation ? tone : 'border'} style={styles.card}>
      <View aria-live="polite" style={layout.row}>
        <IconTile name={icon} tone={tone} size={48} />
        <View style={layout.fill}>
          <Text variant="title" color={validation ? tone : 'text'}>
            {t(`exitValidations.progress.${progress}.title`)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`exitValidations.progress.${progress}.message`, { name: getFirstName(student.name), timingText })}
          </Text>
        </View>
      </View>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t('exitValidations.offline')} />}
      {isPending && master?.registeredAt === null && (
        <Notice tone="warning" message={t('exitValidations.masterHasNoApp', { name: getFirstName(master.name) })} />
      )}
      {master ? (
        <Row
          leading={<Photo name={master.name} url={master.photoUrl} />}
          title={master.name}
          subtitle={master.phone || t('common.roles.master')}
          actions={<CallButton name={master.name} phone={master.phone} />}
        />
      ) : (
        <Notice tone="warning" message={t('exitValidations.noMaster')} />
      )}
      {isPending && user.role === 'admin' && <PhoneAnswerButton validation={validation} student={student} />}
      {progress === 'denied' && <AskAgainButton student={student} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gap, borderRadius: RADIUS.row } });
