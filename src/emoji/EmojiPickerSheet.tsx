import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';

import { SearchField } from '../components/SearchField';
import { Sheet, type SheetController } from '../components/Sheet';
import { selectSkinTone, skinToneChanged } from '../preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { createThemedStyles, sizes, spacing } from '../theme';
import { CategoryTabs } from './CategoryTabs';
import { EmojiButton } from './EmojiButton';
import type { Category, SkinTone } from './emojiCatalog';
import { EmojiGrid, ROW_HEIGHT } from './EmojiGrid';
import { buildEmojiRows, type EmojiRow } from './emojiRows';
import { buildToneSample, SkinToneSelector } from './SkinToneSelector';

interface EmojiPickerSheetProps {
  controller: SheetController;
  onSelect: (emoji: string) => void;
}

export function EmojiPickerSheet({ controller, onSelect }: EmojiPickerSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const skinTone = useAppSelector(selectSkinTone);
  return (
    <Sheet controller={controller} isScrollable={false} title={t('emoji.title')}>
      <EmojiPicker
        onChangeSkinTone={nextTone => dispatch(skinToneChanged(nextTone))}
        onSelect={emoji => controller.closeThen(() => onSelect(emoji))}
        skinTone={skinTone}
      />
    </Sheet>
  );
}

interface EmojiPickerProps {
  skinTone: SkinTone;
  onChangeSkinTone: (skinTone: SkinTone) => void;
  onSelect: (emoji: string) => void;
}

/** Unmounts with the sheet's content, which resets the search. */
function EmojiPicker({ skinTone, onChangeSkinTone, onSelect }: EmojiPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const grid = useRef<FlatList<EmojiRow>>(null);
  const [query, setQuery] = useState('');
  const [visibleSection, setVisibleSection] = useState<EmojiRow['section'] | undefined>('people');
  const [isChoosingTone, setIsChoosingTone] = useState(false);
  const columnCount = Math.max(1, Math.floor((width - 2 * spacing.lg) / sizes.touchTarget));
  const rows = useMemo(() => buildEmojiRows(query, columnCount), [query, columnCount]);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setVisibleSection('people');
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function scrollToCategory(category: Category): void {
    const index = rows.findIndex(({ section }) => section === category);
    grid.current?.scrollToOffset({ offset: index * ROW_HEIGHT, animated: false });
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          onChangeText={changeQuery}
          placeholder={t('emoji.search')}
          style={styles.searchField}
          value={query}
        />
        <EmojiButton
          aria-expanded={isChoosingTone}
          aria-label={t('emoji.chooseSkinTone')}
          emoji={buildToneSample(skinTone)}
          onPress={() => setIsChoosingTone(!isChoosingTone)}
          style={styles.toneButton}
        />
      </View>
      <View style={styles.body}>
        {isChoosingTone && (
          <SkinToneSelector
            onSelect={nextTone => {
              onChangeSkinTone(nextTone);
              setIsChoosingTone(false);
            }}
            selectedTone={skinTone}
          />
        )}
        {!isChoosingTone && query.trim() === '' && (
          <CategoryTabs
            isSelected={category => category === visibleSection}
            onSelect={scrollToCategory}
          />
        )}
        <EmojiGrid
          columnCount={columnCount}
          onScrollToRow={index => setVisibleSection(rows[index]?.section)}
          onSelect={onSelect}
          ref={grid}
          rows={rows}
          skinTone={skinTone}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    searchRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    searchField: { flex: 1 },
    toneButton: { borderColor: colors.border, borderWidth: 1 },
    // The height is fixed, so that the search field stays in position while typing.
    body: { flexShrink: 1, height: 8.5 * ROW_HEIGHT, marginBottom: -spacing.lg },
  })
);
