import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { type AccountStatus, getAccountStatus, type User } from '@/domain/account/user';
import { isUserRestricted } from '@/domain/restrictions/pickup-restriction';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';

type PersonStatus = AccountStatus | 'notRegistered' | 'restricted';

const TONE_BY_STATUS: Record<PersonStatus, Tone> = {
  active: 'success',
  notRegistered: 'muted',
  pending: 'warning',
  expired: 'warning',
  suspended: 'danger',
  restricted: 'danger',
  deleted: 'muted',
};

/** The account's status, with `active` and `suspended` each split in two as an admin needs. */
export function usePersonStatus(user: User): { status: PersonStatus; label: string; tone: Tone } {
  const { t } = useTranslation();
  const restrictions = useGateCollection('pickupRestrictions');
  const accountStatus = getAccountStatus(user, useNow(MINUTE_MS));

  function getPersonStatus(): PersonStatus {
    if (accountStatus === 'active' && user.registeredAt === null) return 'notRegistered';
    if (accountStatus !== 'suspended') return accountStatus;
    const isRestricted = [...restrictions.values()].some((restriction) => isUserRestricted(restriction, user.id));
    return isRestricted ? 'restricted' : 'suspended';
  }

  const status = getPersonStatus();
  return { status, label: t(`people.statuses.${status}`), tone: TONE_BY_STATUS[status] };
}
