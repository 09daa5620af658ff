import type { QuickReply } from '../api/quickReplyApi';
import { searchReplies, sortByTitle } from './quickReplyRules';

type Section = 'favorites' | 'all' | 'others';

export type QuickReplyRow =
  | { type: 'label'; key: string; section: Section }
  | { type: 'reply'; key: string; reply: QuickReply };

interface RowOptions {
  query: string;
  /** Whether the section below Favorites lists the favorites again. */
  repeatsFavorites: boolean;
}

/** Groups `replies` into sections or, for a query, lists the matches without sections. */
export function buildQuickReplyRows(
  replies: QuickReply[],
  { query, repeatsFavorites }: RowOptions
): QuickReplyRow[] {
  if (query.trim() !== '') {
    return searchReplies(replies, query).map(reply => ({ type: 'reply', key: reply.id, reply }));
  }
  const sortedReplies = sortByTitle(replies);
  const favorites = sortedReplies.filter(({ favorite }) => favorite);
  const others = sortedReplies.filter(({ favorite }) => !favorite);
  return [
    ...buildSection('favorites', favorites),
    ...(repeatsFavorites || favorites.length === 0
      ? buildSection('all', sortedReplies)
      : buildSection('others', others)),
  ];
}

function buildSection(section: Section, replies: QuickReply[]): QuickReplyRow[] {
  if (replies.length === 0) {
    return [];
  }
  return [
    { type: 'label', key: section, section },
    ...replies.map(reply => ({ type: 'reply' as const, key: `${section}/${reply.id}`, reply })),
  ];
}
