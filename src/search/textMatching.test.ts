import fc from 'fast-check';

import { containsTerms, highlightTerms, splitTerms } from './textMatching';

const anyText = fc.string({ unit: 'grapheme' });

it.each([
  ['Zoë Müller', 'MULLER zoe'],
  ['Zoe', 'Zoë'],
  ['Straße', 'STRASSE'],
  ['Søren Łukasz', 'soren lukasz'],
  ['İstanbul ışık', 'istanbul ISIK'],
  ['ΟΔΌΣ', 'οδος'],
  ['Заказ', 'ЗАКАЗ'],
  ['مُحَمَّد', 'محمد'],
  ['＃４８２１３', '4821'],
  ['It’s late', "it's"],
])('finds %j with the query %j', (text, query) => {
  expect(containsTerms(text, splitTerms(query))).toBe(true);
});

it.each(['%', '_', '.*', 'late refund'])('does not find "It is late" with the query %j', query => {
  expect(containsTerms('It is late', splitTerms(query))).toBe(false);
});

it('highlights the original characters of a match', () => {
  expect(highlightTerms('Große Cafe\u0301s', splitTerms('oss cafe'))).toEqual([
    { text: 'Gr', is_match: false },
    { text: 'oß', is_match: true },
    { text: 'e ', is_match: false },
    { text: 'Cafe\u0301', is_match: true },
    { text: 's', is_match: false },
  ]);
});

it('does not split a joined emoji', () => {
  expect(highlightTerms('👩🏽‍💻', splitTerms('💻'))).toEqual([{ text: '👩🏽‍💻', is_match: true }]);
});

it('preserves any text in its segments', () => {
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const segments = highlightTerms(text + query, splitTerms(query));

      expect(segments.map(segment => segment.text).join('')).toBe(text + query);
    }),
    { seed: 1 }
  );
});

it('finds any substring of a text', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (prefix, query, suffix) =>
      containsTerms(prefix + query + suffix, splitTerms(query))
    ),
    { seed: 1 }
  );
});
