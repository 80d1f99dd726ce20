import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Photo } from '@/components/ui/photo';
import type { RestrictionListItem } from '@/domain/restrictions/restriction-list';
import { formatList } from '@/utils/format';

export function RestrictionRow({ item, onPress }: { item: RestrictionListItem; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const kind = item.userId === null ? 'person' : 'account';
  const effect = t(`restrictions.effects.${kind}`);
  const studentNames = item.students.map(({ name }) => name);
  return (
    <ChipRow
      testID="restriction-row"
      leading={<Photo name={item.name} url={item.photoUrl} size={64} />}
      title={item.name}
      subtitle={`${t('restrictions.mayNotCollect')} ${formatList(studentNames, t)}`}
      lowerChip={<StatusChip tone={kind === 'account' ? 'danger' : 'warning'} label={effect} />}
      chipLabel={effect}
      onPress={onPress}
    />
  );
}
