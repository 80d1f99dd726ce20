import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '@/components/ui/columns';
import { DateField, TimeField } from '@/components/ui/date-time-fields';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';
import {
  checkValidity,
  listAllowedPresets,
  MAX_ADVANCE_DAY_COUNT,
  resolveValidity,
  type Validity,
  type ValidityWindow,
} from '@/domain/authorizations/validity';
import { MINUTE_MS } from '@/domain/time/duration';
import { addDays, getSchoolDay, getTimeOfDay, getTimestamp } from '@/domain/time/school-time';
import { useValidityText } from '@/hooks/authorizations/use-validity-text';
import { useNow } from '@/hooks/time/use-now';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { joinDetails } from '@/utils/format';

const MIN_FIELD_WIDTH = 130;

interface BoundFieldsProps {
  bound: keyof ValidityWindow;
  timestamp: number;
  onChange(timestamp: number): void;
}

function BoundFields({ bound, timestamp, onChange }: BoundFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const today = useSchoolDay();
  const day = getSchoolDay(timestamp, timeZone);
  const time = getTimeOfDay(timestamp, timeZone);
  return (
    <View style={styles.bound}>
      <Columns minColumnWidth={MIN_FIELD_WIDTH}>
        <DateField
          label={t(`authorizations.validity.${bound}.day`)}
          value={day}
          minDay={today}
          maxDay={bound === 'validFrom' ? addDays(today, MAX_ADVANCE_DAY_COUNT) : undefined}
          onChange={(newDay) => onChange(getTimestamp(newDay, time, timeZone))}
        />
        <TimeField
          label={t(`authorizations.validity.${bound}.time`)}
          value={time}
          onChange={(newTime) => onChange(getTimestamp(day, newTime, timeZone))}
        />
      </Columns>
    </View>
  );
}

export function ValidityField({ value, onChange }: { value: Validity; onChange(validity: Validity): void }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const getRefusalText = useRefusalText();
  const getValidityText = useValidityText('relative');
  const now = useNow(MINUTE_MS);
  const resolvedWindow = resolveValidity(value, school, now);
  const refusal = checkValidity(value, school, now);
  const types: Validity['type'][] = [...listAllowedPresets(school, now), 'custom'];
  const limitText =
    value.type === 'custom' && t('authorizations.validity.limit', { hourCount: school.policy.tempAuthMaxHours });

  return (
    <Field
      label={t('authorizations.validity.label')}
      hint={joinDetails(getValidityText(resolvedWindow), limitText)}
      error={refusal ? getRefusalText(refusal) : undefined}
    >
      <SegmentedControl
        overflow="wrap"
        label={t('authorizations.validity.label')}
        options={types.map((type) => ({ value: type, label: t(`authorizations.validity.types.${type}`) }))}
        value={value.type}
        onChange={(type) => onChange(type === 'custom' ? { type, ...resolvedWindow } : { type })}
      />
      {value.type === 'custom' && (
        <>
          <BoundFields
            bound="validFrom"
            timestamp={value.validFrom}
            // Moving the start keeps the duration, as calendar apps do.
            onChange={(validFrom) =>
              onChange({ ...value, validFrom, validTo: validFrom + value.validTo - value.validFrom })
            }
          />
          <BoundFields
            bound="validTo"
            timestamp={value.validTo}
            onChange={(validTo) => onChange({ ...value, validTo })}
          />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ bound: { marginTop: 6 } });
