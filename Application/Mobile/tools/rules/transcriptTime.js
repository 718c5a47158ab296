// A transcript is its segments' texts joined with one "\n".
const SEPARATOR_LENGTH = 1;

/** Returns the index of the segment that contains the UTF-16 `offset` into the transcript. */
export const findSegmentIndexAtOffset = (segments, offset) => {
  let endOffset = 0;
  for (const [index, segment] of segments.entries()) {
    endOffset += segment.text.length + SEPARATOR_LENGTH;
    if (offset < endOffset) return index;
  }
  return segments.length - 1;
};

/** Returns the start, in seconds, of the segment that contains `offset`. */
export const getTimeAtOffset = (segments, offset) =>
  segments[findSegmentIndexAtOffset(segments, offset)]?.start ?? 0;
