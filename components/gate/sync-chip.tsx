import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningChip } from '@/components/ui/chip';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useUnsentScanCount } from '@/hooks/gate/use-scan-queue';
import { joinDetails } from '@/utils/format';

export function SyncChip(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUnsentScanCount();
  const label = joinDetails(!isOnline && t('gate.offline'), count > 0 && t('gate.toSyncCount', { count }));
  return label !== '' && <WarningChip icon={isOnline ? 'sync' : 'cloud-offline'} label={label} />;
}
