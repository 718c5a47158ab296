import { act, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { press } from '../../support/user';

const SEGMENT_SECONDS = 4;
const ROW_HEIGHT = 56;
const VIEWPORT = { width: 390, height: 700 };
const SCROLL_FRACTIONS = [0.5, 1];
// Longer than the 50 ms between the batches in which FlatList mounts rows.
const BATCH_WAIT_MS = 150;

export const createSegments = (durationMinutes) =>
  Array.from({ length: (durationMinutes * 60) / SEGMENT_SECONDS }, (_, index) => ({
    start: index * SEGMENT_SECONDS,
    end: (index + 1) * SEGMENT_SECONDS,
    text: `Sentence ${index}`,
  }));

const findAncestor = (element, predicate) =>
  predicate(element) ? element : findAncestor(element.parent, predicate);

// Jest has no layout engine, so this reports the measurements that the native views would.
const reportScrollPosition = (scrollView, offset) =>
  act(() => {
    const contentSize = { ...VIEWPORT, height: scrollView.props.data.length * ROW_HEIGHT };
    scrollView.props.onLayout({ nativeEvent: { layout: VIEWPORT } });
    scrollView.props.onContentSizeChange(contentSize.width, contentSize.height);
    for (const { props } of scrollView.findAll((element) => element.props.onCellLayout)) {
      const layout = {
        x: 0,
        y: props.index * ROW_HEIGHT,
        width: VIEWPORT.width,
        height: ROW_HEIGHT,
      };
      props.onCellLayout({ nativeEvent: { layout } }, props.cellKey, props.index);
    }
    scrollView.props.onScroll({
      timeStamp: Date.now(),
      nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement: VIEWPORT },
    });
  });

const waitForStableLineCount = async (previousCount) => {
  await sleep(BATCH_WAIT_MS);
  const lineCount = screen.getAllByText(/^Sentence /).length;
  return lineCount === previousCount ? lineCount : waitForStableLineCount(lineCount);
};

/** Expands the open card's transcript and scrolls to its end. Resolves with the most lines mounted. */
export const scrollThroughTranscript = async (segments) => {
  await press('Show transcript');
  const firstLine = await screen.findByText(segments[0].text);
  const scrollView = findAncestor(firstLine, ({ type }) => type === 'RCTScrollView');

  let maxLineCount = 0;
  for (const fraction of SCROLL_FRACTIONS) {
    const segmentIndex = Math.floor(fraction * (segments.length - 1));
    reportScrollPosition(scrollView, segmentIndex * ROW_HEIGHT);
    await screen.findByText(segments[segmentIndex].text);
    maxLineCount = Math.max(maxLineCount, await waitForStableLineCount());
  }
  return maxLineCount;
};
