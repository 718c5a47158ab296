import { screen } from '@testing-library/react-native';
import { press } from '../../support/user';
import { scrollToRow } from './scrolling';

const SEGMENT_SECONDS = 4;

export const createSegments = (durationMinutes) =>
  Array.from({ length: (durationMinutes * 60) / SEGMENT_SECONDS }, (_, index) => ({
    start: index * SEGMENT_SECONDS,
    end: (index + 1) * SEGMENT_SECONDS,
    text: `Sentence ${index}`,
  }));

/** Expands the open card's transcript and scrolls to its end. Resolves with the most rows mounted. */
export const scrollThroughTranscript = async (segments) => {
  await press('Show transcript');
  await screen.findByText(segments[0].text);

  const rowCounts = [];
  for (const segmentIndex of [Math.floor(segments.length / 2), segments.length - 1]) {
    rowCounts.push(await scrollToRow(segmentIndex, segments[segmentIndex].text));
  }
  return Math.max(...rowCounts);
};
