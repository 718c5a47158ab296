import { once, upperFirst } from 'es-toolkit';
import { analyzeText } from './analyzeText.js';
import { simplifyChinese } from './matching/keys.js';
import { readTable } from './readTable.js';
import { DRINK_ROLES } from './roles.js';
import { transliterateName } from './transliterateName.js';

const getTemplates = once(() => readTable('orderPhrases.tsv'));

const findTemplate = (language, usage) =>
  getTemplates().find((row) => row.language === language && row.usage === usage);

// A replacer function keeps "$&" in a name literal.
const fillTemplate = (template, name) => template.replace('{name}', () => name);

const getSpokenName = (name, language) => {
  if (language === 'en') return name.replace(/^(the|an?|our) (?=\S)/i, '');
  const { subtitle } = analyzeText(name, language);
  return subtitle ? name.replace(subtitle.trim(), '').trim() : name;
};

/** Builds a polite order for the dish `name`. No template needs the name's gender or case. */
export const buildOrderPhrase = ({ name, language: menuLanguage, category }) => {
  const language = findTemplate(menuLanguage, 'food') ? menuLanguage : 'en';
  const spokenName = getSpokenName(name, language);
  const isTraditional = language === 'zh' && simplifyChinese(spokenName) !== spokenName;
  const locale = isTraditional ? 'zh-Hant' : language;
  const template =
    (DRINK_ROLES.includes(category) && findTemplate(locale, 'drink')) ||
    findTemplate(locale, 'food');
  if (!template.transliteration) {
    return { phrase: fillTemplate(template.phrase, spokenName), phraseTranslit: null };
  }

  // Without a reading for the name, the diner says "this one" and shows the screen.
  const reading = transliterateName(spokenName, language);
  const { phrase, transliteration } = reading ? template : findTemplate(locale, 'pointing');
  return {
    phrase: fillTemplate(phrase, spokenName),
    phraseTranslit: upperFirst(fillTemplate(transliteration, reading)),
  };
};
