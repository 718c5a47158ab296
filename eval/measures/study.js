import { computePercent, foldForComparison } from './common.js';

const SCORED_CARD_COUNT = 30;
const MAX_CARD_LENGTH = 400;
const MIN_QUESTION_COUNT = 3;

const foldCard = ({ front, back }) => foldForComparison(`${front} ${back}`);

const containsPhrase = (foldedText, phrase) => foldedText.includes(foldForComparison(phrase));

const coversConcept = (foldedText, { term, keywords }) =>
  containsPhrase(foldedText, term) &&
  keywords.some((keyword) => containsPhrase(foldedText, keyword));

const isLongestOptionCorrect = ({ options, correctIndex }) =>
  options.every(
    (option, index) => index === correctIndex || option.length < options[correctIndex].length,
  );

export const countCase = ({ concepts, noise = [] }, result) => {
  const { flashcards = [], quizQuestions = [] } = result ?? {};
  const scoredTexts = flashcards
    .slice(0, SCORED_CARD_COUNT)
    .filter(({ front, back }) => front.length + back.length <= MAX_CARD_LENGTH)
    .map(foldCard);
  return {
    conceptCount: concepts.length,
    coveredConceptCount: concepts.filter((concept) =>
      scoredTexts.some((text) => coversConcept(text, concept)),
    ).length,
    cardCount: flashcards.length,
    noisyCardCount: flashcards
      .map(foldCard)
      .filter((text) => noise.some((phrase) => containsPhrase(text, phrase))).length,
    setCount: 1,
    setWithQuizCount: Number(quizQuestions.length >= MIN_QUESTION_COUNT),
    questionCount: quizQuestions.length,
    longestCorrectCount: quizQuestions.filter(isLongestOptionCorrect).length,
  };
};

export const computeMeasures = (counters) => ({
  conceptRecall: computePercent(counters.coveredConceptCount, counters.conceptCount),
  noiseRate: computePercent(counters.noisyCardCount, counters.cardCount),
  quizCoverage: computePercent(counters.setWithQuizCount, counters.setCount),
  longestOptionRate: computePercent(counters.longestCorrectCount, counters.questionCount),
});
