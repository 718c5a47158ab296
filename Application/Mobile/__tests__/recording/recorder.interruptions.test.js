import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchWithConsent, startRecording, waitForCapture } from '../support/captureFlows';
import { device } from '../support/device';
import { press } from '../support/user';

const launchAndRecord = async (seconds) => {
  await device.setOnline(false);
  const services = await launchWithConsent();
  await startRecording();
  await device.feedMicrophone(seconds);
  return services;
};

test('recording continues with the screen locked', async () => {
  await launchAndRecord(5);
  await device.setAppState('background');
  await device.feedMicrophone(25);
  await device.setAppState('active');

  expect(await screen.findByRole('timer', { value: { text: '0:30' } })).toBeVisible();
});

test('a call pauses the recording and says when', async () => {
  await launchAndRecord(12);
  await device.setCallActive(true);

  expect(await screen.findByText(/^Paused at 0:12 for a call/)).toBeVisible();
  expect(device.recorder.state).toBe('paused');
});

test('the recording resumes when the call ends, and still reports the gap', async () => {
  await launchAndRecord(12);
  await device.setCallActive(true);
  await screen.findByRole('button', { name: 'Resume' });
  await device.setCallActive(false);

  expect(await screen.findByText(/^Paused at 0:12 .* Recording has resumed\.$/)).toBeVisible();
  expect(device.recorder.state).toBe('recording');
});

test('a call with the screen locked is announced by a notification', async () => {
  await launchAndRecord(12);
  await device.setAppState('background');
  await device.setCallActive(true);

  await waitFor(() =>
    expect(device.presentedNotifications).toMatchObject([{ title: 'Recording paused' }]),
  );
});

test("the end of a call does not undo the user's pause", async () => {
  await launchAndRecord(12);
  await press('Pause');
  await screen.findByRole('button', { name: 'Resume' });
  await device.setCallActive(true);
  await device.setCallActive(false);

  await waitFor(() => expect(device.recorder.state).toBe('paused'));
  expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('a recording that the system ends is saved and announced', async () => {
  const services = await launchAndRecord(12);
  await act(async () => device.recorder.finish());

  expect((await device.answerAlert('OK')).message).toContain('Your phone ended the recording');
  await waitForCapture(services, { isDraft: 0, audioDurationSec: 12 });
});

test('an encoder error ends the recording and keeps its audio', async () => {
  const services = await launchAndRecord(12);
  await act(async () => device.recorder.reportError());

  await waitForCapture(services, { isDraft: 0, audioDurationSec: 12 });
});

test('a recording is saved when the system destroys the screen but not the process', async () => {
  const services = await launchAndRecord(12);
  screen.unmount();

  await waitForCapture(services, { isDraft: 0, audioDurationSec: 12 });
});

if (Platform.OS === 'ios') {
  test('Resume during a call does not claim to be recording', async () => {
    await launchAndRecord(12);
    await device.setCallActive(true);
    const record = jest.spyOn(device.recorder, 'record');
    await press('Resume');
    await waitFor(() => expect(record).toHaveBeenCalled());

    await waitFor(() => expect(device.recorder.state).toBe('paused'));
    expect(await screen.findByRole('button', { name: 'Resume' })).toBeVisible();
  });
}

if (Platform.OS === 'android') {
  describe('without the notification permission', () => {
    beforeEach(async () => {
      device.permissions.notifications = 'denied';
      await launchAndRecord(12);
    });

    test('recording works and keeps the screen awake', () => {
      expect(screen.getByText(/^Keep Pocketcue open/)).toBeVisible();
      expect(device.isKeptAwake).toBe(true);
    });

    test('the pause caused by leaving the app is announced', async () => {
      await device.setAppState('background');
      await device.setAppState('active');

      expect(await screen.findByText(/^Paused at 0:12 because Pocketcue left/)).toBeVisible();
    });

    test("returning to the app does not undo the user's pause", async () => {
      await press('Pause');
      await screen.findByRole('button', { name: 'Resume' });
      await device.setAppState('background');
      await device.setAppState('active');

      expect(device.recorder.state).toBe('paused');
    });
  });
}
