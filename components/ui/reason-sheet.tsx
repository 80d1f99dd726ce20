import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Refusal } from '@/domain/commands/result';
import { reasonTextSchema } from '@/domain/database/fields';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { Button, type ButtonProps } from './button';
import { FormTextField } from './form-field';
import { InputSheet } from './input-sheet';
import { RefusalNotice } from './notice';
import { SegmentedControl } from './segmented-control';
import { Text } from './text';

const reasonFormSchema = z.object({ reason: reasonTextSchema });

interface ReasonSheetProps {
  title: string;
  message: string;
  /** Common reasons, which fill the field with one tap. */
  suggestions: readonly string[];
  confirmLabel: string;
  variant?: ButtonProps['variant'];
  isPending: boolean;
  refusal: Refusal | null;
  onConfirm(reason: string): void;
  onClose(): void;
}

/** Confirms an action that requires a written reason. */
export function ReasonSheet({
  title,
  message,
  suggestions,
  confirmLabel,
  variant = 'destructive',
  isPending,
  refusal,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useSchemaForm(reasonFormSchema, { reason: '' });
  const reason = useWatch({ control, name: 'reason' });
  const submitForm = handleSubmit((values) => onConfirm(values.reason));

  return (
    <InputSheet
      title={title}
      onClose={onClose}
      isDirty={reason !== '' && !suggestions.includes(reason)}
      footer={<Button variant={variant} label={confirmLabel} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="secondary">{message}</Text>
      <SegmentedControl
        overflow="wrap"
        label={t('common.suggestions')}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={reason}
        onChange={(suggestion) => setValue('reason', suggestion, { shouldValidate: true })}
      />
      <FormTextField control={control} name="reason" label={t('common.reason')} returnKeyType="done" />
      <RefusalNotice refusal={refusal} />
    </InputSheet>
  );
}
