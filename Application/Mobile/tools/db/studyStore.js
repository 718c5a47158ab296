import { getReviewOutcomes } from '../rules/reviewSchedule';
import { runInTransaction, withConnection } from './connection';
import { executeWrite, insertRows, queryRows, requireRow, updateRows } from './rows';

const MAX_REVIEW_CARD_COUNT = 500;

/** A study set is ready from its creation while its quiz is untaken, else when a card is due. */
export const refreshStudySet = (transaction, captureId) =>
  executeWrite(
    transaction,
    'studySets',
    `INSERT OR REPLACE INTO studySets (captureId, readyAt)
     SELECT id, CASE
       WHEN EXISTS (SELECT 1 FROM quizQuestions WHERE captureId = captures.id)
         AND NOT EXISTS (SELECT 1 FROM quizSessions WHERE captureId = captures.id)
       THEN createdAt
       ELSE (SELECT min(dueAt) FROM flashcards WHERE captureId = captures.id) END
     FROM captures WHERE id = ? AND type = 'study'`,
    [captureId],
  );

const queryFlashcards = (connection, condition, parameters) =>
  queryRows(
    connection,
    `SELECT flashcards.*, title AS captureTitle
     FROM flashcards JOIN captures ON captures.id = captureId
     WHERE ${condition} ORDER BY dueAt, position LIMIT ${MAX_REVIEW_CARD_COUNT}`,
    parameters,
  );

/** Returns the due flashcards of one set or of all sets. A set with none due yields every card. */
export const listReviewCards = ({ database }, captureId) =>
  withConnection(database, async (connection) => {
    const now = new Date().toISOString();
    if (!captureId) return queryFlashcards(connection, 'dueAt <= ?', [now]);
    const dueCards = await queryFlashcards(connection, 'captureId = ? AND dueAt <= ?', [
      captureId,
      now,
    ]);
    return dueCards.length > 0
      ? dueCards
      : queryFlashcards(connection, 'captureId = ?', [captureId]);
  });

const saveSchedule = (database, flashcardId, { intervalDays, easeHundredths, dueAt }) =>
  runInTransaction(database, async (transaction) => {
    const { id, captureId } = await requireRow(transaction, 'flashcards', flashcardId);
    await updateRows(transaction, 'flashcards', { id }, { intervalDays, easeHundredths, dueAt });
    await refreshStudySet(transaction, captureId);
  });

export const gradeFlashcard = ({ database }, { flashcard, grade }) =>
  saveSchedule(database, flashcard.id, getReviewOutcomes(flashcard, new Date())[grade]);

/** Restores the schedule of `flashcard`, which is the record as it was before grading. */
export const undoGrade = ({ database }, { flashcard }) =>
  saveSchedule(database, flashcard.id, flashcard);

export const saveQuizSession = ({ database, createId }, { captureId, startedAt, score, total }) =>
  runInTransaction(database, async (transaction) => {
    await requireRow(transaction, 'captures', captureId);
    const session = { id: createId(), captureId, startedAt, score, total };
    await insertRows(transaction, 'quizSessions', [session]);
    await refreshStudySet(transaction, captureId);
  });
