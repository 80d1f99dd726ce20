import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GateValidationScreen } from '@/components/exit-validations/gate-validation-screen';
import { MasterValidationScreen } from '@/components/exit-validations/master-validation-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { GATE_ROLES, hasRole } from '@/domain/account/user';
import { idSchema } from '@/domain/database/fields';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { studentsCollection } from '@/domain/school/student';
import { useDocument } from '@/hooks/data/use-document';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { combineLoadables, getLoadedData } from '@/utils/loadable';

export default function ExitValidationScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isGateStaff = hasRole(user, GATE_ROLES);
  const isReadable = (isGateStaff || user.role === 'master') && idSchema.safeParse(id).success;
  const loadableValidation = useDocument(exitValidationsCollection, isReadable ? id : null, { isNullWhenDenied: true });
  const validation = getLoadedData(loadableValidation);
  const loadableStudent = useDocument(studentsCollection, validation?.studentId ?? null, { isNullWhenDenied: true });
  const student = getLoadedData(loadableStudent);
  useMarkSubjectRead('exitValidation', id);

  if (validation && student) {
    return isGateStaff ? (
      <GateValidationScreen student={student} />
    ) : (
      <MasterValidationScreen validation={validation} student={student} />
    );
  }
  return (
    <Screen title={t('exitValidations.title')}>
      <LoadableView loadable={combineLoadables(loadableValidation, loadableStudent)} skeletonRowCount={3}>
        {() => (
          <EmptyState
            icon="hand-left-outline"
            title={t('exitValidations.unavailable.title')}
            message={t('exitValidations.unavailable.message')}
            action={
              <Button
                variant="secondary"
                label={t('exitValidations.unavailable.action')}
                onPress={() => router.dismissTo('/')}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
