import { LANGUAGE_NAMES } from '@pocketcue/contract/languages.js';
import { maxBy, medianBy, minBy } from 'es-toolkit';
import { hasPrice } from './entries/groupEntries.js';
import { MENU_TITLE, VENUE } from './vocabulary.js';

const MIN_SIZE_RATIO = 1.4;
const MIN_CONFIDENCE = 0.9;
const MAX_FOOD_SHARE = 0.75;
const MAX_LENGTH = 50;

const getHead = ({ nameCells }) => nameCells[0];

const isNamedTitle = ({ name }) => VENUE.test(name) || MENU_TITLE.test(name);

const canBeTitle = (entry) => {
  const { isNotice, heading, lines } = getHead(entry);
  const isAboutFood = heading || entry.foodShare >= MAX_FOOD_SHARE;
  return (
    entry.role !== 'dish' &&
    !hasPrice(entry) &&
    !isNotice &&
    (isNamedTitle(entry) || !isAboutFood) &&
    lines[0].confidence >= MIN_CONFIDENCE &&
    entry.name.length <= MAX_LENGTH &&
    /\p{L}{3}|\p{Lo}{2}/u.test(entry.name.replace(MENU_TITLE, '').replace(VENUE, ''))
  );
};

const getGenericTitle = (language) =>
  language in LANGUAGE_NAMES && language !== 'en' ? `${LANGUAGE_NAMES[language]} menu` : 'Menu';

/** Returns the restaurant's name or the headline among one page's `entries`, else a generic title. */
export const findTitle = (entries, language) => {
  const dishHeads = entries.filter(({ role }) => role === 'dish').map(getHead);
  const dishSize = medianBy(dishHeads, ({ style }) => style.size) || 1;
  const firstDishY = minBy(dishHeads, ({ box }) => box.y)?.box.y ?? Infinity;
  const scoreTitle = (entry) => {
    const { style, lines } = getHead(entry);
    const opensPastedText = lines[0].offset === 0;
    return style.size / dishSize + (isNamedTitle(entry) || opensPastedText ? 1 : 0);
  };
  const candidates = entries
    .filter((entry) => getHead(entry).box.y < firstDishY || VENUE.test(entry.name))
    .filter((entry) => canBeTitle(entry) && scoreTitle(entry) >= MIN_SIZE_RATIO);
  return maxBy(candidates, scoreTitle)?.name ?? getGenericTitle(language);
};
