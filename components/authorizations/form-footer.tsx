import type { ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import type { Refusal } from '@/domain/commands/result';

interface FormFooterProps<Values extends FieldValues> {
  label: string;
  formState: FormState<Values>;
  refusal: Refusal | null;
  onSubmit(): void;
}

/** Also reports that a field is invalid, because the field may be scrolled out of view. */
export function FormFooter<Values extends FieldValues>({
  label,
  formState,
  refusal,
  onSubmit,
}: FormFooterProps<Values>): ReactNode {
  const { t } = useTranslation();
  const hasErrors = Object.keys(formState.errors).length > 0;
  return (
    <>
      {hasErrors ? (
        <Notice tone="danger" message={t('authorizations.form.hasErrors')} />
      ) : (
        <RefusalNotice refusal={refusal} />
      )}
      <Button label={label} isLoading={formState.isSubmitting} onPress={onSubmit} />
    </>
  );
}
