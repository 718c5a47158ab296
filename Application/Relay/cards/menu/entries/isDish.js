import { countWords } from '../../common/phrases.js';
import { isSizeLabel } from '../layout/splitLine.js';
import { isMoreProminent } from '../layout/textStyle.js';
import { measureFoodShare } from '../lexicon/measureFoodShare.js';
import { ADD_ON, DESCRIPTION_OPENING, LEADING_CONNECTOR, MENU_TITLE } from '../vocabulary.js';
import { hasPrice } from './groupEntries.js';

const MAX_NAME_WORD_COUNT = 20;
const LIKELY_FOOD_SHARE = 0.4;
const CERTAIN_FOOD_SHARE = 0.7;
const CERTAIN_NAME_SHARE = 1 / 3;

// Without a price, a dish must be about food and look like the page's other dishes.
const WEIGHTS = {
  food: 1.4,
  nameStyle: 1,
  peer: 0.5,
  prose: -0.3,
  proseOnPricedPage: -0.5,
  pricedPage: -1,
  pricedPageInList: -0.5,
};
const MIN_UNPRICED_SCORE = 1.5;

const isPlausibleName = ({ name }) =>
  /\p{Lo}.*\p{L}|\p{L}.?\p{L}|^\d{4}$/u.test(name) &&
  countWords(name) <= MAX_NAME_WORD_COUNT &&
  !isSizeLabel(name) &&
  !/^[(（][^)）]*[)）]$/.test(name) &&
  !DESCRIPTION_OPENING.test(name) &&
  name.search(ADD_ON) !== 0;

const isListPeer = ({ nameCells: [otherHead], foodShare }, head) =>
  foodShare > LIKELY_FOOD_SHARE &&
  !isMoreProminent(head, otherHead) &&
  !isMoreProminent(otherHead, head);

const isUnpricedDish = (entry, { getNameShare, pricedShare, language }) => {
  const [head] = entry.nameCells;
  if (head.isNotice || MENU_TITLE.test(entry.name) || LEADING_CONNECTOR.test(entry.name)) {
    return false;
  }
  const peers = [entry.entryAbove, entry.entryBelow].filter(
    (other) => other && isListPeer(other, head),
  );
  const description = entry.detailCells.map(({ text }) => text).join(' ');
  const describedShare = getNameShare(head) * measureFoodShare(description, language);
  const isInUnpricedList = peers.some((peer) => !hasPrice(peer));
  const score =
    WEIGHTS.food * Math.min(1, Math.max(entry.foodShare, describedShare) / CERTAIN_FOOD_SHARE) +
    WEIGHTS.nameStyle * Math.min(1, getNameShare(head) / CERTAIN_NAME_SHARE) +
    WEIGHTS.peer * peers.length +
    (WEIGHTS.prose + WEIGHTS.proseOnPricedPage * pricedShare) * head.proseScore +
    (isInUnpricedList ? WEIGHTS.pricedPageInList : WEIGHTS.pricedPage) * pricedShare;
  return score >= MIN_UNPRICED_SCORE;
};

export const isDish = (entry, page) => {
  if (entry.name.length === 1) return hasPrice(entry) && entry.foodShare > 0;
  if (!isPlausibleName(entry)) return false;
  if (!hasPrice(entry)) return isUnpricedDish(entry, page);
  return !entry.nameCells[0].isNotice || entry.foodShare > LIKELY_FOOD_SHARE;
};
