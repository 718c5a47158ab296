import { findNounPhrases } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { isPluralPhrase, splitSubject } from './clauses.js';

const MIN_ESTABLISHED_MENTION_COUNT = 2;
// A term after one of these words is being introduced, so the next clause is about it.
const INTRODUCING_WORD_PATTERN = /^(is|are|was|were|about|called|with|get|have)$/;

const replaceSubject = (tokens, antecedent) => [
  ...antecedent.with(-1, { ...antecedent.at(-1), suffix: '' }),
  ...tokens.slice(1),
];

const findIntroducedTerm = (clause, terms) => {
  const phrase = findNounPhrases(clause).at(-1);
  if (phrase?.end !== clause.length || !terms.isTechnical(joinTokens(clause.slice(phrase.start))))
    return null;
  const start = clause[phrase.start - 1]?.word === 'the' ? phrase.start - 1 : phrase.start;
  const subject = splitSubject(clause)?.subject;
  const outranksSubject =
    !subject || (phrase.end - phrase.start > 1 && !terms.isKeyTerm(subject.at(-1).text));
  return INTRODUCING_WORD_PATTERN.test(clause[start - 1]?.word) && outranksSubject
    ? clause.slice(start)
    : null;
};

/** Replaces a leading "it" or "they" with what the previous clause is about, if they agree. */
const resolveSubject = (tokens, previousClause, terms) => {
  const [pronoun, verb] = tokens;
  if (!/^(it|they|these|those|he|she)$/.test(pronoun.word) || !verb) return tokens;
  if (!isFiniteVerb(verb, 1, tokens) && verb.partOfSpeech !== 'adverb') return tokens;

  const mainClause = previousClause.slice(
    previousClause[0]?.partOfSpeech === 'subordinator' ? 1 : 0,
  );
  const antecedent = findIntroducedTerm(previousClause, terms) ?? splitSubject(mainClause)?.subject;
  const isExpletive =
    /^it (is|was) (\S+ ){1,2}(to|that)\b/.test(joinWords(tokens)) &&
    tokens[2].partOfSpeech === 'adjective';
  const agrees =
    antecedent &&
    isPluralPhrase(antecedent) === pronoun.word.startsWith('th') &&
    /he$/.test(pronoun.word) === antecedent.at(-1).tags.has('Person');
  if (!agrees || isExpletive) return tokens;
  return replaceSubject(tokens, antecedent);
};

/** Resolves "Next, inertia. That is the tendency …", where a fragment announces the term. */
const resolveAnnouncedTerm = (tokens, previousClause) => {
  if (!/^that is (the|an?|when|how) /.test(joinWords(tokens))) return tokens;
  const phrase = findNounPhrases(previousClause).at(-1);
  const isAnnouncement =
    phrase?.end === previousClause.length &&
    !previousClause.slice(1).some(isFiniteVerb) &&
    (phrase.start === 0 || /[,:]/.test(previousClause[phrase.start - 1].suffix));
  return isAnnouncement ? replaceSubject(tokens, previousClause.slice(phrase.start)) : tokens;
};

/** Replaces "this" with "the" before a term that the source uses elsewhere too. */
const replaceDemonstratives = (tokens, terms) => {
  const establishedStarts = findNounPhrases(tokens)
    .filter(
      ({ start, end }) =>
        terms.countMentions(joinTokens(tokens.slice(start, end))) >= MIN_ESTABLISHED_MENTION_COUNT,
    )
    .map(({ start }) => start);
  return tokens.map((token, index) => {
    const nounIndex =
      index +
      (tokens[index + 1]?.partOfSpeech === 'adjective' && !establishedStarts.includes(index + 1)
        ? 2
        : 1);
    const isDemonstrative =
      /^(this|these|those)$/.test(token.word) || (index === 0 && token.word === 'that');
    return isDemonstrative && !token.suffix && establishedStarts.includes(nounIndex)
      ? { ...token, text: 'the', word: 'the' }
      : token;
  });
};

/** Rewrites the `tokens` of a clause so that it depends less on `previousClause`. */
export const resolveReferences = (tokens, previousClause, terms) =>
  replaceDemonstratives(
    resolveSubject(resolveAnnouncedTerm(tokens, previousClause), previousClause, terms),
    terms,
  );
