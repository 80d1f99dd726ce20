import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { Refusal } from '@/domain/commands/result';

export interface FormContainerProps {
  title: string;
  formState: { isDirty: boolean; isSubmitting: boolean; errors: object };
  refusal: Refusal | null;
  onSubmit(): void;
  children: ReactNode;
}

/** A form with a Save button, which asks before its input is discarded. */
export function FormScreen({
  title,
  formState,
  refusal,
  submitLabel,
  onSubmit,
  children,
}: FormContainerProps & { submitLabel?: string }): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, errors } = formState;
  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Notice tone="warning" message={t('school.checkFields')} />
      ) : (
        <RefusalNotice refusal={refusal} />
      )}
      <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}
