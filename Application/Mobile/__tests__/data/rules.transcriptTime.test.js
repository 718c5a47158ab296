import { findSegmentIndexAtOffset, getTimeAtOffset } from '../../tools/rules/transcriptTime';

const SEGMENTS = [
  { start: 1, end: 3, text: 'Hello' },
  { start: 10, end: 20, text: '0123456789' },
];

test.each([
  [0, 0],
  [5, 0],
  [6, 1],
  [999, 1],
])('offset %i is in segment %i', (offset, expectedIndex) => {
  expect(findSegmentIndexAtOffset(SEGMENTS, offset)).toBe(expectedIndex);
});

test('playback starts two seconds before the interpolated time', () => {
  expect(getTimeAtOffset(SEGMENTS, 11)).toBe(13);
});

test('playback does not start before the segment', () => {
  expect(getTimeAtOffset(SEGMENTS, 7)).toBe(10);
});

test('without segments, playback starts at 0', () => {
  expect(getTimeAtOffset([], 10)).toBe(0);
});
