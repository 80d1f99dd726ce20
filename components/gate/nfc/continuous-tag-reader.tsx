import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { StatusChip } from '@/components/ui/chip';
import { useServices } from '@/contexts/services-context';
import { useIsScreenVisible } from '@/hooks/account/use-is-screen-visible';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { useNfcRead } from '@/hooks/gate/use-nfc-read';
import { createRepeatFilter } from '@/utils/repeat-filter';

interface TagReaderProps {
  /** Receives a normalized id, once each time a tag comes into range. */
  onTag(tagId: string): void;
}

function StartButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <Button isCompact variant="secondary" icon="radio-outline" label={t('gate.nfc.readTags')} onPress={onPress} />;
}

function ActiveTagReader({ onTag }: TagReaderProps): ReactNode {
  const { t } = useTranslation();
  const { clock, nfc } = useServices();
  const [isNewTag] = useState(() => createRepeatFilter(clock.getDeviceTime));
  const { status, restartRead } = useNfcRead('continuous', (tagId) => {
    if (isNewTag(tagId, false)) onTag(tagId);
  });

  if (status === 'reading') return <StatusChip tone="success" label={t('gate.nfc.readingTags')} />;
  if (status !== 'disabled') return <StartButton onPress={restartRead} />;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="power-outline"
      label={t('gate.nfc.turnOn')}
      onPress={nfc.openSettings}
    />
  );
}

/** Reads tags while its screen is focused. Where a system sheet would cover the camera, staff start it with a button. */
export function ContinuousTagReader({ onTag }: TagReaderProps): ReactNode {
  const { nfc } = useServices();
  const isVisible = useIsScreenVisible();
  const availability = useNfcAvailability();
  const [isStarted, setIsStarted] = useState(!nfc.hasSystemSheet);

  if (availability === 'unsupported' || !isVisible) return null;
  return isStarted ? <ActiveTagReader onTag={onTag} /> : <StartButton onPress={() => setIsStarted(true)} />;
}
