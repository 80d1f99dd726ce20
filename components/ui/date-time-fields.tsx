import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { en, es, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { useIsBlocked } from '@/contexts/blocked-context';
import { useFormatters } from '@/hooks/time/use-formatters';
import { CalendarSheet } from './calendar-sheet';
import { type FieldProps, PickerField } from './field';

registerTranslation('en', en);
registerTranslation('es', es);

/** The dialog with the clock face has a fixed minimum size. */
const MIN_CLOCK_WINDOW_SIZE = { width: 340, height: 540 };

interface DateTimeFieldProps extends FieldProps {
  /** Empty or null for none. */
  value: string | null;
  onChange(value: string): void;
}

/** `value`, `minDay` and `maxDay` are YYYY-MM-DD. */
export function DateField({
  value,
  onChange,
  minDay,
  maxDay,
  ...field
}: DateTimeFieldProps & { minDay?: string; maxDay?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        valueText={value ? formatDay(value) : null}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={field.label}
          selectedDay={value}
          minDay={minDay}
          maxDay={maxDay}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is HH:mm. */
export function TimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const isBlocked = useIsBlocked();
  const [isOpen, setIsOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const hasRoomForClock = width >= MIN_CLOCK_WINDOW_SIZE.width && height >= MIN_CLOCK_WINDOW_SIZE.height;
  const [hours, minutes] = (value || '12:00').split(':').map(Number);

  function confirmTime(time: { hours: number; minutes: number }): void {
    setIsOpen(false);
    onChange([time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <>
      <PickerField
        {...field}
        icon="time-outline"
        valueText={value || null}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible={!isBlocked}
          use24HourClock
          defaultInputType={hasRoomForClock ? 'picker' : 'keyboard'}
          locale={i18n.language}
          label={field.label}
          hours={hours}
          minutes={minutes}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          onConfirm={confirmTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
