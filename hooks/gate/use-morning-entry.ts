import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useGateStore } from '@/contexts/stores-context';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import type { Proof } from '@/domain/gate/operation';
import type { Student } from '@/domain/school/student';
import { useQrPublicKey } from '@/hooks/account/use-qr-public-key';
import { resolveScan } from '@/stores/gate/resolve-scan';

export type MorningEntryResult =
  | { status: 'pending' | 'confirmed' | 'acceptedOffline'; student: Student }
  | { status: 'repeated' | 'refused'; student: Student | null; refusal: Refusal };

export interface MorningEntry {
  latestResult: MorningEntryResult | null;
  /** Registers the entry of the student whom `proof` identifies. Calls may overlap. */
  presentProof(proof: Proof): Promise<void>;
}

export function useMorningEntry(): MorningEntry {
  const { api, clock } = useServices();
  const gateStore = useGateStore();
  const qrPublicKey = useQrPublicKey();
  const [latestResult, setLatestResult] = useState<MorningEntryResult | null>(null);

  function showRefusal(student: Student | null, refusal: Refusal): void {
    const isRepeat = refusal.reason === 'alreadyRegistered' || refusal.reason === 'alreadyOnCampus';
    setLatestResult({ status: isRepeat ? 'repeated' : 'refused', student, refusal });
  }

  async function presentProof(proof: Proof): Promise<void> {
    // Every student is in the directory, so `isOnline: false` skips the lookup of a pickup code.
    const { records } = gateStore.getState();
    const scan = await resolveScan({ api, clock, qrPublicKey, records, isOnline: false }, proof);
    if (!scan.isAccepted && scan.reason !== 'offlineForeignReceiver') return showRefusal(null, scan);
    if (!scan.isAccepted || scan.output.subject.type !== 'student')
      return showRefusal(null, createRefusal('studentCardRequired'));

    const { identification } = scan.output;
    const { student } = scan.output.subject;
    setLatestResult({ status: 'pending', student });
    const firstOutcome = await gateStore.submitAction({ type: 'entry', identification, studentIds: [student.id] });
    const outcome = firstOutcome.status === 'unconfirmed' ? await firstOutcome.finalOutcome : firstOutcome;
    if (outcome.status === 'refused') showRefusal(student, outcome.refusal);
    else setLatestResult({ status: outcome.status, student });
  }

  return { latestResult, presentProof };
}
