import { useDeferredValue, useMemo, useState } from 'react';
import type { Refusal } from '@/domain/commands/result';
import type { RosterSettings } from '@/domain/roster/column-mapping';
import { compareRoster, type RosterComparison } from '@/domain/roster/compare-roster';
import { planRoster, type RosterPlan, suggestSettings } from '@/domain/roster/plan-roster';
import type { RosterTable } from '@/domain/roster/read-table';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

export interface RosterDraft {
  plan: RosterPlan;
  comparison: RosterComparison;
}

interface RosterDraftState {
  settings: RosterSettings;
  setSettings(settings: RosterSettings): void;
  /** Null while `refusal` names a required column that is not mapped. */
  draft: RosterDraft | null;
  refusal: Refusal | null;
  /** True until `draft` reflects the latest `settings`. */
  isStale: boolean;
}

export function useRosterDraft(table: RosterTable): RosterDraftState {
  const students = useGateCollection('students');
  const [settings, setSettings] = useState(() => suggestSettings(table));
  // Planning a large file blocks the thread, so a toggled control renders first.
  const plannedSettings = useDeferredValue(settings);

  const outcome = useMemo(() => {
    const knownStudents = [...students.values()];
    const plan = planRoster(table, plannedSettings, knownStudents);
    if (!plan.isAccepted) return { draft: null, refusal: plan };
    return { draft: { plan: plan.output, comparison: compareRoster(plan.output, knownStudents) }, refusal: null };
  }, [table, plannedSettings, students]);

  return { ...outcome, settings, setSettings, isStale: plannedSettings !== settings };
}
