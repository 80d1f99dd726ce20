import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, type RowProps } from '@/components/ui/row';
import { layout } from '@/constants/layout';

const MIN_INLINE_CHIP_WIDTH = 370;

export interface ChipRowProps extends Omit<RowProps, 'trailing' | 'children'> {
  /** At the end of the row. On a narrow screen or with large text it moves below the subtitle. */
  chip?: ReactNode;
  /** Always below the subtitle. */
  lowerChip?: ReactNode;
}

export function ChipRow({ chip, lowerChip, ...props }: ChipRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_CHIP_WIDTH;
  const movedChip = isInline ? null : chip;
  return (
    <Row {...props} trailing={isInline ? chip : undefined}>
      {movedChip || lowerChip ? (
        <View style={[layout.wrap, styles.chips]}>
          {movedChip}
          {lowerChip}
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: 4, rowGap: 4 } });
