import { router } from 'expo-router';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '@/contexts/account-context';
import { pickupCodeSchema } from '@/domain/authorizations/commands';
import { getDefaultValidity } from '@/domain/authorizations/validity';
import type { Refusal } from '@/domain/commands/result';
import { useCommand } from '@/hooks/data/use-command';
import { useUpload } from '@/hooks/media/use-upload';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { PickedFile } from '@/services/file-picker/file-picker';
import { showToast } from '@/stores/toast-store';
import { useValiditySchema } from './use-validity-schema';

const formSchema = pickupCodeSchema.extend({
  photo: z.custom<PickedFile | null>().pipe(z.custom<PickedFile>((file) => file !== null, 'photoRequired')),
});

interface PickupCodeForm {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  submitForm(): void;
  refusal: Refusal | null;
}

/** Uploads the photo on submit, so a failed upload keeps the file for another attempt. */
export function usePickupCodeForm(initialStudentIds: string[]): PickupCodeForm {
  const { t } = useTranslation();
  const replaceScreen = useMountedCallback(router.replace);
  const { school } = useAccount();
  const upload = useUpload('photo');
  const command = useCommand('createPickupCode');
  const form = useSchemaForm(formSchema.extend({ validity: useValiditySchema() }), {
    kind: 'temporary',
    personName: '',
    photo: null,
    studentIds: initialStudentIds,
    validity: getDefaultValidity(school),
  });

  const submitForm = form.handleSubmit(async ({ photo, ...fields }) => {
    const photoUrl = await upload.uploadFile(photo.bytes);
    if (!photoUrl.isAccepted) return;
    const result = await command.runCommand({ ...fields, personPhotoUrl: photoUrl.output });
    if (!result.isAccepted) return;
    showToast(t('authorizations.form.created'));
    replaceScreen(`/codes/${result.output.authorizationId}`);
  });

  return { form, submitForm, refusal: upload.refusal ?? command.refusal };
}
