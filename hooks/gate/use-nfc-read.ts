import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/contexts/services-context';
import { normalizeTagId } from '@/domain/gate/nfc-tag';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import { type NfcReadMode, type NfcStopReason, startNfcRead } from '@/services/nfc/start-nfc-read';

export interface NfcRead {
  status: 'reading' | NfcStopReason;
  restartRead(): void;
}

/** Reads while the component is mounted. `onTag` receives a normalized id. */
export function useNfcRead(mode: NfcReadMode, onTag: (tagId: string) => void): NfcRead {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const [status, setStatus] = useState<NfcRead['status']>('reading');
  const handleTag = useLatestCallback((rawTagId: string) => onTag(normalizeTagId(rawTagId)));
  const prompt = t('gate.nfc.prompt');
  const isReading = status === 'reading';

  useEffect(
    () => (isReading ? startNfcRead(nfc, { mode, prompt, onTag: handleTag, onStop: setStatus }) : undefined),
    [nfc, mode, prompt, handleTag, isReading],
  );
  useAppResume(() => {
    if (status === 'disabled') setStatus('reading');
  });

  return { status, restartRead: () => setStatus('reading') };
}
