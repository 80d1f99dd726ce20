import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { useNow } from '@/hooks/time/use-now';

const RESOLUTION_MS = 10 * SECOND_MS;

/** Describes how old the gate directory is: "List updated 25 min ago". */
export function useDirectoryAgeText(): string {
  const { t } = useTranslation();
  const { directory } = useGateStore();
  const isLive = useStore(directory, ({ state }) => state === 'live');
  const syncedAt = useStore(directory, (state) => state.syncedAt);
  const now = useNow(RESOLUTION_MS);
  if (syncedAt === null) return t('sync.directoryMissing');
  if (isLive) return t('sync.directoryLive');

  const ageMs = now - syncedAt;
  if (ageMs < MINUTE_MS) return t('gate.directoryAge.now');
  if (ageMs < HOUR_MS) return t('gate.directoryAge.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < 2 * DAY_MS) return t('gate.directoryAge.hours', { count: Math.round(ageMs / HOUR_MS) });
  return t('gate.directoryAge.days', { count: Math.round(ageMs / DAY_MS) });
}
