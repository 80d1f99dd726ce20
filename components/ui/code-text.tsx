import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';

/** A code that someone reads aloud or copies. */
export function CodeText({ code }: { code: string }): ReactNode {
  return (
    <Text
      testID="code-text"
      selectable
      variant="hero"
      color="accent"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.code}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3, fontVariant: ['tabular-nums'] } });
