import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { addWeeks } from '@/domain/brigades/iso-week';
import { useWeekText } from '@/hooks/brigades/use-week-text';

export function WeekNavigator({ week, onChange }: { week: string; onChange(week: string): void }): ReactNode {
  const { t } = useTranslation();
  const getWeekText = useWeekText();
  const { name, dateRange } = getWeekText(week);

  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        label={t('brigades.weeks.showPrevious')}
        onPress={() => onChange(addWeeks(week, -1))}
      />
      <View aria-live="polite" style={layout.fill}>
        <Text role="heading" variant="header" isCentered>
          {name}
        </Text>
        <Text variant="caption" color="muted" isCentered>
          {dateRange}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('brigades.weeks.showNext')}
        onPress={() => onChange(addWeeks(week, 1))}
      />
    </View>
  );
}
