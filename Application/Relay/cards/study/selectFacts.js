import { clamp, sortBy, uniqBy } from 'es-toolkit';
import { getContentStems } from '../common/contentStems.js';
import { foldText } from '../common/foldText.js';
import { FACT_SCORES } from './facts.js';

const CARD_COUNT_RANGE = [30, 200];
const CHARACTERS_PER_CARD = 400;
const CARDS_PER_PAGE = 2.5;
const MAX_CARD_LENGTH = 400;
const MIN_SCORE = 1;
const NEIGHBOR_COUNT = 4;
// Each further card with the same answer ranks this much lower.
const REPEATED_ANSWER_PENALTY = 2.5;
// Likewise for each further card from the same tenth of the source.
const SECTION_COUNT = 10;
const CROWDED_SECTION_PENALTY = 0.2;

const revealsAnswer = ({ front, back }) => {
  const frontStems = getContentStems(front);
  return !/[=+×/]/.test(back) && [...getContentStems(back)].every((stem) => frontStems.has(stem));
};

/** True for a fill-in-the-blank fact whose words a better fact nearby already holds. */
const isRedundant = (fact, index, facts) =>
  fact.score <= FACT_SCORES.cloze &&
  facts
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
    .some(
      (other) => other.score > fact.score && [...fact.stems].every((stem) => other.stems.has(stem)),
    );

const getCardLimit = (pages) => {
  const characterCount = pages
    .flatMap(({ lines }) => lines.map(({ text }) => text))
    .join('').length;
  const cardCount = Math.max(characterCount / CHARACTERS_PER_CARD, pages.length * CARDS_PER_PAGE);
  return clamp(Math.round(cardCount), ...CARD_COUNT_RANGE);
};

/** Lowers the score of each of `facts` by `penalty` for every better one that has the same key. */
const penalizeRepeats = (facts, getKey, penalty) => {
  const counts = new Map();
  return sortBy(facts, [({ score }) => -score]).map((fact) => {
    const key = getKey(fact);
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return { ...fact, score: fact.score - penalty * count };
  });
};

/**
 * Returns the best distinct `facts`, in source order. Their number grows with the size of `pages`,
 * and they are drawn from the whole source, not only from its start.
 */
export const selectFacts = (facts, pages) => {
  const limit = getCardLimit(pages);
  const usableFacts = facts
    .map((fact, position) => ({
      ...fact,
      position,
      stems: getContentStems(`${fact.front} ${fact.back}`),
    }))
    .filter(
      (fact) => fact.front.length + fact.back.length <= MAX_CARD_LENGTH && !revealsAnswer(fact),
    )
    .filter((fact, index, others) => !isRedundant(fact, index, others));
  // A slide that builds up line by line repeats its front; the longest back is the complete one.
  const distinctFacts = uniqBy(
    sortBy(usableFacts, [({ score }) => -score, ({ back }) => -back.length]),
    ({ front }) => foldText(front).replace(/ (the|an?) /g, ' '),
  );
  const variedFacts = penalizeRepeats(
    distinctFacts,
    ({ back }) => [...getContentStems(back)].join(),
    REPEATED_ANSWER_PENALTY,
  ).filter(({ score }) => score >= MIN_SCORE);
  const getSection = ({ position }) => Math.floor((SECTION_COUNT * position) / facts.length);
  const rankedFacts = sortBy(penalizeRepeats(variedFacts, getSection, CROWDED_SECTION_PENALTY), [
    ({ score }) => -score,
  ]);
  return sortBy(rankedFacts.slice(0, limit), ['position']);
};
