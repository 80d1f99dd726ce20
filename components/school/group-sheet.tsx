import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupFormSchema } from '@/domain/school/forms';
import type { Group } from '@/domain/school/group';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { type Draft, FormSheet } from './form-sheet';
import { NameField } from './name-field';

export function GroupSheet({ group: { id, name }, onClose }: { group: Draft<Group>; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useSaveCommand('saveGroup', onClose);
  const { control, handleSubmit, formState } = useSchemaForm(groupFormSchema, { name });
  const submitForm = handleSubmit((values) => runCommand({ id, ...values }));
  const deletionText = t('school.groups.delete', { name, returnObjects: true });

  return (
    <FormSheet
      title={t(id ? 'school.groups.edit' : 'school.groups.new')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
      onClose={onClose}
      deletion={{ command: 'deleteGroup', id, text: deletionText }}
    >
      <NameField
        control={control}
        name="name"
        label={t('school.name')}
        hint={t('school.groups.nameHint')}
        autoFocus={id === null}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
