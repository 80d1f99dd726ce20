import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import type { CommandOutput } from '@/domain/commands/command-table';
import type { Result } from '@/domain/commands/result';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';

type MedicalSectionOutput = CommandOutput<'readMedicalSection'>;

/** Runs the logged read on mount. The result is never stored on the device. */
export function useMedicalSection(studentId: string): Loadable<MedicalSectionOutput> {
  const { api } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; result: Result<MedicalSectionOutput> } | null>(null);
  const requestKey = `${studentId}:${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    void api.runCommand('readMedicalSection', { studentId }).then((result) => {
      if (isCurrent) setResponse({ requestKey, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [api, studentId, requestKey]);

  if (response?.requestKey !== requestKey) return { status: 'loading' };
  if (response.result.isAccepted) return createReadyLoadable(response.result.output);
  return {
    status: response.result.reason === 'offline' ? 'offline' : 'error',
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
