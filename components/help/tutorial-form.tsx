import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { FormScreen } from '@/components/school/form-screen';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { MultiSelectField } from '@/components/ui/select-field';
import { ROLES } from '@/domain/account/user';
import { tutorialFormSchema } from '@/domain/help/commands';
import type { Tutorial } from '@/domain/help/tutorial';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

/** A null `tutorial` creates one. */
export function TutorialForm({ tutorial }: { tutorial: Tutorial | null }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const { runCommand, refusal } = useSaveCommand('saveTutorial', closeForm, t('help.form.saved'));
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(
    tutorialFormSchema,
    tutorial ?? { title: '', url: '', roles: [] },
  );
  const roleOptions = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));

  const submitForm = handleSubmit((values) => runCommand({ ...values, tutorialId: tutorial?.id ?? null }));

  const deleteButton = tutorial && (
    <ConfirmCommandButton
      command="deleteTutorial"
      input={{ tutorialId: tutorial.id }}
      text={t('help.delete', { returnObjects: true, title: tutorial.title })}
      onAccepted={navigateBack}
    />
  );

  return (
    <FormScreen
      title={t(tutorial ? 'help.edit' : 'help.add')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('help.form.title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('url')}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('help.form.url')}
        hint={t('help.form.urlHint')}
        keyboardType="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField control={control} name="roles">
        {(field) => (
          <MultiSelectField
            {...field}
            label={t('help.form.roles')}
            placeholder={t('help.form.everyone')}
            options={roleOptions}
          />
        )}
      </FormField>
      {deleteButton}
    </FormScreen>
  );
}
