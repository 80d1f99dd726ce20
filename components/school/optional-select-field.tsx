import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/ui/field';
import type { Option } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';

const NULL_OPTION_VALUE = '';

interface OptionalSelectFieldProps extends FieldProps {
  options: readonly Option<string>[];
  nullLabel: string;
  value: string | null;
  onChange(value: string | null): void;
}

/** A `SelectField` whose first option is null. */
export function OptionalSelectField({
  options,
  nullLabel,
  value,
  onChange,
  ...field
}: OptionalSelectFieldProps): ReactNode {
  return (
    <SelectField
      {...field}
      options={[{ value: NULL_OPTION_VALUE, label: nullLabel }, ...options]}
      value={value ?? NULL_OPTION_VALUE}
      onChange={(selectedValue) => onChange(selectedValue === NULL_OPTION_VALUE ? null : selectedValue)}
    />
  );
}
