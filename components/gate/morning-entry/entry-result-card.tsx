import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { VERDICT_STYLES, type VerdictTone } from '@/components/ui/verdict-styles';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import type { MorningEntryResult } from '@/hooks/gate/use-morning-entry';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { joinDetails } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

const PHOTO_SIZE = 104;
/** The card does not scroll, so larger text would cover the camera. */
const MAX_FONT_SCALE = 1.3;
const PENDING_STYLE = { background: 'card', content: 'text', icon: 'time-outline' } as const;

const TONE_BY_STATUS: Record<MorningEntryResult['status'], VerdictTone | null> = {
  pending: null,
  confirmed: 'success',
  acceptedOffline: 'success',
  repeated: 'warning',
  refused: 'danger',
};

export function EntryReadyCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[layout.row, styles.card]}>
      <IconTile name="sunny-outline" size={64} />
      <View style={[layout.fill, styles.text]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="title">
          {t('gate.morningEntry.readyTitle')}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="secondary">
          {t('gate.morningEntry.readyMessage')}
        </Text>
      </View>
    </Card>
  );
}

/** The latest scan. Each result has a colour, words and a haptic. */
export function EntryResultCard({ result }: { result: MorningEntryResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getRefusalText = useRefusalText();
  const { formatTime } = useFormatters();
  const { student, status } = result;
  const group = findById(useGateCollection('groups'), student?.groupId);
  const tone = TONE_BY_STATUS[status];
  const { background, content, icon } = tone ? VERDICT_STYLES[tone] : PENDING_STYLE;
  const statusText = t(`gate.morningEntry.${status}`);

  function getDetails(): string {
    if (!('refusal' in result)) return group?.name ?? '';
    if (result.status === 'refused') return getRefusalText(result.refusal);
    return joinDetails(group?.name, t('gate.enteredAt', { time: formatTime(Number(result.refusal.details.at)) }));
  }

  useEffect(() => {
    if (!tone) return;
    playHaptic(tone);
    AccessibilityInfo.announceForAccessibility(joinDetails(result.student?.name, statusText));
  }, [result, tone, statusText]);

  return (
    <Card
      testID="entry-result"
      borderColor={background}
      style={[layout.row, styles.card, { backgroundColor: colors[background] }]}
    >
      {student && <Photo name={student.name} url={student.photoUrl} size={PHOTO_SIZE} />}
      <View style={[layout.fill, styles.text]}>
        <View style={[layout.row, styles.status]}>
          <Icon name={icon} color={content} />
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant={student ? 'label' : 'heading'}
            color={content}
            style={layout.fill}
          >
            {statusText}
          </Text>
        </View>
        {student && (
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="header" color={content} numberOfLines={3}>
            {student.name}
          </Text>
        )}
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant={student ? 'caption' : 'body'} color={content}>
          {getDetails()}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: PHOTO_SIZE + 2 * SPACING.gap + 2, padding: SPACING.gap },
  text: { gap: 2 },
  status: { gap: 6 },
});
