import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WarningChip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { SIZE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useScanCount, useUnsentScanCount } from '@/hooks/gate/use-scan-queue';
import { joinDetails } from '@/utils/format';

/** Opens the sync screen. Renders nothing while the gate is online and its queue needs no attention. */
export function SyncChip(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentScanCount();
  const reviewCount = useScanCount('refused', 'conflict');
  const label = joinDetails(
    !isOnline && t('gate.offline'),
    unsentCount > 0 && t('gate.toSyncCount', { count: unsentCount }),
    reviewCount > 0 && t('sync.toReviewCount', { count: reviewCount }),
  );
  if (label === '') return null;

  const onlineIcon = reviewCount > 0 ? 'warning' : 'sync';
  return (
    <Touchable label={t('sync.open', { status: label })} onPress={() => router.push('/sync')} style={styles.button}>
      <WarningChip icon={isOnline ? onlineIcon : 'cloud-offline'} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '46%', minHeight: SIZE.touchTarget },
});
