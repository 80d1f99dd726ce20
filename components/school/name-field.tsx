import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui/form-field';

type NameFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof FormTextField<Values, Output>> & {
  /** Focuses the next field. The keyboard then stays open. */
  onNext?(): void;
};

/** The name of a record or of another person, which neither autofill nor autocorrection must replace. */
export function NameField<Values extends FieldValues, Output>({
  onNext,
  ...props
}: NameFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      {...props}
    />
  );
}
