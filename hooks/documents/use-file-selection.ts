import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { MEDIA_LIMITS, type MediaKind, type MimeType, validateMedia } from '@/domain/media/media';
import type { PhotoSource, PickedFile, PickResult } from '@/services/file-picker/file-picker';

export type FileSource = PhotoSource | 'files';

export interface SelectedFile extends PickedFile {
  /** Detected from the content. */
  mime: MimeType;
}

export interface FileSelection {
  file: SelectedFile | null;
  pickStatus: PickResult['status'] | null;
  /** Why the latest picked file was not selected. */
  refusal: Refusal | null;
  pickFile(source: FileSource): Promise<void>;
  clearFile(): void;
}

/** Picks a file and validates its size and content against the limits of `kind`. An invalid file keeps the selection. */
export function useFileSelection(kind: MediaKind): FileSelection {
  const { filePicker } = useServices();
  const [file, setFile] = useState<SelectedFile | null>(null);
  const [pickStatus, setPickStatus] = useState<PickResult['status'] | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function pickFile(source: FileSource): Promise<void> {
    const { mimeTypes, maxByteCount } = MEDIA_LIMITS[kind];
    const result =
      source === 'files'
        ? await filePicker.pickFile(mimeTypes, maxByteCount)
        : await filePicker.pickPhoto(source, 'page');
    setPickStatus(result.status);
    setRefusal(null);
    if (result.status !== 'picked') return;

    const validation = validateMedia(kind, result.file.bytes);
    if (validation.isValid) setFile({ ...result.file, mime: validation.mime });
    else setRefusal(createRefusal(validation.reason));
  }

  return { file, pickStatus, refusal, pickFile, clearFile: () => setFile(null) };
}
