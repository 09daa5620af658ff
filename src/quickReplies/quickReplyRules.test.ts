import { buildQuickReply } from '../../test/quickReplies';
import { parseSuggestionQuery, searchReplies, sortByTitle, validateField } from './quickReplyRules';

describe('validateField', () => {
  it.each([
    ['title', 40],
    ['body', 2000],
  ] as const)('accepts a %s of %d code points', (field, length) => {
    expect(validateField(field, ` ${'🌿'.repeat(length)}\n`)).toBeUndefined();
  });

  it.each([
    ['title', 41],
    ['body', 2001],
  ] as const)('rejects a %s of %d code points', (field, length) => {
    expect(validateField(field, '🌿'.repeat(length))).toBe('Too long by 1 character.');
  });

  it('rejects a body of only whitespace and NUL', () => {
    expect(validateField('body', ' \u0000\n')).toBe('Write the reply.');
  });
});

it('sorts titles regardless of case and accents', () => {
  const replies = ['Zone', 'étiquette', 'Address', 'Fees'].map(title => buildQuickReply({ title }));

  expect(sortByTitle(replies).map(({ title }) => title)).toEqual([
    'Address',
    'étiquette',
    'Fees',
    'Zone',
  ]);
});

describe('searchReplies', () => {
  it('orders a title match before a body match', () => {
    const bodyMatch = buildQuickReply({ title: 'Apology', body: 'A refund', favorite: true });
    const titleMatch = buildQuickReply({ title: 'Refund' });

    expect(searchReplies([bodyMatch, titleMatch], 'ref')).toEqual([titleMatch, bodyMatch]);
  });

  it('orders a match at the start of a word before a match inside one', () => {
    const innerMatch = buildQuickReply({ title: 'Greeting' });
    const prefixMatch = buildQuickReply({ title: 'Returns' });

    expect(searchReplies([innerMatch, prefixMatch], 're')).toEqual([prefixMatch, innerMatch]);
  });

  it('lists every reply, favorites first, for an empty query', () => {
    const other = buildQuickReply({ title: 'Apology' });
    const favorite = buildQuickReply({ title: 'Refund', favorite: true });

    expect(searchReplies([other, favorite], '')).toEqual([favorite, other]);
  });

  it('requires every word', () => {
    expect(searchReplies([buildQuickReply({ title: 'Refund' })], 'refund voucher')).toEqual([]);
  });
});

it.each([
  ['/', ''],
  ['/order number', 'order number'],
  ['and/or', null],
  ['/usr\nlocal', null],
  ['', null],
])('parses the composer text %j as the suggestion query %j', (text, expected) => {
  expect(parseSuggestionQuery(text)).toBe(expected);
});
