import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import type { RequestProgress } from '@/domain/pickup-requests/request-progress';

const STEPS = ['waiting', 'queued', 'delivered'] as const;

/** Decorative: the title beside it states the stage. */
export function RequestSteps({ stage }: Pick<RequestProgress, 'stage'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map((step, index) => {
        const isReached = index <= STEPS.indexOf(stage);
        return (
          <View key={step} style={styles.step}>
            <View style={[styles.bar, { backgroundColor: isReached ? colors.accent : colors.border }]} />
            <Text variant="chip" color={isReached ? 'accent' : 'muted'} maxFontSizeMultiplier={1.2}>
              {t(`pickupRequests.steps.${step}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: 3 },
});
