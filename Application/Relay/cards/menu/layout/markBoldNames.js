import { maxBy, range, sumBy } from 'es-toolkit';

const MAX_NAME_WORD_COUNT = 10;
const MIN_STROKE_RATIO = 1.25;
const MIN_MARKED_LINE_COUNT = 3;
const MIN_MARKED_SHARE = 0.12;
const SEPARATED_OR_UPPER_CASE = / [-–—−] ?\p{L}|^\P{Ll}*$/u;
const MIN_LETTER_COUNTS = { name: 3, description: 8 };

const countLetters = (words) =>
  sumBy(words, ({ text }) => text.replace(/[^\p{Lu}\p{Ll}]/gu, '').length);

const getMeanStroke = (words) =>
  sumBy(words, (word) => word.strokeWidth * word.width) / sumBy(words, (word) => word.width);

const markBoldName = (line) => {
  if (SEPARATED_OR_UPPER_CASE.test(line.text)) return line;

  const { words = [] } = line;
  const splits = range(1, Math.min(words.length, MAX_NAME_WORD_COUNT + 1)).map((wordCount) => {
    const [name, description] = [words.slice(0, wordCount), words.slice(wordCount)];
    const ratio = getMeanStroke(name) / getMeanStroke(description);
    return { name, description, ratio, step: name.at(-1).strokeWidth / description[0].strokeWidth };
  });
  const split = maxBy(
    splits.filter(
      ({ name, description, ratio, step }) =>
        Math.min(ratio, step) >= MIN_STROKE_RATIO &&
        countLetters(name) >= MIN_LETTER_COUNTS.name &&
        countLetters(description) >= MIN_LETTER_COUNTS.description,
    ),
    ({ ratio, step }) => ratio * step,
  );
  if (!split) return line;

  const text = [split.name, split.description]
    .map((part) => part.map((word) => word.text).join(' '))
    .join('|');
  return { ...line, text, strokeWidth: getMeanStroke(split.name) };
};

/**
 * Where a bold name runs into a lighter description, replaces the space between them with "|". Glare
 * also changes the stroke width, so this applies only where several of a page's `lines` agree.
 */
export const markBoldNames = (lines) => {
  const markedLines = lines.map(markBoldName);
  const markedCount = markedLines.filter((line, index) => line !== lines[index]).length;
  const phraseCount = lines.filter(({ words }) => words?.length > 2).length;
  const isPageStyle =
    markedCount >= Math.max(MIN_MARKED_LINE_COUNT, MIN_MARKED_SHARE * phraseCount);
  return isPageStyle ? markedLines : lines;
};
