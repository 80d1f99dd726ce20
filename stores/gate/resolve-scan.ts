import { createRefusal, type Result } from '@/domain/commands/result';
import type { GateRecords } from '@/domain/gate/gate-records';
import { identifySubject } from '@/domain/gate/identify-subject';
import type { Proof } from '@/domain/gate/operation';
import { createScan, type Scan } from '@/domain/gate/scan-card';
import type { Services } from '@/services/services';

export interface ResolveScanOptions extends Pick<Services, 'api' | 'clock'> {
  records: GateRecords;
  qrPublicKey: string | null;
  isOnline: boolean;
}

/** Identifies who presented `proof`. Only a pickup code costs a request. */
export async function resolveScan(
  { api, clock, records, qrPublicKey, isOnline }: ResolveScanOptions,
  proof: Proof,
): Promise<Result<Scan>> {
  if (qrPublicKey === null || records.users.size === 0) return createRefusal('directoryMissing');

  const scannedAt = clock.getTime();
  const identification = identifySubject(records, proof, qrPublicKey, scannedAt);
  if (identification.status === 'refused') return createRefusal(identification.reason);
  if (identification.status === 'identified')
    return { isAccepted: true, output: createScan(identification.subject, proof, scannedAt) };

  const lookup = isOnline ? await api.runCommand('lookUpPickupCode', { proof }) : createRefusal('offline');
  if (!lookup.isAccepted) return lookup.reason === 'offline' ? createRefusal('offlineForeignReceiver') : lookup;
  const authorization = lookup.output;
  return {
    isAccepted: true,
    output: createScan({ type: 'authorization', authorization }, proof, scannedAt, [authorization]),
  };
}
