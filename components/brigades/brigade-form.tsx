import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { FormScreen } from '@/components/school/form-screen';
import { PeopleField } from '@/components/school-life/people-field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { SelectField } from '@/components/ui/select-field';
import { COMMUNITY_ROLES } from '@/domain/account/user';
import type { Brigade } from '@/domain/brigades/brigade';
import { brigadeFormSchema } from '@/domain/brigades/commands';
import { addWeeks } from '@/domain/brigades/iso-week';
import { useCurrentWeek } from '@/hooks/brigades/use-brigades';
import { useWeekText } from '@/hooks/brigades/use-week-text';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const SELECTABLE_WEEK_COUNT = 53;

/** A null `brigade` creates one. */
export function BrigadeForm({ brigade, initialWeek }: { brigade: Brigade | null; initialWeek: string }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const currentWeek = useCurrentWeek();
  const getWeekText = useWeekText();
  const { runCommand, refusal } = useSaveCommand('saveBrigade', closeForm, t('brigades.form.saved'));
  const { control, handleSubmit, formState } = useSchemaForm(
    brigadeFormSchema,
    brigade ?? { week: initialWeek, task: '', instructions: '', userIds: [] },
  );

  const upcomingWeeks = Array.from({ length: SELECTABLE_WEEK_COUNT }, (_, index) => addWeeks(currentWeek, index));
  const weekOptions = [...new Set([...upcomingWeeks, initialWeek])].map((week) => {
    const { name, dateRange } = getWeekText(week);
    return { value: week, label: dateRange, description: name };
  });

  const submitForm = handleSubmit((values) => runCommand({ ...values, brigadeId: brigade?.id ?? null }));

  const deleteButton = brigade && (
    <ConfirmCommandButton
      command="deleteBrigade"
      input={{ brigadeId: brigade.id }}
      text={t('brigades.delete', { returnObjects: true, task: brigade.task })}
      onAccepted={navigateBack}
    />
  );

  return (
    <FormScreen
      title={t(brigade ? 'brigades.edit' : 'brigades.add')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="task"
        label={t('brigades.form.task')}
        hint={t('brigades.form.taskHint')}
        returnKeyType="done"
      />
      <FormField control={control} name="week">
        {(field) => <SelectField {...field} label={t('brigades.form.week')} options={weekOptions} />}
      </FormField>
      <FormField control={control} name="userIds">
        {(field) => (
          <PeopleField
            {...field}
            label={t('brigades.form.people')}
            hint={t('brigades.form.peopleHint')}
            roles={COMMUNITY_ROLES}
            savedIds={brigade?.userIds}
          />
        )}
      </FormField>
      <FormTextField control={control} name="instructions" label={t('brigades.form.instructions')} multiline />
      {deleteButton}
    </FormScreen>
  );
}
