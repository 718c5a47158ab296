import { countWords } from '../common/phrases.js';
import { computeShare } from './collections.js';
import { NON_LATIN_LANGUAGES } from './detectMenuLanguage.js';
import { splitName } from './entries/splitName.js';
import { isLatinText } from './layout/textStyle.js';
import { guessMenuLanguage } from './lexicon/guessMenuLanguage.js';
import { measureFoodShare } from './lexicon/measureFoodShare.js';
import { LEADING_CONNECTOR } from './vocabulary.js';

const MIN_BILINGUAL_SHARE = 0.5;
const MIN_FOOD_SHARE = 0.5;
const MAX_TRANSLATION_WORD_COUNT = 10;

const getSubtitleName = ({ subtitle }) => splitName(subtitle.replace(/^\((.*)\)$/, '$1')).name;

const hasLocalSubtitle = ({ name, subtitle }) =>
  isLatinText(name) && /\p{L}{2}/u.test(subtitle ?? '') && !isLatinText(subtitle);

/** The name in the local script is the one that staff recognize. */
const promoteLocalName = (item) => ({
  ...item,
  name: getSubtitleName(item),
  subtitle: item.name,
  description: item.description.replace(item.subtitle, () => item.name),
});

const addPrintedTranslation = (item) => {
  const translation = item.subtitle && getSubtitleName(item);
  const isTranslation =
    translation &&
    isLatinText(translation) &&
    !LEADING_CONNECTOR.test(translation) &&
    countWords(translation) <= MAX_TRANSLATION_WORD_COUNT &&
    measureFoodShare(translation, 'en') >= MIN_FOOD_SHARE;
  return isTranslation ? { ...item, printedTranslation: translation } : item;
};

/** On a bilingual menu, sets each item's `printedTranslation` to its English line. */
export const pairTranslations = (items, language) => {
  const localItems = items.map((item) =>
    NON_LATIN_LANGUAGES.includes(language) && hasLocalSubtitle(item)
      ? promoteLocalName(item)
      : item,
  );
  const subtitles = localItems.map(({ subtitle }) => subtitle ?? '');
  const isBilingual =
    language !== 'en' &&
    computeShare(subtitles, isLatinText) >= MIN_BILINGUAL_SHARE &&
    guessMenuLanguage(subtitles) === 'en';
  return isBilingual ? localItems.map(addPrintedTranslation) : localItems;
};
