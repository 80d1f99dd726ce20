import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { SegmentedControl, type SegmentedControlProps } from './segmented-control';

type SegmentedFieldProps<Value> = FieldProps & Omit<SegmentedControlProps<Value>, 'overflow'>;

/** A labelled `SegmentedControl` for a form. */
export function SegmentedField<const Value extends string | number>({
  hint,
  error,
  ...props
}: SegmentedFieldProps<Value>): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <SegmentedControl {...props} overflow="wrap" />
    </Field>
  );
}
