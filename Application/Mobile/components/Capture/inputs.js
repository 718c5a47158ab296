import {
  MAX_AUDIO_BYTES,
  MAX_AUDIO_SECONDS,
  MAX_IMAGE_COUNT,
  MAX_PDF_BYTES,
  MAX_PDF_PAGE_COUNT,
  MAX_TRANSCRIPT_LENGTH,
} from '@pocketcue/contract/limits.js';
import { formatMegabytes, formatNumber } from '../../tools/format/text';

const MAX_AUDIO_MINUTES = MAX_AUDIO_SECONDS / 60;

export const PRIMARY_INPUTS = [
  {
    name: 'camera',
    icon: 'camera-outline',
    label: 'Camera',
    limit: `Up to ${MAX_IMAGE_COUNT} pages`,
  },
  {
    name: 'photos',
    icon: 'images-outline',
    label: 'Photos',
    limit: `Up to ${MAX_IMAGE_COUNT} images`,
  },
  {
    name: 'recording',
    icon: 'mic-outline',
    label: 'Record',
    limit: `Up to ${MAX_AUDIO_MINUTES} min`,
    isSpeech: true,
  },
];

export const SECONDARY_INPUTS = [
  {
    name: 'pdf',
    icon: 'document-outline',
    label: 'PDF',
    limit: `Up to ${MAX_PDF_PAGE_COUNT} pages, ${formatMegabytes(MAX_PDF_BYTES)}`,
  },
  {
    name: 'audio',
    icon: 'musical-notes-outline',
    label: 'Audio file',
    limit: `Up to ${MAX_AUDIO_MINUTES} min, ${formatMegabytes(MAX_AUDIO_BYTES)}`,
    isSpeech: true,
  },
  {
    name: 'text',
    icon: 'clipboard-outline',
    label: 'Paste text',
    limit: `Up to ${formatNumber(MAX_TRANSCRIPT_LENGTH)} characters`,
  },
];
