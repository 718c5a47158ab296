import { isSizeLabel } from '../layout/splitLine.js';
import { ADD_ON, SET_MENU } from '../vocabulary.js';
import { getEntryCells, hasPrice } from './groupEntries.js';

const MIN_PRICE_CONFIDENCE = 0.6;

const findPricedCell = (entry) =>
  getEntryCells(entry).find(
    (cell) => cell.priceCells && !(entry.detailCells.includes(cell) && ADD_ON.test(cell.text)),
  );

/** Finds a price list by size that is printed once for a page of unpriced dishes. */
export const findPageWidePrice = (entries) =>
  entries.some((entry) => entry.role === 'dish' && hasPrice(entry))
    ? undefined
    : entries.find((entry) => isSizeLabel(entry.name) && hasPrice(entry));

/** Returns the dish's own first price, else that of its section or page. */
export const resolvePrice = (entry, pageWideEntry) => {
  const ownCell = findPricedCell(entry);
  const sharedCell = [entry.section, pageWideEntry]
    .filter((other) => other && !SET_MENU.test(other.name))
    .map(findPricedCell)
    .find(Boolean);
  const priceCell = (ownCell ?? sharedCell)?.priceCells[0];
  if (!priceCell) return { price: null, currency: null, lowConfidence: false };

  const [{ price, currency, isImplausible, isRepaired }] = priceCell.prices;
  if (isImplausible || priceCell.lines[0].confidence < MIN_PRICE_CONFIDENCE) {
    return { price: null, currency: null, lowConfidence: true };
  }
  return { price, currency, lowConfidence: Boolean(isRepaired) || !ownCell };
};
