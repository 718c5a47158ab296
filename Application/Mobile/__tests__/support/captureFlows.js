// Sequences of user actions that several test files share.
import { screen, waitFor } from '@testing-library/react-native';
import { grantUploadConsent } from '../data/support/seedCapture';
import { createTestServices, launchApp } from './app';
import { device } from './device';
import { getSamplePath } from './samples';
import { press, typeText } from './user';

/** For waits that include a run of the relay's real engines. */
export const ENGINE_WAIT = { timeout: 100_000, interval: 200 };

export const launchWithConsent = async (serviceOverrides) => {
  await grantUploadConsent(createTestServices());
  return launchApp(serviceOverrides);
};

export const selectMode = async (modeLabel) => {
  await press('New capture');
  await press(modeLabel);
};

export const queueSamples = (...fileNames) =>
  device.pickerResults.push(fileNames.map(getSamplePath));

export const importFiles = async (modeLabel, inputLabel, filePaths) => {
  device.pickerResults.push(filePaths);
  await selectMode(modeLabel);
  await press(inputLabel);
};

export const importText = async (modeLabel, text) => {
  await selectMode(modeLabel);
  await press('Paste text');
  await typeText(`${modeLabel} text`, text);
  await press('Create card');
};

export const startRecording = async () => {
  await selectMode('Meeting');
  await press('Record');
  await screen.findByRole('button', { name: 'Stop' });
};

export const recordMeeting = async (seconds) => {
  await startRecording();
  await device.feedMicrophone(seconds);
  await press('Stop');
};

export const waitForCardScreen = () =>
  screen.findByRole('button', { name: 'More actions' }, ENGINE_WAIT);

export const readRows = ({ database }, tableName) =>
  database.getAllAsync(`SELECT * FROM ${tableName} ORDER BY rowid`, []);

/** Resolves to the newest capture's row once it matches `expectedFields`. */
export const waitForCapture = (services, expectedFields, waitOptions) =>
  waitFor(async () => {
    const capture = (await readRows(services, 'captures')).at(-1);
    expect(capture).toMatchObject(expectedFields);
    return capture;
  }, waitOptions);
