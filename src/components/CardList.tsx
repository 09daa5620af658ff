import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list of cards with the screen's margins. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponentStyle={styles.empty}
      // Holding the position would insert a new first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            colors={[colors.accent]}
            onRefresh={() => void refreshList()}
            progressBackgroundColor={colors.surfaceRaised}
            refreshing={isRefreshing}
            tintColor={colors.textMuted}
          />
        )
      }
      {...listProps}
    />
  );
}

function CardGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1 },
  gap: { height: spacing.sm },
});
