import { countWords } from '../../common/phrases.js';
import { computeShare } from '../collections.js';
import { getPitch } from '../layout/geometry.js';
import { isSizeLabel } from '../layout/splitLine.js';
import { isMoreProminent } from '../layout/textStyle.js';
import { measureFoodShare } from '../lexicon/measureFoodShare.js';
import { ADD_ON, DESCRIPTION_OPENING, LEADING_CONNECTOR, MENU_TITLE } from '../vocabulary.js';
import { getEntryCells, hasPrice, learnNameStyle } from './groupEntries.js';
import { splitName } from './splitName.js';

const MAX_NAME_WORD_COUNT = 20;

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

const isHeading = (entry, { getNameShare }) => {
  const { nameCells, entryAbove, entryBelow, cellAbove } = entry;
  const [head] = nameCells;
  const heading = nameCells.length === 1 && head.heading;
  if (!entryBelow) return heading && !heading.isAlsoDish && !hasPrice(entry);

  const [nextHead] = entryBelow.nameCells;
  if (head.hasItemNumber && nextHead.hasItemNumber) return false;
  const standsOut = isMoreProminent(head, nextHead);
  if (hasPrice(entry)) return isPricedHeading(entry, heading, standsOut);
  if (/[:：】]$/.test(head.text)) return true;

  // A heading is closer to the section below it than to the one above.
  const spacingRatio = getPitch(cellAbove, head) / getPitch(getEntryCells(entry).at(-1), nextHead);
  if (!heading)
    return (
      standsOut &&
      getNameShare(head) < getNameShare(nextHead) &&
      (spacingRatio > 1.1 || entry.foodShare < 0.8)
    );
  if (!heading.isAlsoDish) return spacingRatio > 0.5 || entryAbove.role !== 'dish';
  if (standsOut || hasPrice(entryBelow))
    return spacingRatio > 1.05 || (standsOut && hasPrice(entryBelow));
  return spacingRatio > 1.3 && entryAbove?.role === 'dish' && entry.detailCells.length === 0;
};

const isPlausibleName = ({ name }) =>
  /\p{Lo}.*\p{L}|\p{L}.?\p{L}|^\d{4}$/u.test(name) &&
  countWords(name) <= MAX_NAME_WORD_COUNT &&
  !isSizeLabel(name) &&
  !/^[(（][^)）]*[)）]$/.test(name) &&
  !DESCRIPTION_OPENING.test(name) &&
  name.search(ADD_ON) !== 0;

const isListPeer = ({ nameCells: [otherHead], foodShare }, head) =>
  foodShare > 0.4 && !isMoreProminent(head, otherHead) && !isMoreProminent(otherHead, head);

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
  const score =
    2 * Math.min(Math.max(entry.foodShare, describedShare), 0.7) +
    Math.min(1, 3 * getNameShare(head)) +
    0.5 * peers.length -
    (0.3 + pricedShare / 2) * head.proseScore -
    (peers.some((peer) => !hasPrice(peer)) ? 0.5 : 1) * pricedShare;
  return score >= 1.5;
};

const isDish = (entry, page) => {
  if (!isPlausibleName(entry))
    return hasPrice(entry) && entry.name.length === 1 && entry.foodShare > 0;
  if (!hasPrice(entry)) return isUnpricedDish(entry, page);
  return !entry.nameCells[0].isNotice || entry.foodShare > 0.6;
};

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
