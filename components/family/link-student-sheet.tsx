import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-field';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { linkStudentSchema } from '@/domain/family/commands';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

export function LinkStudentSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand('linkStudent', onClose, t('family.link.done'));
  const { control, handleSubmit, formState } = useSchemaForm(linkStudentSchema, { code: '' });

  const submitForm = handleSubmit(runCommand);

  return (
    <InputSheet
      title={t('family.link.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('family.link.submit')} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="secondary">{t('family.link.explanation')}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('family.linkCode.label')}
        hint={t('family.link.hint')}
        icon="link-outline"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RefusalNotice refusal={refusal} />
    </InputSheet>
  );
}
