import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IslandChip } from '@/components/carousel/island-chip';
import { TextButton } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import type { Island } from '@/domain/school/island';
import { sortByName } from '@/domain/text/search';
import { useQueue } from '@/hooks/carousel/use-queue';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

export function IslandSelector({ island, onChange }: { island: Island; onChange(islandId: string): void }): ReactNode {
  const { t } = useTranslation();
  const islands = sortByName([...useGateCollection('islands').values()]);
  const queue = useQueue();
  const [isOpen, setIsOpen] = useState(false);
  const countEntries = (islandId: string): number => queue.filter(({ entry }) => entry.islandId === islandId).length;
  const isShortest = islands.every(({ id }) => countEntries(island.id) <= countEntries(id));
  const options = islands.map(({ id, name, colorHex }) => ({
    value: id,
    label: t('common.islandName', { name }),
    description: t('gate.card.waitingCount', { count: countEntries(id) }),
    colorHex,
  }));

  return (
    <View style={[layout.wrap, styles.row]}>
      <Text variant="caption" color="muted" style={styles.caption}>
        {t(isShortest ? 'gate.card.shortestLine' : 'gate.card.pickupPoint')}
      </Text>
      <IslandChip island={island} />
      <TextButton
        label={t('common.change')}
        accessibilityLabel={t('gate.card.changeIsland')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('gate.card.changeIsland')}
          options={options}
          selectedValues={[island.id]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.gap, rowGap: 0 }, caption: { flexGrow: 1 } });
