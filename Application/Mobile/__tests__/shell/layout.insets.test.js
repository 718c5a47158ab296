// Jest has no layout engine, so these tests check what is passed to the native views.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { launchApp } from '../support/app';
import { selectMode, startRecording } from '../support/captureFlows';
import { SAFE_AREA_METRICS } from '../support/fakes/views';
import { press } from '../support/user';

const { frame, insets } = SAFE_AREA_METRICS;
const KEYBOARD_HEIGHT = 300;

const listHostAncestors = ({ parent }) => {
  if (!parent) return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)];
};

const sumBottomPadding = (element) =>
  listHostAncestors(element).reduce(
    (total, { props }) => total + (StyleSheet.flatten(props.style)?.paddingBottom ?? 0),
    0,
  );

const findHostAncestor = (element, hostType) =>
  listHostAncestors(element).find(({ type }) => type === hostType);

const openTextInput = async () => {
  await launchApp();
  await selectMode('Study');
  await press('Paste text');
  return screen.findByLabelText('Study text');
};

test('the tab bar clears the home indicator', async () => {
  await launchApp();
  expect(sumBottomPadding(screen.getByRole('tab', { name: 'Library' }))).toBe(insets.bottom);
});

test('the capture sheet clears the home indicator', async () => {
  await launchApp();
  await press('New capture');

  const lastChoice = screen.getByRole('button', { name: 'Document' });
  expect(sumBottomPadding(lastChoice)).toBeGreaterThan(insets.bottom);
});

test("the recorder's controls are inside the safe area", async () => {
  await launchApp();
  await startRecording();

  const safeArea = findHostAncestor(
    screen.getByRole('button', { name: 'Stop' }),
    'RNCSafeAreaView',
  );
  expect(safeArea.props.edges.bottom).toBe('additive');
});

if (Platform.OS === 'ios') {
  test('a form scrolls clear of the keyboard', async () => {
    const scrollView = findHostAncestor(await openTextInput(), 'RCTScrollView');
    expect(scrollView.props.automaticallyAdjustKeyboardInsets).toBe(true);
  });
} else {
  test('a form shrinks to clear the keyboard', async () => {
    const input = await openTextInput();
    const endCoordinates = { screenY: frame.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
    await act(async () => {
      for (const { children } of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
        fireEvent(children[0], 'layout', { persist: () => {}, nativeEvent: { layout: frame } });
      }
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
    });

    expect(sumBottomPadding(input)).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
  });
}
