import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { ConfirmCommandButton, type ConfirmationText } from './confirm-command';
import type { FormContainerProps } from './form-screen';

/** The initial values of a form. A null `id` creates the record. */
export type Draft<T> = Omit<T, 'id'> & { id: string | null };

interface FormSheetProps extends FormContainerProps {
  /** Adds a Delete button, unless `id` is null. */
  deletion?: {
    command: 'deleteGroup' | 'deleteIsland' | 'deleteExitSchedule';
    id: string | null;
    text: ConfirmationText;
  };
  onClose(): void;
}

/** A short form with a Save button, which asks before its input is discarded. */
export function FormSheet({
  title,
  formState: { isDirty, isSubmitting },
  refusal,
  deletion,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();

  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
      {deletion?.id ? (
        <ConfirmCommandButton
          command={deletion.command}
          input={{ id: deletion.id }}
          text={deletion.text}
          onAccepted={onClose}
        />
      ) : null}
    </>
  );
  return (
    <InputSheet title={title} isDirty={isDirty} footer={footer} onClose={onClose}>
      {children}
    </InputSheet>
  );
}
