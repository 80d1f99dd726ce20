import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { type IconName, IconTile } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import type { DocumentStatus, DocumentSummary } from '@/domain/documents/document-summary';
import type { Group } from '@/domain/school/group';
import { getSchoolDay } from '@/domain/time/school-time';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { formatGroups } from './format-groups';

const STATUS_STYLES: Record<DocumentStatus, { icon: IconName; tone: Tone }> = {
  toSign: { icon: 'create-outline', tone: 'accent' },
  toAccept: { icon: 'document-text-outline', tone: 'accent' },
  signed: { icon: 'create-outline', tone: 'success' },
  accepted: { icon: 'document-text-outline', tone: 'success' },
  closed: { icon: 'archive-outline', tone: 'muted' },
};

interface DocumentRowProps {
  summary: DocumentSummary;
  /** The groups that the subtitle may name. */
  groups: readonly Group[];
  onPress(): void;
}

export function DocumentRow({
  summary: { title, groupIds, status, at },
  groups,
  onPress,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { user, school } = useAccount();
  const { icon, tone } = STATUS_STYLES[status];
  const isOpenForAdmin = user.role === 'admin' && status !== 'closed';
  const statusLabel = t(isOpenForAdmin ? 'documents.admin.open' : `documents.chips.${status}`);
  return (
    <ChipRow
      title={title}
      subtitle={joinDetails(formatGroups(groupIds, groups, t), formatDay(getSchoolDay(at, school.timeZone)))}
      leading={<IconTile name={icon} tone={tone} size={44} />}
      chip={<StatusChip label={statusLabel} tone={tone} />}
      chipLabel={statusLabel}
      onPress={onPress}
    />
  );
}
