import { RelayError } from '@pocketcue/contract/errors.js';
import { resolveLanguage } from '../common/english/resolveLanguage.js';
import { joinTokens } from '../common/english/tokenize.js';
import { findTopic } from '../common/speech/findTopic.js';
import { isSpokenText } from '../common/speech/isSpokenText.js';
import { splitSpokenSentences } from '../common/speech/splitSpokenSentences.js';
import { extractPageFacts } from './layout/extractPageFacts.js';
import { buildQuiz } from './quiz/buildQuiz.js';
import { selectFacts } from './selectFacts.js';
import { createTermScorer } from './sentences/createTermScorer.js';
import { extractSentenceFacts } from './sentences/extractSentenceFacts.js';

const extractLectureFacts = (transcript) => {
  const sentences = splitSpokenSentences(transcript);
  const scoreTerm = createTermScorer(
    sentences.map(({ tokens }) => joinTokens(tokens)),
    'en',
  );
  return {
    title: findTopic(sentences),
    facts: extractSentenceFacts(sentences, { topic: null, scoreTerm, isSpoken: true }),
  };
};

/** Builds `{title, flashcards, quizQuestions}` from slides, notes, prose or a lecture transcript. */
export const buildStudyCard = ({ pages, transcript }) => {
  const language = resolveLanguage(pages);
  const isLecture = language === 'en' && transcript && isSpokenText(transcript);
  const { title, facts } = isLecture
    ? extractLectureFacts(transcript)
    : extractPageFacts(pages, language);
  const selectedFacts = selectFacts(facts, pages);
  if (selectedFacts.length === 0) {
    throw new RelayError(
      'no_items',
      'Nothing to study was found. Try slides, notes or a lecture that explain terms or facts.',
    );
  }
  return {
    title,
    flashcards: selectedFacts.map(({ front, back, source }) => ({ front, back, source })),
    quizQuestions: buildQuiz(selectedFacts, language),
  };
};
