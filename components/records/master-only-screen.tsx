import type { ReactNode } from 'react';
import { UnavailableState } from '@/components/family/unavailable-state';
import { Screen } from '@/components/ui/screen';

export function MasterOnlyScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <UnavailableState subject="records" />
    </Screen>
  );
}
