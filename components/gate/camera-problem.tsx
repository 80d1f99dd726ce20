import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

interface CameraProblemProps {
  problem: 'denied' | 'unavailable';
  /** The actions that solve it. */
  children: ReactNode;
}

/** Replaces the viewfinder. It is shorter than an `EmptyState`, whose action would be hidden on a small phone. */
export function CameraProblem({ problem, children }: CameraProblemProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={[layout.centered, styles.content]}>
      <IconTile name={problem === 'denied' ? 'camera-outline' : 'videocam-off-outline'} size={56} />
      <Text role="heading" variant="header" isCentered>
        {t(`gate.camera.${problem}Title`)}
      </Text>
      <Text color="secondary" isCentered>
        {t(`gate.camera.${problem}Message`)}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter } });
