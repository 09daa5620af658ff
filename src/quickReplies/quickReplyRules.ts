import type { QuickReply } from '../api/quickReplyApi';
import { i18n } from '../i18n';
import { measureText } from '../messages/messageRules';
import { containsTerms, foldText, rankMatch, splitTerms } from '../search/textMatching';

/** In Unicode code points. */
export const MAX_LENGTHS = { title: 40, body: 2000 } as const;

export type QuickReplyField = keyof typeof MAX_LENGTHS;

/** Returns the message for an invalid `value`, or undefined for a valid one. */
export function validateField(field: QuickReplyField, value: string): string | undefined {
  const length = measureText(value);
  if (length === 0) {
    return i18n.t(`quickReplies.editor.missing.${field}`);
  }
  if (length > MAX_LENGTHS[field]) {
    return i18n.t('quickReplies.editor.tooLong', { count: length - MAX_LENGTHS[field] });
  }
}

export function sortByTitle(replies: QuickReply[]): QuickReply[] {
  return replies
    .map(reply => ({ reply, key: `${foldText(reply.title)}\0${reply.id}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ reply }) => reply);
}

/** Orders the matches by `rankMatch`, then favorites first, then by title. */
export function searchReplies(replies: QuickReply[], query: string): QuickReply[] {
  const terms = splitTerms(query);
  return sortByTitle(replies)
    .filter(({ title, body }) => containsTerms(`${title} ${body}`, terms))
    .sort(
      (first, second) =>
        rankMatch(first.title, terms) - rankMatch(second.title, terms) ||
        Number(second.favorite) - Number(first.favorite)
    );
}

/** Returns what follows the leading "/" of a one-line text, or null for any other text. */
export function parseSuggestionQuery(composerText: string): string | null {
  return /^\/(.*)$/.exec(composerText)?.[1] ?? null;
}
