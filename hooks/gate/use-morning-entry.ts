import { useRef, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useGateStore } from '@/contexts/stores-context';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import type { GateAction, Proof } from '@/domain/gate/operation';
import type { Student } from '@/domain/school/student';
import { useQrPublicKey } from '@/hooks/account/use-qr-public-key';
import { resolveScan } from '@/stores/gate/resolve-scan';
import { useRefusalToast } from './use-refusal-toast';

export type MorningEntryResult =
  | { status: 'pending' | 'confirmed' | 'acceptedOffline'; student: Student }
  | { status: 'repeated' | 'refused'; student: Student | null; refusal: Refusal };

export interface MorningEntry {
  latestResult: MorningEntryResult | null;
  /** Registers the entry of the student whom `proof` identifies. Calls may overlap. */
  presentProof(proof: Proof): Promise<void>;
}

function createRefusedResult(student: Student | null, refusal: Refusal): MorningEntryResult {
  const isRepeat = refusal.reason === 'alreadyRegistered' || refusal.reason === 'alreadyOnCampus';
  return { status: isRepeat ? 'repeated' : 'refused', student, refusal };
}

export function useMorningEntry(): MorningEntry {
  const { api, clock } = useServices();
  const gateStore = useGateStore();
  const qrPublicKey = useQrPublicKey();
  const showRefusalToast = useRefusalToast();
  const [latestResult, setLatestResult] = useState<MorningEntryResult | null>(null);
  const latestProof = useRef<Proof | null>(null);

  async function presentProof(proof: Proof): Promise<void> {
    latestProof.current = proof;
    // Every student is in the directory, so `isOnline: false` skips the lookup of a pickup code.
    const { records } = gateStore.getState();
    const scan = await resolveScan({ api, clock, qrPublicKey, records, isOnline: false }, proof);
    if (!scan.isAccepted && scan.reason !== 'offlineForeignReceiver')
      return setLatestResult(createRefusedResult(null, scan));
    if (!scan.isAccepted || scan.output.subject.type !== 'student')
      return setLatestResult(createRefusedResult(null, createRefusal('studentCardRequired')));

    const { identification } = scan.output;
    const { student } = scan.output.subject;
    const action: GateAction = { type: 'entry', identification, studentIds: [student.id] };
    setLatestResult({ status: 'pending', student });
    const firstOutcome = await gateStore.submitAction(action);
    const outcome = firstOutcome.status === 'unconfirmed' ? await firstOutcome.finalOutcome : firstOutcome;
    const result =
      outcome.status === 'refused'
        ? createRefusedResult(student, outcome.refusal)
        : { status: outcome.status, student };

    // A slow answer must not replace the result of the student who is now at the gate.
    if (latestProof.current === proof) setLatestResult(result);
    else if (result.status === 'refused') showRefusalToast(action, result.refusal);
  }

  return { latestResult, presentProof };
}
