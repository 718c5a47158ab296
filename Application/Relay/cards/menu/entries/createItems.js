import { createSource } from '../../common/source.js';
import { getEntryCells, hasPrice } from './groupEntries.js';
import { findPageWidePrice, resolvePrice } from './resolvePrice.js';
import { trimPunctuation } from './splitName.js';

const MIN_CONFIDENCE = 0.85;
const MIN_LIST_LENGTH = 4;
const DRINK_CATEGORIES = ['softDrink', 'alcohol'];

const getPriceCells = (cell) => cell.priceCells ?? [];

/** The description repeats the prices only when there are several, such as sizes. */
const buildDescription = (entry) => {
  const prices = getEntryCells(entry)
    .flatMap(getPriceCells)
    .flatMap((cell) => cell.prices);
  const getPriceTexts = (cell) =>
    prices.length > 1 ? getPriceCells(cell).map(({ text }) => text) : [];
  const details = entry.detailCells.flatMap((cell) =>
    [cell.text, cell.sideCell?.text ?? [], getPriceTexts(cell)].flat(),
  );
  const parts = [
    [...entry.details, ...details].join(' '),
    entry.nameCells.flatMap(getPriceTexts).join(' / '),
  ];
  return parts.filter(Boolean).join(' · ') || null;
};

const createItem = (entry, pageWideEntry) => {
  const cells = getEntryCells(entry).flatMap((cell) =>
    [cell, cell.sideCell ?? [], getPriceCells(cell)].flat(),
  );
  const { price, currency, lowConfidence } = resolvePrice(entry, pageWideEntry);
  const lines = cells.flatMap((cell) => cell.lines);
  const nameLines = entry.nameCells.flatMap((cell) => cell.lines);
  return {
    name: entry.name,
    subtitle: entry.details[0] ?? entry.detailCells[0]?.text ?? null,
    description: buildDescription(entry),
    sectionNote: entry.section?.detailCells.map(({ text }) => text).join(' ') ?? '',
    heading: entry.section?.name ?? null,
    price,
    currency,
    legendAllergens: lines.flatMap(({ allergens }) => allergens),
    foodShare: entry.foodShare,
    lowConfidence:
      lowConfidence ||
      nameLines.some(({ confidence, isCorrected }) => isCorrected || confidence < MIN_CONFIDENCE),
    source: createSource(lines, cells.map(({ text }) => text).join(' ')),
  };
};

/** Drinks are often run together in one paragraph: "Cola, Lemonade, Iced Tea, Milk". */
const splitDrinkList = (entry) => {
  const category = entry.section?.nameCells[0].heading?.category;
  if (
    !DRINK_CATEGORIES.includes(category) ||
    hasPrice(entry) ||
    !entry.nameCells[0].text.includes(',')
  )
    return entry;

  const names = getEntryCells(entry)
    .map(({ text }) => text)
    .join(' ')
    .replace(/\([^()]*\)/g, '')
    .split(',')
    .map(trimPunctuation)
    .filter(Boolean);
  if (names.length < MIN_LIST_LENGTH || entry.entryAbove !== entry.section) return entry;
  return names.map((name) => ({
    ...entry,
    name,
    role: 'dish',
    details: [],
    detailCells: [],
    nameCells: getEntryCells(entry),
  }));
};

/** Returns the dishes among one page's `entries`, as they are printed. */
export const createItems = (entries) => {
  const pageWideEntry = findPageWidePrice(entries);
  return entries
    .flatMap(splitDrinkList)
    .filter(({ role }) => role === 'dish')
    .map((entry) => createItem(entry, pageWideEntry));
};
