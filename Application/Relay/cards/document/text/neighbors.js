// Lines are sorted by row, so neighbors have nearby indexes. The bound keeps the cost linear.
const MAX_INDEX_DISTANCE = 30;
const MAX_ROW_GAP_IN_HEIGHTS = 1.6;

const getCenterY = ({ box }) => box.y + box.height / 2;
const getRight = ({ box }) => box.x + box.width;
const getRowDistance = (first, second) => Math.abs(getCenterY(first) - getCenterY(second));

const isSameRow = (first, second) =>
  getRowDistance(first, second) < Math.max(first.box.height, second.box.height) / 2;

const overlapsHorizontally = (first, second) =>
  Math.min(getRight(first), getRight(second)) - Math.max(first.box.x, second.box.x) >
  first.box.height / 2;

const findLineAbove = (line, candidates) =>
  candidates
    .filter((other) => getCenterY(other) < getCenterY(line) && overlapsHorizontally(line, other))
    .filter(({ box }) => line.box.y - box.y - box.height < MAX_ROW_GAP_IN_HEIGHTS * line.box.height)
    .sort((first, second) => getCenterY(second) - getCenterY(first))[0];

const findLabelOnLeft = (line, candidates) => {
  const labels = candidates
    .filter((other) => isSameRow(line, other) && other.box.x < line.box.x)
    .filter(({ text }) => /\p{L}.?\p{L}/u.test(text) && !/^(EUR|USD|GBP|CHF)$/.test(text))
    .sort((first, second) => getRight(second) - getRight(first));
  // A tall value can share its row with two stacked labels.
  return labels
    .filter((label) => label === labels[0] || overlapsHorizontally(label, labels[0]))
    .sort((first, second) => getRowDistance(first, line) - getRowDistance(second, line))[0];
};

/** Returns copies of the lines of `page` with references to the lines `above` and on the `left`. */
export const linkNeighbors = (page) => {
  const lines = page.lines.map((line) => ({ ...line }));
  for (const [index, line] of lines.entries()) {
    const candidates = lines.slice(
      Math.max(0, index - MAX_INDEX_DISTANCE),
      index + MAX_INDEX_DISTANCE,
    );
    line.above = findLineAbove(line, candidates);
    line.left = findLabelOnLeft(line, candidates);
  }
  return lines;
};
