import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: FieldProps & { isLabelHidden?: boolean; children: ReactNode }): ReactNode {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  /** The current choice, or null for none. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ valueText, placeholder, icon, onPress, ...field }: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${valueText ?? placeholder}`}
        accessibilityHint={field.error ?? field.hint}
        onPress={onPress}
        style={[
          layout.row,
          styles.picker,
          { backgroundColor: colors.row, borderColor: colors.inputBorder },
          field.error !== undefined && { borderColor: colors.danger, borderWidth: 2 },
        ]}
      >
        <Text color={valueText === null ? 'muted' : 'text'} numberOfLines={3} style={layout.fill}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  picker: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
