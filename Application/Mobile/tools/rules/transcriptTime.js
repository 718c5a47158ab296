// A transcript is its segments' texts joined with one "\n".
const SEPARATOR_LENGTH = 1;
// The time within a segment is an estimate, so playback starts this much earlier.
const LEAD_IN_SECONDS = 2;

const locateOffset = (segments, offset) => {
  let index = 0;
  let segmentOffset = offset;
  while (index < segments.length - 1 && segmentOffset > segments[index].text.length) {
    segmentOffset -= segments[index].text.length + SEPARATOR_LENGTH;
    index += 1;
  }
  return { index, segmentOffset };
};

/** Returns the index of the segment that contains the UTF-16 `offset` into the transcript. */
export const findSegmentIndexAtOffset = (segments, offset) => locateOffset(segments, offset).index;

/** Returns the time, in seconds, from which to play in order to hear the words at `offset`. */
export const getTimeAtOffset = (segments, offset) => {
  if (segments.length === 0) return 0;
  const { index, segmentOffset } = locateOffset(segments, offset);
  const { start, end, text } = segments[index];
  const fraction = Math.min(1, segmentOffset / Math.max(1, text.length));
  return Math.max(start, start + fraction * (end - start) - LEAD_IN_SECONDS);
};
