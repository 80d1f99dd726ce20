import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPicker } from '@/components/family/student-picker';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useSaveCommand } from '@/hooks/school/use-save-command';

interface RequestPickupSheetProps {
  /** The students who are not queued and have not left. */
  candidates: readonly StudentToday[];
  onClose(): void;
}

export function RequestPickupSheet({ candidates, onClose }: RequestPickupSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runCommand, isPending, refusal } = useSaveCommand('requestPickup', onClose, t('pickupRequests.sent'));
  const candidateIds = candidates.map(({ student }) => student.id);
  const onCampusIds = candidates.filter(({ status }) => status.state === 'onCampus').map(({ student }) => student.id);
  const [chosenIds, setChosenIds] = useState(onCampusIds.length > 0 ? onCampusIds : candidateIds);
  // A chosen student can be queued or leave while the sheet is open.
  const studentIds = chosenIds.filter((id) => candidateIds.includes(id));

  function openCredential(): void {
    onClose();
    router.navigate('/credential');
  }

  const footer = isOnline ? (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        icon="car"
        label={t('pickupRequests.send')}
        isDisabled={studentIds.length === 0}
        isLoading={isPending}
        onPress={() => runCommand({ studentIds })}
      />
    </>
  ) : (
    <>
      <Notice tone="warning" icon="cloud-offline-outline" message={t('pickupRequests.offlineHint')} />
      <Button icon="qr-code-outline" label={t('home.showCredential')} onPress={openCredential} />
    </>
  );

  return (
    <Sheet title={t('pickupRequests.request')} onClose={onClose} footer={footer}>
      <Text color="secondary">{t('pickupRequests.explanation')}</Text>
      <StudentPicker
        label={t('pickupRequests.students')}
        error={studentIds.length === 0 ? t('validation.chooseOne') : undefined}
        students={candidates.map(({ student }) => student)}
        value={studentIds}
        onChange={setChosenIds}
        getNote={({ id }) => !onCampusIds.includes(id) && t('gate.noEntryToday')}
      />
    </Sheet>
  );
}
