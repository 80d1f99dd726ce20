import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/components/ui/date-time-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';
import { HOUR_MS } from '@/domain/time/duration';
import { suggestEndTime } from '@/domain/visits/visit-status';

const HOUR_COUNTS = [1, 2, 4, 8];

interface EndTimeFieldProps {
  /** The suggested durations start at this time. */
  startsAt: number;
  value: string;
  onChange(endTime: string): void;
  error?: string;
}

export function EndTimeField({ startsAt, value, onChange, error }: EndTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const getEndTime = (hourCount: number): string => suggestEndTime(startsAt, hourCount * HOUR_MS, timeZone);
  return (
    <>
      <TimeField label={t('visits.form.endTime')} value={value} onChange={onChange} error={error} />
      <SegmentedControl
        label={t('visits.form.duration')}
        options={HOUR_COUNTS.map((count) => ({ value: count, label: t('visits.form.hours', { count }) }))}
        value={HOUR_COUNTS.find((hourCount) => getEndTime(hourCount) === value) ?? null}
        onChange={(hourCount) => onChange(getEndTime(hourCount))}
      />
    </>
  );
}
