import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormScreen } from '@/components/school/form-screen';
import { useGroupOptions } from '@/components/school/use-record-options';
import { PeopleField } from '@/components/school-life/people-field';
import { SwitchRow } from '@/components/ui/choice-rows';
import { DateField, TimeField } from '@/components/ui/date-time-fields';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedField } from '@/components/ui/segmented-field';
import { MultiSelectField } from '@/components/ui/select-field';
import { ROLES } from '@/domain/account/user';
import { eventFormSchema } from '@/domain/events/commands';
import { EVENT_KINDS, type SchoolEvent } from '@/domain/events/event';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const NEW_EVENT_VALUES: z.input<typeof eventFormSchema> = {
  title: '',
  kind: 'social',
  date: '',
  time: '',
  location: '',
  description: '',
  isOpenToEveryone: true,
  allowedGroupIds: [],
  allowedUserIds: [],
};

/** A null `event` creates one. */
export function EventForm({ event }: { event: SchoolEvent | null }): ReactNode {
  const { t } = useTranslation();
  const schoolDay = useSchoolDay();
  const { runCommand, refusal } = useSaveCommand(
    'saveEvent',
    useMountedCallback(navigateBack),
    t(event ? 'common.saved' : 'events.form.created'),
  );
  const { control, handleSubmit, formState } = useSchemaForm(eventFormSchema, event ?? NEW_EVENT_VALUES);
  const isOpenToEveryone = useWatch({ control, name: 'isOpenToEveryone' });
  const kindOptions = EVENT_KINDS.map((kind) => ({ value: kind, label: t(`events.kinds.${kind}`) }));
  const groupOptions = useGroupOptions();

  const submitForm = handleSubmit((values) => runCommand({ ...values, eventId: event?.id ?? null }));

  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.add')}
      submitLabel={t(event ? 'common.save' : 'events.form.create')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <FormTextField control={control} name="title" label={t('events.form.title')} returnKeyType="done" />
      <FormField control={control} name="kind">
        {(field) => <SegmentedField {...field} label={t('events.form.kind')} options={kindOptions} />}
      </FormField>
      <FormField control={control} name="date">
        {(field) => <DateField {...field} label={t('events.form.date')} minDay={schoolDay} />}
      </FormField>
      <FormField control={control} name="time">
        {(field) => <TimeField {...field} label={t('events.form.time')} />}
      </FormField>
      <FormTextField control={control} name="location" label={t('events.form.location')} returnKeyType="done" />
      <FormTextField control={control} name="description" label={t('events.form.description')} multiline />

      <SectionLabel>{t('events.audience.label')}</SectionLabel>
      <FormField control={control} name="isOpenToEveryone">
        {({ value, onChange }) => (
          <SwitchRow
            icon="school-outline"
            title={t('events.audience.everyone')}
            subtitle={t('events.form.everyoneHint')}
            isChecked={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {!isOpenToEveryone && (
        <>
          <FormField control={control} name="allowedGroupIds">
            {(field) => (
              <MultiSelectField
                {...field}
                label={t('events.form.groups')}
                hint={t('events.form.groupsHint')}
                options={groupOptions}
              />
            )}
          </FormField>
          <FormField control={control} name="allowedUserIds">
            {(field) => (
              <PeopleField {...field} label={t('events.form.people')} roles={ROLES} savedIds={event?.allowedUserIds} />
            )}
          </FormField>
        </>
      )}
      <Notice tone="link" message={t(event ? 'events.form.editNotice' : 'events.form.createNotice')} />
    </FormScreen>
  );
}
