import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/form-field';
import { codeSchema } from '@/domain/codes/code';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const manualCodeFormSchema = z.object({ code: codeSchema });

/** Takes a pickup code, a visit code, a boarding pass code or a credential id. */
export function ManualCodeField({ onCode }: { onCode(code: string): void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useSchemaForm(manualCodeFormSchema, { code: '' }, 'onSubmit');
  const hasText = useWatch({ control, name: 'code' }) !== '';

  const submitForm = handleSubmit(({ code }) => {
    onCode(code);
    setValue('code', '');
  });

  return (
    <FormTextField
      control={control}
      name="code"
      isLabelHidden
      icon="keypad-outline"
      label={t('gate.typeCode')}
      action={hasText ? { icon: 'arrow-forward-circle', label: t('gate.checkCode'), onPress: submitForm } : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={submitForm}
    />
  );
}
