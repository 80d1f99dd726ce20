import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { TOKEN_PERIOD_SECONDS } from '@/domain/credential/credential-tokens';
import { useCredentialToken } from '@/hooks/credential/use-credential-token';

export function RotatingQr({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const token = useCredentialToken();

  if (token.status === 'loading')
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.gold} style={{ height: size }} />
    );
  if (token.status === 'unavailable') {
    return (
      <EmptyState
        icon="qr-code-outline"
        title={t('credential.noToken.title')}
        message={t('credential.noToken.message')}
        action={<Button variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={token.retry} />}
      />
    );
  }

  const countdown = t('credential.countdown', { seconds: token.remainingSeconds });
  return (
    <View style={[styles.container, { width: size }]}>
      <QrCode value={token.qrToken} label={t('credential.qrLabel')} size={size} />
      <ProgressBar label={countdown} fraction={token.remainingSeconds / TOKEN_PERIOD_SECONDS} />
      <Text aria-hidden variant="caption" color="secondary" isCentered>
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center', gap: 10 } });
