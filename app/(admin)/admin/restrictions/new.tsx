import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmRestrictionSheet } from '@/components/restrictions/confirm-restriction-sheet';
import { RestrictedAccountFields } from '@/components/restrictions/restricted-account-fields';
import { RestrictedStudentsField } from '@/components/restrictions/restricted-students-field';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { PhotoField } from '@/components/ui/photo-field';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { type RestrictionValues, useRestrictionForm } from '@/hooks/restrictions/use-restriction-form';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { showToast } from '@/stores/toast-store';

const KINDS = ['account', 'person'] as const;

export default function NewRestrictionScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const { form, saveRestriction, refusal } = useRestrictionForm();
  const { control, handleSubmit, setValue, formState } = form;
  const kind = useWatch({ control, name: 'kind' });
  const [valuesToConfirm, setValuesToConfirm] = useState<RestrictionValues | null>(null);

  const openList = useMountedCallback(() => router.dismissTo('/admin/restrictions'));
  const reviewForm = handleSubmit((values) => setValuesToConfirm(values));
  const submitForm = handleSubmit(async (values) => {
    if (!(await saveRestriction(values))) return;
    showToast(t('restrictions.form.done'));
    openList();
  });

  const personFields = (
    <>
      <NameField control={control} name="name" label={t('restrictions.form.name')} />
      <FormField control={control} name="photo">
        {(field) => (
          <PhotoField
            {...field}
            label={t('restrictions.form.photo')}
            hint={t('restrictions.form.photoHint')}
            personName=""
          />
        )}
      </FormField>
    </>
  );

  return (
    <FormScreen
      title={t('restrictions.form.title')}
      submitLabel={t('common.continue')}
      prerequisite={directoryStatus}
      formState={formState}
      refusal={null}
      onSubmit={reviewForm}
    >
      <RestrictedStudentsField control={control} />
      <SegmentedField
        label={t('restrictions.form.kind')}
        options={KINDS.map((value) => ({ value, label: t(`restrictions.form.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('kind', value)}
      />

      {kind === 'account' ? (
        <RestrictedAccountFields control={control} onAccountChange={() => setValue('successorId', null)} />
      ) : (
        personFields
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('restrictions.form.note')}
        hint={t('restrictions.form.noteHint')}
      />

      {valuesToConfirm && (
        <ConfirmRestrictionSheet
          values={valuesToConfirm}
          isPending={formState.isSubmitting}
          refusal={refusal}
          onConfirm={submitForm}
          onClose={() => setValuesToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}
