import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroSurface } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { formatCredentialId } from '@/domain/codes/code';
import { useContainerWidth } from '@/hooks/ui/use-container-width';
import { joinDetails } from '@/utils/format';
import { RotatingQr } from './rotating-qr';

const MAX_QR_SIZE = 286;
const CARD_PADDING = 20;
/** On a narrower card, a long name at full size would push the QR below the tab bar. */
const MIN_FULL_SIZE_WIDTH = 340;
/** Larger text above the QR would do the same. */
const MAX_FONT_SCALE = 1.3;

export function CredentialCard(): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const { width, onLayout } = useContainerWidth();
  const isCompact = width < MIN_FULL_SIZE_WIDTH;

  return (
    <View onLayout={onLayout}>
      <HeroSurface style={styles.card}>
        <View style={layout.row}>
          <Logo size={28} />
          <Text variant="section" color="gold" maxFontSizeMultiplier={MAX_FONT_SCALE} style={layout.fill}>
            {school.name}
          </Text>
        </View>
        <View style={layout.row}>
          <Photo name={user.name} url={user.photoUrl} size={isCompact ? 64 : 84} />
          <View style={styles.identity}>
            <Text variant={isCompact ? 'title' : 'heading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {user.name}
            </Text>
            <Text color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {joinDetails(
                user.relationship && t(`common.relationships.${user.relationship}`),
                t(`common.roles.${user.role}`),
              )}
            </Text>
            <View style={styles.credentialId}>
              <Icon name="lock-closed" size={13} color="secondary" />
              <Text selectable variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('credential.id', { id: formatCredentialId(user.credentialId) })}
              </Text>
            </View>
          </View>
        </View>
        <RotatingQr size={Math.min(MAX_QR_SIZE, width - 2 * CARD_PADDING)} />
      </HeroSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gutter,
    padding: CARD_PADDING,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: 'rgba(250, 204, 21, 0.4)',
  },
  identity: { flex: 1, gap: 2 },
  credentialId: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
