const MEBIBYTE = 1024 * 1024;

export const FREE_ACTIONS_PER_MONTH = 5;

export const MAX_IMAGE_COUNT = 10;
export const IMAGE_LONG_EDGE_PX = 2048;
export const IMAGE_JPEG_QUALITY = 0.8;
export const MAX_IMAGE_BYTES = 6 * MEBIBYTE;
export const MAX_IMAGE_PIXELS = 25_000_000;

export const MAX_AUDIO_SECONDS = 120 * 60;
export const MAX_AUDIO_BYTES = 256 * MEBIBYTE;
export const MAX_TRANSCRIPT_LENGTH = 300_000;

export const MAX_PDF_BYTES = 30 * MEBIBYTE;
export const MAX_PDF_PAGE_COUNT = 100;

export const MAX_RANKED_DISH_COUNT = 30;
export const MAX_TITLE_LENGTH = 120;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_ACTION_ITEM_LENGTH = 200;
export const QUIZ_OPTION_COUNT = 4;

export const RESULT_RETENTION_HOURS = 24;
