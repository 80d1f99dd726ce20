import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, TextButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { logStateSchema, type StudentLogFilter } from '@/domain/student-log/student-log';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useExitSchedules, useSortedByName } from '@/hooks/school/use-school-records';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { joinDetails } from '@/utils/format';

/** The option for a null filter field. No id is empty. */
const ALL = '';

interface FilterProps {
  filter: StudentLogFilter;
  onChange(filter: StudentLogFilter): void;
}

export function ScheduleFilter({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const exitSchedules = useExitSchedules();
  if (exitSchedules.length === 0) return null;
  return (
    <SegmentedControl
      label={t('studentLog.filters.schedule')}
      options={[
        { value: ALL, label: t('studentLog.filters.all') },
        ...exitSchedules.map(({ id, time, colorHex }) => ({ value: id, label: time, colorHex })),
      ]}
      value={filter.exitScheduleId ?? ALL}
      onChange={(id) => onChange({ ...filter, exitScheduleId: id || null })}
    />
  );
}

/** Names the filters that the sheet set, so that a filtered list is not mistaken for the whole school. */
export function ActiveFilters({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const group = useGateRecord((records) => records.groups, filter.groupId);
  if (filter.state === null && filter.groupId === null) return null;
  return (
    <View style={[layout.row, styles.activeFilters]}>
      <Icon name="funnel" size={16} color="accent" />
      <Text variant="label" style={layout.fill}>
        {joinDetails(filter.state && t(`studentLog.states.${filter.state}`), group?.name)}
      </Text>
      <TextButton
        label={t('common.clear')}
        accessibilityLabel={t('studentLog.filters.clear')}
        onPress={() => onChange({ ...filter, state: null, groupId: null })}
      />
    </View>
  );
}

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const groups = useSortedByName(useGateCollection('groups'));
  const allOption = { value: ALL, label: t('studentLog.filters.all') } as const;
  return (
    <Sheet
      title={t('studentLog.filters.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Field label={t('studentLog.filters.state')}>
        <SegmentedControl
          overflow="wrap"
          label={t('studentLog.filters.state')}
          options={[
            allOption,
            ...logStateSchema.options.map((state) => ({ value: state, label: t(`studentLog.states.${state}`) })),
          ]}
          value={filter.state ?? ALL}
          onChange={(state) => onChange({ ...filter, state: state || null })}
        />
      </Field>
      <SelectField
        label={t('studentLog.filters.group')}
        options={[allOption, ...groups.map(({ id, name }) => ({ value: id, label: name }))]}
        value={filter.groupId ?? ALL}
        onChange={(id) => onChange({ ...filter, groupId: id || null })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ activeFilters: { gap: SPACING.tight, marginVertical: -SPACING.tight } });
