import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/theme-context';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { Touchable } from './touchable';

interface ChoiceProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isDisabled?: boolean;
}

type ChoiceRowProps = ChoiceProps & Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'children'>;

function ChoiceRow({
  role,
  isChecked,
  onChange,
  isDisabled,
  ...props
}: ChoiceRowProps & { role: 'checkbox' | 'radio' | 'switch'; trailing: ReactNode }): ReactNode {
  return (
    <Row
      {...props}
      onPress={() => onChange(!isChecked)}
      touchableProps={{ role, 'aria-checked': isChecked, disabled: isDisabled }}
    />
  );
}

export function CheckboxRow(props: ChoiceRowProps): ReactNode {
  const icon = props.isChecked ? (
    <Icon name="checkbox" size={30} color="link" />
  ) : (
    <Icon name="square-outline" size={30} color="muted" />
  );
  return <ChoiceRow {...props} role="checkbox" trailing={icon} />;
}

export function RadioRow(props: ChoiceRowProps): ReactNode {
  const icon = props.isChecked ? (
    <Icon name="checkmark-circle" size={28} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={28} color="muted" />
  );
  return <ChoiceRow {...props} role="radio" trailing={icon} />;
}

function SwitchTrack({ isChecked }: Pick<ChoiceProps, 'isChecked'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isChecked ? colors.primary : colors.inputBorder,
          alignItems: isChecked ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
    </View>
  );
}

export function SwitchRow(props: ChoiceRowProps): ReactNode {
  return <ChoiceRow {...props} role="switch" trailing={<SwitchTrack isChecked={props.isChecked} />} />;
}

/** A switch for the `actions` of a row that has its own press handler. */
export function Switch({ label, isChecked, onChange, isDisabled }: ChoiceProps & { label: string }): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.switch}
    >
      <SwitchTrack isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { paddingVertical: 10 },
  track: { width: 48, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
