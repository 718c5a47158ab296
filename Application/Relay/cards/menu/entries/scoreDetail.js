import { clamp } from 'es-toolkit';
import { compareCase, compareWeight, hasSameStyle } from '../layout/textStyle.js';
import { DESCRIPTION_OPENING, TRAILING_CONNECTOR } from '../vocabulary.js';
import { getGap, hasInlineDescription, isPriced, isSectionTitle } from './cellTraits.js';

// Evidence that a line describes the entry above it; negative values favor a new entry. In this
// module, `head` is the entry's first line and `previous` its last.
const EVIDENCE = {
  prior: -1.6,
  lesserCase: 1.6,
  otherScript: 2,
  muchWider: 0.6,
  continuesDescription: 0.3,
  returnsToNameStyle: -1.5,
  followsConnector: 2.5,
  followsInlineDescription: 1,
  repeatsListMarker: -5,
  lacksListMarker: 1,
  sectionTitle: -2,
  prominentSectionTitle: -7,
  firstPrice: -0.3,
  secondPrice: -6,
  secondPriceInProse: -3.5,
  followsPrice: 1,
  startsList: -5,
  underSectionTitle: -6,
  underPricedSectionTitle: -8,
};

// Graded evidence is a measurement times `factor`, limited to `range`.
const GRADED_EVIDENCE = {
  weight: { factor: 9, range: [-3, 2.5] },
  prose: { factor: 1, range: [-1, 2.5] },
  closeness: { factor: 2, range: [-1, 1] },
  nameStyle: { factor: 8, range: [-7, 0.5] },
  weakNameStyle: { factor: 8, range: [-1, 0.5] },
};

const MAX_STYLE_SCORE = 3.2;
const MAX_USUAL_GAP = 0.6;
const MIN_TITLE_WEIGHT_STEP = 0.15;
const PROSE_SCORES = { possible: 0.5, likely: 1, certain: 1.5 };

const scaleEvidence = (measurement, { factor, range }) => clamp(factor * measurement, ...range);

const hasListMarker = (cell) => cell.hasItemNumber || cell.hasBullet;

const scoreStyle = (cell, head) =>
  Math.min(
    MAX_STYLE_SCORE,
    EVIDENCE.lesserCase * compareCase(head, cell) +
      scaleEvidence(compareWeight(head, cell), GRADED_EVIDENCE.weight) +
      (head.style.isLatin === cell.style.isLatin ? 0 : EVIDENCE.otherScript),
  );

const scoreContinuity = (cell, head, previous) => {
  if (previous === head) return cell.box.width > 2 * head.box.width ? EVIDENCE.muchWider : 0;
  const returnsToNameStyle =
    hasSameStyle(cell, head) &&
    !hasSameStyle(cell, previous) &&
    cell.proseScore < PROSE_SCORES.likely;
  return returnsToNameStyle ? EVIDENCE.returnsToNameStyle : EVIDENCE.continuesDescription;
};

const scoreWording = (cell, head, previous) =>
  scaleEvidence(cell.proseScore - head.proseScore, GRADED_EVIDENCE.prose) +
  (TRAILING_CONNECTOR.test(previous.text) ? EVIDENCE.followsConnector : 0) +
  (hasInlineDescription(head) && !hasInlineDescription(cell)
    ? EVIDENCE.followsInlineDescription
    : 0);

const scoreListMarkers = (cell, head) => {
  if ((cell.hasItemNumber && head.hasItemNumber) || (cell.hasBullet && head.hasBullet)) {
    return EVIDENCE.repeatsListMarker;
  }
  return hasListMarker(head) && !hasListMarker(cell) && !isPriced(cell)
    ? EVIDENCE.lacksListMarker
    : 0;
};

const scoreSectionTitle = (cell, next) => {
  const canBeTitle = cell.priceSide !== 'left' && cell.style.letterCase !== 'lower';
  if (!isSectionTitle(cell) || !canBeTitle) return 0;
  const isProminent =
    cell.heading.isChoice || (next && compareWeight(cell, next) > MIN_TITLE_WEIGHT_STEP);
  return isProminent ? EVIDENCE.prominentSectionTitle : EVIDENCE.sectionTitle;
};

const scorePrices = (cell, entry) => {
  const entryHasPrice = [...entry.nameCells, ...entry.detailCells].some(isPriced);
  if (!isPriced(cell)) return entryHasPrice ? EVIDENCE.followsPrice : 0;
  if (!entryHasPrice) return EVIDENCE.firstPrice;
  return cell.proseScore < PROSE_SCORES.likely ? EVIDENCE.secondPrice : EVIDENCE.secondPriceInProse;
};

const scoreSpacing = (cell, entry, previous, next) => {
  const gap = getGap(previous, cell);
  const outerGap = Math.min(
    entry.cellAbove ? getGap(entry.cellAbove, entry.nameCells[0]) : Infinity,
    next && hasSameStyle(next, entry.nameCells[0]) ? getGap(cell, next) : Infinity,
  );
  return (
    scaleEvidence(outerGap - gap, GRADED_EVIDENCE.closeness) - Math.max(0, gap - MAX_USUAL_GAP)
  );
};

/** Under a heading, dishes follow each other. Under a name, the next name comes first. */
const startsList = (cell, head, following) => {
  const isPeer = (other) =>
    other && hasSameStyle(cell, other) && isPriced(other) === isPriced(cell);
  if (!isPriced(cell)) {
    return [cell, following[0], following[1]].every(
      (other) => isPeer(other) && other.proseScore < PROSE_SCORES.possible,
    );
  }
  const isLoneProse =
    cell.proseScore >= PROSE_SCORES.likely && !hasSameStyle(cell, following[0] ?? cell);
  if (isLoneProse) return false;

  const nextPricedIndex = following.findIndex(isPriced);
  return (
    isPeer(following[nextPricedIndex]) &&
    !following.slice(0, nextPricedIndex).some((other) => hasSameStyle(head, other))
  );
};

/** Negative when `head` is more likely a section heading than the name of a dish. */
const scoreHierarchy = (cell, head, { following, getNameShare }) => {
  const shareDifference = getNameShare(head) - getNameShare(cell);
  const isProse = cell.proseScore >= PROSE_SCORES.certain;
  if (isPriced(head)) {
    const pricesSection =
      head.heading && !isProse && (head.heading.isChoice || startsList(cell, head, following));
    return (
      scaleEvidence(shareDifference, GRADED_EVIDENCE.weakNameStyle) +
      (pricesSection ? EVIDENCE.underPricedSectionTitle : 0)
    );
  }

  const isSectionNote = isProse && !isPriced(cell);
  const hasDishStyle =
    getNameShare(head) >= 0.5 &&
    !hasSameStyle(head, cell) &&
    (isPriced(cell) || Boolean(head.style.strokeWidth));
  const isUnderTitle =
    isSectionTitle(head) && !hasDishStyle && !DESCRIPTION_OPENING.test(cell.text);
  return (
    scaleEvidence(shareDifference, GRADED_EVIDENCE[isSectionNote ? 'weakNameStyle' : 'nameStyle']) +
    (startsList(cell, head, following) ? EVIDENCE.startsList : 0) +
    (isUnderTitle ? EVIDENCE.underSectionTitle : 0)
  );
};

/** Positive when `cell` more likely describes `entry` than starts a new entry. */
export const scoreDetail = (cell, entry, context) => {
  const [head] = entry.nameCells;
  const previous = entry.detailCells.at(-1) ?? entry.nameCells.at(-1);
  const [next] = context.following;
  return (
    EVIDENCE.prior +
    scoreStyle(cell, head) +
    scoreContinuity(cell, head, previous) +
    scoreWording(cell, head, previous) +
    scoreListMarkers(cell, head) +
    scorePrices(cell, entry) +
    scoreSpacing(cell, entry, previous, next) +
    scoreHierarchy(cell, head, context) +
    scoreSectionTitle(cell, next)
  );
};
