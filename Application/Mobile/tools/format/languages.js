import { LANGUAGE_NAMES } from '@pocketcue/contract/languages.js';

export const getLanguageName = (code) => LANGUAGE_NAMES[code] ?? code.toUpperCase();
