import { MAX_ACTION_ITEM_LENGTH } from '@pocketcue/contract/limits.js';
import { MONTH_NUMBERS } from '../../cards/common/dates/monthNames.js';
import { foldText } from '../../cards/common/foldText.js';
import { CURRENCY_WORDS, FUNCTION_WORDS, NEGATION_WORDS, QUANTITY_WORDS } from './vocabulary.js';

// Measured against UTF-8 bytes, since one CJK character translates to about a word.
const MAX_TRANSLATION_GROWTH = 3;
const TRANSLATION_LENGTH_MARGIN = 20;
const MIN_RETAINED_WORD_SHARE = 0.5;

const LINK_OR_MARKUP_PATTERN = /[\p{Cc}<>@]|:\/\/|\p{L}\.\p{L}{2}/u;

const listTokens = (text) => foldText(text).match(/[\p{L}\p{M}]+|\p{N}+|\p{Sc}/gu) ?? [];

const isPriceToken = (token) => /[\p{N}\p{Sc}]/u.test(token) || CURRENCY_WORDS.has(token);

const isFactToken = (token) =>
  isPriceToken(token) ||
  QUANTITY_WORDS.has(token) ||
  MONTH_NUMBERS.has(token) ||
  NEGATION_WORDS.has(token);

const haveSameTokens = (first, second, predicate) =>
  listTokens(first).filter(predicate).join() === listTokens(second).filter(predicate).join();

/** A translation keeps the numbers of `input`, adds no price or link, and has a similar length. */
export const isValidTranslation = (output, { input }) =>
  /\p{L}/u.test(output) &&
  output.length <= MAX_TRANSLATION_GROWTH * Buffer.byteLength(input) + TRANSLATION_LENGTH_MARGIN &&
  !LINK_OR_MARKUP_PATTERN.test(output) &&
  haveSameTokens(output, input, isPriceToken);

/**
 * A rewording takes its words from `input` and `context`, keeps most of `input`, and has exactly
 * the amounts, dates and negations of `input`.
 */
export const isValidRewording = (output, { input, context = '' }) => {
  const sourceTokens = new Set(listTokens(`${input} ${context}`));
  const outputTokens = listTokens(output);
  const inputWords = listTokens(input).filter((token) => !FUNCTION_WORDS.has(token));
  const retainedWordCount = inputWords.filter((word) => outputTokens.includes(word)).length;
  return (
    output.length <= MAX_ACTION_ITEM_LENGTH &&
    !LINK_OR_MARKUP_PATTERN.test(output) &&
    outputTokens.every((token) => sourceTokens.has(token) || FUNCTION_WORDS.has(token)) &&
    retainedWordCount >= Math.max(1, MIN_RETAINED_WORD_SHARE * inputWords.length) &&
    haveSameTokens(output, input, isFactToken)
  );
};
