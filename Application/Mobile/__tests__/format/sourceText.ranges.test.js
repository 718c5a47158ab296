import * as fc from 'fast-check';
import { findQuoteRange, splitIntoBlocks } from '../../tools/format/sourceText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const removeWhitespace = (text) => text.replace(/\s/g, '');

const findMatch = (text, source) => {
  const range = findQuoteRange(text, source);
  return range && text.slice(range.start, range.end);
};

test('a quote matches across line breaks', () => {
  expect(findMatch('Rent is due\non the first day.', { quote: 'due on the first' })).toBe(
    'due\non the first',
  );
});

test('the offset selects among repeated quotes', () => {
  expect(findQuoteRange('Pay now. Pay now.', { quote: 'Pay now.', offset: 9 })).toEqual({
    start: 9,
    end: 17,
  });
});

test('a quote that another column interrupts matches by its prefix', () => {
  const text = 'The deposit is returned\nPage 2\nwithin ten days';

  expect(findMatch(text, { quote: 'The deposit is returned within ten days' })).toBe(
    'The deposit is returned',
  );
});

test('the page selects among repeated quotes, counting a blank page', () => {
  const text = ['Pay now.', '', 'Fees\nPay now.', 'Pay now.'].join('\n\n');

  expect(findQuoteRange(text, { quote: 'Pay now.', page: 3 })).toEqual({ start: 17, end: 25 });
});

test('a quote that is not on its page is found elsewhere', () => {
  expect(findMatch('Pay now.\n\nFees', { quote: 'Pay now.', page: 3 })).toBe('Pay now.');
});

test('a short common prefix is not a match', () => {
  expect(
    findQuoteRange('The rent is due monthly.', { quote: 'The deposit is returned' }),
  ).toBeNull();
});

test('any non-blank part of a text is found in it', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, quote, after) => {
      fc.pre(quote.trim() !== '');
      expect(removeWhitespace(findMatch(before + quote + after, { quote }))).toBe(
        removeWhitespace(quote),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('blocks follow the lines and skip blank ones', () => {
  expect(splitIntoBlocks('First line\n\n  Second line')).toEqual(['First line', 'Second line']);
});

test.each(['word ', '字'])('a very long line of "%s" is split into bounded blocks', (unit) => {
  const blockLengths = splitIntoBlocks(unit.repeat(5000)).map(({ length }) => length);

  expect(Math.max(...blockLengths)).toBeLessThanOrEqual(500);
});

test('splitting into blocks loses no visible character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), (text) => {
      expect(removeWhitespace(splitIntoBlocks(text).join(''))).toBe(removeWhitespace(text));
    }),
    PROPERTY_OPTIONS,
  );
});
