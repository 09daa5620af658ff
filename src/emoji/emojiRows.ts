import { CATEGORIES, listEmoji, searchEmoji, type Category, type Emoji } from './emojiCatalog';

export interface EmojiRow {
  section: Category | 'results';
  /** Null in the row of the section's label. */
  emoji: Emoji[] | null;
}

/** Lists every category or, for a query, the matches. */
export function buildEmojiRows(query: string, columnCount: number): EmojiRow[] {
  return query.trim() === ''
    ? CATEGORIES.flatMap(category => buildSection(category, listEmoji(category), columnCount))
    : buildSection('results', searchEmoji(query), columnCount);
}

function buildSection(
  section: EmojiRow['section'],
  emoji: Emoji[],
  columnCount: number
): EmojiRow[] {
  const rows = Array.from({ length: Math.ceil(emoji.length / columnCount) }, (_, index) => ({
    section,
    emoji: emoji.slice(index * columnCount, (index + 1) * columnCount),
  }));
  return rows.length > 0 ? [{ section, emoji: null }, ...rows] : [];
}
