import { getPitch } from '../layout/geometry.js';
import { isMoreProminent } from '../layout/textStyle.js';
import { getEntryCells, hasPrice } from './groupEntries.js';

// Ratios of the space above an entry to the space below it. A heading is closer to its own section.
const SPACING_RATIOS = { endsList: 0.5, leadsList: 1.08, clearlyLeadsList: 1.3 };
const MAX_HEADING_FOOD_SHARE = 0.8;

/** A heading such as "Toppings 0.50" prices the list below it. */
const isPricedHeading = (entry, heading, standsOut) => {
  const leadsUnpricedList = [entry.entryBelow, entry.entryBelow.entryBelow].every(
    (other) => other && !hasPrice(other),
  );
  const hasOnlyOptions = getEntryCells(entry).every((cell) => cell.isOption || !cell.priceCells);
  return (
    leadsUnpricedList && (heading ? standsOut || !heading.isAlsoDish : standsOut && hasOnlyOptions)
  );
};

export const isHeading = (entry, { getNameShare }) => {
  const { nameCells, entryAbove, entryBelow, cellAbove } = entry;
  const [head] = nameCells;
  const heading = nameCells.length === 1 && head.heading;
  if (!entryBelow) return heading && !heading.isAlsoDish && !hasPrice(entry);

  const [nextHead] = entryBelow.nameCells;
  if (head.hasItemNumber && nextHead.hasItemNumber) return false;
  const standsOut = isMoreProminent(head, nextHead);
  if (hasPrice(entry)) return isPricedHeading(entry, heading, standsOut);
  if (/[:：】]$/.test(head.text)) return true;

  const spacingRatio = getPitch(cellAbove, head) / getPitch(getEntryCells(entry).at(-1), nextHead);
  const leadsList = spacingRatio > SPACING_RATIOS.leadsList;
  if (!heading) {
    const hasRareStyle = standsOut && getNameShare(head) < getNameShare(nextHead);
    return hasRareStyle && (leadsList || entry.foodShare < MAX_HEADING_FOOD_SHARE);
  }

  const followsDish = entryAbove?.role === 'dish';
  if (!heading.isAlsoDish) return spacingRatio > SPACING_RATIOS.endsList || !followsDish;
  if (standsOut && hasPrice(entryBelow)) return true;
  if (standsOut || hasPrice(entryBelow)) return leadsList;
  return (
    spacingRatio > SPACING_RATIOS.clearlyLeadsList && followsDish && entry.detailCells.length === 0
  );
};
