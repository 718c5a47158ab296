import { getLocalDate } from '../rules/calendarDates';
import { getStatusChanges } from '../rules/captureStatus';
import { findRow, insertSortedRow, updateRows } from './rows';
import { indexCard } from './searchIndex';
import { getSettings } from './settingsStore';

const DEFAULT_TITLES = {
  menu: 'Menu',
  meeting: 'Meeting',
  study: 'Study set',
  document: 'Document',
};

/** Returns a new capture record, without its input, for the options of the capture sheet. */
export const buildCapture = async (services, { type, tripId, language, sourceLanguage }) => {
  const now = new Date();
  return {
    id: services.createId(),
    type,
    title: DEFAULT_TITLES[type],
    createdAt: now.toISOString(),
    // Relative dates in the content count from this day, wherever and whenever it is processed.
    capturedOn: getLocalDate(now, services.locale.getTimeZone()),
    tripId: type === 'menu' ? tripId : null,
    language: language ?? (await getSettings(services)).targetLanguage,
    sourceLanguage,
  };
};

/** Inserts `capture`. A `tripId` whose trip no longer exists is cleared. */
export const insertCapture = async (transaction, capture) => {
  const trip = capture.tripId && (await findRow(transaction, 'trips', { id: capture.tripId }));
  await insertSortedRow(transaction, 'captures', { ...capture, tripId: trip ? trip.id : null });
  await indexCard(transaction, capture.id);
};

/** Applies a status `event`, with `extraChanges`, if the capture's current status allows it. */
export const applyStatusEvent = async (transaction, captureId, event, extraChanges) => {
  const capture = await findRow(transaction, 'captures', { id: captureId });
  const changes = capture && getStatusChanges(capture.status, event);
  if (!changes) return;
  await updateRows(transaction, 'captures', { id: captureId }, { ...changes, ...extraChanges });
};
