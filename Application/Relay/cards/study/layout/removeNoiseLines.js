import { median, uniq } from 'es-toolkit';
import { foldText } from '../../common/foldText.js';
import { parseListMarker } from '../../common/outline/listMarkers.js';
import { removeFigureLabels } from './removeFigureLabels.js';
import { COURSE_CODE_PATTERN, METADATA_LINE_PATTERN } from '../vocabulary/noise.js';

const MIN_CONFIDENCE = 0.75;
const MAX_METADATA_LENGTH = 160;
// Fractions of the page height.
const MARGIN_SHARE = 0.1;
const FINE_PRINT_SHARE = 0.012;
// Relative to the height of body text.
const FINE_PRINT_HEIGHT = 0.45;
const MAX_RUNNING_HEAD_HEIGHT = 1;

const isInFooter = ({ box }, page) => box.y + box.height / 2 > (1 - MARGIN_SHARE) * page.height;

const isInHeader = ({ box }, page) => box.y + box.height / 2 < MARGIN_SHARE * page.height;

const getRepeatKey = ({ text }) => foldText(text).replace(/\P{L}/gu, '');

/** Returns the number of pages on which each text appears in the header or footer. */
const countMarginTexts = (pages) => {
  const pageCounts = new Map();
  for (const page of pages) {
    const marginLines = page.lines.filter(
      (line) => isInHeader(line, page) || isInFooter(line, page),
    );
    for (const key of uniq(marginLines.map(getRepeatKey))) {
      pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
    }
  }
  return pageCounts;
};

const isPageFurniture = (line, page, { bodyHeight, marginPageCounts }) => {
  const key = getRepeatKey(line);
  const isRepeated = key === '' || marginPageCounts.get(key) > 1;
  if (isInFooter(line, page) && isRepeated) return true;
  // A slide title also repeats at the top, but in larger type.
  if (isInHeader(line, page) && isRepeated)
    return line.box.height < MAX_RUNNING_HEAD_HEIGHT * bodyHeight;
  if (parseListMarker(line.text).marker) return false;
  const minHeight = Math.min(FINE_PRINT_HEIGHT * bodyHeight, FINE_PRINT_SHARE * page.height);
  return line.box.height < minHeight || (line.text.length === 1 && !/\p{Lu}|\d/u.test(line.text));
};

const isMetadata = ({ text }) =>
  text.length <= MAX_METADATA_LENGTH &&
  (METADATA_LINE_PATTERN.test(foldText(text)) || COURSE_CODE_PATTERN.test(text));

/** Removes headers, footers, page numbers, credits, fine print and illegible lines from `pages`. */
export const removeNoiseLines = (pages) => {
  const pageHeights = pages
    .filter(({ lines }) => lines.length > 0)
    .map(({ lines }) => median(lines.map(({ box }) => box.height)));
  const statistics = { bodyHeight: median(pageHeights), marginPageCounts: countMarginTexts(pages) };
  return pages.map((page) => {
    const lines = page.lines.filter(
      (line) => line.confidence >= MIN_CONFIDENCE && !isMetadata(line),
    );
    const isPlainText = lines[0]?.offset !== undefined;
    if (isPlainText) return { ...page, lines };
    return {
      ...page,
      lines: removeFigureLabels(lines.filter((line) => !isPageFurniture(line, page, statistics))),
    };
  });
};
