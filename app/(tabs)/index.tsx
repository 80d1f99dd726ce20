import type { ReactNode } from 'react';
import { HomeHero } from '@/components/home/home-hero';
import { HomeMenu } from '@/components/home/home-menu';
import { RoleSummary } from '@/components/home/role-summary';
import { Screen } from '@/components/ui/screen';
import { useUnreadNotifications } from '@/hooks/notifications/use-notifications';

export default function HomeScreen(): ReactNode {
  const unreadNotifications = useUnreadNotifications();
  return (
    <Screen hero={<HomeHero unreadCount={unreadNotifications.length} />}>
      <RoleSummary />
      <HomeMenu unreadNotifications={unreadNotifications} />
    </Screen>
  );
}
