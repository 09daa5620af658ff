import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { SectionLabel } from '../components/SectionLabel';
import { sizes } from '../theme';
import { EmojiButton } from './EmojiButton';
import { applySkinTone, type SkinTone } from './emojiCatalog';
import type { EmojiRow } from './emojiRows';

/** Label rows have this height too, so a row's offset follows from its index. */
export const ROW_HEIGHT = sizes.touchTarget;

interface CellOptions {
  columnCount: number;
  skinTone: SkinTone;
  onSelect: (emoji: string) => void;
}

interface EmojiGridProps extends CellOptions {
  rows: EmojiRow[];
  onScrollToRow: (index: number) => void;
  ref: Ref<FlatList<EmojiRow>>;
}

export function EmojiGrid({ rows, onScrollToRow, ref, ...cellOptions }: EmojiGridProps) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={rows}
      getItemLayout={(_rows, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          description={t('emoji.noMatch.description')}
          icon={SearchX}
          title={t('emoji.noMatch.title')}
          tone="neutral"
        />
      }
      onScroll={({ nativeEvent }) =>
        onScrollToRow(Math.max(0, Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT)))
      }
      ref={ref}
      renderItem={({ item }) => <GridRow row={item} {...cellOptions} />}
      scrollEventThrottle={32}
      windowSize={5}
    />
  );
}

const GridRow = memo(function GridRow({
  row,
  columnCount,
  skinTone,
  onSelect,
}: CellOptions & { row: EmojiRow }) {
  const { t } = useTranslation();
  if (row.emoji === null) {
    return (
      <View style={styles.labelRow}>
        <SectionLabel label={t(`emoji.categories.${row.section}`)} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {row.emoji.map(item => {
        const emoji = applySkinTone(item, skinTone);
        const toneLabel = emoji === item.emoji ? '' : `, ${t(`emoji.skinTones.${skinTone}`)}`;
        return (
          <EmojiButton
            aria-label={item.name + toneLabel}
            emoji={emoji}
            key={item.emoji}
            onPress={() => onSelect(emoji)}
            style={{ width: `${100 / columnCount}%` }}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  labelRow: { height: ROW_HEIGHT, justifyContent: 'center' },
  row: { flexDirection: 'row', height: ROW_HEIGHT },
});
