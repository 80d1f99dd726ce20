import type { ReactNode } from 'react';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { checkNotReleased } from '@/domain/gate/evaluate-release';
import type { CardStudent } from '@/domain/gate/scan-card';

/** Warns "Already registered" on a repeated scan. Released students start unchecked, so no action would report it. */
export function RecentReleaseNotice({
  students,
  scannedAt,
}: {
  students: readonly CardStudent[];
  scannedAt: number;
}): ReactNode {
  const refusal = students
    .map(({ student, status }) => checkNotReleased(student, status, scannedAt))
    .find((candidate) => candidate?.reason === 'alreadyRegistered');
  return refusal && <GateActionNotice state={{ status: 'refused', refusal }} />;
}
