import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import {
  type Authorization,
  type AuthorizationStatus,
  getAuthorizationStatus,
} from '@/domain/authorizations/authorization';
import { STATUS_RESOLUTION_MS } from '@/hooks/authorizations/use-authorizations';
import { useNow } from '@/hooks/time/use-now';

const TONE_BY_STATUS: Record<AuthorizationStatus | 'scheduled', Tone> = {
  active: 'success',
  scheduled: 'accent',
  used: 'link',
  expired: 'muted',
  revoked: 'danger',
};

export function useStatusChipProps(authorization: Authorization): { label: string; tone: Tone } {
  const { t } = useTranslation();
  // useNow rounds down, which would put the start of a new authorization in the future.
  const now = Math.max(useNow(STATUS_RESOLUTION_MS), authorization.createdAt);
  const status = getAuthorizationStatus(authorization, now);
  const shownStatus = status === 'active' && now < authorization.validFrom ? 'scheduled' : status;
  return { label: t(`authorizations.statuses.${shownStatus}`), tone: TONE_BY_STATUS[shownStatus] };
}
