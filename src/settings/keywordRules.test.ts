import fc from 'fast-check';

import { findKeywordError, parseKeywords } from './keywordRules';

describe('parseKeywords', () => {
  it.each([
    ['commas', 'refund,money back'],
    ['semicolons', 'refund; money back;'],
    ['line breaks', 'refund\r\n\r\nmoney back\n'],
    ['spreadsheet cells', 'refund\tmoney back'],
    ['full-width commas', 'refund，money back'],
    ['stray spaces', '  refund ,  money \u00a0 back '],
    ['repeats', 'refund, REFUND, money back, Refund'],
  ])('cleans a list with %s', (_, text) => {
    expect(parseKeywords(text)).toEqual(['refund', 'money back']);
  });

  it('drops keywords that exist in another case', () => {
    expect(parseKeywords('Refund, scam', ['refund'])).toEqual(['scam']);
  });

  it('leaves its own result unchanged', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAé退 ,;，\n\t\u0000') });
    fc.assert(
      fc.property(text, pastedText => {
        const keywords = parseKeywords(pastedText);
        expect(parseKeywords(keywords.join(', '))).toEqual(keywords);
      }),
      { seed: 1 }
    );
  });
});

describe('findKeywordError', () => {
  it('asks for a keyword when there are only separators', () => {
    expect(findKeywordError(' , ;')).toBe('Enter at least one keyword.');
  });

  it('reports a keyword that is already listed', () => {
    expect(findKeywordError('REFUND', ['refund'])).toBe('Already on the list.');
  });

  it('counts 50 emoji as 50 characters', () => {
    expect(findKeywordError('😡'.repeat(50))).toBeUndefined();
  });

  it('names the length limit', () => {
    expect(findKeywordError('x'.repeat(51))).toContain('up to 50 characters');
  });

  it('names the count limit', () => {
    const existingKeywords = Array.from({ length: 199 }, (_, index) => `keyword${index}`);

    expect(findKeywordError('a, b', existingKeywords)).toBe(
      'You can have up to 200 keywords. This would make 201.'
    );
  });
});
