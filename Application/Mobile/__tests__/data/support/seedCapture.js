import { validateResult } from '@pocketcue/contract/results.js';
import { buildCapture, insertCapture } from '../../../tools/db/captureStore';
import { getCard, writeResult, writeSourceText } from '../../../tools/db/cardStore';
import { runInTransaction } from '../../../tools/db/connection';
import { updateSettings } from '../../../tools/db/settingsStore';
import { createTrip } from '../../../tools/db/tripStore';
import { RESULTS } from './results';

/** Writes a capture and, when it is `ready`, its result. Returns the capture's ID. */
export const writeCapture = async (
  services,
  transaction,
  { type, result = RESULTS[type], status = 'ready', segments, ...fields },
) => {
  const capture = {
    ...(await buildCapture(services, { type })),
    inputKind: fields.audioPath || segments ? 'recording' : 'images',
    status,
    ...fields,
  };
  const captureId = capture.id;
  await insertCapture(transaction, capture);
  if (segments) {
    const text = segments.map((segment) => segment.text).join('\n');
    await writeSourceText(transaction, { captureId, text, segments });
  }
  if (status === 'ready') {
    await writeResult(transaction, {
      captureId,
      result: validateResult(type, { ...result, title: fields.title ?? result.title }),
      createId: services.createId,
      now: new Date(capture.createdAt),
    });
  }
  return captureId;
};

/** Stores a capture without calling the relay, and returns its card. Media files are not created. */
export const seedCapture = async (services, options) => {
  const captureId = await runInTransaction(services.database, (transaction) =>
    writeCapture(services, transaction, options),
  );
  return getCard(services, captureId);
};

export const seedTrip = createTrip;

export const grantUploadConsent = (services) =>
  updateSettings(services, { uploadConsent: 'granted' });
