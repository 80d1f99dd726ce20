import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { CONFIRMATION_CODE_LENGTH } from '@/domain/documents/confirmation';

export interface DigitBoxesProps extends FieldProps {
  value: string;
  onChange(digits: string): void;
  isDisabled: boolean;
}

/** One transparent input covers the boxes, so paste, autofill and screen readers see a single field. */
export function DigitBoxes({ value, onChange, isDisabled, ...field }: DigitBoxesProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CONFIRMATION_CODE_LENGTH - 1) : null;
  const borderColor = field.error ? colors.danger : colors.inputBorder;

  function changeDigits(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CONFIRMATION_CODE_LENGTH);
    onChange(digits);
    // The number pad has no return key on iOS, and it covers the signature pad.
    if (digits.length === CONFIRMATION_CODE_LENGTH) Keyboard.dismiss();
  }

  return (
    <Field {...field} isLabelHidden>
      <View>
        <View aria-hidden style={[styles.boxes, isDisabled && styles.disabled]}>
          {Array.from({ length: CONFIRMATION_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                layout.centered,
                styles.box,
                { backgroundColor: colors.row, borderColor },
                index === activeIndex && { borderColor: colors.link, borderWidth: 2 },
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.5}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          value={value}
          readOnly={isDisabled}
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          onChangeText={changeDigits}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.tight },
  disabled: { opacity: 0.4 },
  box: { flex: 1, maxWidth: 64, minHeight: 56, borderRadius: RADIUS.input, borderWidth: 1 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
