import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { MINUTE_MS } from '@/domain/time/duration';
import type { ViewerBoard } from '@/hooks/carousel/use-viewer-board';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useNow } from '@/hooks/time/use-now';
import type { Loadable } from '@/utils/loadable';

export function ViewerHeader({ board, isWide }: { board: Loadable<ViewerBoard>; isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const time = useFormatters().formatTime(useNow(MINUTE_MS));
  const isLive = useIsOnline() && board.status === 'ready' && !board.isFromCache;

  return (
    <View style={layout.row}>
      <IconButton variant="translucent" icon="arrow-back" label={t('common.back')} onPress={navigateBack} />
      {isWide && <Logo size={48} />}
      <View style={layout.fill}>
        {isWide && (
          <Text variant="section" color="gold" numberOfLines={1}>
            {school.name}
          </Text>
        )}
        <Text role="heading" variant={isWide ? 'heading' : 'title'} maxFontSizeMultiplier={1.3}>
          {board.status === 'ready'
            ? t('carousel.viewer.summary', { queued: board.data.queue.length, delivered: board.data.deliveredCount })
            : t('home.menu.viewer')}
        </Text>
      </View>
      <StatusChip
        tone={isLive ? 'success' : 'warning'}
        label={t(isLive ? 'carousel.viewer.live' : 'carousel.viewer.reconnecting')}
      />
      {isWide && (
        <Text variant="hero" maxFontSizeMultiplier={1.3} style={styles.time}>
          {time}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
