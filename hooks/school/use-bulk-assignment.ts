import type { Refusal } from '@/domain/commands/result';
import { splitIntoBatches } from '@/domain/database/batches';
import { ASSIGNMENT_BATCH_SIZE } from '@/domain/school/commands';
import { useCommand } from '@/hooks/data/use-command';

export type AssignmentCommand = 'assignGroup' | 'assignExitSchedule';

interface BulkAssignment {
  /** Resolves with false at the first refused batch. Running it again is safe. */
  assignStudents(id: string, studentIds: readonly string[]): Promise<boolean>;
  isPending: boolean;
  refusal: Refusal | null;
}

export function useBulkAssignment(command: AssignmentCommand): BulkAssignment {
  const { runCommand, isPending, refusal } = useCommand(command);

  async function assignStudents(id: string, studentIds: readonly string[]): Promise<boolean> {
    for (const batch of splitIntoBatches(studentIds, ASSIGNMENT_BATCH_SIZE)) {
      const result = await runCommand({ id, studentIds: batch });
      if (!result.isAccepted) return false;
    }
    return true;
  }

  return { assignStudents, isPending, refusal };
}
