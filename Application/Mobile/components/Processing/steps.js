const LABEL_BY_STEP = {
  uploading: 'Uploading',
  queued: 'Waiting for the server',
  ocr: 'Reading image',
  transcription: 'Transcribing',
  structuring: 'Structuring',
};

const RECOGNITION_STEPS_BY_INPUT_KIND = {
  images: ['ocr'],
  pdf: ['ocr'],
  recording: ['transcription'],
  audio: ['transcription'],
  text: [],
};

export const getStepLabel = ({ inputKind }, step) =>
  step === 'ocr' && inputKind === 'pdf' ? 'Reading PDF' : LABEL_BY_STEP[step];

/** The steps that a capture goes through, in order. 'queued' can occur between any two. */
export const listSteps = ({ inputKind }) => [
  'uploading',
  ...RECOGNITION_STEPS_BY_INPUT_KIND[inputKind],
  'structuring',
];
