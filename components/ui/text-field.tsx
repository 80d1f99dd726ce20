import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const MULTILINE_HEIGHT = 88;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'label' | 'error' | 'ref' | 'style'> {
  ref?: Ref<NativeTextInput>;
  /** Shows `label` as the placeholder. */
  isLabelHidden?: boolean;
  icon?: IconName;
  action?: { icon: IconName; label: string; onPress(): void };
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon,
  action,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealAction: TextFieldProps['action'] = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters'),
    onPress: () => setIsRevealed(!isRevealed),
  };
  const trailingAction = secureTextEntry ? revealAction : action;

  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View>
        <TextInput
          mode="outlined"
          dense
          maxFontSizeMultiplier={2}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.muted}
          {...(secureTextEntry && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          error={error !== undefined}
          outlineStyle={styles.outline}
          style={{ backgroundColor: colors.row }}
          contentStyle={[
            styles.content,
            props.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * fontScale }],
            icon && styles.afterIcon,
            trailingAction && styles.beforeAction,
          ]}
        />
        {icon && (
          <View style={[layout.centered, styles.adornment, styles.icon]}>
            <Icon name={icon} size={22} color="muted" />
          </View>
        )}
        {trailingAction && (
          <Touchable
            label={trailingAction.label}
            onPress={trailingAction.onPress}
            style={[layout.centered, styles.adornment, styles.action]}
          >
            <Icon name={trailingAction.icon} size={22} color="muted" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(query: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const clearAction = { icon: 'close-circle', label: t('common.clear'), onPress: () => onChange('') } as const;
  return (
    <TextField
      isLabelHidden
      icon="search"
      label={label}
      value={value}
      onChangeText={onChange}
      action={value ? clearAction : undefined}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.input },
  content: { minHeight: SIZE.control },
  multiline: { paddingTop: 14, paddingBottom: 14 },
  afterIcon: { marginLeft: 30 },
  beforeAction: { marginRight: 32 },
  adornment: { position: 'absolute', top: 0, bottom: 0, width: SIZE.touchTarget },
  icon: { left: 2, pointerEvents: 'none' },
  action: { right: 0 },
});
