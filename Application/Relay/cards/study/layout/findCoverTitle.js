import { maxBy } from 'es-toolkit';
import { parseListMarker } from '../../common/outline/listMarkers.js';
import { countWords } from '../../common/phrases.js';

const MAX_LINE_COUNT = 8;
const MAX_BYLINE_WORD_COUNT = 7;
const MIN_TOP_MARGIN_SHARE = 0.2;
const MAX_BYLINE_HEIGHT_RATIO = 0.82;

const isByline = ({ text }) =>
  countWords(text) <= MAX_BYLINE_WORD_COUNT &&
  !parseListMarker(text).marker &&
  !/=| \p{Ll}{4}/u.test(text);

/** Returns the title of a cover slide, whose other lines are only names and dates; else null. */
export const findCoverTitle = ({ lines, height }) => {
  if (lines.length === 0 || lines.length > MAX_LINE_COUNT || lines[0].offset !== undefined)
    return null;
  const { box } = maxBy(lines, (line) => line.box.height);
  const titleLines = lines.filter((line) => line.box.height > MAX_BYLINE_HEIGHT_RATIO * box.height);
  const bylines = lines.filter((line) => !titleLines.includes(line));
  const isCover =
    box.y >= MIN_TOP_MARGIN_SHARE * height &&
    titleLines.length <= 2 &&
    bylines.length > 0 &&
    bylines.every(isByline);
  return isCover ? titleLines.map(({ text }) => text).join(' ') : null;
};
