import { useRef, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { createRefusal, type Refusal, type Result } from '@/domain/commands/result';
import { type MediaKind, validateMedia } from '@/domain/media/media';

export interface Upload {
  /** The output is the file's URL. Bytes that were already uploaded are not sent again. */
  uploadFile(bytes: Uint8Array): Promise<Result<string>>;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
  refusal: Refusal | null;
}

export function useUpload(kind: MediaKind): Upload {
  const { mediaStore } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const lastUpload = useRef<{ bytes: Uint8Array; url: string } | null>(null);

  async function uploadFile(bytes: Uint8Array): Promise<Result<string>> {
    if (lastUpload.current?.bytes === bytes) return { isAccepted: true, output: lastUpload.current.url };

    setRefusal(null);
    setProgress(0);
    const validation = validateMedia(kind, bytes);
    const result = validation.isValid
      ? await mediaStore.put(kind, bytes, validation.mime, setProgress)
      : createRefusal(validation.reason);
    if (result.isAccepted) lastUpload.current = { bytes, url: result.output };
    else setRefusal(result);
    setProgress(null);
    return result;
  }

  return { uploadFile, progress, refusal };
}
