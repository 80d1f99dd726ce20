import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores, useGateStore } from '@/contexts/stores-context';
import { showToast } from '@/stores/toast-store';
import { reportError } from '@/utils/report-error';

/** Reconnects and sends the queue without waiting for the next automatic attempt. */
export function useManualSync(): { isSyncing: boolean; syncScans(): Promise<void> } {
  const { t } = useTranslation();
  const { connection } = useAppStores();
  const { queue } = useGateStore();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncScans(): Promise<void> {
    setIsSyncing(true);
    await connection.reconnect().catch(reportError);
    if (connection.getState().isOnline) await queue.flushScans();
    setIsSyncing(false);

    if (!connection.getState().isOnline) showToast(t('sync.stillOffline'), 'warning');
    else if (queue.getState().scans.some(({ result }) => !result)) showToast(t('sync.incomplete'), 'warning');
    else showToast(t('sync.complete'));
  }

  return { isSyncing, syncScans };
}
