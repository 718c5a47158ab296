import { getBoundingBox } from '../ocr/regions.js';
import { getSourceBox, joinCharacters, sortLines, splitIntoCells } from '../textLines.js';

// In line heights.
const MIN_WORD_GAP = 0.08;
const MAX_WORD_GAP = 1.2;
const MAX_BACKWARD_STEP = 0.15;
const MAX_BASELINE_SHIFT = 0.6;

const CELL_SEPARATOR = { text: '\t' };
const WORD_SEPARATOR = { text: ' ' };

const isOnPage = ({ x, y, width, height }, page) =>
  height > 0 && x + width >= 0 && y + height > 0 && x < page.width && y < page.height;

const continuesLine = (previous, next) => {
  const lineHeight = Math.max(previous.height, next.height);
  const shift = next.y + next.height / 2 - (previous.y + previous.height / 2);
  return (
    Math.abs(shift) < MAX_BASELINE_SHIFT * lineHeight &&
    next.x > previous.x - MAX_BACKWARD_STEP * lineHeight &&
    next.x < previous.x + previous.width + MAX_WORD_GAP * lineHeight
  );
};

/** PDFium infers spaces from gaps, and misses one that kerning has narrowed. */
const followsNarrowSpace = (characters, index) => {
  const getGap = (position) => {
    const [before, after] = [characters[position - 1]?.box, characters[position]?.box];
    return before && after ? after.x - before.x - before.width : 0;
  };
  const { text, box } = characters[index];
  const letterSpacing = Math.max(0, getGap(index - 1), getGap(index + 1));
  return /\p{Lu}/u.test(text) && getGap(index) - letterSpacing > MIN_WORD_GAP * box.height;
};

/** Marks line and cell ends by position, since the content stream's order says little about them. */
const insertSeparators = (characters, page) => {
  let previous;
  return characters.flatMap((character, index) => {
    if (/[\s\p{Cc}]/u.test(character.text)) return [WORD_SEPARATOR];
    if (!isOnPage(character.box, page)) return [];
    const startsCell = previous && !continuesLine(previous.box, character.box);
    previous = character;
    if (startsCell) return [CELL_SEPARATOR, character];
    return followsNarrowSpace(characters, index) ? [WORD_SEPARATOR, character] : [character];
  });
};

const getCorners = (characters) =>
  characters.flatMap(({ box }) => [box, { x: box.x + box.width, y: box.y + box.height }]);

const buildWord = (characters) => {
  const { x, width } = getBoundingBox(getCorners(characters));
  const text = joinCharacters(characters)
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'))
    // Symbol fonts put their bullets in the private use area.
    .replace(/^\p{Co}$/u, '•');
  return { text, x, width };
};

/** Groups the characters of a text layer into the same lines that OCR gives. */
export const buildTextLayerLines = (characters, page) => {
  const lines = splitIntoCells(insertSeparators(characters, page)).map((cell) => {
    const corners = getCorners(cell.flat());
    const words = cell.map(buildWord);
    return {
      text: words.map(({ text }) => text).join(' '),
      confidence: 1,
      pageNumber: page.pageNumber,
      box: getBoundingBox(corners),
      sourceBox: getSourceBox(corners, page),
      words,
    };
  });
  return sortLines(lines);
};
