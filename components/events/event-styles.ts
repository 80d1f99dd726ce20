import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { EventKind } from '@/domain/events/event';
import type { InvitationStatus } from '@/hooks/events/use-events';

export const ICON_BY_EVENT_KIND: Record<EventKind, IconName> = {
  social: 'people-outline',
  cultural: 'color-palette-outline',
  sports: 'football-outline',
  other: 'ticket-outline',
};

export const TONE_BY_INVITATION_STATUS: Record<InvitationStatus, Tone> = {
  cancelled: 'danger',
  everyone: 'link',
  invited: 'success',
  notInvited: 'muted',
};
