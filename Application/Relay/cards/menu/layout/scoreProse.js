import { countMatches } from '../../common/countMatches.js';
import { countWords } from '../../common/phrases.js';
import { DESCRIPTION_OPENING, LEADING_CONNECTOR } from '../vocabulary.js';

/** Scores from 0 upward how much the wording of `text` alone resembles a description. */
export const scoreProse = (text, style) => {
  const [opening] = text.split(/(?<=\p{L}{2}) ?[(（–—|]| - /u);
  const separatorCount = countMatches(opening, /[,，、+•|]/g);
  return (
    (LEADING_CONNECTOR.test(text) || DESCRIPTION_OPENING.test(text) || /^[(（&+]/.test(text)
      ? 1.5
      : 0) +
    (style.letterCase === 'lower' ? 0.5 : 0) +
    Math.min(1.5, 0.6 * separatorCount) +
    Math.min(1.5, 0.4 * Math.max(0, countWords(opening) - 5))
  );
};
