import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import type { User } from '@/domain/account/user';

/** Renders nothing for an active relative who is not the master. */
export function RelativeChip({ relative: { role, status } }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  if (status === 'pending') return <StatusChip tone="warning" label={t('family.statuses.pending')} />;
  if (status === 'suspended') return <StatusChip tone="muted" label={t('family.statuses.suspended')} />;
  return role === 'master' && <StatusChip tone="accent" label={t('family.master')} />;
}
