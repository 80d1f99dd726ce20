import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeHero } from '@/components/home/home-hero';
import { MENU_ITEMS } from '@/components/home/menu-items';
import { RoleSummary } from '@/components/home/role-summary';
import { Screen } from '@/components/ui/screen';
import { Tile, TileGrid } from '@/components/ui/tile';
import { useAccount } from '@/contexts/account-context';
import { hasRole } from '@/domain/account/user';
import { useUnreadNotifications } from '@/hooks/notifications/use-notifications';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const unreadNotifications = useUnreadNotifications();

  return (
    <Screen hero={<HomeHero unreadCount={unreadNotifications.length} />}>
      <RoleSummary />
      <TileGrid>
        {MENU_ITEMS.filter(({ roles }) => hasRole(user, roles)).map(({ name, icon, href, subjectType }) => (
          <Tile
            key={href}
            icon={icon}
            label={t(`home.menu.${name}`)}
            badgeCount={unreadNotifications.filter(({ subject }) => subject.type === subjectType).length}
            onPress={() => router.navigate(href)}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
