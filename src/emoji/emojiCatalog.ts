import keywordsByEmoji from 'emojilib';
import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { containsTerms, rankMatch, splitTerms } from '../search/textMatching';

export interface Emoji {
  emoji: string;
  name: string;
  skin_tone_support: boolean;
}

/** iOS 16.4, the oldest supported release, cannot draw later emoji. */
const MAX_EMOJI_VERSION = 15;

/** Our categories, by the slugs of the Unicode groups that each contains. */
const GROUP_SLUGS = {
  people: ['smileys_emotion', 'people_body'],
  nature: ['animals_nature'],
  food: ['food_drink'],
  travel: ['travel_places'],
  activities: ['activities'],
  objects: ['objects'],
  symbols: ['symbols'],
  flags: ['flags'],
};

export type Category = keyof typeof GROUP_SLUGS;
export const CATEGORIES = Object.keys(GROUP_SLUGS) as Category[];

const SKIN_TONE_MODIFIERS = {
  none: '',
  light: '\u{1F3FB}',
  mediumLight: '\u{1F3FC}',
  medium: '\u{1F3FD}',
  mediumDark: '\u{1F3FE}',
  dark: '\u{1F3FF}',
};

export type SkinTone = keyof typeof SKIN_TONE_MODIFIERS;
export const SKIN_TONES = Object.keys(SKIN_TONE_MODIFIERS) as SkinTone[];

/** A modifier replaces the variation selector of its base. Joined hands (U+1F91D) take none. */
const MODIFIER_BASE = /(?!\u{1F91D}\u200D)(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export function listEmoji(category: Category): Emoji[] {
  return emojiGroups
    .filter(({ slug }) => GROUP_SLUGS[category].includes(slug))
    .flatMap(({ emojis }) => emojis)
    .filter(({ emoji_version }) => Number(emoji_version) <= MAX_EMOJI_VERSION);
}

/** Orders name matches before keyword matches. A pasted emoji finds itself. */
export function searchEmoji(query: string): Emoji[] {
  const terms = splitTerms(query);
  return CATEGORIES.flatMap(listEmoji)
    .filter(({ emoji, name }) =>
      containsTerms([emoji, name, ...(keywordsByEmoji[emoji] ?? [])].join(' '), terms)
    )
    .map(item => ({ item, rank: rankMatch(item.name, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Returns the fully qualified form, which is how the server stores a reaction. */
export function applySkinTone(
  { emoji, skin_tone_support }: Pick<Emoji, 'emoji' | 'skin_tone_support'>,
  skinTone: SkinTone
): string {
  return skin_tone_support && skinTone !== 'none'
    ? emoji.replace(MODIFIER_BASE, `$1${SKIN_TONE_MODIFIERS[skinTone]}`)
    : emoji;
}
