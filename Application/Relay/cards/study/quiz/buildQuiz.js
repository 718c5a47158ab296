import { hash } from 'node:crypto';
import { QUIZ_OPTION_COUNT } from '@pocketcue/contract/limits.js';
import { sortBy, uniqBy } from 'es-toolkit';
import { getContentStems } from '../../common/contentStems.js';
import { capitalizeText, truncateText } from '../../common/phrases.js';
import { FACT_SCORES } from '../facts.js';
import { formatPrompt } from '../vocabulary/prompts.js';
import { classifyAnswer } from './classifyAnswer.js';
import { listSpareTerms } from './listSpareTerms.js';
import { selectDistractors } from './selectDistractors.js';

const MIN_QUESTION_LIMIT = 10;
const FACTS_PER_QUESTION = 5;
const MAX_OPTION_LENGTH = 100;
const MAX_EXPLANATION_LENGTH = 300;

// A hash stands in for randomness, so that the same source always gives the same quiz.
const hashText = (text) => hash('sha256', text, 'buffer').readUInt32BE();

const createOption = (text, { front, position, score }) => ({
  text: capitalizeText(text),
  kind: classifyAnswer(text),
  stems: getContentStems(text),
  position,
  variable: front.match(/(\S{1,20}) = _+$/)?.[1],
  isDefined: score >= FACT_SCORES.structure,
});

const isUsableOption = ({ text, stems }) => text.length <= MAX_OPTION_LENGTH && stems.size > 0;

/** Returns the draft question of `fact`. Any one of its `answers` is right. */
const createDraft = (fact, language) => ({
  ...fact,
  text: fact.list ? formatPrompt('member', fact.list.label, language) : fact.quiz.question,
  answers: (fact.list?.items ?? [fact.quiz.answer])
    .map((text) => createOption(text, fact))
    .filter(isUsableOption),
});

const completeQuestion = (draft, { drafts, spareOptions }, rank) => {
  const answer = draft.answers[hashText(draft.text) % draft.answers.length];
  const listAnswers = (others) => others.flatMap(({ answers }) => answers);
  const peers = drafts.filter((other) => Boolean(other.list) === Boolean(draft.list));
  const selectFrom = (candidates) => selectDistractors({ ...draft, answer }, candidates, rank);
  const distractors =
    selectFrom(listAnswers(peers)) ??
    selectFrom(listAnswers(drafts)) ??
    selectFrom([...listAnswers(drafts), ...spareOptions]);
  if (!distractors) return null;

  const options = [answer.text, ...distractors].sort(
    (first, second) => hashText(draft.text + first) - hashText(draft.text + second),
  );
  return {
    question: draft.text,
    options,
    correctIndex: options.indexOf(answer.text),
    explanation: `“${truncateText(draft.source.quote.replace(/\s+/g, ' '), MAX_EXPLANATION_LENGTH)}”`,
    source: draft.source,
  };
};

/** Builds multiple-choice questions from the best of `facts`, with options from the others. */
export const buildQuiz = (facts, language) => {
  const limit = Math.max(MIN_QUESTION_LIMIT, facts.length / FACTS_PER_QUESTION);
  const drafts = facts
    .filter(({ quiz, list }) => quiz || list)
    .map((fact) => createDraft(fact, language))
    .filter(({ answers }) => answers.length > 0);
  const rankedDrafts = uniqBy(
    sortBy(drafts, [({ score }) => -score, ({ text }) => hashText(text)]),
    ({ answers }) => answers.map(({ text }) => text.toLowerCase()).join(),
  );

  const spareOptions = facts
    .slice(0, MIN_QUESTION_LIMIT)
    .flatMap((fact) => listSpareTerms(fact, language).map((term) => createOption(term, fact)));

  const entries = [];
  for (const draft of rankedDrafts) {
    if (entries.length >= limit) break;
    // The answer's rank by length rotates, so that length tells nothing.
    const question = completeQuestion(
      draft,
      { drafts, spareOptions },
      (entries.length + 1) % QUIZ_OPTION_COUNT,
    );
    if (question) entries.push({ question, position: draft.position });
  }
  return sortBy(entries, ['position']).map(({ question }) => question);
};
