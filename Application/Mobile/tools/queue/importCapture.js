import { buildCapture, insertCapture } from '../db/captureStore';
import { writeSourceText } from '../db/cardStore';
import { runInTransaction } from '../db/connection';
import { checkFileSize, normalizePastedText } from '../rules/inputLimits';
import { getFileExtension } from '../rules/mediaPaths';
import { importFiles } from './importFiles';
import { unblockQueue } from './queueStore';

// The iOS player determines the format from the file extension.
const DEFAULT_AUDIO_EXTENSION = 'm4a';

const importText = ({ database }, capture, input) => {
  const text = normalizePastedText(input);
  return runInTransaction(database, async (transaction) => {
    await insertCapture(transaction, { ...capture, inputKind: 'text' });
    await writeSourceText(transaction, { captureId: capture.id, text });
  });
};

const importPdf = (services, capture, { uri, size }) => {
  checkFileSize('pdf', size);
  const files = { captureId: capture.id, uris: [uri], extension: 'pdf' };
  return importFiles(services, files, (transaction, [pdfPath]) =>
    insertCapture(transaction, { ...capture, inputKind: 'pdf', pdfPath }),
  );
};

const importAudio = (services, capture, { uri, name, size }) => {
  checkFileSize('audio', size);
  const extension = getFileExtension(name) ?? DEFAULT_AUDIO_EXTENSION;
  const files = { captureId: capture.id, uris: [uri], extension };
  return importFiles(services, files, (transaction, [audioPath]) =>
    insertCapture(transaction, { ...capture, inputKind: 'audio', audioPath }),
  );
};

/** Saves and queues a capture of a `pdf`, an `audio` file or `text`. Returns its ID. */
export const importCapture = async (services, { pdf, audio, text, ...options }) => {
  const capture = await buildCapture(services, options);
  unblockQueue();
  if (pdf) await importPdf(services, capture, pdf);
  else if (audio) await importAudio(services, capture, audio);
  else await importText(services, capture, text);
  return capture.id;
};
