import { validateResult } from '@pocketcue/contract/results.js';
import { sumBy } from 'es-toolkit';
import { detectLanguage } from '../../cards/common/detectLanguage.js';
import { convertTextToPage } from '../../cards/common/textLayout.js';
import { buildMenuCard } from '../../cards/menu/buildMenuCard.js';
import { getGlyphWidth } from '../../cards/menu/layout/textStyle.js';

const PAGE_SIZE = 1000;

const createLine = ([x, y, text, { size = 20, ...fields } = {}], pageNumber) => {
  const length = size * sumBy([...text], getGlyphWidth);
  const [width, height] = fields.isVertical ? [size, length] : [length, size];
  const box = { x, y, width, height };
  const sourceBox = Object.fromEntries(
    Object.entries(box).map(([key, value]) => [key, value / PAGE_SIZE]),
  );
  return { text, confidence: 1, pageNumber, box, sourceBox, ...fields };
};

/** Builds an OCR page from `[x, y, text, {size, ...lineFields}]` tuples. */
export const createPage = (lines, { language = 'en', pageNumber = 1 } = {}) => ({
  pageNumber,
  width: PAGE_SIZE,
  height: PAGE_SIZE,
  language,
  lines: lines.map((line) => createLine(line, pageNumber)),
});

export const buildFromPages = (pages, options) =>
  validateResult('menu', buildMenuCard({ pages, language: 'en', ...options }));

export const buildFromLines = (lines, language) =>
  buildFromPages([createPage(lines, { language })]);

export const buildFromText = (rows, options) => {
  const text = rows.join('\n');
  return buildFromPages([convertTextToPage(text, detectLanguage(text))], options);
};

/** Maps the name of each dish on `card` to one of its fields. */
export const getFieldByName = (card, field) =>
  Object.fromEntries(
    [...card.dishes, ...card.otherDishes].map((dish) => [dish.originalName, dish[field]]),
  );

export const getPrices = (card) => getFieldByName(card, 'price');
