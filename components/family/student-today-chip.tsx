import type { ReactNode } from 'react';
import { IslandChip } from '@/components/carousel/island-chip';
import { StudentStateChip } from '@/components/gate/student-state-chip';
import { islandsCollection } from '@/domain/school/island';
import { useDocument } from '@/hooks/data/use-document';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { getLoadedData } from '@/utils/loadable';

/** The island of a queued student, or else their state. */
export function StudentTodayChip({ today: { status, queuedEntry } }: { today: StudentToday }): ReactNode {
  const island = getLoadedData(useDocument(islandsCollection, queuedEntry?.islandId ?? null));
  return island ? <IslandChip island={island} /> : <StudentStateChip state={status.state} />;
}
