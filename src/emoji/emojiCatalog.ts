import { emojisByCategory, type EmojisByCategory } from 'rn-emoji-keyboard';

import { containsTerms, rankMatch, splitTerms } from '../search/textMatching';

export type Emoji = EmojisByCategory['data'][number];

/** Our categories, by the titles of the library's categories that each contains. */
const SOURCE_TITLES = {
  people: ['smileys_emotion', 'people_body'],
  nature: ['animals_nature'],
  food: ['food_drink'],
  travel: ['travel_places'],
  activities: ['activities'],
  objects: ['objects'],
  symbols: ['symbols'],
  flags: ['flags'],
};

export type Category = keyof typeof SOURCE_TITLES;
export const CATEGORIES = Object.keys(SOURCE_TITLES) as Category[];

export const SKIN_TONE_MODIFIERS = {
  none: '',
  light: '\u{1F3FB}',
  mediumLight: '\u{1F3FC}',
  medium: '\u{1F3FD}',
  mediumDark: '\u{1F3FE}',
  dark: '\u{1F3FF}',
};

export type SkinTone = keyof typeof SKIN_TONE_MODIFIERS;
export const SKIN_TONES = Object.keys(SKIN_TONE_MODIFIERS) as SkinTone[];

/** A modifier replaces the variation selector of its base. */
const MODIFIER_BASE = /(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export function listEmoji(category: Category): Emoji[] {
  return emojisByCategory
    .filter(({ title }) => SOURCE_TITLES[category].includes(title))
    .flatMap(({ data }) => data);
}

/** Orders name matches before keyword matches. A pasted emoji finds itself. */
export function searchEmoji(query: string): Emoji[] {
  const terms = splitTerms(query);
  return CATEGORIES.flatMap(listEmoji)
    .filter(({ emoji, name, keywords = [] }) =>
      containsTerms([emoji, name, ...keywords].join(' '), terms)
    )
    .map(item => ({ item, rank: rankMatch(item.name, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Returns the fully qualified form, which is how the server stores a reaction. */
export function applySkinTone(
  { emoji, toneEnabled }: Pick<Emoji, 'emoji' | 'toneEnabled'>,
  skinTone: SkinTone
): string {
  return toneEnabled && skinTone !== 'none'
    ? emoji.replace(MODIFIER_BASE, `$1${SKIN_TONE_MODIFIERS[skinTone]}`)
    : emoji;
}
