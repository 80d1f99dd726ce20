import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const blockColor = { backgroundColor: colors.border };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[
            layout.row,
            styles.row,
            { backgroundColor: colors.row, borderColor: colors.border, opacity: 1 - index / (rowCount + 1) },
          ]}
        >
          <View style={[styles.photo, blockColor]} />
          <View style={[layout.fill, layout.tightStack]}>
            <View style={[styles.title, blockColor]} />
            <View style={[styles.subtitle, blockColor]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.gap - 1, borderRadius: RADIUS.row, borderWidth: 1 },
  photo: { width: 46, height: 46, borderRadius: RADIUS.input },
  title: { width: '55%', height: 14, borderRadius: 7 },
  subtitle: { width: '35%', height: 10, borderRadius: 5 },
});
