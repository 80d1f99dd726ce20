import type { ReactNode } from 'react';
import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="section" color="muted">
      {children}
    </Text>
  );
}
