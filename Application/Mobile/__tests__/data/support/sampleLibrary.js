import { writeEmailDraft, renameCapture } from '../../../tools/db/cardStore';
import { runInTransaction, withConnection } from '../../../tools/db/connection';
import { addItem, removeItem, setTaskDone, updateItem } from '../../../tools/db/itemStore';
import { queryRows } from '../../../tools/db/rows';
import { getSettings, updateSettings } from '../../../tools/db/settingsStore';
import { gradeFlashcard, saveQuizSession } from '../../../tools/db/studyStore';
import { saveMeal } from '../../../tools/db/tripStore';
import { importCapture } from '../../../tools/queue/importCapture';
import { setReminder } from '../../../tools/queue/reconcileReminders';
import { getCaptureDirectory } from '../../../tools/rules/mediaPaths';
import { device } from '../../support/device';
import { createPickedFile, readDocument, readTable, writeDocument } from './dataServices';
import { TRANSCRIPTION } from './results';
import { seedCapture, seedTrip } from './seedCapture';

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, index) => index));

const CONTENT_TABLES_SQL = `SELECT name FROM pragma_table_list
  WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN ('jobs', 'fileDeletions')`;

const createMedia = ({ createId }, fileName) => {
  const id = createId();
  const path = `${getCaptureDirectory(id)}/${fileName}`;
  writeDocument(path, Buffer.concat([Buffer.from(fileName), EVERY_BYTE]));
  return { id, path };
};

const addMenu = async (services) => {
  const { id, path } = createMedia(services, 'page.jpg');
  const { dishes } = await seedCapture(services, { id, type: 'menu', imagePaths: [path] });
  const trip = await seedTrip(services, { name: 'Lisbon', destination: 'Portugal' });
  await saveMeal(services, { itemId: dishes[0].id, savedToTrip: true, tripId: trip.id });
  await removeItem(services, { listName: 'dishes', itemId: dishes[1].id });
  const values = { originalName: '麻婆豆腐', allergens: ['soy', 'gluten'] };
  await addItem(services, { captureId: id, listName: 'dishes', values });
};

const addMeeting = async (services) => {
  const { id, path: audioPath } = createMedia(services, 'recording.m4a');
  const { segments } = TRANSCRIPTION;
  const capture = { id, type: 'meeting', audioPath, audioDurationSec: 12, segments };
  const { actionItems } = await seedCapture(services, capture);
  await setTaskDone(services, { itemId: actionItems[1].id, done: true });
  await renameCapture(services, { captureId: id, title: 'Kick-off' });
  await runInTransaction(services.database, (transaction) =>
    writeEmailDraft(transaction, {
      captureId: id,
      subject: 'Next steps',
      body: 'Hi all,\n\tThanks',
    }),
  );
};

const addStudySet = async (services) => {
  const { id: captureId, flashcards, createdAt } = await seedCapture(services, { type: 'study' });
  await gradeFlashcard(services, { flashcard: flashcards[0], grade: 'easy' });
  await saveQuizSession(services, { captureId, startedAt: createdAt, score: 1, total: 1 });
};

const addDocuments = async (services) => {
  const { keyDates } = await seedCapture(services, { type: 'document' });
  const target = { listName: 'keyDates', itemId: keyDates[0].id };
  await updateItem(services, { ...target, changes: { label: 'Pay the water bill' } });
  await setReminder(services, target);
  const pdf = { uri: createPickedFile('%PDF'), size: 4 };
  await importCapture(services, { type: 'document', pdf });
};

/** Stores five captures that between them have a row in every table. */
export const createSampleLibrary = async (services) => {
  await updateSettings(services, { reminderHour: 18, allergens: ['peanuts'], diets: ['noPork'] });
  for (const addCaptures of [addMenu, addMeeting, addStudySet, addDocuments]) {
    await addCaptures(services);
  }
};

/** Returns every row, media file, scheduled notification and setting, in a comparable form. */
export const takeSnapshot = async (services) => {
  const tables = {};
  for (const { name } of await withConnection(services.database, (connection) =>
    queryRows(connection, CONTENT_TABLES_SQL),
  )) {
    tables[name] = (await readTable(services, name)).map((row) => JSON.stringify(row)).sort();
  }
  return {
    tables,
    files: device.listDocuments().map((path) => [path, readDocument(path, 'base64')]),
    notifications: await services.reminders.listScheduled(),
    settings: await getSettings(services),
  };
};
