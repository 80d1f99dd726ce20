import type { IconName } from '@/components/ui/icon';
import { GATE_ROLES, type Role } from '@/domain/account/user';
import type { NotificationSubject } from '@/domain/notifications/notification';
import type { home } from '@/locales/en/home';

export interface MenuItem {
  name: keyof typeof home.menu;
  icon: IconName;
  href: string;
  roles: readonly Role[];
  /** The badge counts the unread notifications with this subject. */
  subjectType?: NotificationSubject['type'];
}

export const MENU_ITEMS: MenuItem[] = [
  { name: 'carousel', icon: 'car-outline', href: '/carousel', roles: ['admin'] },
  { name: 'viewer', icon: 'tv-outline', href: '/viewer', roles: GATE_ROLES },
  { name: 'credential', icon: 'qr-code-outline', href: '/credential', roles: GATE_ROLES },
  { name: 'settings', icon: 'settings-outline', href: '/settings', roles: ['staff'] },
];
