import { once } from 'es-toolkit';
import { Converter } from 'opencc-js/t2cn';
import { foldText } from '../../../common/foldText.js';
import { LANGUAGE_RULES } from '../languageRules.js';

const MIN_STEM_LENGTH = 3;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const ASCII_TEXT = /^[ -~]*$/;
const THAI_TONE_MARKS_AND_KANA_VOICING = /[\u0e47-\u0e4c]|\u3099|\u309a/g;

const createReplacer = (replacements) => {
  const pattern = new RegExp(Object.keys(replacements).join('|'), 'g');
  return (text) => text.replace(pattern, (match) => replacements[match]);
};

const zipCharacters = (sources, targets) =>
  Object.fromEntries([...sources].map((source, index) => [source, targets[index]]));

const replaceUndecomposedLetters = createReplacer({
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ...zipCharacters('ıđðøς', 'iddoσ'),
});

// Small kana, then the kanji that OCR confuses with katakana.
const replaceSimilarKana = createReplacer(
  zipCharacters('ぁぃぅぇぉっゃゅょ力口一卜二夕工才八', 'あいうえおつやゆよかろーとにたえおは'),
);

const getChineseConverter = once(() => Converter({ from: 'tw', to: 'cn' }));

export const simplifyChinese = (text) => getChineseConverter()(text);

// wanakana's converter also rewrites the long vowel mark, which depends on the preceding kana.
const shiftKatakana = (text) =>
  text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );

/** Removes the differences that never distinguish two terms, such as case. */
export const getExactKey = (text, language) =>
  language === 'ja' ? shiftKatakana(text) : text.replaceAll('İ', 'i').toLowerCase();

/** Removes the marks that writers omit and OCR loses from an exact key. */
export const getFoldedKey = (exactKey, language) => {
  if (ASCII_TEXT.test(exactKey) || language === 'zh' || language === 'ko') return exactKey;
  if (language !== 'ja' && language !== 'th') return replaceUndecomposedLetters(foldText(exactKey));
  return replaceSimilarKana(
    exactKey.normalize('NFD').replace(THAI_TONE_MARKS_AND_KANA_VOICING, ''),
  );
};

export const getStemKey = (foldedKey, language) => {
  const stem = (LANGUAGE_RULES[language].inflections ?? []).reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    foldedKey,
  );
  return stem.length < MIN_STEM_LENGTH ? foldedKey : stem;
};

/** Maps the Latin letters and digits that OCR confuses to one representative. */
export const getShapeKey = createReplacer({
  rn: 'm',
  vv: 'w',
  ...zipCharacters('i105c', 'llose'),
});
