import { getStem, getWordRarity } from '../../common/english/lexicon.js';
import { foldText } from '../../common/foldText.js';
import { hasUnspacedScript, splitWords } from '../../common/phrases.js';

const MAX_TERM_WORD_COUNT = 4;
const MAX_COUNTED_MENTIONS = 6;
const RARITY_SCALE = 25;
const LENGTH_SCALE = 5;
const UNSPACED_LENGTH_SCALE = 1.5;
const MAX_SPECIFICITY = 2.4;
const MENTION_WEIGHT = 0.75;
const COMPOUND_BONUS = 0.8;
const MIN_TECHNICAL_WORDING_SCORE = 1.2;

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

/** Indexes the phrases of `texts`, to tell the source's key terms from its other words. */
export const createTermIndex = (texts, language) => {
  const counts = countPhrases(texts);
  const countMentions = (term) => counts.get(splitStems(term).join(' ')) ?? 1;
  const scoreWording = (term) =>
    Math.min(getSpecificity(term, language), MAX_SPECIFICITY) +
    (splitStems(term).length > 1 ? COMPOUND_BONUS : 0);
  const isTechnical = (term) => scoreWording(term) >= MIN_TECHNICAL_WORDING_SCORE;

  return {
    countMentions,
    isTechnical,
    /** From about 0.5 (an everyday word, said once) to 4.5 (a technical compound that recurs). */
    scoreTerm: (term) =>
      MENTION_WEIGHT * Math.log(Math.min(countMentions(term), MAX_COUNTED_MENTIONS)) +
      scoreWording(term),
    isKeyTerm: (term) => countMentions(term) > 1 && isTechnical(term),
  };
};
