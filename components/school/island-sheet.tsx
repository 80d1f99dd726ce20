import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { islandFormSchema } from '@/domain/school/forms';
import type { Island } from '@/domain/school/island';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { ColorField } from './color-field';
import { ConfirmCommandButton } from './confirm-command';
import { type Draft, FormSheet } from './form-sheet';

export function IslandSheet({ island, onClose }: { island: Draft<Island>; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, name, colorHex } = island;
  const { runCommand, refusal } = useSaveCommand('saveIsland', onClose);
  const { control, handleSubmit, formState } = useSchemaForm(islandFormSchema, { name, colorHex });
  const submitForm = handleSubmit((values) => runCommand({ id, ...values }));
  const deletionText = t('school.islands.delete', { name, returnObjects: true });

  return (
    <FormSheet
      title={t(id ? 'school.islands.edit' : 'school.islands.new')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
      onClose={onClose}
      deleteButton={
        id !== null && (
          <ConfirmCommandButton command="deleteIsland" input={{ id }} text={deletionText} onAccepted={onClose} />
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('school.name')}
        hint={t('school.islands.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField control={control} name="colorHex">
        {(field) => <ColorField {...field} />}
      </FormField>
    </FormSheet>
  );
}
