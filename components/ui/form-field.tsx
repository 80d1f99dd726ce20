import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldPathValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isValidationKey } from '@/locales/en/common';
import { TextField, type TextFieldProps } from './text-field';

interface ControlProps<Values extends FieldValues, Name, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

function useErrorText(error: { message?: string } | undefined): string | undefined {
  const { t } = useTranslation();
  return error && t(`validation.${isValidationKey(error.message) ? error.message : 'invalid'}`);
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, FieldPath<Values>, Output> & TextFieldProps): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const { isSubmitting } = formState;
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      // The return key stays enabled while the submit button is disabled.
      onSubmitEditing={(event) => {
        if (!isSubmitting) props.onSubmitEditing?.(event);
      }}
      error={useErrorText(fieldState.error) ?? props.error}
    />
  );
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> extends ControlProps<
  Values,
  Name,
  Output
> {
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name>): void;
    error?: string;
  }): ReactNode;
}

/** Connects a picker to a form: `<FormField control={control} name="date">{(field) => <DateField {...field} />}</FormField>`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({ value: field.value, onChange: field.onChange, error: useErrorText(fieldState.error) });
}
