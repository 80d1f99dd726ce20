import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useDirectoryAgeText } from '@/hooks/gate/use-directory-age-text';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { usePhotoProgress } from '@/hooks/gate/use-photo-progress';

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useDirectoryStatus().status === 'ready';
  const onlineIcon = isReady ? 'cloud-done-outline' : 'cloud-download-outline';
  const ageText = useDirectoryAgeText();
  const { storedCount, totalCount } = usePhotoProgress();

  return (
    <Card>
      <View style={layout.row}>
        <IconTile
          size={52}
          name={isOnline ? onlineIcon : 'cloud-offline-outline'}
          tone={isOnline && isReady ? 'success' : 'warning'}
        />
        <View style={layout.fill}>
          <Text variant="header">{t(isOnline ? 'sync.online' : 'sync.offline')}</Text>
          <Text variant="caption" color="secondary">
            {ageText}
          </Text>
        </View>
      </View>
      {totalCount > 0 && (
        <View style={layout.tightStack}>
          <View style={layout.row}>
            <Text variant="caption" color="muted" style={layout.fill}>
              {t('sync.photos')}
            </Text>
            <Text variant="label">{t('sync.photoCount', { storedCount, totalCount })}</Text>
          </View>
          <ProgressBar label={t('sync.photos')} fraction={storedCount / totalCount} />
        </View>
      )}
    </Card>
  );
}
