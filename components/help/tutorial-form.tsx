import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteRecordButton } from '@/components/school-life/delete-record-button';
import { FormScreen } from '@/components/school-life/form-screen';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { MultiSelectField } from '@/components/ui/select-field';
import { ROLES } from '@/domain/account/user';
import { tutorialFormSchema } from '@/domain/help/commands';
import type { Tutorial } from '@/domain/help/tutorial';
import { useCommand } from '@/hooks/data/use-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

/** A null `tutorial` creates one. */
export function TutorialForm({ tutorial }: { tutorial: Tutorial | null }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useCommand('saveTutorial');
  const { control, handleSubmit, formState } = useSchemaForm(tutorialFormSchema, tutorial ?? { title: '', url: '', roles: [] });
  const roleOptions = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));

  const submitForm = handleSubmit(async (values) => {
    if (!(await runCommand({ ...values, tutorialId: tutorial?.id ?? null })).isAccepted) return;
    showToast(t('help.form.saved'));
    navigateBack();
  });

  const deleteButton = tutorial && (
    <DeleteRecordButton commandName="deleteTutorial" input={{ tutorialId: tutorial.id }} text={t('help.delete', { returnObjects: true, title: tutorial.title })} />
  );

  return (
    <FormScreen title={t(tutorial ? 'help.edit' : 'help.add')} action={deleteButton} formState={formState} refusal={refusal} onSubmit={submitForm}>
      <FormTextField control={control} name="title" label={t('help.form.title')} />
      <FormTextField control={control} name="url" label={t('help.form.url')} hint={t('help.form.urlHint')} keyboardType="url" autoCapitalize="none" autoCorrect={false} />
      <FormField control={control} name="roles">
        {(field) => <MultiSelectField {...field} label={t('help.form.roles')} placeholder={t('help.form.everyone')} options={roleOptions} />}
      </FormField>
    </FormScreen>
  );
}
