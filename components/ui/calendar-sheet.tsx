import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { Card } from './card';
import { Sheet } from './sheet';

/** Each day is YYYY-MM-DD. */
interface CalendarSheetProps {
  title: string;
  selectedDay: string | null;
  minDay?: string;
  maxDay?: string;
  onSelect(day: string): void;
  onClose(): void;
}

function convertToDate(day: string | null | undefined): Date | undefined {
  return day ? dayjs(day).toDate() : undefined;
}

export function CalendarSheet({
  title,
  selectedDay,
  minDay,
  maxDay,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { i18n } = useTranslation();
  const { isNarrow } = useWindowClass();
  const selectedDate = convertToDate(selectedDay);

  function selectDate({ datePressed }: { datePressed: Date }): void {
    onSelect(dayjs(datePressed).format('YYYY-MM-DD'));
    onClose();
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <Card style={[styles.card, isNarrow && styles.narrowCard]}>
        <Calendar
          // The single mode does not scroll vertically, so its last weeks are out of reach in landscape.
          mode="multiple"
          locale={i18n.language}
          startWeekOnMonday
          dates={selectedDate && [selectedDate]}
          validRange={{ startDate: convertToDate(minDay), endDate: convertToDate(maxDay) }}
          onChange={selectDate}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  // The library draws each day 46 points wide.
  narrowCard: { marginHorizontal: -SPACING.gutter },
});
