import { sortBy } from 'es-toolkit';
import { getContentStems } from '../../common/contentStems.js';

const DISTRACTOR_COUNT = 3;
const SHORTLIST_LENGTH = 7;
const YEAR_STEPS = [3, 7, 12];

const isSubset = (first, second) => [...first].every((stem) => second.has(stem));

// "Dune" and "coastal dune" could both be right, as could two formulas for one variable.
const overlaps = (first, second) =>
  isSubset(first.stems, second.stems) ||
  isSubset(second.stems, first.stems) ||
  (Boolean(first.variable) && first.variable === second.variable);

/** Returns nearby years, of which `earlierCount` precede `answer`. */
const createYearDistractors = (answer, earlierCount) => {
  const year = Number(answer.text);
  // A later year than a recent one could lie in the future.
  const isRecent = year > 2010;
  return YEAR_STEPS.map((step, index) =>
    String(index < earlierCount || isRecent ? year - step : year + step),
  );
};

const getDissimilarity = (answer, candidate) => {
  const getTraits = ({ text, stems }) => [
    [...stems].at(-1),
    /s$/.test(text),
    /^.\S*\s\p{Lu}/u.test(text),
    /\p{Lu}{2}/u.test(text),
  ];
  const answerTraits = getTraits(answer);
  const differenceCount = getTraits(candidate).filter(
    (trait, index) => trait !== answerTraits[index],
  ).length;
  return (
    differenceCount +
    Math.log1p(Math.abs(answer.position - candidate.position)) / 2 +
    (answer.isDefined !== candidate.isDefined)
  );
};

/**
 * Picks three wrong options for `question` from `candidates`, or returns null. None is mentioned
 * in the question's source, where it might be right too. `rank`, from 0 to 3, is the number of
 * options that should be longer (or, for a year, earlier) than the answer.
 */
export const selectDistractors = ({ answer, text, source }, candidates, rank) => {
  if (answer.kind === 'year') return createYearDistractors(answer, rank);

  const sourceStems = getContentStems(`${text} ${source.quote}`);
  const eligible = candidates.filter(
    (candidate) => candidate.kind === answer.kind && !isSubset(candidate.stems, sourceStems),
  );
  const shortlist = [];
  for (const candidate of sortBy(eligible, [(other) => getDissimilarity(answer, other)])) {
    if (shortlist.length === SHORTLIST_LENGTH) break;
    if (![answer, ...shortlist].some((option) => overlaps(option, candidate)))
      shortlist.push(candidate);
  }
  if (shortlist.length < DISTRACTOR_COUNT) return null;

  const texts = shortlist.map((candidate) => candidate.text);
  const longer = texts.filter(({ length }) => length >= answer.text.length);
  const shorter = texts.filter(({ length }) => length < answer.text.length);
  return [...longer.slice(0, rank), ...shorter, ...longer.slice(rank)].slice(0, DISTRACTOR_COUNT);
};
