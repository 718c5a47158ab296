import { createHash } from 'node:crypto';
import { RelayError } from '@pocketcue/contract/errors.js';
import { structureRequestSchema } from '@pocketcue/contract/requests.js';
import { parseJsonBody, parseRequest } from '../../api/parseRequest.js';
import { removeOrphanedUploads } from '../../jobs/uploadFiles.js';
import { openImage } from '../ocr/decodeImage.js';
import { getPdfPageCount } from '../pdf/openPdf.js';

export { getAudioDuration } from '../asr/decodeAudio.js';

let relayOptions;

export const initialize = (options) => {
  relayOptions = options;
};

const decodeBase64 = (text) => Buffer.from(text, 'base64');

/** Parses and validates a /structure body, which at up to 80 MB would stall the request thread. */
export const inspectStructureBody = async (body) => {
  const { installId, ...fields } = parseRequest(structureRequestSchema, parseJsonBody(body));
  const images = fields.images?.map(decodeBase64);
  const pdf = fields.pdf && decodeBase64(fields.pdf);
  const transcript = images || pdf ? undefined : (fields.transcript ?? '');
  if (transcript?.trim() === '' && fields.type !== 'email') {
    throw new RelayError('no_text', 'There is no text to work with.');
  }
  for (const image of images ?? []) await openImage(image);

  return {
    installId,
    parameters: { ...fields, images, pdf, transcript },
    fingerprint: createHash('sha256').update(JSON.stringify(fields)).digest('hex'),
    size: {
      byteCount: body.length,
      pageCount: pdf ? await getPdfPageCount(pdf) : images?.length,
      textLength: transcript?.length,
    },
  };
};

// This process outlives a relay that is killed, long enough to remove its files.
export const handleRelayExit = () =>
  removeOrphanedUploads(relayOptions.uploadDirectory, relayOptions.relayPid);
