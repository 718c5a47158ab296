import { franc } from 'franc';

const LANGUAGES_BY_ISO_639_3 = {
  cmn: 'zh',
  deu: 'de',
  ell: 'el',
  eng: 'en',
  fra: 'fr',
  ind: 'id',
  ita: 'it',
  jpn: 'ja',
  kor: 'ko',
  nld: 'nl',
  por: 'pt',
  spa: 'es',
  tha: 'th',
  tur: 'tr',
  vie: 'vi',
  zlm: 'ms',
};

/** Returns the ISO 639-1 code of the supported language that best matches `text`. */
export const detectLanguage = (text) =>
  LANGUAGES_BY_ISO_639_3[franc(text, { only: Object.keys(LANGUAGES_BY_ISO_639_3) })] ?? 'en';
