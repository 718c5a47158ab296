import { foldSearchText } from './searchText';

const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 80;
const ELLIPSIS = '…';

/** Binary search for the first index in [0, maxIndex] at which the monotonic `predicate` holds. */
const findFirstIndex = (maxIndex, predicate) => {
  let low = 0;
  let high = maxIndex;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
};

const formatLeadingContext = (characters) => {
  const line = characters.slice(characters.lastIndexOf('\n') + 1);
  if (line.length <= LEADING_CONTEXT_LENGTH) return line.join('');
  const context = line.slice(-LEADING_CONTEXT_LENGTH).join('');
  return ELLIPSIS + context.slice(context.indexOf(' ') + 1);
};

const formatTrailingContext = (characters) => {
  const lineLength = characters.includes('\n') ? characters.indexOf('\n') : characters.length;
  const context = characters.slice(0, Math.min(lineLength, TRAILING_CONTEXT_LENGTH)).join('');
  return context.trimEnd() + (lineLength > TRAILING_CONTEXT_LENGTH ? ELLIPSIS : '');
};

/**
 * Returns the first occurrence of the folded `term` in `passage`, which must contain it, in the
 * original spelling. Folding changes lengths, so the bounds are searched for, not computed.
 */
export const createSnippet = (passage, term) => {
  const characters = [...passage.normalize('NFC')];
  const getText = (start, end) => characters.slice(start, end).join('');
  const containsTerm = (start, end) => foldSearchText(getText(start, end)).includes(term);

  const end = findFirstIndex(characters.length, (index) => containsTerm(0, index));
  let start = end - 1;
  while (start > 0 && !containsTerm(start, end)) start -= 1;

  return {
    before: formatLeadingContext(characters.slice(0, start)),
    match: getText(start, end),
    after: formatTrailingContext(characters.slice(end)),
  };
};
