import type { IconName } from '@/components/ui/icon';
import { COMMUNITY_ROLES, FAMILY_ROLES, GATE_ROLES, type Role, ROLES } from '@/domain/account/user';
import type { NotificationSubject } from '@/domain/notifications/notification';
import type { home } from '@/locales/en/home';

export interface MenuItem {
  name: keyof typeof home.menu;
  icon: IconName;
  href: string;
  roles: readonly Role[];
  /** What the tile's badge counts. */
  subjectType?: NotificationSubject['type'];
}

export const MENU_SECTIONS: { name: keyof typeof home.sections; items: MenuItem[] }[] = [
  {
    name: 'school',
    items: [
      { name: 'students', icon: 'school-outline', href: '/admin/students', roles: ['admin'] },
      { name: 'families', icon: 'home-outline', href: '/admin/families', roles: ['admin'] },
      { name: 'roster', icon: 'cloud-upload-outline', href: '/admin/roster', roles: ['admin'] },
      { name: 'print', icon: 'print-outline', href: '/admin/print', roles: ['admin'] },
      { name: 'restrictions', icon: 'hand-left-outline', href: '/admin/restrictions', roles: ['admin'] },
      { name: 'authorizations', icon: 'key-outline', href: '/admin/authorizations', roles: ['admin'] },
      { name: 'groups', icon: 'albums-outline', href: '/admin/groups', roles: ['admin'] },
      { name: 'exitSchedules', icon: 'time-outline', href: '/admin/exit-schedules', roles: ['admin'] },
      { name: 'islands', icon: 'color-palette-outline', href: '/admin/islands', roles: ['admin'] },
      { name: 'policies', icon: 'options-outline', href: '/admin/policies', roles: ['admin'] },
    ],
  },
  {
    name: 'gate',
    items: [
      { name: 'scan', icon: 'scan-outline', href: '/scan', roles: ['admin'] },
      { name: 'carousel', icon: 'car-outline', href: '/carousel', roles: ['admin'] },
      { name: 'studentLog', icon: 'list-outline', href: '/student-log', roles: ['admin'] },
      { name: 'morningEntry', icon: 'sunny-outline', href: '/morning-entry', roles: GATE_ROLES },
      { name: 'boarding', icon: 'bus-outline', href: '/boarding', roles: GATE_ROLES },
      { name: 'visits', icon: 'person-add-outline', href: '/visits', roles: GATE_ROLES },
      { name: 'onCampus', icon: 'business-outline', href: '/on-campus', roles: GATE_ROLES },
      { name: 'viewer', icon: 'tv-outline', href: '/viewer', roles: GATE_ROLES },
      { name: 'sync', icon: 'sync-outline', href: '/sync', roles: GATE_ROLES },
    ],
  },
  {
    name: 'schoolLife',
    items: [
      {
        name: 'documents',
        icon: 'document-text-outline',
        href: '/documents',
        roles: FAMILY_ROLES,
        subjectType: 'document',
      },
      { name: 'documents', icon: 'document-text-outline', href: '/admin/documents', roles: ['admin'] },
      {
        name: 'attendance',
        icon: 'calendar-outline',
        href: '/attendance',
        roles: FAMILY_ROLES,
        subjectType: 'attendanceNotice',
      },
      { name: 'attendance', icon: 'calendar-outline', href: '/attendance-notices', roles: GATE_ROLES },
      {
        name: 'announcements',
        icon: 'megaphone-outline',
        href: '/announcements',
        roles: COMMUNITY_ROLES,
        subjectType: 'announcement',
      },
      { name: 'events', icon: 'ticket-outline', href: '/events', roles: COMMUNITY_ROLES, subjectType: 'event' },
      { name: 'transport', icon: 'bus-outline', href: '/transport', roles: FAMILY_ROLES, subjectType: 'transport' },
      { name: 'routes', icon: 'map-outline', href: '/admin/routes', roles: ['admin'] },
      {
        name: 'brigades',
        icon: 'shield-checkmark-outline',
        href: '/brigades',
        roles: COMMUNITY_ROLES,
        subjectType: 'brigade',
      },
      { name: 'medicalRecord', icon: 'medkit-outline', href: '/medical-record', roles: ['master'] },
      { name: 'address', icon: 'location-outline', href: '/address', roles: ['master'] },
    ],
  },
  {
    name: 'account',
    items: [
      { name: 'credential', icon: 'qr-code-outline', href: '/credential', roles: GATE_ROLES },
      { name: 'settings', icon: 'settings-outline', href: '/settings', roles: ['staff'] },
      { name: 'help', icon: 'help-circle-outline', href: '/help', roles: ROLES },
    ],
  },
];
