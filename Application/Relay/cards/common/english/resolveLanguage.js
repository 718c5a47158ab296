import { detectLanguage } from '../detectLanguage.js';
import { createWordSet, FUNCTION_WORDS } from './functionWords.js';
import { isDictionaryWord } from './lexicon.js';

const SAMPLE_LENGTH = 20_000;
const MIN_CONFIDENCE = 0.8;
const MIN_ENGLISH_LETTER_SHARE = 0.4;
// One such letter carries as much as several Latin ones, and English terms are often mixed in.
const MIN_OTHER_SCRIPT_SHARE = 0.2;
const OTHER_SCRIPT_PATTERN = /\p{Lo}/gu;

const FOREIGN_FUNCTION_WORDS = createWordSet(`
  der das und ist ein eine von mit für bis ich wir im zu le la les des du et une est pour dans je
  de el los las del una que por para en es il di che della è não uma da dos em het een van voor`);

/**
 * Returns the one language whose grammar applies to `pages`. Trigram detection mistakes terse or
 * handwritten English for other languages, so vocabulary decides first.
 */
export const resolveLanguage = (pages) => {
  const sample = pages
    .flatMap(({ lines }) => lines)
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map(({ text }) => text)
    .join('\n')
    .slice(0, SAMPLE_LENGTH);
  const words = sample.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
  const letterCount = words.join('').length;
  const otherScriptText = sample.match(OTHER_SCRIPT_PATTERN)?.join('') ?? '';
  if (otherScriptText.length > MIN_OTHER_SCRIPT_SHARE * letterCount)
    return detectLanguage(otherScriptText);

  const countMembers = (set) => words.filter((word) => set.has(word)).length;
  const isEnglish =
    countMembers(FOREIGN_FUNCTION_WORDS) <= countMembers(FUNCTION_WORDS) + 1 &&
    words.filter(isDictionaryWord).join('').length >= MIN_ENGLISH_LETTER_SHARE * letterCount;
  return isEnglish ? 'en' : detectLanguage(sample);
};
