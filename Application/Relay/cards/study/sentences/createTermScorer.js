import { getStem, getWordRarity } from '../../common/english/lexicon.js';
import { foldText } from '../../common/foldText.js';
import { hasUnspacedScript, splitWords } from '../../common/phrases.js';

const MAX_TERM_WORD_COUNT = 4;
const MAX_COUNTED_MENTIONS = 6;
const RARITY_SCALE = 25;
const LENGTH_SCALE = 5;
const UNSPACED_LENGTH_SCALE = 1.5;
const MAX_SPECIFICITY = 2.4;
const COMPOUND_BONUS = 0.8;

const splitStems = (text) => splitWords(foldText(text)).map(getStem);

const countPhrases = (texts) => {
  const counts = new Map();
  for (const stems of texts.map(splitStems)) {
    for (let start = 0; start < stems.length; start += 1) {
      for (
        let end = start + 1;
        end <= Math.min(start + MAX_TERM_WORD_COUNT, stems.length);
        end += 1
      ) {
        const key = stems.slice(start, end).join(' ');
        counts.set(key, (counts.get(key) ?? 0) + 1);
      }
    }
  }
  return counts;
};

// Without a frequency list, a longer word is taken to be a rarer one.
const getSpecificity = (term, language) => {
  if (hasUnspacedScript(term)) return term.length / UNSPACED_LENGTH_SCALE;
  const scoreWord = (word) =>
    language === 'en' ? getWordRarity(word) / RARITY_SCALE : word.length / LENGTH_SCALE;
  return Math.max(...term.toLowerCase().replace(/'s?\b/g, '').split(/[ -]/).map(scoreWord));
};

/**
 * Returns a function that scores how central a term is to `texts`, from about 0.5 (an everyday
 * word, said once) to 5 (a technical compound that keeps recurring).
 */
export const createTermScorer = (texts, language) => {
  const counts = countPhrases(texts);
  return (term) => {
    const stems = splitStems(term);
    const mentionCount = Math.min(counts.get(stems.join(' ')) ?? 1, MAX_COUNTED_MENTIONS);
    const specificity = Math.min(getSpecificity(term, language), MAX_SPECIFICITY);
    return Math.log(mentionCount) + specificity + (stems.length > 1 ? COMPOUND_BONUS : 0);
  };
};
