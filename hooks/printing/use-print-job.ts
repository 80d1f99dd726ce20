import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { createRefusal, type Refusal, type Result } from '@/domain/commands/result';

/** The output is the document's HTML. `onProgress` takes a value from 0 to 1. */
export type DocumentBuilder = (onProgress: (fraction: number) => void) => Promise<Result<string>>;

interface PrintJob {
  printDocument(): Promise<void>;
  /** From 0 to 1 while the job runs, otherwise null. */
  progress: number | null;
  isBuilt: boolean;
  refusal: Refusal | null;
}

/** Builds the document once, so that printing it again issues no new codes. */
export function usePrintJob(buildDocument: DocumentBuilder): PrintJob {
  const { printer } = useServices();
  const [html, setHtml] = useState<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function buildAndPrint(): Promise<Refusal | null> {
    const result: Result<string> = html ? { isAccepted: true, output: html } : await buildDocument(setProgress);
    if (!result.isAccepted) return result;
    setHtml(result.output);
    await printer.printHtml(result.output);
    return null;
  }

  async function printDocument(): Promise<void> {
    setRefusal(null);
    setProgress(0);
    setRefusal(await buildAndPrint().catch(() => createRefusal('printerUnavailable')));
    setProgress(null);
  }

  return { printDocument, progress, isBuilt: html !== null, refusal };
}
