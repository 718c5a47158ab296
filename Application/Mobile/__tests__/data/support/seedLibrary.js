import { CAPTURE_TYPES } from '@pocketcue/contract/fields.js';
import { runInTransaction } from '../../../tools/db/connection';
import { insertTrip } from '../../../tools/db/tripStore';
import { addDays, getLocalDate } from '../../../tools/rules/calendarDates';
import { writeCapture } from './seedCapture';
import { createTextGenerator } from './syntheticText';

const TEXT_SEED = 1;
const CAPTURE_INTERVAL_MS = 4 * 60 * 60 * 1000;
const CAPTURES_PER_TRIP = 25;
// 150 words a minute.
const SEGMENT_SECONDS = 6;
const WORDS_PER_SEGMENT = 15;
const LONG_RECORDING_SECONDS = 3600;
const SHORT_RECORDING_SECONDS = 60;

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

const createSourceText = ({ getWords }) => createList(25, () => getWords(6)).join('\n');

const RESULT_FACTORIES = {
  menu: (text) => ({
    sourceText: createSourceText(text),
    dishes: createList(12, (index) => ({
      rank: index + 1,
      originalName: index % 3 === 0 ? text.getHanText(4) : text.getWords(3),
      translatedName: text.getWords(3),
      price: `${5 + text.getInteger(20)}.50`,
      currency: 'EUR',
      phrase: text.getWords(5),
      reason: text.getWords(4),
    })),
  }),
  meeting: (text, getDate) => ({
    actionItems: createList(8, (index) => ({
      text: text.getWords(7),
      dueDate: index % 2 === 0 ? getDate() : null,
    })),
  }),
  study: (text) => ({
    sourceText: createSourceText(text),
    flashcards: createList(10, () => ({ front: text.getWords(4), back: text.getWords(8) })),
    quizQuestions: createList(4, (correctIndex) => ({
      question: text.getWords(8),
      options: createList(4, () => text.getWords(2)),
      correctIndex,
    })),
  }),
  document: (text, getDate) => ({
    sourceText: createSourceText(text),
    keyFacts: createList(6, () => ({ label: text.getWords(2), value: text.getWords(2) })),
    attentionItems: createList(2, () => ({ text: text.getWords(10), severity: 'info' })),
    keyDates: createList(4, () => ({ label: text.getWords(2), date: getDate() })),
  }),
};

const createSegments = ({ getWords }, durationSeconds) =>
  createList(durationSeconds / SEGMENT_SECONDS, (index) => ({
    start: index * SEGMENT_SECONDS,
    end: (index + 1) * SEGMENT_SECONDS,
    text: getWords(WORDS_PER_SEGMENT),
  }));

/**
 * Stores `captureCount` ready captures, the four types in turn, with trips. The newest
 * `longTranscriptCount` meetings have an hour of speech each. Returns `{ captureIds, vocabulary }`,
 * newest capture and most frequent word first.
 */
export const seedLibrary = (services, { captureCount, longTranscriptCount = 0 }) =>
  runInTransaction(services.database, async (transaction) => {
    const text = createTextGenerator(TEXT_SEED);
    const now = new Date();
    const today = getLocalDate(now, services.locale.getTimeZone());
    const getDate = () => addDays(today, text.getInteger(45) - 5);
    const captureIds = [];
    let tripId;

    for (let index = 0; index < captureCount; index += 1) {
      const type = CAPTURE_TYPES[index % CAPTURE_TYPES.length];
      const createdAt = new Date(now - index * CAPTURE_INTERVAL_MS).toISOString();
      if (index % CAPTURES_PER_TRIP === 0) {
        tripId = services.createId();
        await insertTrip(transaction, { id: tripId, name: text.getWords(2), createdAt });
      }
      const isLong = index < longTranscriptCount * CAPTURE_TYPES.length;
      const durationSeconds = isLong ? LONG_RECORDING_SECONDS : SHORT_RECORDING_SECONDS;
      const captureId = await writeCapture(services, transaction, {
        type,
        createdAt,
        title: text.getWords(4),
        result: RESULT_FACTORIES[type](text, getDate),
        ...(type === 'menu' && { tripId }),
        ...(type === 'meeting' && { segments: createSegments(text, durationSeconds) }),
      });
      captureIds.push(captureId);
    }
    return { captureIds, vocabulary: text.vocabulary };
  });
