import { uniq } from 'es-toolkit';
import { findNounPhrases } from '../../common/english/nounPhrases.js';
import { tagText } from '../../common/english/tagTokens.js';
import { listTermWords } from '../sentences/parseUntaggedSentence.js';
import { BLANK } from '../vocabulary/prompts.js';

const listNounPhrases = (text) => {
  const tokens = tagText(text);
  return findNounPhrases(tokens)
    .map(({ start, end }) =>
      tokens
        .slice(start, end)
        .map((token) => token.text)
        .join(' '),
    )
    .filter((phrase) => /^\p{L}{3}[\p{L} '-]*$/u.test(phrase));
};

/** Returns the terms that a fact mentions, as wrong options for a set with few answers. */
export const listSpareTerms = ({ front, back }, language) => {
  const lines = [...back.split('\n'), ...(front.includes(BLANK) ? front.split(BLANK) : [])];
  return uniq(lines.flatMap(language === 'en' ? listNounPhrases : listTermWords));
};
