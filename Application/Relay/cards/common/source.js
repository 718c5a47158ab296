/** Returns the smallest box that contains every box in `boxes`. */
export const mergeBoxes = (boxes) => {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
};

/** Returns the `source` field of an item that was extracted from `lines`. */
export const createSource = (lines, quote = lines.map(({ text }) => text).join(' ')) => {
  const [{ offset, pageNumber }] = lines;
  if (offset !== undefined) return { quote, offset };

  const pageLines = lines.filter((line) => line.pageNumber === pageNumber);
  return { quote, page: pageNumber, box: mergeBoxes(pageLines.map((line) => line.sourceBox)) };
};
