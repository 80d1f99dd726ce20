import { useState } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '@/contexts/account-context';
import { profileFormSchema } from '@/domain/account/commands';
import { canSetPhoto } from '@/domain/account/photo-permission';
import type { Refusal } from '@/domain/commands/result';
import { useCommand } from '@/hooks/data/use-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { PickedFile } from '@/services/file-picker/file-picker';
import { type PhotoSave, usePhotoSave } from './use-photo-save';

interface ProfileSetup {
  control: Control<z.infer<typeof profileFormSchema>>;
  /** False when a photo is on file, or when the school's policy lets only others take it. */
  canAddPhoto: boolean;
  file: PickedFile | null;
  setFile(file: PickedFile): void;
  photoSave: PhotoSave;
  /** Saves `file`, if any, and then the profile. */
  submitForm(): void;
  isPending: boolean;
  refusal: Refusal | null;
}

export function useProfileSetup(): ProfileSetup {
  const { user, school } = useAccount();
  const photoSave = usePhotoSave('user', user.id);
  const { runCommand, isPending, refusal } = useCommand('completeProfile');
  const [file, setFile] = useState<PickedFile | null>(null);
  const { phone, relationship } = user;
  const { control, handleSubmit } = useSchemaForm(profileFormSchema, { phone, relationship });
  const canAddPhoto = user.photoUrl === null && canSetPhoto(user, user, school.policy);

  const submitForm = handleSubmit(async (values) => {
    if (canAddPhoto && file && !(await photoSave.savePhoto(file))) return;
    await runCommand(values);
  });

  return {
    control,
    canAddPhoto,
    file,
    setFile,
    photoSave,
    submitForm,
    isPending: isPending || photoSave.isPending,
    refusal,
  };
}
