import { act, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

const ROW_HEIGHT = 56;
const VIEWPORT = { width: 390, height: 700 };
// Longer than the 50 ms between the batches in which FlatList mounts rows.
const BATCH_WAIT_MS = 150;

const getFrontmostList = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'RCTScrollView' && props.data).at(-1);

const getMountedRows = () => getFrontmostList().findAll(({ props }) => props.onCellLayout);

// Jest has no layout engine, so this reports the measurements that the native views would.
const reportScrollOffset = (y) =>
  act(() => {
    const { data, onLayout, onContentSizeChange, onScroll } = getFrontmostList().props;
    const contentSize = { ...VIEWPORT, height: data.length * ROW_HEIGHT };
    onLayout({ nativeEvent: { layout: VIEWPORT } });
    onContentSizeChange(contentSize.width, contentSize.height);
    for (const { props } of getMountedRows()) {
      const layout = { ...VIEWPORT, x: 0, y: props.index * ROW_HEIGHT, height: ROW_HEIGHT };
      props.onCellLayout({ nativeEvent: { layout } }, props.cellKey, props.index);
    }
    onScroll({
      timeStamp: Date.now(),
      nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: VIEWPORT },
    });
  });

const waitForStableRowCount = async (previousCount) => {
  await sleep(BATCH_WAIT_MS);
  const rowCount = getMountedRows().length;
  return rowCount === previousCount ? rowCount : waitForStableRowCount(rowCount);
};

/** Scrolls the frontmost list until `expectedText` shows. Resolves with the number of rows mounted. */
export const scrollToRow = async (rowIndex, expectedText) => {
  reportScrollOffset(rowIndex * ROW_HEIGHT);
  await screen.findByText(expectedText);
  return waitForStableRowCount();
};
