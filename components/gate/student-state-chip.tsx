import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import type { Tone } from '@/constants/theme';
import type { StudentState } from '@/domain/gate/student-status';

const TONE_BY_STATE: Record<StudentState, Tone> = {
  notArrived: 'muted',
  onCampus: 'success',
  queued: 'accent',
  released: 'link',
};

export function StudentStateChip({ state }: { state: StudentState }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`gate.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
