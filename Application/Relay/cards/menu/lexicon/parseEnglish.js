import { memoize } from 'es-toolkit';
import { getTermIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { BOUNDARY_ROLES, NOUN_ROLES } from './roles.js';

const UNKNOWN_TERM = { role: 'unknown', contains: [], usually: [] };
const TAIL_START = /^of |(?:^| )(?:with|in|on|over|without|for|from) | \(|,/;
const ADJECTIVE_FORM = /^[\p{Lu}\d]|(ed|y)$/u;

/** Returns the terms of English `text` as `{text, english, role, contains, usually}`. */
export const parseTerms = (text) =>
  matchWords(text, [getTermIndex()]).map((token) => ({
    text: token.text,
    english: token.text,
    ...(token.entry ?? UNKNOWN_TERM),
  }));

/** Splits `items` at punctuation and prepositions into `{boundary, items}` phrases. */
export const splitPhrases = (items) => {
  const phrases = [{ boundary: null, items: [] }];
  for (const item of items) {
    if (BOUNDARY_ROLES.includes(item.role)) phrases.push({ boundary: item, items: [] });
    else if (item.role !== 'filler') phrases.at(-1).items.push(item);
  }
  return phrases;
};

export const isNoun = ({ role }) => NOUN_ROLES.includes(role);

const getHeadRole = (terms) => {
  const last = terms.at(-1);
  if (last.role === 'unknown') return ADJECTIVE_FORM.test(last.english) ? 'modifier' : 'ingredient';
  if (last.role === 'cut') return terms.slice(0, -1).findLast(isNoun)?.role ?? 'cut';
  if (last.role === 'sauce' && terms.length > 1) return 'seasoning';
  return last.role;
};

/**
 * Splits a lexicon gloss into a head, which takes attributes, and a tail ("with rice"), and
 * derives its role from the head. A gloss that is all tail has the role "complement".
 */
export const parseGloss = memoize((gloss) => {
  if (!gloss) return { head: '', tail: '', role: 'filler' };
  const terms = parseTerms(gloss);
  const tailIndex = terms.length > 1 ? gloss.search(TAIL_START) : -1;
  if (tailIndex < 0) return { head: gloss, tail: '', role: getHeadRole(terms) };
  if (tailIndex === 0) return { head: gloss, tail: '', role: 'complement' };
  const head = gloss.slice(0, tailIndex);
  return { head, tail: gloss.slice(tailIndex), role: getHeadRole(parseTerms(head)) };
});
