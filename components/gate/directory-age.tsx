import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useDirectoryAgeText } from '@/hooks/gate/use-directory-age-text';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';

/** Says how old the records are from which an offline gate decides. Renders nothing online, unless they failed to load. */
export function DirectoryAge(): ReactNode {
  const ageText = useDirectoryAgeText();
  const isOnline = useIsOnline();
  const { status } = useDirectoryStatus();
  if (isOnline && status !== 'error') return null;
  return (
    <Text variant="label" color="warning" maxFontSizeMultiplier={1.3} style={layout.fill}>
      {ageText}
    </Text>
  );
}
