import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import type { FormContainerProps } from './form-screen';

/** The initial values of a form. A null `id` creates the record. */
export type Draft<T> = Omit<T, 'id'> & { id: string | null };

interface FormSheetProps extends FormContainerProps {
  deleteButton?: ReactNode;
  onClose(): void;
}

/** A short form with a Save button, which asks before its input is discarded. */
export function FormSheet({
  title,
  formState: { isDirty, isSubmitting },
  refusal,
  deleteButton,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();

  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
      {deleteButton}
    </>
  );
  return (
    <InputSheet title={title} isDirty={isDirty} footer={footer} onClose={onClose}>
      {children}
    </InputSheet>
  );
}
