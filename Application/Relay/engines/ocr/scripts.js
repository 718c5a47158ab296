import { getLongestGap, getText, isLegible } from './recognitions.js';

// In line heights.
const MIN_UNRECOGNIZED_WORD_LENGTH = 2;

const NUMBER = String.raw`\p{Sc}?\d+(?:[.,:/\-]\d+)*(?:(?:[kKg]|kg|ml)\b|%)?|\p{Sc}`;
const STANDALONE_NUMBER = String.raw`(?<![\p{L}\d])(?:${NUMBER})(?!\d|\p{L}{4})`;
const LATIN_WORD = String.raw`(?<!\p{L})(?:[A-Z]{3,}|[A-Za-z][a-z]{2,})(?!\p{L})`;
// PP-OCR writes Greek letters as the Latin ones that they resemble; these resemble none.
const HAS_LATIN_ONLY_LETTER = '(?=[A-Za-z]{0,30}[CDGJLQRSUVWbcdfghjlmqrs])';

const hasUnknownGlyphs = (recognition) =>
  !isLegible(recognition) ||
  /\p{Ll}\p{Lu}/u.test(getText(recognition)) ||
  getLongestGap(recognition) > MIN_UNRECOGNIZED_WORD_LENGTH;

const matchesText = (pattern) => (recognition) => pattern.test(getText(recognition));

/**
 * The scripts that PP-OCR's alphabet lacks in whole or in part, and that Tesseract recognizes.
 *
 * - `isCandidate` tests a PP-OCR recognition for signs of the script.
 * - `letterPattern` matches the script's words.
 * - `signaturePattern` matches characters that are frequent in real text, but rare in what the
 *   model makes of another script or of an upside-down page.
 * - `retainedPattern` matches the text for which PP-OCR stays the authority.
 */
export const TESSERACT_SCRIPTS = [
  {
    language: 'vi',
    modelName: 'vie',
    isCandidate: matchesText(/[ươồ]|đ\p{L}|[àáâêìíòóôùúă](?:nh|ng)\b/iu),
    letterPattern: /\p{sc=Latin}+/gu,
    signaturePattern: /[ươđ\u1ea0-\u1ef9]/giu,
    minSignatureShare: 0.04,
    retainedPattern: new RegExp(STANDALONE_NUMBER, 'gu'),
  },
  {
    language: 'el',
    modelName: 'ell',
    isCandidate: matchesText(/\p{sc=Greek}\p{L}{2}|\p{L}{2}\p{sc=Greek}/u),
    letterPattern: /\p{sc=Greek}{2,}/gu,
    signaturePattern: /[σςωθξψζιάέήίόύώ]/giu,
    minSignatureShare: 0.12,
    retainedPattern: new RegExp(`${STANDALONE_NUMBER}|${HAS_LATIN_ONLY_LETTER}${LATIN_WORD}`, 'gu'),
  },
  {
    language: 'ko',
    modelName: 'kor',
    isCandidate: hasUnknownGlyphs,
    letterPattern: /[가-힣]+/gu,
    signaturePattern: /[가-힣]{2,}/gu,
    minSignatureShare: 0.3,
    retainedPattern: new RegExp(`${NUMBER}|${LATIN_WORD}`, 'gu'),
  },
  {
    language: 'th',
    modelName: 'tha',
    isCandidate: hasUnknownGlyphs,
    letterPattern: /\p{sc=Thai}{2,}/gu,
    signaturePattern:
      /[\u0e48\u0e49][าอวงนมย]|\u0e31[ดนงบกว]|\u0e35ย|\u0e37อ|\u0e4dา|[\u0e34-\u0e39][\u0e48\u0e49]|หม|ปล|กร|ชา|เ.\u0e47|[เโ].[\u0e48\u0e49]/gu,
    minSignatureShare: 0.17,
    retainedPattern: new RegExp(`${STANDALONE_NUMBER}|${LATIN_WORD}`, 'gu'),
  },
];
