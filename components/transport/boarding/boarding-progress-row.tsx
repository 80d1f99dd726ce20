import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { countRiders } from '@/domain/transport/riders';
import type { RouteRoster } from '@/hooks/transport/use-route-rosters';

export function BoardingProgressRow({ route, riders, onPress }: RouteRoster & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { boarded, missing } = countRiders(riders);
  const progressText = t('transport.boarding.progress', { boarded, missing });

  return (
    <Row icon="bus-outline" title={route.name} subtitle={progressText} onPress={onPress}>
      <View style={styles.progress}>
        <ProgressBar label={progressText} fraction={boarded / Math.max(1, boarded + missing)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: 4 } });
