import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessLog } from '@/components/logs/access-log';
import { ActivityLog } from '@/components/logs/activity-log';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { LogFilter } from '@/domain/logs/log-filter';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';

const LOG_KINDS = ['access', 'activity'] as const;
type LogKind = (typeof LOG_KINDS)[number];

export default function LogsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolDay();
  const people = { users: useGateCollection('users'), students: useGateCollection('students') };
  const [kind, setKind] = useState<LogKind>('access');
  const [chosenFilter, setFilter] = useState<LogFilter | null>(null);
  const filter = useMemo(
    () => chosenFilter ?? { fromDay: today, toDay: today, studentId: null, personId: null, type: null },
    [chosenFilter, today],
  );
  const Log = kind === 'access' ? AccessLog : ActivityLog;

  function changeKind(nextKind: LogKind): void {
    setKind(nextKind);
    // The two logs have different types.
    if (filter.type !== null) setFilter({ ...filter, type: null });
  }

  return (
    <Screen isTab isScrollable={false} title={t('home.tabs.logs')}>
      <SegmentedControl
        label={t('home.tabs.logs')}
        options={LOG_KINDS.map((value) => ({ value, label: t(`logs.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <Log people={people} filter={filter} onFilterChange={setFilter} />
    </Screen>
  );
}
