import { maxBy, once, sumBy } from 'es-toolkit';
import { LATIN_SCRIPT_LANGUAGES } from './languageRules.js';
import { getFullIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { readTable, splitTerms } from './readTable.js';
import { countTokenLetters } from './tokenizeText.js';

const MAX_SAMPLE_LINE_COUNT = 200;
const MIN_EVIDENCE_LETTER_COUNT = 12;
// On a bilingual menu, the English half is the translation and is often the wordier one.
const MIN_BILINGUAL_RATIO = 0.5;

const getMalayMarkerRows = once(() => readTable('ms/markers.tsv'));

const countKnownLetters = (text, language) =>
  countTokenLetters(matchWords(text, [getFullIndex(language)]).filter(({ entry }) => entry));

/** Sums, line by line, the letters that `counts` explains beyond `otherCounts`. */
const sumAdvantage = (counts, otherCounts) =>
  sumBy(counts, (count, index) => Math.max(0, count - otherCounts[index]));

const selectMalayOrIndonesian = (lines) => {
  const words = new Set(
    lines
      .join(' ')
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
  const countMarkers = ({ terms }) => splitTerms(terms).filter((term) => words.has(term)).length;
  return maxBy(getMalayMarkerRows(), countMarkers).language;
};

/** Returns the language of a Latin-script menu, or null when its food words do not settle it. */
export const guessMenuLanguage = (lineTexts) => {
  const lines = lineTexts
    .filter((text) => /\p{Script=Latin}{3}/u.test(text))
    .slice(0, MAX_SAMPLE_LINE_COUNT)
    .map((text) => text.normalize('NFKC'));
  const [english, ...others] = LATIN_SCRIPT_LANGUAGES.map((language) => ({
    language,
    counts: lines.map((text) => countKnownLetters(text, language)),
  }));
  const getEvidence = ({ counts }) => sumAdvantage(counts, english.counts);
  const best = maxBy(others, getEvidence);

  const englishEvidence = sumAdvantage(english.counts, best.counts);
  const threshold = Math.max(MIN_EVIDENCE_LETTER_COUNT, englishEvidence * MIN_BILINGUAL_RATIO);
  if (getEvidence(best) >= threshold) {
    return best.language === 'id' ? selectMalayOrIndonesian(lines) : best.language;
  }
  return englishEvidence >= MIN_EVIDENCE_LETTER_COUNT ? 'en' : null;
};
