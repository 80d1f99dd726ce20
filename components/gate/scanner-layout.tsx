import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

/** Places a `QrScanner` above its controls, which stay clear of the keyboard. */
export function ScannerLayout({ scanner, children }: { scanner: ReactNode; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {scanner}
      <View
        style={[layout.column, layout.stack, { paddingTop: SPACING.gap, paddingBottom: SPACING.gap + bottomInset }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
