import { BACKUP_MIME_TYPE } from '../backup/backupFormat';
import { createBackup } from '../backup/createBackup';
import { listCalendarEntries } from '../db/attentionStore';
import { getCard } from '../db/cardStore';
import { UserFacingError } from '../rules/errors';
import { formatAnkiDeck } from './ankiExport';
import { formatCalendar } from './calendarExport';
import { formatCardText } from './cardText';

const DEFAULT_FILE_NAME = 'Pocketcue';
// File systems allow 255 bytes, and a character takes up to four.
const MAX_FILE_NAME_LENGTH = 50;

const formatFileName = (title, extension) => {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [DEFAULT_FILE_NAME];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.${extension}`;
};

export const shareCardText = async (services, { captureId }) => {
  const card = await getCard(services, captureId);
  return services.sharing.shareText({ title: card.title, text: formatCardText(card) });
};

export const shareAnkiDeck = async (services, { captureId }) => {
  const card = await getCard(services, captureId);
  if (card.flashcards.length === 0) throw new UserFacingError('There are no flashcards to export.');
  return services.sharing.shareTextFile({
    fileName: formatFileName(card.title, 'txt'),
    mimeType: 'text/plain',
    text: formatAnkiDeck(card),
  });
};

export const shareCalendar = async (services, { captureId } = {}) => {
  const entries = await listCalendarEntries(services, captureId);
  if (entries.length === 0) {
    throw new UserFacingError('There are no dates, or open tasks with a due date, to export.');
  }
  return services.sharing.shareTextFile({
    fileName: formatFileName(captureId ? entries[0].captureTitle : DEFAULT_FILE_NAME, 'ics'),
    mimeType: 'text/calendar',
    text: formatCalendar(entries, new Date()),
  });
};

export const shareBackup = async (services, { onProgress }) => {
  const path = await createBackup(services, { onProgress });
  const uri = services.mediaFiles.getUri(path);
  return services.sharing.shareFile({ uri, mimeType: BACKUP_MIME_TYPE });
};
