import { i18n } from '../i18n';
import { truncateText } from '../i18n/truncateText';
import { cleanText, measureText } from '../messages/messageRules';

export const MAX_KEYWORD_COUNT = 200;
const MAX_KEYWORD_LENGTH = 50;
const EXCERPT_LENGTH = 21;
/** As on the server: commas and semicolons of several scripts, tabs and line breaks. */
const SEPARATOR_PATTERN = /[,;\uff0c\uff1b\u3001\u060c\u061b\t-\r\u0085\u2028\u2029]/;

/** Splits a typed or pasted list, and drops blanks, repeats and `existingKeywords`. */
export function parseKeywords(text: string, existingKeywords: string[] = []): string[] {
  const seenKeys = new Set(existingKeywords.map(buildComparisonKey));
  const keywords: string[] = [];
  for (const entry of text.split(SEPARATOR_PATTERN)) {
    const keyword = cleanText(entry).replace(/\s+/g, ' ');
    const key = buildComparisonKey(keyword);
    if (keyword !== '' && !seenKeys.has(key)) {
      seenKeys.add(key);
      keywords.push(keyword);
    }
  }
  return keywords;
}

/** Returns the reason why `text` cannot be added to `existingKeywords`, if there is one. */
export function findKeywordError(
  text: string,
  existingKeywords: string[] = []
): string | undefined {
  const newKeywords = parseKeywords(text, existingKeywords);
  if (newKeywords.length === 0) {
    const isBlank = parseKeywords(text).length === 0;
    return i18n.t(isBlank ? 'settings.keywords.missing' : 'settings.keywords.duplicate');
  }
  const longKeyword = newKeywords.find(keyword => measureText(keyword) > MAX_KEYWORD_LENGTH);
  if (longKeyword) {
    const keyword = truncateText(longKeyword, EXCERPT_LENGTH);
    return i18n.t('settings.keywords.tooLong', { keyword, max: MAX_KEYWORD_LENGTH });
  }
  const count = existingKeywords.length + newKeywords.length;
  return count > MAX_KEYWORD_COUNT
    ? i18n.t('settings.keywords.tooMany', { count, max: MAX_KEYWORD_COUNT })
    : undefined;
}

function buildComparisonKey(keyword: string): string {
  return keyword.normalize('NFKC').toLowerCase();
}
