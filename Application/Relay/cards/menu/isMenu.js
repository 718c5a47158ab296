import { sumBy } from 'es-toolkit';
import { countMatches } from '../common/countMatches.js';
import { measureFoodShare } from './lexicon/measureFoodShare.js';

const MIN_ITEM_FOOD_SHARE = 0.6;
const MIN_PRICED_FOOD_COUNT = 3;
const MIN_TEXT_FOOD_SHARE = 0.17;
const MIN_UNPRICED_TEXT_FOOD_SHARE = 0.3;

/** Returns the fraction of the letters on `pages` that are food vocabulary. */
const measureTextFoodShare = (pages, language) => {
  const texts = pages.flatMap(({ lines }) => lines.map(({ text }) => text));
  const getWeight = (text) => countMatches(text, /\p{L}/gu);
  return (
    sumBy(texts, (text) => getWeight(text) * measureFoodShare(text, language)) /
    sumBy(texts, getWeight)
  );
};

/** An invoice also lists names with prices; a menu differs in being about food. */
export const isMenu = (items, pages, language) => {
  if (items.length === 0) return false;

  const pricedItems = items.filter(({ price }) => price);
  const pricedFoodCount = pricedItems.filter(
    ({ foodShare }) => foodShare >= MIN_ITEM_FOOD_SHARE,
  ).length;
  if (pricedFoodCount >= Math.max(MIN_PRICED_FOOD_COUNT, items.length / 2)) return true;

  const minShare = pricedItems.length > 0 ? MIN_TEXT_FOOD_SHARE : MIN_UNPRICED_TEXT_FOOD_SHARE;
  return measureTextFoodShare(pages, language) >= minShare;
};
