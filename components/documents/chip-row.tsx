import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { Row, type RowProps } from '@/components/ui/row';
import type { Tone } from '@/constants/theme';

const MIN_WIDTH_FOR_TRAILING_CHIP = 375;

interface ChipRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'onPress'> {
  chipLabel: string;
  chipTone: Tone;
}

/** A row with a status chip, which moves below the text on a narrow screen and with large text. */
export function ChipRow({ chipLabel, chipTone, ...row }: ChipRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isChipTrailing = width / fontScale >= MIN_WIDTH_FOR_TRAILING_CHIP;
  const chip = <StatusChip label={chipLabel} tone={chipTone} />;
  return (
    <Row
      {...row}
      trailing={isChipTrailing ? chip : undefined}
      touchableProps={{ label: [row.title, row.subtitle, chipLabel].join(', ') }}
    >
      {!isChipTrailing && <View style={styles.chipBelow}>{chip}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ chipBelow: { flexDirection: 'row', marginTop: 4 } });
