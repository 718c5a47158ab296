import { validateResult } from '@pocketcue/contract/results.js';
import { MAX_TRANSCRIPT_LENGTH } from '@pocketcue/contract/limits.js';
import { applyStatusEvent } from '../db/captureStore';
import {
  getCard,
  getSourceText,
  writeEmailDraft,
  writeResult,
  writeSourceText,
} from '../db/cardStore';
import { updateRows } from '../db/rows';
import { getUsage, saveUsage } from '../db/usageStore';
import { createInvalidResponseError, UserFacingError } from '../rules/errors';
import { hasAllowance } from '../rules/usage';
import { checkAllowance } from './allowance';

const createMissingInputError = (cause) =>
  new UserFacingError('The photo, file or recording is missing from this phone.', { cause });

const readFileInput = async (mediaFiles, { imagePaths, pdfPath }) => {
  try {
    if (pdfPath) return { pdf: await mediaFiles.readBase64(pdfPath) };
    return { images: await Promise.all(imagePaths.map((path) => mediaFiles.readBase64(path))) };
  } catch (error) {
    throw createMissingInputError(error);
  }
};

const readCardInput = async (services, card) =>
  card.inputKind === 'images' || card.inputKind === 'pdf'
    ? readFileInput(services.mediaFiles, card)
    : { transcript: (await getSourceText(services, card.id))?.text };

const readEmailInput = async (services, card) => ({
  title: card.title,
  // The text of a long PDF can exceed the limit for a transcript.
  transcript: (await getSourceText(services, card.id))?.text.slice(0, MAX_TRANSCRIPT_LENGTH),
  actionItems: card.actionItems.map(({ text, owner, dueDate, done }) => ({
    text,
    owner,
    dueDate,
    done,
  })),
});

const parseResult = (type, resultJson) => {
  try {
    return validateResult(type, JSON.parse(resultJson));
  } catch (error) {
    throw createInvalidResponseError(error);
  }
};

const requestResult = async (services, { card, type, input, context }) => {
  // A resumed job may itself be the last action of the month, so it is never checked.
  if (!context.isResumed && !hasAllowance(await getUsage(services))) {
    await checkAllowance(services, context);
  }
  const { language, sourceLanguage, capturedOn } = card;
  const region = services.locale.getRegion();
  const request = { type, language, sourceLanguage, capturedOn, region, ...input };
  const { resultJson, usage } = await services.relay.structure(request, context);
  const result = parseResult(type, resultJson);
  // The mirror is refreshed later anyway; failing to write it must not discard the result.
  await Promise.allSettled([saveUsage(services, usage)]);
  return result;
};

const transcribeAudio = async (services, card, context) => {
  const { id, audioPath } = card;
  const reader = await services.mediaFiles.openReader(audioPath);
  if (!reader) throw createMissingInputError();
  await reader.close();
  if (!context.isResumed) await checkAllowance(services, context);

  const { transcript, segments } = await services.relay.transcribe({ audioPath }, context);
  return async (transaction) => {
    await writeSourceText(transaction, { captureId: id, text: transcript, segments });
    // An imported file has no known duration until the player loads it.
    const audioDurationSec = card.audioDurationSec ?? Math.ceil(segments.at(-1)?.end ?? 0);
    await updateRows(transaction, 'captures', { id }, { audioDurationSec });
  };
};

const structureCard = async (services, card, context) => {
  const input = await readCardInput(services, card);
  const result = await requestResult(services, { card, type: card.type, input, context });
  return async (transaction) => {
    const { createId } = services;
    await writeResult(transaction, { captureId: card.id, result, createId, now: new Date() });
    await updateRows(
      transaction,
      'captures',
      { id: card.id },
      { sourceLanguage: card.sourceLanguage },
    );
    await applyStatusEvent(transaction, card.id, 'succeed');
  };
};

const draftEmail = async (services, card, context) => {
  const input = await readEmailInput(services, card);
  const draft = await requestResult(services, { card, type: 'email', input, context });
  return (transaction) => writeEmailDraft(transaction, { captureId: card.id, ...draft });
};

const HANDLERS_BY_JOB_KIND = {
  transcribe: transcribeAudio,
  structure: structureCard,
  regenerate: structureCard,
  email: draftEmail,
};

/** Performs the relay call of `job` and returns a function that saves its outcome. */
export const performJob = async (services, job, context) => {
  const card = await getCard(services, job.captureId);
  const sourceLanguage = job.sourceLanguage ?? card.sourceLanguage;
  return HANDLERS_BY_JOB_KIND[job.kind](services, { ...card, sourceLanguage }, context);
};
