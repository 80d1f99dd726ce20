import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, HeroDetail } from '@/components/school-life/hero-card';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNextBrigade } from '@/hooks/brigades/use-brigades';
import { useWeekText } from '@/hooks/brigades/use-week-text';
import { joinDetails } from '@/utils/format';

export function NextTurnCard({ onSelectWeek }: { onSelectWeek(week: string): void }): ReactNode {
  const { t } = useTranslation();
  const getWeekText = useWeekText();
  const nextBrigade = useNextBrigade();

  if (nextBrigade.status === 'loading') return <Skeleton rowCount={1} />;
  if (nextBrigade.status !== 'ready') return <Notice tone="muted" message={t('brigades.nextTurn.unavailable')} />;
  if (!nextBrigade.data) return <Notice tone="muted" message={t('brigades.nextTurn.none')} />;

  const { task, week } = nextBrigade.data;
  const { name, dateRange } = getWeekText(week);
  return (
    <Touchable
      label={joinDetails(t('brigades.nextTurn.title'), task, name, dateRange)}
      accessibilityHint={t('brigades.nextTurn.open')}
      onPress={() => onSelectWeek(week)}
    >
      <HeroCard icon="shield-checkmark-outline" caption={t('brigades.nextTurn.title')}>
        <Text testID="next-turn" variant="heading">
          {task}
        </Text>
        <HeroDetail icon="calendar-outline" text={`${name}\n${dateRange}`} />
      </HeroCard>
    </Touchable>
  );
}
