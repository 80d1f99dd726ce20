import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorChip } from '@/components/ui/chip';
import type { Island } from '@/domain/school/island';

export function IslandChip({ island }: { island: Island }): ReactNode {
  const { t } = useTranslation();
  return <ColorChip label={t('common.islandName', { name: island.name })} colorHex={island.colorHex} />;
}
