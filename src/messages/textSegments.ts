import type { Message } from '../api/messageApi';

const URL_PATTERN = /https?:\/\/[^\s<>"“”]+/giu;
const TRAILING_PUNCTUATION = new Set(".,;:!?'’…。，！？");

export interface TextSegment {
  text: string;
  url: string | null;
  isCritical: boolean;
}

/** Splits `text` where a link or a critical keyword starts or ends. */
export function splitText(
  text: string,
  criticalRanges: Message['critical_ranges'] = []
): TextSegment[] {
  // The server counts code points, and JavaScript strings are indexed by UTF-16 unit.
  const convertOffset = (offset: number) => Array.from(text).slice(0, offset).join('').length;
  const keywords = criticalRanges.map(({ start, end }) => ({
    start: convertOffset(start),
    end: convertOffset(end),
  }));
  const links = Array.from(text.matchAll(URL_PATTERN), match => {
    const url = trimUrl(match[0]);
    return { start: match.index, end: match.index + url.length, url };
  });

  const offsets = [
    0,
    text.length,
    ...[...keywords, ...links].flatMap(({ start, end }) => [start, end]),
  ];
  const boundaries = [...new Set(offsets)].sort((first, second) => first - second);
  return boundaries.slice(0, -1).map((offset, index) => {
    const containsOffset = ({ start, end }: { start: number; end: number }) =>
      start <= offset && offset < end;
    return {
      text: text.slice(offset, boundaries[index + 1]),
      url: links.find(containsOffset)?.url ?? null,
      isCritical: keywords.some(containsOffset),
    };
  });
}

/** Leaves out the sentence's punctuation, and a closing parenthesis that the URL did not open. */
function trimUrl(url: string): string {
  let unmatchedCount = url.split(')').length - url.split('(').length;
  for (let end = url.length; ; end -= 1) {
    const character = url.charAt(end - 1);
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount -= 1;
    } else if (!TRAILING_PUNCTUATION.has(character)) {
      return url.slice(0, end);
    }
  }
}
