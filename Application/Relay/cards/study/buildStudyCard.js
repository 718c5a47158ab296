import { RelayError } from '@pocketcue/contract/errors.js';
import { sortBy } from 'es-toolkit';
import { resolveLanguage } from '../common/english/resolveLanguage.js';
import { joinTokens } from '../common/english/tokenize.js';
import { findTopic } from '../common/speech/findTopic.js';
import { isSpokenText } from '../common/speech/isSpokenText.js';
import { splitSpokenSentences } from '../common/speech/splitSpokenSentences.js';
import { extractPageFacts } from './layout/extractPageFacts.js';
import { isHardToRead } from './layout/legibility.js';
import { buildQuiz } from './quiz/buildQuiz.js';
import { selectFacts } from './selectFacts.js';
import { createTermIndex } from './sentences/createTermIndex.js';
import { explainKeyTerms } from './sentences/explainKeyTerms.js';
import { extractSentenceFacts } from './sentences/extractSentenceFacts.js';

const ILLEGIBLE_MESSAGE =
  'The writing was too hard to read. Try a closer, sharper photo, or paste the text.';
const NO_FACTS_MESSAGE =
  'Nothing to study was found. Try slides, notes or a lecture that explain terms or facts.';

const extractLectureFacts = (transcript) => {
  const sentences = splitSpokenSentences(transcript);
  const terms = createTermIndex(
    sentences.map(({ tokens }) => joinTokens(tokens)),
    'en',
  );
  const facts = extractSentenceFacts(sentences, { topic: null, terms, isSpoken: true });
  return {
    title: findTopic(sentences),
    facts: sortBy(
      [...facts, ...explainKeyTerms(sentences, facts, terms)],
      [({ source }) => source.offset],
    ),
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
      pages.every(isHardToRead) ? ILLEGIBLE_MESSAGE : NO_FACTS_MESSAGE,
    );
  }
  return {
    title,
    flashcards: selectedFacts.map(({ front, back, source }) => ({ front, back, source })),
    quizQuestions: buildQuiz(selectedFacts, language),
  };
};
