import { sumBy } from 'es-toolkit';
import { countMatches } from '../../cards/common/countMatches.js';
import { computeMedian } from '../statistics.js';
import { cropLine, cropRegion } from './cropRegion.js';
import { measureEdges } from './ink.js';
import { getConfidence, getText, holdsWords, isLegible } from './recognitions.js';
import { getAspectRatio, getImageRegion } from './regions.js';

const MIN_LETTER_COUNT = 3;
const MIN_LEGIBLE_SHARE = 0.35;
const MIN_LINE_COUNT = 2;
const MAX_HEADING_COUNT = 4;
const MIN_CONFIDENCE = 0.55;
const MIN_PRINT_CONFIDENCE = 0.98;
const MAX_STRAY_ILLEGIBLE_SHARE = 0.25;
const MIN_LINE_SHARPNESS = 0.25;
const MIN_IMAGE_SHARPNESS = 0.18;
const LINE_EDGE_SHARE = 0.005;
const IMAGE_EDGE_SHARE = 0.0005;
const MIN_IMAGE_CONTRAST = 0.1;
const THUMBNAIL_SIZE = { width: 640, height: 640 };

// Cyrillic capitals come out as confident Latin look-alikes. These letters resemble none of them,
// and make up a quarter of the text in any language written in Latin letters.
const LATIN_ONLY_LETTER_PATTERN = /[dfglrsuv]/gi;
const MIN_LATIN_ONLY_SHARE = 0.08;
const MIN_LOOK_ALIKE_COUNT = 30;
const MIN_CAPITAL_SHARE = 0.8;

const isLookAlikeText = (text) => {
  const capitalCount = countMatches(text, /[A-Z]/g);
  return (
    capitalCount >=
      Math.max(MIN_LOOK_ALIKE_COUNT, MIN_CAPITAL_SHARE * countMatches(text, /\p{L}/gu)) &&
    countMatches(text, LATIN_ONLY_LETTER_PATTERN) < MIN_LATIN_ONLY_SHARE * capitalCount
  );
};

const getTotalLength = (lines) => sumBy(lines, ({ region }) => getAspectRatio(region));

const isImageBlurred = (bitmap) => {
  const { contrast, sharpness } = measureEdges(
    cropRegion(bitmap, getImageRegion(bitmap), THUMBNAIL_SIZE),
    IMAGE_EDGE_SHARE,
  );
  return contrast >= MIN_IMAGE_CONTRAST && sharpness < MIN_IMAGE_SHARPNESS;
};

const getSharpness = (lines, bitmap) =>
  computeMedian(
    lines,
    ({ region }) => measureEdges(cropLine(bitmap, region), LINE_EDGE_SHARE).sharpness,
  );

/** Returns the error code that says why a page is unusable, or null when it is usable. */
export const diagnosePage = (recognitions, bitmap) => {
  const lines = recognitions.filter(holdsWords);
  // On a badly blurred page the detector finds nothing but a large heading.
  const hasSharpLine = () =>
    getSharpness(lines, bitmap) >= MIN_LINE_SHARPNESS && lines.some(isLegible);
  if (lines.length <= MAX_HEADING_COUNT && !hasSharpLine() && isImageBlurred(bitmap)) {
    return 'blurred_image';
  }

  const legibleText = recognitions.filter(isLegible).map(getText).join(' ');
  const illegibleLines = isLookAlikeText(legibleText)
    ? lines
    : lines.filter((line) => !isLegible(line));
  const isUsable =
    countMatches(legibleText, /\p{L}/gu) >= MIN_LETTER_COUNT &&
    getTotalLength(illegibleLines) <= (1 - MIN_LEGIBLE_SHARE) * getTotalLength(lines);
  if (isUsable) return null;
  if (illegibleLines.length < MIN_LINE_COUNT) return 'no_text';
  return getSharpness(illegibleLines, bitmap) < MIN_LINE_SHARPNESS
    ? 'blurred_image'
    : 'unsupported_language';
};

/**
 * Drops what is probably not text. Many illegible lines on a printed page are its half in an
 * unsupported script, and are dropped too; a few are kept, since most of their words are right.
 */
export const removeNoise = (recognitions) => {
  const lines = recognitions.filter(holdsWords);
  const illegibleLines = lines.filter((line) => !isLegible(line));
  const isPrinted = computeMedian(lines.filter(isLegible), getConfidence) >= MIN_PRINT_CONFIDENCE;
  const isBilingual =
    isPrinted && getTotalLength(illegibleLines) > MAX_STRAY_ILLEGIBLE_SHARE * getTotalLength(lines);
  const noise = new Set(isBilingual ? illegibleLines : []);
  return recognitions.filter((line) => !noise.has(line) && getConfidence(line) >= MIN_CONFIDENCE);
};
