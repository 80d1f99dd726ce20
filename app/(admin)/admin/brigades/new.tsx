import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BrigadeForm } from '@/components/brigades/brigade-form';
import { isoWeekSchema } from '@/domain/brigades/iso-week';
import { useCurrentWeek } from '@/hooks/brigades/use-brigades';

export default function NewBrigadeScreen(): ReactNode {
  const requestedWeek = isoWeekSchema.safeParse(useLocalSearchParams().week).data;
  const currentWeek = useCurrentWeek();
  return <BrigadeForm brigade={null} initialWeek={requestedWeek ?? currentWeek} />;
}
