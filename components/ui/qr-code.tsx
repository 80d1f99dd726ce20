import { create as createQrSymbol } from 'qrcode';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { layout } from '@/constants/layout';
import { LIGHT_COLORS, RADIUS } from '@/constants/theme';

const MARGIN_MODULE_COUNT = 4;
const ERROR_CORRECTION_LEVEL = 'M';

/** Dark on white with a four-module margin in both themes, as scanners require. `size` includes the margin. */
export const QrCode = memo(function QrCode({
  value,
  label,
  size,
}: {
  value: string;
  label: string;
  size: number;
}): ReactNode {
  const moduleCount = createQrSymbol(value, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules.size;
  const symbolSize = Math.floor((size * moduleCount) / (moduleCount + 2 * MARGIN_MODULE_COUNT));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[layout.centered, styles.margin, { width: size, height: size }]}
    >
      <QRCode
        value={value}
        size={symbolSize}
        ecl={ERROR_CORRECTION_LEVEL}
        color={LIGHT_COLORS.navy}
        backgroundColor={LIGHT_COLORS.card}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  margin: { alignSelf: 'center', borderRadius: RADIUS.row, backgroundColor: LIGHT_COLORS.card },
});
