import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { isSingleEmoji } from '../messages/messageRules';
import { applySkinTone, CATEGORIES, listEmoji, searchEmoji, SKIN_TONES } from './emojiCatalog';

it('has a category for every Unicode group', () => {
  const listedEmoji = CATEGORIES.flatMap(listEmoji);

  expect(listedEmoji).toEqual(expect.arrayContaining(emojiGroups.map(({ emojis }) => emojis[0])));
});

it('produces only fully qualified single emoji, in every skin tone', () => {
  // The set of emoji that Unicode recommends for interchange. Hermes lacks the `v` flag.
  const fullyQualifiedEmoji = new RegExp(String.raw`^\p{RGI_Emoji}$`, 'v');

  const invalidEmoji = CATEGORIES.flatMap(listEmoji)
    .flatMap(item => SKIN_TONES.map(skinTone => applySkinTone(item, skinTone)))
    .filter(emoji => !isSingleEmoji(emoji) || !fullyQualifiedEmoji.test(emoji));

  expect(invalidEmoji).toEqual([]);
});

it.each([
  ['✌️', '✌🏽'],
  ['🧑‍🤝‍🧑', '🧑🏽‍🤝‍🧑🏽'],
  ['🕵️‍♀️', '🕵🏽‍♀️'],
  ['👩‍❤️‍👨', '👩🏽‍❤️‍👨🏽'],
])('applies the medium skin tone to %s as %s', (emoji, expected) => {
  expect(applySkinTone({ emoji, skin_tone_support: true }, 'medium')).toBe(expected);
});

it.each([
  ['Thumbs UP', '👍'],
  ["cote d'ivoire", '🇨🇮'],
  ['📦', '📦'],
])('lists for the query %j first %s', (query, expected) => {
  expect(searchEmoji(query)[0]?.emoji).toBe(expected);
});
