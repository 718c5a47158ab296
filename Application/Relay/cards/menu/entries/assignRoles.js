import { computeShare } from '../collections.js';
import { measureFoodShare } from '../lexicon/measureFoodShare.js';
import { getEntryCells, hasPrice, learnNameStyle } from './groupEntries.js';
import { isDish } from './isDish.js';
import { isHeading } from './isHeading.js';
import { splitName } from './splitName.js';

const linkEntries = (entries) => {
  const entriesByCell = new Map(
    entries.flatMap((entry) => getEntryCells(entry).map((cell) => [cell, entry])),
  );
  for (const entry of entries) {
    entry.entryAbove = entriesByCell.get(entry.cellAbove);
    if (entry.entryAbove) entry.entryAbove.entryBelow ??= entry;
  }
};

/**
 * Adds `name`, `details`, `role` ("dish", "heading" or "other") and `section` (the heading entry
 * above it) to each entry of one page.
 */
export const assignRoles = (groupedEntries, language) => {
  const entries = groupedEntries.map((entry) => {
    const { name, details } = splitName(entry.nameCells.map(({ text }) => text).join(' '));
    const sideTexts = entry.nameCells.flatMap(({ sideCell }) => sideCell?.text ?? []);
    return {
      ...entry,
      name,
      details: [...details, ...sideTexts],
      foodShare: measureFoodShare(name, language),
    };
  });
  linkEntries(entries);

  const page = {
    language,
    getNameShare: learnNameStyle(entries),
    pricedShare: computeShare(entries, hasPrice),
  };
  for (const entry of entries) {
    const { entryAbove } = entry;
    entry.section = entryAbove?.role === 'heading' ? entryAbove : entryAbove?.section;
    if (isHeading(entry, page)) entry.role = 'heading';
    else entry.role = isDish(entry, page) ? 'dish' : 'other';
  }
  return entries;
};
