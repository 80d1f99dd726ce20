import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

const ANTENNA_POSITION = Platform.OS === 'ios' ? 'top' : 'back';
const ANTENNA_Y = { top: 52, back: 108 }[ANTENNA_POSITION];
const WAVES_PATH = 'M-9 -7a11 11 0 0 1 0 14M-1 -13a20 20 0 0 1 0 26M7 -19a29 29 0 0 1 0 38';

/** Shows where this phone's antenna is. */
export function NfcGuide(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[layout.centered, layout.tightStack]}>
      <Svg aria-hidden width={220} height={200} viewBox="0 0 220 200">
        <Circle cx={110} cy={100} r={98} fill={colors.accentSurface} />
        <G transform={`translate(140 ${ANTENNA_Y - 8}) rotate(-10)`}>
          <Rect x={-50} y={-30} width={100} height={60} rx={10} fill={colors.gold} />
          <Path d="M14 -10h24M14 2h24M14 14h14" stroke={colors.navy} strokeWidth={4} strokeLinecap="round" />
        </G>
        <Rect
          x={60}
          y={36}
          width={80}
          height={144}
          rx={16}
          fill={colors.navy}
          stroke={colors.inputBorder}
          strokeWidth={3}
        />
        <Path
          d={WAVES_PATH}
          transform={`translate(98 ${Math.max(ANTENNA_Y, 70)})`}
          fill="none"
          stroke={colors.gold}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <Text role="heading" variant="heading" isCentered>
        {t('gate.nfc.ready')}
      </Text>
      <Text color="secondary" isCentered>
        {t(`gate.nfc.antenna.${ANTENNA_POSITION}`)}
      </Text>
    </View>
  );
}
