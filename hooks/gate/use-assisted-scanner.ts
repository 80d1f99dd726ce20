import { useState } from 'react';
import type { Proof } from '@/domain/gate/operation';
import type { Subject } from '@/domain/gate/subject';
import { type Scanner, useScanner } from './use-scanner';

type ScannerSheet = 'nfc' | 'findByName';

interface AssistedScanner extends Pick<Scanner, 'state' | 'resetScanner'> {
  openSheet: ScannerSheet | null;
  setOpenSheet(sheet: ScannerSheet): void;
  closeSheet(): void;
  handleProof(proof: Proof): void;
  handleSubject(subject: Subject): void;
}

/** A scanner with the sheets that read a tag and find a name. Identifying a person closes the open sheet. */
export function useAssistedScanner(): AssistedScanner {
  const { state, presentProof, presentSubject, resetScanner } = useScanner();
  const [openSheet, setOpenSheet] = useState<ScannerSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleProof(proof: Proof): void {
    closeSheet();
    void presentProof(proof);
  }

  function handleSubject(subject: Subject): void {
    closeSheet();
    presentSubject(subject);
  }

  return { state, resetScanner, openSheet, setOpenSheet, closeSheet, handleProof, handleSubject };
}
