import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/form-field';
import { islandFormSchema } from '@/domain/school/forms';
import type { Island } from '@/domain/school/island';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { ColorField } from './color-field';
import { type Draft, FormSheet } from './form-sheet';
import { NameField } from './name-field';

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
      deletion={{ command: 'deleteIsland', id, text: deletionText }}
    >
      <NameField control={control} name="name" label={t('school.name')} hint={t('school.islands.nameHint')} />
      <FormField control={control} name="colorHex">
        {(field) => <ColorField {...field} />}
      </FormField>
    </FormSheet>
  );
}
