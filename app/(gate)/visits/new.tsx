import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { PhotoField } from '@/components/ui/photo-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { EndTimeField } from '@/components/visits/end-time-field';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { HOUR_MS } from '@/domain/time/duration';
import { visitDetailsSchema } from '@/domain/visits/commands';
import { suggestEndTime } from '@/domain/visits/visit-status';
import { useCommand } from '@/hooks/data/use-command';
import { useUpload } from '@/hooks/media/use-upload';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { PickedFile } from '@/services/file-picker/file-picker';
import { showToast } from '@/stores/toast-store';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const visitFormSchema = visitDetailsSchema.extend({ photo: z.custom<PickedFile>().nullable() });

export default function NewVisitScreen(): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getTime());
  const upload = useUpload('photo');
  const command = useCommand('registerVisit');
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(visitFormSchema, {
    kind: 'visitor',
    name: '',
    organization: '',
    host: '',
    purpose: '',
    endTime: suggestEndTime(openedAt, DEFAULT_DURATION_MS, school.timeZone),
    photo: null,
  });
  const kindOptions = visitDetailsSchema.shape.kind.options.map((value) => ({
    value,
    label: t(`gate.verdicts.${value}`),
  }));

  const openVisit = useMountedCallback((visitId: string) => router.replace(`/visits/${visitId}`));
  const submitForm = handleSubmit(async ({ photo, ...details }) => {
    const uploadResult = photo && (await upload.uploadFile(photo.bytes));
    if (uploadResult && !uploadResult.isAccepted) return;
    const result = await command.runCommand({ ...details, photoUrl: uploadResult?.output ?? null });
    if (!result.isAccepted) return;
    showToast(t('visits.form.done'));
    openVisit(result.output.visitId);
  });

  return (
    <FormScreen
      title={t('visits.form.title')}
      submitLabel={t('visits.form.submit')}
      formState={formState}
      refusal={upload.refusal ?? command.refusal}
      onSubmit={submitForm}
    >
      <FormField control={control} name="kind">
        {({ value, onChange }) => (
          <SegmentedControl label={t('visits.form.kind')} options={kindOptions} value={value} onChange={onChange} />
        )}
      </FormField>
      <FormField control={control} name="photo">
        {(field) => <PhotoField {...field} label={t('visits.form.photo')} personName="" />}
      </FormField>
      <NameField control={control} name="name" label={t('visits.form.name')} onNext={() => setFocus('organization')} />
      <NameField
        control={control}
        name="organization"
        label={t('visits.form.organization')}
        onNext={() => setFocus('host')}
      />
      <NameField control={control} name="host" label={t('visits.form.host')} onNext={() => setFocus('purpose')} />
      <FormTextField control={control} name="purpose" label={t('visits.form.purpose')} returnKeyType="done" />
      <FormField control={control} name="endTime">
        {(field) => <EndTimeField {...field} startsAt={openedAt} />}
      </FormField>
    </FormScreen>
  );
}
