import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionalSelectField } from '@/components/school/optional-select-field';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-time-fields';
import { type Option, SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { layout } from '@/constants/layout';
import { findById } from '@/domain/directory/directory';
import type { LogFilter } from '@/domain/logs/log-filter';
import { addDays } from '@/domain/time/school-time';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSortedByName } from '@/hooks/school/use-school-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';

interface LogFilterSheetProps {
  filter: LogFilter;
  typeOptions: Option<string>[];
  onChange(filter: LogFilter): void;
  onClose(): void;
}

export function LogFilterSheet({ filter, typeOptions, onChange, onClose }: LogFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolDay();
  const groups = useGateCollection('groups');
  const studentOptions = useSortedByName(useGateCollection('students')).map(({ id, name, groupId }) => ({
    value: id,
    label: name,
    description: findById(groups, groupId)?.name,
  }));
  const personOptions = useSortedByName(useGateCollection('users'))
    .filter(({ name }) => name !== '')
    .map(({ id, name, role }) => ({ value: id, label: name, description: t(`common.roles.${role}`) }));
  const periodOptions = [
    { value: today, label: t('common.today') },
    ...[7, 30].map((count) => ({ value: addDays(today, 1 - count), label: t('logs.filter.lastDays', { count }) })),
    { value: addDays(today, -364), label: t('logs.filter.lastYear') },
  ];

  const renderSelectField = (
    name: 'studentId' | 'personId' | 'type',
    label: string,
    options: Option<string>[],
  ): ReactNode => (
    <OptionalSelectField
      label={label}
      nullLabel={t('logs.filter.all')}
      options={options}
      value={filter[name]}
      onChange={(value) => onChange({ ...filter, [name]: value })}
    />
  );
  const footer = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={t('logs.filter.clear')}
        style={layout.fill}
        onPress={() => onChange({ ...filter, studentId: null, personId: null, type: null })}
      />
      <Button label={t('common.done')} style={layout.fill} onPress={onClose} />
    </View>
  );

  return (
    <Sheet title={t('logs.filter.title')} footer={footer} onClose={onClose}>
      <SegmentedControl
        label={t('logs.filter.period')}
        options={periodOptions}
        value={filter.toDay === today ? filter.fromDay : null}
        onChange={(fromDay) => onChange({ ...filter, fromDay, toDay: today })}
      />
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateField
            label={t('logs.filter.from')}
            value={filter.fromDay}
            maxDay={filter.toDay}
            onChange={(fromDay) => onChange({ ...filter, fromDay })}
          />
        </View>
        <View style={layout.fill}>
          <DateField
            label={t('logs.filter.to')}
            value={filter.toDay}
            minDay={filter.fromDay}
            maxDay={today}
            onChange={(toDay) => onChange({ ...filter, toDay })}
          />
        </View>
      </View>
      {renderSelectField('studentId', t('logs.columns.student'), studentOptions)}
      {renderSelectField('personId', t('logs.columns.person'), personOptions)}
      {renderSelectField('type', t('logs.columns.type'), typeOptions)}
    </Sheet>
  );
}
