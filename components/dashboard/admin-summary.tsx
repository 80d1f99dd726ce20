import type { ReactNode } from 'react';
import { LoadableView } from '@/components/ui/loadable-view';
import { listSetupSteps } from '@/domain/dashboard/setup-steps';
import { useIsNewSchool } from '@/hooks/dashboard/use-is-new-school';
import { useLoadableGateRecords } from '@/hooks/gate/use-gate-records';
import { combineLoadables } from '@/utils/loadable';
import { AttentionList } from './attention-list';
import { DayCard } from './day-card';
import { SetupChecklist } from './setup-checklist';

/** The top of an admin's Home. */
export function AdminSummary(): ReactNode {
  const loadable = combineLoadables(useLoadableGateRecords(), useIsNewSchool());
  return (
    <LoadableView loadable={loadable} skeletonRowCount={3}>
      {([records, isNewSchool]) => (
        <>
          {isNewSchool && <SetupChecklist steps={listSetupSteps(records)} />}
          {(!isNewSchool || records.dailyStudentStatuses.size > 0) && <DayCard records={records} />}
          <AttentionList records={records} isHiddenWhenEmpty={isNewSchool} />
        </>
      )}
    </LoadableView>
  );
}
