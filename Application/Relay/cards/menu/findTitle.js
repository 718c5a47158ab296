import { LANGUAGE_NAMES } from '@pocketcue/contract/languages.js';
import { maxBy, medianBy } from 'es-toolkit';
import { hasPrice } from './entries/groupEntries.js';
import { MENU_TITLE, VENUE } from './vocabulary.js';

const MIN_SIZE_RATIO = 1.4;
const MIN_CONFIDENCE = 0.9;
const MAX_LENGTH = 50;

const getHead = ({ nameCells }) => nameCells[0];

const canBeTitle = (entry) => {
  const { isNotice, heading, lines } = getHead(entry);
  return (
    entry.role !== 'dish' &&
    !hasPrice(entry) &&
    !isNotice &&
    !heading &&
    lines[0].confidence >= MIN_CONFIDENCE &&
    entry.name.length <= MAX_LENGTH &&
    /\p{L}{3}|\p{Lo}{2}/u.test(entry.name.replace(MENU_TITLE, ''))
  );
};

/** Returns the restaurant's name or the headline among one page's `entries`, else a generic title. */
export const findTitle = (entries, language) => {
  const dishHeads = entries.filter(({ role }) => role === 'dish').map(getHead);
  const dishSize = medianBy(dishHeads, ({ style }) => style.size) || 1;
  const middleY = medianBy(dishHeads, ({ box }) => box.y) || Infinity;
  const scoreTitle = (entry) => {
    const { style, lines } = getHead(entry);
    const isNamed = VENUE.test(entry.name) || MENU_TITLE.test(entry.name) || lines[0].offset === 0;
    return style.size / dishSize + (isNamed ? 1 : 0);
  };
  const candidates = entries.filter(
    (entry) =>
      canBeTitle(entry) && getHead(entry).box.y < middleY && scoreTitle(entry) >= MIN_SIZE_RATIO,
  );
  const fallback =
    language in LANGUAGE_NAMES && language !== 'en' ? `${LANGUAGE_NAMES[language]} menu` : 'Menu';
  return maxBy(candidates, scoreTitle)?.name ?? fallback;
};
