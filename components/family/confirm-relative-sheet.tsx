import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { User } from '@/domain/account/user';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { showToast } from '@/stores/toast-store';
import { joinDetails } from '@/utils/format';
import { PersonPortrait } from './person-portrait';

interface ConfirmRelativeSheetProps {
  relative: User;
  photoUrl: string;
  onClose(): void;
}

export function ConfirmRelativeSheet({ relative, photoUrl, onClose }: ConfirmRelativeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('confirmRelative');
  const photo = useMediaUri(photoUrl);
  const name = getFirstName(relative.name);
  const details = joinDetails(
    t(`common.relationships.${relative.relationship ?? 'other'}`),
    relative.phone,
    relative.email,
  );

  async function confirmRelative(): Promise<void> {
    const result = await runCommand({ userId: relative.id, photoUrl });
    if (!result.isAccepted) return;
    showToast(t('family.pending.confirmed', { name }));
    onClose();
  }

  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        variant="gold"
        label={t('family.pending.confirmAction')}
        isDisabled={photo.status !== 'ready'}
        isLoading={isPending}
        onPress={confirmRelative}
      />
    </>
  );

  return (
    <Sheet title={t('family.pending.confirmTitle', { name })} onClose={onClose} footer={footer}>
      <LoadableView loadable={photo} skeletonRowCount={3}>
        {() => <PersonPortrait person={relative} details={details} size={220} />}
      </LoadableView>
      <Notice tone="warning" message={t('family.pending.confirmMessage')} />
    </Sheet>
  );
}
