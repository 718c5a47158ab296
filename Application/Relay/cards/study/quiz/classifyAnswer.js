import { tagText } from '../../common/english/tagTokens.js';
import { countWords } from '../../common/phrases.js';

const MAX_TERM_WORD_COUNT = 5;

/** Returns the kind of thing that `answer` is. The options of a question are all of one kind. */
export const classifyAnswer = (answer) => {
  if (/^(1\d|20)\d\d$/.test(answer)) return 'year';
  if (/^[-+<>~$€£]?\d[\d.,]*%?$/.test(answer)) return 'number';
  if (/^(because|due to)\b/i.test(answer)) return 'reason';
  if (/[=×÷*^√∑∫<>[\]]| [+/−] /.test(answer)) return 'formula';
  if (countWords(answer) > MAX_TERM_WORD_COUNT || answer.includes(',')) return 'phrase';
  if (/\b(1\d|20)\d\d\b/.test(answer)) return 'date';
  if (/^\d/.test(answer)) return 'quantity';
  const tokens = tagText(answer);
  return tokens.length > 1 && tokens[0].tags.has('FirstName') ? 'person' : 'term';
};
