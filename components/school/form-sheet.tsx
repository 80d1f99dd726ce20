import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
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
  const [isDiscarding, setIsDiscarding] = useState(false);
  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
      {deleteButton}
    </>
  );
  return (
    <>
      <Sheet
        title={title}
        hasUnsavedInput={isDirty}
        footer={footer}
        onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      >
        {children}
      </Sheet>
      {isDiscarding && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
