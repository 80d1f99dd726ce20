import type { PhotoSubjectType } from '@/domain/account/photo-permission';
import type { Refusal } from '@/domain/commands/result';
import { useCommand } from '@/hooks/data/use-command';
import { useUpload } from '@/hooks/media/use-upload';
import type { PickedFile } from '@/services/file-picker/file-picker';

export interface PhotoSave {
  /** Returns whether the photo was saved. Calling it again with the same `file` retries the step that failed. */
  savePhoto(file: PickedFile): Promise<boolean>;
  isPending: boolean;
  /** From 0 to 1 during the upload, otherwise null. */
  progress: number | null;
  refusal: Refusal | null;
}

export function usePhotoSave(subjectType: PhotoSubjectType, subjectId: string): PhotoSave {
  const upload = useUpload('photo');
  const command = useCommand('setPhoto');
  const isPending = upload.progress !== null || command.isPending;

  async function savePhoto({ bytes }: PickedFile): Promise<boolean> {
    const uploadResult = await upload.uploadFile(bytes);
    if (!uploadResult.isAccepted) return false;
    return (await command.runCommand({ subjectType, subjectId, photoUrl: uploadResult.output })).isAccepted;
  }

  const refusal = isPending ? null : (upload.refusal ?? command.refusal);
  return { savePhoto, isPending, progress: upload.progress, refusal };
}
