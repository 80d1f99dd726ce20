import { useState } from 'react';
import type { Refusal, Result } from '@/domain/commands/result';
import { useCommand } from '@/hooks/data/use-command';
import { useUpload } from '@/hooks/media/use-upload';

/** Each function resolves to true when the server accepted the request. */
export interface DocumentAnswer {
  sendCode(): Promise<boolean>;
  acceptDocument(code: string, signaturePng: Uint8Array | null): Promise<boolean>;
  isSendingCode: boolean;
  /** The refusal of the latest request of either kind. */
  refusal: Refusal | null;
}

export function useDocumentAnswer(docId: string): DocumentAnswer {
  const codeCommand = useCommand('sendConfirmationCode');
  const acceptCommand = useCommand('acceptDocument');
  const { uploadFile } = useUpload('signature');
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function trackRequest(request: Promise<Result<unknown>>): Promise<boolean> {
    setRefusal(null);
    const result = await request;
    // The lock is shown from the live confirmation, which also reports when it ends.
    if (!result.isAccepted && result.reason !== 'documentLocked') setRefusal(result);
    return result.isAccepted;
  }

  async function uploadAndAccept(code: string, signaturePng: Uint8Array | null): Promise<Result<null>> {
    const upload = signaturePng && (await uploadFile(signaturePng));
    if (upload && !upload.isAccepted) return upload;
    return acceptCommand.runCommand({ docId, code, signatureUrl: upload?.output ?? null });
  }

  return {
    sendCode: () => trackRequest(codeCommand.runCommand({ docId })),
    acceptDocument: (code, signaturePng) => trackRequest(uploadAndAccept(code, signaturePng)),
    isSendingCode: codeCommand.isPending,
    refusal,
  };
}
