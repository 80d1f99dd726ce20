import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import type { User } from '@/domain/account/user';

/** Returns the props of a `StatusChip`, or null for an active relative who is not the master. */
export function describeRelativeStatus({ role, status }: User, t: TFunction): { label: string; tone: Tone } | null {
  if (status === 'pending') return { tone: 'warning', label: t('family.statuses.pending') };
  if (status === 'suspended') return { tone: 'muted', label: t('family.statuses.suspended') };
  return role === 'master' ? { tone: 'accent', label: t('family.master') } : null;
}
