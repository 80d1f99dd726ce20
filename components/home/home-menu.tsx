import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Tile, TileGrid } from '@/components/ui/tile';
import { useAccount } from '@/contexts/account-context';
import { GATE_ROLES, hasRole } from '@/domain/account/user';
import type { Notification } from '@/domain/notifications/notification';
import { usePendingNoticeCount } from '@/hooks/attendance/use-pending-notice-count';
import { usePendingDocumentCount } from '@/hooks/documents/use-pending-document-count';
import { MENU_SECTIONS, type MenuItem } from './menu-items';

function MenuTile({ item: { name, icon, href }, badgeCount }: { item: MenuItem; badgeCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tile icon={icon} label={t(`home.menu.${name}`)} badgeCount={badgeCount} onPress={() => router.navigate(href)} />
  );
}

function MenuRow({ item: { name, icon, href } }: { item: MenuItem }): ReactNode {
  const { t } = useTranslation();
  return <Row icon={icon} title={t(`home.menu.${name}`)} onPress={() => router.navigate(href)} />;
}

function DocumentsTile({ item }: { item: MenuItem }): ReactNode {
  return <MenuTile item={item} badgeCount={usePendingDocumentCount()} />;
}

function AttendanceTile({ item }: { item: MenuItem }): ReactNode {
  return <MenuTile item={item} badgeCount={usePendingNoticeCount()} />;
}

/** The role's tiles. A badge counts the items that await an answer, or else the unread notifications of its subject. */
export function HomeMenu({ unreadNotifications }: { unreadNotifications: readonly Notification[] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const sections = MENU_SECTIONS.map(({ name, items }) => ({
    name,
    items: items.filter(({ roles }) => hasRole(user, roles)),
  })).filter(({ items }) => items.length > 0);
  const menuItems = sections.flatMap(({ items }) => items);

  function renderTile(item: MenuItem): ReactNode {
    if (item.subjectType === 'document') return <DocumentsTile key={item.href} item={item} />;
    if (item.subjectType === 'attendanceNotice') return <AttendanceTile key={item.href} item={item} />;
    return (
      <MenuTile
        key={item.href}
        item={item}
        badgeCount={unreadNotifications.filter(({ subject }) => subject.type === item.subjectType).length}
      />
    );
  }

  if (menuItems.length === 1) return menuItems.map((item) => <MenuRow key={item.href} item={item} />);
  if (!hasRole(user, GATE_ROLES)) return <TileGrid>{menuItems.map(renderTile)}</TileGrid>;
  return sections.map(({ name, items }) => (
    <Fragment key={name}>
      <SectionLabel>{t(`home.sections.${name}`)}</SectionLabel>
      <TileGrid>{items.map(renderTile)}</TileGrid>
    </Fragment>
  ));
}
