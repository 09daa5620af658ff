import fc from 'fast-check';

import { splitText } from './textSegments';

it.each([
  ['See https://example.com/a?b=1&c=2.', ['https://example.com/a?b=1&c=2']],
  ['(at HTTP://example.com/a)!', ['HTTP://example.com/a']],
  ['https://example.com/Fern_(plant)', ['https://example.com/Fern_(plant)']],
  ['(https://example.com/Fern_(plant))', ['https://example.com/Fern_(plant)']],
  ['“https://a.example”, https://b.example。', ['https://a.example', 'https://b.example']],
  ['javascript:alert(1) and <b>example.com</b>', []],
])('finds the links in %s', (text, expectedUrls) => {
  expect(splitText(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('reads critical ranges as code points', () => {
  const segments = splitText('😡😡 refund now', [{ start: 3, end: 9 }]);

  expect(segments.filter(({ isCritical }) => isCritical)).toMatchObject([{ text: 'refund' }]);
});

it('keeps the whole URL on a keyword inside a link', () => {
  const url = 'https://example.com/refund';

  expect(splitText(url, [{ start: 20, end: 26 }])).toEqual([
    { text: 'https://example.com/', url, isCritical: false },
    { text: 'refund', url, isCritical: true },
  ]);
});

it('never changes the text', () => {
  const fragment = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('https://', ')', '.'));
  const range = fc.record({ start: fc.nat(30), end: fc.nat(30) });

  fc.assert(
    fc.property(fc.array(fragment), fc.array(range), (fragments, ranges) => {
      const segments = splitText(fragments.join(''), ranges);

      expect(segments.map(({ text }) => text).join('')).toBe(fragments.join(''));
    }),
    { seed: 1 }
  );
});
