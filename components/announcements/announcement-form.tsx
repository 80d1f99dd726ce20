import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/school/form-screen';
import { SwitchRow } from '@/components/ui/choice-rows';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import type { Announcement } from '@/domain/announcements/announcement';
import { announcementFormSchema } from '@/domain/announcements/commands';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

/** A null `announcement` publishes a new one. */
export function AnnouncementForm({ announcement }: { announcement: Announcement | null }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const publishCommand = useSaveCommand('publishAnnouncement', closeForm, t('announcements.form.published'));
  const editCommand = useSaveCommand('editAnnouncement', closeForm);
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(announcementFormSchema, {
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    isNotifiedAgain: false,
  });

  const submitForm = handleSubmit((values) =>
    announcement
      ? editCommand.runCommand({ ...values, announcementId: announcement.id })
      : publishCommand.runCommand(values),
  );

  return (
    <FormScreen
      title={t(announcement ? 'announcements.edit' : 'announcements.add')}
      submitLabel={t(announcement ? 'common.save' : 'announcements.form.publish')}
      formState={formState}
      refusal={publishCommand.refusal ?? editCommand.refusal}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('announcements.form.title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField control={control} name="body" label={t('announcements.form.body')} multiline numberOfLines={8} />
      {announcement ? (
        <FormField control={control} name="isNotifiedAgain">
          {({ value, onChange }) => (
            <SwitchRow
              icon="notifications-outline"
              title={t('announcements.form.notifyAgain')}
              subtitle={t('announcements.form.notifyAgainHint')}
              isChecked={value}
              onChange={onChange}
            />
          )}
        </FormField>
      ) : (
        <Notice tone="link" icon="notifications-outline" message={t('announcements.form.audience')} />
      )}
    </FormScreen>
  );
}
