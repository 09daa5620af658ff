import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { GRID_GAP, layOutGrid, type Dimensions } from '../gridLayout';

const MAX_GRID_WIDTH = 246;
/** The share of a row that `BubbleLayout` gives to a message. */
const MAX_BUBBLE_WIDTH_RATIO = 0.78;

interface MediaGridProps<Item> {
  items: Item[];
  /** A tile is remounted when its key changes, so a recycled cell keeps none of its state. */
  getKey: (item: Item) => string;
  renderTile: (item: Item) => ReactNode;
  overlay?: ReactNode;
}

/** The photos and videos of one message. */
export function MediaGrid<Item extends Dimensions>({
  items,
  getKey,
  renderTile,
  overlay,
}: MediaGridProps<Item>) {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const gridWidth = Math.min(MAX_GRID_WIDTH, Math.floor(rowWidth * MAX_BUBBLE_WIDTH_RATIO));
  return (
    <View style={[styles.grid, { width: gridWidth }]}>
      {layOutGrid(items, gridWidth).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ item, width, height }) => (
            <View key={getKey(item)} style={{ height, width }}>
              {renderTile(item)}
            </View>
          ))}
        </View>
      ))}
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: radii.card, gap: GRID_GAP, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: GRID_GAP },
});
