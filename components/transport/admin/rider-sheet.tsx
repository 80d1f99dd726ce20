import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { PrintPassesButton } from '@/components/transport/print-passes-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { formatCode } from '@/domain/codes/code';
import type { Rider } from '@/domain/transport/riders';
import { findStop, type Route } from '@/domain/transport/route';
import { formatStop } from '@/utils/transport/format-stop';

/** An admin's actions on one boarding pass. */
export function RiderSheet({ route, rider, onClose }: { route: Route; rider: Rider; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [commandName, setCommandName] = useState<'reissueBoardingPass' | 'removeBoardingPass' | null>(null);
  const { student, boardingPass } = rider;

  function openAssignmentForm(): void {
    onClose();
    router.push(`/admin/routes/${route.id}/assign?studentId=${student.id}`);
  }

  if (commandName) {
    return (
      <ConfirmCommandSheet
        command={commandName}
        input={{ studentId: student.id }}
        text={t(`transport.${commandName}`, { returnObjects: true, name: student.name })}
        onClose={() => setCommandName(null)}
      />
    );
  }

  const footer = (
    <>
      <PrintPassesButton label={t('transport.pass.print')} route={route} riders={[rider]} />
      <Button
        variant="danger"
        label={t('transport.rider.remove')}
        onPress={() => setCommandName('removeBoardingPass')}
      />
    </>
  );
  return (
    <Sheet title={student.name} onClose={onClose} footer={footer}>
      <Row
        icon="location-outline"
        title={t('transport.rider.changeStop')}
        subtitle={formatStop(findStop(route, boardingPass.stopId))}
        onPress={openAssignmentForm}
      />
      <Row
        icon="refresh-outline"
        title={t('transport.rider.reissue')}
        subtitle={t('transport.rider.currentCode', { code: formatCode(boardingPass.code) })}
        onPress={() => setCommandName('reissueBoardingPass')}
      />
    </Sheet>
  );
}
