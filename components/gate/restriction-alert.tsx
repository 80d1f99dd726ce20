import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { getToneSurface } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { RestrictedPerson } from '@/domain/restrictions/pickup-restriction';
import { formatList } from '@/utils/format';

interface RestrictionAlertProps {
  people: readonly RestrictedPerson[];
  acknowledgedIds: readonly string[];
  onChange(acknowledgedIds: string[]): void;
}

/** Shows the restricted people whom staff must rule out by photo, and takes the acknowledgement that a release requires. */
export function RestrictionAlert({ people, acknowledgedIds, onChange }: RestrictionAlertProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (people.length === 0) return null;

  // Siblings can share one restricted person.
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const otherIds = acknowledgedIds.filter((id) => !peopleById.has(id));
  const names = Array.from(peopleById.values(), ({ name }) => name);
  const acknowledgement = t('gate.restriction.acknowledge', { count: names.length, names: formatList(names, t) });
  const isAcknowledged = people.every(({ id }) => acknowledgedIds.includes(id));
  return (
    <Card borderColor="danger" style={styles.card}>
      {Array.from(peopleById.values(), ({ id, name, photoUrl, note }) => (
        <View key={id} style={[layout.row, styles.person]}>
          <Photo name={name} url={photoUrl} size={68} />
          <View style={layout.fill}>
            <Text variant="label" color="danger">
              {t('gate.restriction.title', { name })}
            </Text>
            <Text variant="caption" color="secondary">
              {note || t('gate.restriction.defaultNote')}
            </Text>
          </View>
        </View>
      ))}
      <Touchable
        role="checkbox"
        label={acknowledgement}
        aria-checked={isAcknowledged}
        onPress={() => onChange(isAcknowledged ? otherIds : [...otherIds, ...peopleById.keys()])}
        style={[layout.row, styles.acknowledgement, { backgroundColor: getToneSurface(colors, 'danger') }]}
      >
        <Text variant="label" style={layout.fill}>
          {acknowledgement}
        </Text>
        <Icon
          name={isAcknowledged ? 'checkbox' : 'square-outline'}
          size={30}
          color={isAcknowledged ? 'link' : 'danger'}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: 2, borderRadius: RADIUS.row, overflow: 'hidden' },
  person: { paddingHorizontal: 10, paddingVertical: SPACING.tight },
  acknowledgement: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.gap, paddingVertical: 4 },
});
