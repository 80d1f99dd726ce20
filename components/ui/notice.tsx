import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { Refusal } from '@/domain/commands/result';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { getToneSurface } from './tone';

const ICON_BY_TONE: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  accent: 'information-circle',
  link: 'information-circle',
  muted: 'information-circle',
};

export function Notice({ tone, message, icon }: { tone: Tone; message: string; icon?: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[layout.row, styles.notice, { backgroundColor: getToneSurface(colors, tone) }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Shows and announces why a request was refused. Renders nothing for null. */
export function RefusalNotice({ refusal }: { refusal: Refusal | null }): ReactNode {
  const getRefusalText = useRefusalText();
  const message = refusal && getRefusalText(refusal);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: SPACING.gap, paddingVertical: 10, borderRadius: RADIUS.input },
  message: { flex: 1, fontWeight: '600' },
});
