import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { Row, type RowProps } from './row';

export interface ChipRowProps extends Omit<RowProps, 'trailing' | 'children'> {
  /** At the end of the row. On a narrow screen or with large text it moves below the subtitle. */
  chip?: ReactNode;
  /** Always below the subtitle. */
  lowerChip?: ReactNode;
  /** The text of the chips. A screen reader reads only the label of a pressable row. */
  chipLabel?: string;
}

export function ChipRow({ chip, lowerChip, chipLabel, touchableProps, ...props }: ChipRowProps): ReactNode {
  const movedChip = useWindowClass().isNarrow ? chip : null;
  const label = [props.title, props.subtitle, chipLabel].filter(Boolean).join(', ');
  return (
    <Row {...props} trailing={movedChip ? false : chip} touchableProps={{ label, ...touchableProps }}>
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
