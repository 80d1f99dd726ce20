import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import type { RestrictedPerson } from '@/domain/restrictions/pickup-restriction';

interface RestrictionAlertProps {
  people: readonly RestrictedPerson[];
  acknowledgedIds: readonly string[];
  onChange(acknowledgedIds: string[]): void;
}

/** Shows the restricted people who have no account, and takes the acknowledgement that a release requires. */
export function RestrictionAlert({ people, acknowledgedIds, onChange }: RestrictionAlertProps): ReactNode {
  const { t } = useTranslation();
  if (people.length === 0) return null;

  // Siblings can share one restricted person.
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const otherIds = acknowledgedIds.filter((id) => !peopleById.has(id));
  return (
    <Card borderColor="danger" style={styles.card}>
      {Array.from(peopleById.values(), ({ id, name, photoUrl, note }) => (
        <View key={id} style={layout.row}>
          <Photo name={name} url={photoUrl} size={72} />
          <View style={layout.fill}>
            <Text variant="title" color="danger">
              {t('gate.restriction.title', { name })}
            </Text>
            <Text variant="caption" color="secondary">
              {note || t('gate.restriction.defaultNote')}
            </Text>
          </View>
        </View>
      ))}
      <CheckboxRow
        title={t('gate.restriction.acknowledge')}
        isChecked={people.every(({ id }) => acknowledgedIds.includes(id))}
        onChange={(isChecked) => onChange(isChecked ? [...otherIds, ...peopleById.keys()] : otherIds)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gap, borderWidth: 2, borderRadius: RADIUS.row } });
