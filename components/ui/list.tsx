import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

interface ListProps<T> extends Pick<FlashListProps<T>, 'onEndReached' | 'getItemType'> {
  items: readonly T[];
  getKey(item: T): string;
  renderItem(item: T): ReactNode;
  /** Shown in place of an empty list. */
  emptyState: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
}

// FlashList otherwise scrolls to keep the first visible row in place, which hides a row inserted above it.
const SCROLL_ANCHORING = { disabled: true };

/** FlashList throws when a cell's layout event arrives after `data` became shorter, as it does during a search. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** A virtualized list that fills its parent. Use it in a `Screen` with `isScrollable={false}`. */
export function List<T>({ items, getKey, renderItem, emptyState, header, ...props }: ListProps<T>): ReactNode {
  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={layout.fill}>
      <FlashList
        {...props}
        tabIndex={0}
        data={items}
        CellRendererComponent={Cell}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: SPACING.gap },
  item: { paddingBottom: 10 },
});
