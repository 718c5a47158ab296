import { screen, waitFor } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { testRelay } from '../support/testRelay';
import { press, typeText } from '../support/user';
import { openCard, selectCardAction, storeSample, stubStructureResult } from './support/launch';

const openScannedBill = () => openCard({ type: 'document', imagePaths: [storeSample('bill.jpg')] });

const confirmRegenerate = async () => {
  await selectCardAction('Regenerate');
  return device.answerAlert('Regenerate');
};

test.each(['menu', 'meeting', 'study', 'document'])(
  'a %s card shows the accuracy banner',
  async (type) => {
    await openCard({ type });

    expect(
      screen.getByText('AI results may contain errors — verify important details'),
    ).toBeOnTheScreen();
  },
);

test('states how many items were dropped', async () => {
  await openCard({ type: 'document', result: { ...RESULTS.document, droppedItemCount: 2 } });

  expect(screen.getByText(/^2 items were unreadable/)).toBeOnTheScreen();
});

test('names the pages that could not be read', async () => {
  await openCard({ type: 'document', result: { ...RESULTS.document, skippedPageNumbers: [2, 4] } });

  expect(screen.getByText(/^Nothing could be read on pages 2, 4/)).toBeOnTheScreen();
});

test('Rename edits the title in place', async () => {
  await openCard({ type: 'document' });

  await selectCardAction('Rename');
  await typeText('Title', 'March water bill');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'March water bill' })).toBeOnTheScreen();
});

test('Regenerate states its cost before it replaces the items', async () => {
  stubStructureResult({ title: 'Water bill', keyFacts: [{ label: 'Account', value: 'W-1180' }] });
  await openScannedBill();

  const { message } = await confirmRegenerate();

  expect(message).toMatch(/^This costs 1 action/);
  expect(await screen.findByRole('button', { name: 'W-1180' })).toBeOnTheScreen();
});

test('a failed regeneration is explained above the previous card', async () => {
  stubStructureResult({});
  await openScannedBill();

  await confirmRegenerate();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^This card was not regenerated/);
  expect(screen.getByRole('button', { name: '£48.20' })).toBeOnTheScreen();
});

test('no edit starts while the card regenerates', async () => {
  await openScannedBill();
  testRelay.stub('POST /structure', () => new Promise(() => {}));
  await confirmRegenerate();
  await screen.findByText('Regenerating…');

  await press('Amount due');

  expect(await screen.findByText(/once regenerating finishes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen();
});

test('Delete returns to the Library after confirmation', async () => {
  await openCard({ type: 'document' });

  await selectCardAction('Delete');
  await device.answerAlert('Delete');

  expect(await screen.findByText('Capture your first photo or recording')).toBeOnTheScreen();
});

test.each([
  ['document', 'Share as text', { message: expect.stringContaining('£48.20') }],
  ['document', 'Export to calendar', { url: expect.stringMatching(/\.ics$/) }],
  ['study', 'Export for Anki', { url: expect.stringMatching(/\.txt$/) }],
])('on a %s card, "%s" opens the share sheet', async (type, action, expectedShare) => {
  await openCard({ type });

  await selectCardAction(action);

  await waitFor(() => expect(device.shares).toMatchObject([expectedShare]));
});

test('the back button closes the menu and stays on the card', async () => {
  await openCard({ type: 'document' });
  await press('More actions');
  await screen.findByRole('menuitem', { name: 'Rename' });

  await device.pressBack();

  expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Amount due' })).toBeOnTheScreen();
});

test('the photos open full screen, one at a time', async () => {
  await openCard({ type: 'study', imagePaths: ['slide-1.jpg', 'slide-2.jpg'].map(storeSample) });

  await press('View 2 photos');
  await press('Next photo');

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('the value of a fact can be copied', async () => {
  await openCard({ type: 'document' });

  await press('Copy: Amount due');

  await screen.findByText('Copied');
  expect(device.clipboardText).toBe('£48.20');
});
