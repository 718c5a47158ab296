import { sumBy } from 'es-toolkit';

const countCharacters = (lines) => sumBy(lines, ({ text }) => text.length);

// Columns run from right to left, so the rightmost column becomes the first row.
const rotateLine = (line, pageWidth) => {
  const { x, y, width, height } = line.box;
  const box = { x: y, y: pageWidth - x - width, width: height, height: width };
  return { ...line, box, words: undefined };
};

// On a horizontal page, widely spaced names line up and are detected as columns.
const splitIntoCharacters = (line) => {
  const characters = line.text.match(/[\d.]+元?|\S/gu) ?? [];
  const height = line.box.height / characters.length;
  return characters.map((text, index) => ({
    ...line,
    text,
    words: undefined,
    box: { ...line.box, y: line.box.y + index * height, height },
  }));
};

/** Returns the lines of `page` in a frame where all text runs from left to right. */
export const orientLines = ({ lines, width }) => {
  const verticalLines = lines.filter(({ isVertical }) => isVertical);
  if (countCharacters(verticalLines) > countCharacters(lines) / 2) {
    return lines.map((line) => rotateLine(line, width));
  }
  return lines.flatMap((line) => (line.isVertical ? splitIntoCharacters(line) : line));
};
