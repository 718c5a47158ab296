import { upperFirst } from 'es-toolkit';
import { LANGUAGE_RULES } from './languageRules.js';
import { getLoanwordIndex, getTermIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { translateFromEnglish } from './translateFromEnglish.js';
import { composeEnglish } from './translateToEnglish.js';

/** Returns plain English for a name such as "Aloo Gobi", or null when it needs no explanation. */
const explainLoanwords = (name) => {
  const tokens = matchWords(name, [getLoanwordIndex(), getTermIndex()]);
  // Only English terms have a role of their own.
  return tokens.some(({ entry }) => entry && !entry.role) ? composeEnglish(tokens, 'en') : null;
};

const trimSubtitle = (subtitle) =>
  subtitle
    .trim()
    .replace(/^\((.*)\)$/, '$1')
    .replace(/^[-/|:] ?| ?[-/|:(]$/g, '');

/** Translates `printedName`, given its analysis, into `targetLanguage` or else into English. */
export const translateName = (printedName, { language, english, subtitle }, targetLanguage) => {
  const isPivotTarget = Boolean(LANGUAGE_RULES[targetLanguage]?.isEuropean);
  const localize = (text) =>
    upperFirst(isPivotTarget ? translateFromEnglish(text, targetLanguage) : text) || printedName;

  if (subtitle) return localize(trimSubtitle(subtitle));
  if (!language || (isPivotTarget && language === targetLanguage)) return printedName;
  if (language !== 'en') return localize(english);

  if (isPivotTarget) return localize(explainLoanwords(printedName) ?? english);
  const explanation = explainLoanwords(printedName.split('(')[0]);
  return explanation ? `${printedName} (${explanation})` : printedName;
};
