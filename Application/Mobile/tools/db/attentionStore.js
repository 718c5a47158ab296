import { addDays, getLocalDate } from '../rules/calendarDates';
import { withConnection } from './connection';
import { queryRow, queryRows } from './rows';

const UPCOMING_DAY_COUNT = 30;
// Counting stops here, so that its cost does not grow with the library.
const MAX_COUNT = 100;

const CAPTURE_TITLE = '(SELECT title FROM captures WHERE captures.id = captureId) AS captureTitle';

const getUpcomingRange = (locale) => {
  const today = getLocalDate(new Date(), locale.getTimeZone());
  return [today, addDays(today, UPCOMING_DAY_COUNT)];
};

export const listOpenTasks = ({ database }, { limit, offset }) =>
  withConnection(database, (connection) =>
    queryRows(
      connection,
      `SELECT id, captureId, ${CAPTURE_TITLE}, text, owner, dueDate FROM actionItems WHERE NOT done
       ORDER BY dueDate IS NULL, dueDate, createdAt DESC, position LIMIT ? OFFSET ?`,
      [limit, offset],
    ),
  );

export const listReadyQuizzes = ({ database }, { limit, offset }) =>
  withConnection(database, (connection) => {
    const now = new Date().toISOString();
    return queryRows(
      connection,
      `SELECT captureId AS id, captureId, ${CAPTURE_TITLE},
         (SELECT count(*) FROM flashcards
          WHERE captureId = studySets.captureId AND dueAt <= ?) AS dueCount,
         (SELECT count(*) FROM quizQuestions WHERE captureId = studySets.captureId) AS questionCount,
         EXISTS (SELECT 1 FROM quizSessions WHERE captureId = studySets.captureId) AS hasSession
       FROM studySets WHERE readyAt <= ? ORDER BY readyAt DESC, captureId DESC LIMIT ? OFFSET ?`,
      [now, now, limit, offset],
    );
  });

export const listUpcomingDates = ({ database, locale }, { limit, offset }) =>
  withConnection(database, (connection) =>
    queryRows(
      connection,
      `SELECT id, captureId, ${CAPTURE_TITLE}, label, date, lowConfidence, reminderAt
       FROM keyDates WHERE date BETWEEN ? AND ? ORDER BY date, position LIMIT ? OFFSET ?`,
      [...getUpcomingRange(locale), limit, offset],
    ),
  );

const buildCount = (source) =>
  `(SELECT count(*) FROM (SELECT 1 FROM ${source} LIMIT ${MAX_COUNT}))`;

export const getAttentionCounts = ({ database, locale }) =>
  withConnection(database, async (connection) => {
    const now = new Date().toISOString();
    const counts = await queryRow(
      connection,
      `SELECT ${buildCount('actionItems WHERE NOT done')} AS taskCount,
         ${buildCount('studySets WHERE readyAt <= ?')} AS quizCount,
         ${buildCount('flashcards WHERE dueAt <= ?')} AS dueFlashcardCount,
         ${buildCount('keyDates WHERE date BETWEEN ? AND ?')} AS dateCount`,
      [now, now, ...getUpcomingRange(locale)],
    );
    const totalCount = Math.min(MAX_COUNT, counts.taskCount + counts.quizCount + counts.dateCount);
    return { ...counts, totalCount };
  });

/** Returns key dates and dated open tasks: those of `captureId`, or else all from today on. */
export const listCalendarEntries = ({ database, locale }, captureId) =>
  withConnection(database, (connection) =>
    queryRows(
      connection,
      `SELECT *, ${CAPTURE_TITLE} FROM (
         SELECT id, captureId, label AS summary, NULL AS owner, date, computedFrom, lowConfidence
         FROM keyDates
         UNION ALL
         SELECT id, captureId, text, owner, dueDate, computedFrom, FALSE
         FROM actionItems WHERE NOT done AND dueDate IS NOT NULL
       ) WHERE ${captureId ? 'captureId = ?' : 'date >= ?'} ORDER BY date, id`,
      [captureId ?? getLocalDate(new Date(), locale.getTimeZone())],
    ),
  );
