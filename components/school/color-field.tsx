import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { PALETTE, RADIUS, SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

function isPaletteName(name: string): name is keyof typeof PALETTE {
  return Object.hasOwn(PALETTE, name);
}

const PALETTE_NAMES = Object.keys(PALETTE).filter(isPaletteName);

/** Returns the first colour of `PALETTE` that none of `records` has, or blue when all are taken. */
export function findUnusedColor(records: readonly { colorHex: string }[]): string {
  return Object.values(PALETTE).find((color) => records.every(({ colorHex }) => colorHex !== color)) ?? PALETTE.blue;
}

export function ColorTile({ icon, colorHex }: { icon: IconName; colorHex: string }): ReactNode {
  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: colorHex }]}>
      <Icon name={icon} color="onPrimary" />
    </View>
  );
}

interface ColorFieldProps {
  value: string;
  onChange(colorHex: string): void;
  error?: string;
}

export function ColorField({ value, onChange, error }: ColorFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('school.color')} error={error}>
      <View role="radiogroup" aria-label={t('school.color')} style={layout.wrap}>
        {PALETTE_NAMES.map((name) => {
          const colorHex = PALETTE[name];
          const isSelected = colorHex === value;
          return (
            <Touchable
              key={name}
              role="radio"
              label={t(`school.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(colorHex)}
              style={[
                layout.centered,
                styles.swatch,
                { backgroundColor: colorHex, borderColor: isSelected ? colors.text : colorHex },
              ]}
            >
              {isSelected && <Icon name="checkmark" size={26} color="onPrimary" />}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.input },
  swatch: { flexGrow: 1, flexBasis: '21%', height: SIZE.touchTarget, borderRadius: RADIUS.input, borderWidth: 3 },
});
