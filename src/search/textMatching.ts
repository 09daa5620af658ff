import type { MatchSegment } from '../api/searchApi';

/** Characters that Unicode does not decompose, and that people type in their ASCII form. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const IGNORED_CHARACTER = /[\p{Mn}\p{Cf}]/gu;
/** A code point with its combining marks, or a sequence of joined emoji. */
const CHARACTER_CLUSTER = /.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gsu;

/** Removes the differences of letter case, accents and character width, as the server does. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

function foldCharacter(character: string): string {
  // The round trip through upper case turns ß into ss, and a final sigma into an ordinary one.
  const lowerCase = character.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  return Array.from(
    lowerCase.normalize('NFKD').replace(IGNORED_CHARACTER, ''),
    part => ASCII_EQUIVALENTS[part] ?? part
  ).join('');
}

export function splitTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function containsTerms(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.every(term => foldedText.includes(term));
}

/** Returns 0 if each term starts a word of `text`, 1 if `text` contains each, and otherwise 2. */
export function rankMatch(text: string, terms: string[]): number {
  const words = splitTerms(text);
  if (terms.every(term => words.some(word => word.startsWith(term)))) {
    return 0;
  }
  return containsTerms(text, terms) ? 1 : 2;
}

/** Splits `text` into the segments that match one of `terms` and the segments between them. */
export function highlightTerms(text: string, terms: string[]): MatchSegment[] {
  const clusters = text.match(CHARACTER_CLUSTER) ?? [];
  const foldedClusters = clusters.map(foldText);
  const matchMask = buildMatchMask(foldedClusters.join(''), terms);
  const segments: MatchSegment[] = [];
  let offset = 0;
  clusters.forEach((cluster, index) => {
    const end = offset + (foldedClusters[index]?.length ?? 0);
    const isMatch = matchMask.slice(offset, end).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.is_match === isMatch) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, is_match: isMatch });
    }
    offset = end;
  });
  return segments;
}

/** For each UTF-16 unit of `foldedText`, whether an occurrence of a term covers it. */
function buildMatchMask(foldedText: string, terms: string[]): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      mask.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + 1);
    }
  }
  return mask;
}
