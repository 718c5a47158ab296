import { getWordIndex } from './loadLexicon.js';
import { computeFoodShare } from './measureFoodShare.js';
import { parseTerms, splitPhrases } from './parseEnglish.js';
import { computeKnownShare, countLetters, retokenizeText, tokenizeRuns } from './tokenizeText.js';
import { translateToEnglish } from './translateToEnglish.js';

const MIN_KNOWN_SHARE_WITHOUT_FOOD = 0.6;
const MIN_SUBTITLE_LETTER_COUNT = 6;

// Translating a stray adjective in an otherwise unknown name would only garble it.
const hasKnownContent = ({ tokens }) =>
  computeFoodShare(tokens) > 0 || computeKnownShare(tokens) >= MIN_KNOWN_SHARE_WITHOUT_FOOD;

const isSpeciality = ({ entry }) => entry?.isSpeciality;

/** Replaces each named dish of `run` with the words that spell it, and drops uncertain matches. */
const listLiteralTokens = (run) =>
  run.tokens
    .flatMap((token) =>
      isSpeciality(token) ? retokenizeText(token.text, run, getWordIndex) : token,
    )
    .map((token) => (token.isUncertain ? { text: token.text } : token));

/** Finds the English half of a name that is printed in two scripts. */
const findSubtitle = (runs) =>
  runs.length > 1
    ? [runs.at(-1), runs[0]].find(
        (run) =>
          run.language === 'en' &&
          hasKnownContent(run) &&
          countLetters(run.text) >= MIN_SUBTITLE_LETTER_COUNT,
      )
    : undefined;

/**
 * Reads `text` from a menu in `menuLanguage`. `phrases` holds the English terms of its
 * translation, and `literalPhrases` those of a word-by-word translation, which names only the
 * ingredients that are printed.
 */
export const analyzeText = (text, menuLanguage) => {
  const allRuns = tokenizeRuns(text, menuLanguage);
  const subtitle = findSubtitle(allRuns);
  const runs = allRuns.filter((run) => run !== subtitle);
  const knownRuns = runs.filter(hasKnownContent);
  const language = (knownRuns.find((run) => run.language !== 'en') ?? knownRuns[0])?.language;
  const tokens = runs.flatMap((run) => run.tokens);

  const translateTokens = (runTokens) => translateToEnglish(runTokens, language ?? 'en');
  const subtitleTranslation = subtitle && translateToEnglish(subtitle.tokens, 'en');
  const parsePhrases = (english) =>
    splitPhrases(parseTerms([english, subtitleTranslation].filter(Boolean).join(', ')));

  const english = translateTokens(tokens);
  const phrases = parsePhrases(english);
  return {
    language,
    english,
    subtitle: subtitle?.text,
    tokens: allRuns.flatMap((run) => run.tokens),
    phrases,
    literalPhrases: tokens.some((token) => isSpeciality(token) || token.isUncertain)
      ? parsePhrases(translateTokens(runs.flatMap(listLiteralTokens)))
      : phrases,
  };
};
