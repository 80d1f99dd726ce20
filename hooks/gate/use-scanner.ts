import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/contexts/services-context';
import { useAppStores, useGateStore } from '@/contexts/stores-context';
import type { Refusal } from '@/domain/commands/result';
import type { Proof } from '@/domain/gate/operation';
import { createScan, type Scan } from '@/domain/gate/scan-card';
import type { Subject } from '@/domain/gate/subject';
import { useQrPublicKey } from '@/hooks/account/use-qr-public-key';
import { resolveScan } from '@/stores/gate/resolve-scan';

type ScannerSheet = 'nfc' | 'findByName';

export type ScannerState =
  | { status: 'idle' | 'resolving' }
  | { status: 'sheetOpen'; sheet: ScannerSheet }
  | { status: 'identified'; scan: Scan }
  | { status: 'refused'; refusal: Refusal };

export interface Scanner {
  state: ScannerState;
  /** Ignored until `resetScanner`, once a result is open. */
  presentProof(proof: Proof): Promise<void>;
  /** Opens the card of a person whom staff identified by photograph. */
  presentSubject(subject: Subject): void;
  /** Discards the current result. `ScannerSheets` renders the sheet. */
  openSheet(sheet: ScannerSheet): void;
  resetScanner(): void;
}

export function useScanner(): Scanner {
  const { api, clock } = useServices();
  const { connection } = useAppStores();
  const gateStore = useGateStore();
  const qrPublicKey = useQrPublicKey();
  const [state, setState] = useState<ScannerState>({ status: 'idle' });
  // A ref, because several camera frames arrive before the next render.
  const currentProof = useRef<Proof | null>(null);

  async function presentProof(proof: Proof): Promise<void> {
    if (currentProof.current) return;
    currentProof.current = proof;
    Keyboard.dismiss();
    setState({ status: 'resolving' });
    const result = await resolveScan(
      { api, clock, qrPublicKey, records: gateStore.getState().records, isOnline: connection.getState().isOnline },
      proof,
    );
    // A slow lookup must not replace the card of the next person.
    if (currentProof.current !== proof) return;
    setState(
      result.isAccepted ? { status: 'identified', scan: result.output } : { status: 'refused', refusal: result },
    );
  }

  function presentSubject(subject: Subject): void {
    const proof: Proof = { method: 'photo' };
    currentProof.current = proof;
    setState({ status: 'identified', scan: createScan(subject, proof, clock.getTime()) });
  }

  function openSheet(sheet: ScannerSheet): void {
    currentProof.current = null;
    setState({ status: 'sheetOpen', sheet });
  }

  function resetScanner(): void {
    currentProof.current = null;
    setState({ status: 'idle' });
  }

  return { state, presentProof, presentSubject, openSheet, resetScanner };
}
