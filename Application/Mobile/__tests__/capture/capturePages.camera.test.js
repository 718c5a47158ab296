import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { launchApp, relaunchApp } from '../support/app';
import { queueSamples, readRows, selectMode, waitForCapture } from '../support/captureFlows';
import { device } from '../support/device';
import { getSamplePath, writeInputFile } from '../support/samples';
import { press, typeText } from '../support/user';

const findPage = (pageNumber) => screen.findByRole('button', { name: `Remove page ${pageNumber}` });

const keepNextPickerOpen = () => device.pickerResults.push(new Promise(() => {}));

const waitForOpenPicker = () => waitFor(() => expect(device.pickerResults).toEqual([]));

const photographFirstPage = async () => {
  const services = await launchApp();
  await selectMode('Study');
  queueSamples('slide-1.jpg');
  await press('Camera');
  await findPage(1);
  return services;
};

test('several camera pages make one capture', async () => {
  const services = await photographFirstPage();
  queueSamples('slide-2.jpg');
  await press('Add page');
  await findPage(2);
  await press('Create card');

  const { imagePaths } = await waitForCapture(services, { isDraft: 0 });
  expect(JSON.parse(imagePaths)).toHaveLength(2);
});

test('no copy of a photo stays in the cache', async () => {
  await photographFirstPage();
  expect(readdirSync(device.cacheDirectory)).toEqual([]);
});

test('removing a page deletes its file', async () => {
  await photographFirstPage();
  await press('Remove page 1');

  await screen.findByRole('heading', { name: 'No pages yet' });
  expect(device.listDocuments()).toEqual([]);
});

test('no page can be added after the tenth', async () => {
  await photographFirstPage();
  queueSamples(...new Array(9).fill('slide-2.jpg'));
  await press('Photos');

  await screen.findByText(/^10 of 10 pages/);
  await screen.findByRole('button', { name: 'Create card', disabled: false });
  expect(screen.getByRole('button', { name: 'Add page' })).toBeDisabled();
});

test('choosing more photos than fit is rejected, so that none is dropped unnoticed', async () => {
  await photographFirstPage();
  queueSamples(...new Array(10).fill('slide-2.jpg'));
  await press('Photos');

  expect((await device.answerAlert('OK')).message).toBe('Choose at most 9 photos.');
});

test('the back button keeps the pages unless the user discards them', async () => {
  await photographFirstPage();
  await device.pressBack();
  await device.answerAlert('Keep');

  expect(await findPage(1)).toBeVisible();
});

test('discarding the pages deletes their row and files', async () => {
  const services = await photographFirstPage();
  await device.pressBack();
  await device.answerAlert('Discard');

  await waitFor(() => expect(device.listDocuments()).toEqual([]));
  expect(await readRows(services, 'captures')).toEqual([]);
});

test('cancelling the camera leaves no capture', async () => {
  const services = await launchApp();
  await selectMode('Study');
  device.pickerResults.push(null);
  await press('Camera');
  await waitForOpenPicker();

  await waitFor(async () => expect(await readRows(services, 'captures')).toEqual([]));
});

test('a picked file that is not an image is rejected with that reason', async () => {
  const services = await launchApp();
  await selectMode('Study');
  device.pickerResults.push([writeInputFile('notes.jpg', 'Notes')]);
  await press('Photos');

  expect((await device.answerAlert('OK')).message).toContain('couldn’t be opened as an image');
  expect(await readRows(services, 'captures')).toEqual([]);
});

describe('when the app is killed while the camera is open', () => {
  test('the photo is recovered with its mode and trip', async () => {
    await launchApp();
    await selectMode('Menu');
    await press('Trip');
    await typeText('Trip name', 'Porto');
    await press('Create trip');
    await screen.findByRole('button', { name: 'Trip', value: { text: 'Porto' } });
    keepNextPickerOpen();
    await press('Camera');
    await waitForOpenPicker();

    device.pendingPickerResult = [getSamplePath('menu.jpg')];
    const services = await relaunchApp();
    await press('Create card');

    const [trip] = await readRows(services, 'trips');
    await waitForCapture(services, { isDraft: 0, type: 'menu', tripId: trip.id });
  });

  test('earlier pages are recovered even if no photo was taken', async () => {
    await photographFirstPage();
    keepNextPickerOpen();
    await press('Add page');
    await waitForOpenPicker();

    await relaunchApp();

    expect(await findPage(1)).toBeVisible();
  });

  test('a draft without pages is deleted', async () => {
    await launchApp();
    await selectMode('Study');
    keepNextPickerOpen();
    await press('Camera');
    await waitForOpenPicker();

    const services = await relaunchApp();

    await waitFor(async () => expect(await readRows(services, 'captures')).toEqual([]));
  });
});
