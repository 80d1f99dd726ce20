import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { getFirstName } from '@/domain/text/names';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay, getTimeOfDay } from '@/domain/time/school-time';
import { useNow } from '@/hooks/time/use-now';
import { formatCalendarDate } from '@/utils/format';

function getDayPeriod(timeOfDay: string): 'morning' | 'afternoon' | 'evening' {
  if (timeOfDay < '12:00') return 'morning';
  return timeOfDay < '19:00' ? 'afternoon' : 'evening';
}

export function HomeHero({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t, i18n } = useTranslation();
  const { user, school } = useAccount();
  const now = useNow(MINUTE_MS);
  const title =
    user.role === 'admin'
      ? t('home.atAGlance', { weekday: formatCalendarDate(getSchoolDay(now, school.timeZone), 'dddd', i18n.language) })
      : t(`home.greetings.${getDayPeriod(getTimeOfDay(now, school.timeZone))}`, { name: getFirstName(user.name) });

  return (
    <Hero>
      <View style={styles.topRow}>
        <Logo size={48} />
        <IconButton
          variant="translucent"
          icon="notifications-outline"
          label={t('notifications.open', { count: unreadCount })}
          badgeCount={unreadCount}
          onPress={() => router.navigate('/notifications')}
        />
      </View>
      <View style={styles.titles}>
        <Text variant="section" color="gold">
          {school.name}
        </Text>
        <Text role="heading" variant="hero">
          {title}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  titles: { gap: 4 },
});
