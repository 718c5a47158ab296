import { getTimeAtOffset } from '../../tools/rules/transcriptTime';
import { TRANSCRIPTION } from './support/results';

const { transcript, segments } = TRANSCRIPTION;

test.each([
  [0, 0.5],
  [transcript.indexOf('Priya') - 1, 0.5],
  [transcript.indexOf('Priya'), 3],
  [transcript.indexOf('venue'), 9],
  [transcript.length + 100, 9],
])('offset %i is in the segment that starts at %d s', (offset, expectedSeconds) => {
  expect(getTimeAtOffset(segments, offset)).toBe(expectedSeconds);
});

test('without segments, playback starts at 0', () => {
  expect(getTimeAtOffset([], 10)).toBe(0);
});
