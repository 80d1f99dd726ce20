import type { IconName } from '@/components/ui/icon';
import { FAMILY_ROLES, GATE_ROLES, type Role, ROLES } from '@/domain/account/user';
import type { guides } from '@/locales/en/guides';

export interface Guide {
  name: keyof typeof guides;
  icon: IconName;
  /** The screen where the first step happens. Every role in `roles` must be able to open it. */
  href: string;
  roles: readonly Role[];
}

export const GUIDES: Guide[] = [
  { name: 'pickup', icon: 'car-outline', href: '/', roles: FAMILY_ROLES },
  { name: 'authorization', icon: 'key-outline', href: '/family', roles: ['master'] },
  { name: 'invitation', icon: 'person-add-outline', href: '/family', roles: ['master'] },
  { name: 'exitValidation', icon: 'hand-left-outline', href: '/notifications', roles: ['master'] },
  { name: 'documents', icon: 'document-text-outline', href: '/documents', roles: ['master'] },
  { name: 'justification', icon: 'calendar-outline', href: '/attendance', roles: ['master'] },
  { name: 'busPass', icon: 'bus-outline', href: '/transport', roles: FAMILY_ROLES },
  { name: 'schoolSetup', icon: 'school-outline', href: '/admin/roster', roles: ['admin'] },
  { name: 'restriction', icon: 'hand-left-outline', href: '/admin/restrictions', roles: ['admin'] },
  { name: 'routes', icon: 'map-outline', href: '/admin/routes', roles: ['admin'] },
  { name: 'handover', icon: 'scan-outline', href: '/scan', roles: GATE_ROLES },
  { name: 'loneExit', icon: 'walk-outline', href: '/student-log', roles: ['staff'] },
  { name: 'offlineGate', icon: 'cloud-offline-outline', href: '/sync', roles: GATE_ROLES },
  { name: 'boarding', icon: 'bus-outline', href: '/boarding', roles: ['staff'] },
  { name: 'eventAttendance', icon: 'ticket-outline', href: '/events', roles: GATE_ROLES },
  { name: 'viewer', icon: 'tv-outline', href: '/viewer', roles: ['viewer'] },
  { name: 'flag', icon: 'flag-outline', href: '/viewer', roles: ['viewer'] },
  { name: 'temporaryAccess', icon: 'time-outline', href: '/', roles: ['temporary'] },
  { name: 'credential', icon: 'qr-code-outline', href: '/credential', roles: ROLES },
  { name: 'accountSafety', icon: 'lock-closed-outline', href: '/settings', roles: ROLES },
];
