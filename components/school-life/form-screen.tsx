import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { RefusalNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { Refusal } from '@/domain/commands/result';

interface FormScreenProps {
  title: string;
  /** One `IconButton`. */
  action?: ReactNode;
  submitLabel?: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  refusal: Refusal | null;
  onSubmit(): void;
  children: ReactNode;
}

export function FormScreen({
  title,
  action,
  submitLabel,
  formState: { isDirty, isSubmitting },
  refusal,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );

  return (
    <Screen title={title} action={action} footer={footer}>
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}
