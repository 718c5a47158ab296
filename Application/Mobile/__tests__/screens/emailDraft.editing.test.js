import { screen, waitFor } from '@testing-library/react-native';
import { getCard } from '../../tools/db/cardStore';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { createQuotaResponse, createStructureResponse, createUsage } from '../support/relayStubs';
import { testRelay } from '../support/testRelay';
import { press, typeText } from '../support/user';
import {
  createRecordedMeeting,
  listStructureRequests,
  openCard,
  stubStructureResult,
} from './support/launch';

const openEmailDraft = async () => {
  stubStructureResult(RESULTS.email);
  const context = await openCard(createRecordedMeeting());
  await press('Email draft');
  return context;
};

test('going back saves the edit, and reopening requests no second draft', async () => {
  await openEmailDraft();
  await typeText('Subject', 'Next steps');

  await device.pressBack();
  await press('Email draft');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Next steps');
  expect(listStructureRequests()).toHaveLength(1);
});

test('an edit is saved without leaving the screen', async () => {
  const { services, captureId } = await openEmailDraft();

  await typeText('Body', 'See you on Monday.');

  await waitFor(async () =>
    expect((await getCard(services, captureId)).emailDraft.body).toBe('See you on Monday.'),
  );
});

test('an empty subject is rejected beside its field', async () => {
  await openEmailDraft();

  await typeText('Subject', '');

  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be empty.');
});

test('"Open in mail" passes the edited text and no recipient', async () => {
  await openEmailDraft();
  await typeText('Subject', 'Q&A');
  await typeText('Body', 'Hi\n&bcc=someone@example.com');

  await press('Open in mail');

  await waitFor(() =>
    expect(device.openedUrls).toEqual([
      'mailto:?subject=Q%26A&body=Hi%0D%0A%26bcc%3Dsomeone%40example.com',
    ]),
  );
});

test('a draft that is too long for a link is copied instead', async () => {
  const body = 'A long paragraph. '.repeat(600);
  await openEmailDraft();
  await typeText('Body', body);

  await press('Open in mail');
  const { title } = await device.answerAlert('Open mail');

  expect(title).toBe('The draft was copied');
  expect(device.clipboardText).toContain(body);
});

test('the draft is copied when no mail app is installed', async () => {
  device.canOpenUrls = false;
  await openEmailDraft();

  await press('Open in mail');

  await screen.findByText(/^No mail app is set up/);
  expect(device.clipboardText).toContain(RESULTS.email.body);
});

test('a draft rejected at the quota is requested again once the user subscribes', async () => {
  testRelay.stub('POST /structure', createQuotaResponse());
  await openCard(createRecordedMeeting());
  await press('Email draft');
  await press('Close');
  await screen.findByRole('heading', { name: 'The email was not written' });

  testRelay.clearStubs();
  testRelay.stub('GET /usage', { body: createUsage({ advancedUsed: 5, unlimited: true }) });
  testRelay.stub('POST /structure', createStructureResponse(RESULTS.email));
  await device.setAppState('background');
  await device.setAppState('active');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(RESULTS.email.subject);
});

test('a draft requested offline can be retried online', async () => {
  device.isOnline = false;
  await openEmailDraft();
  await screen.findByRole('heading', { name: 'The email was not written' });
  await device.setOnline(true);

  await press('Try again');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(RESULTS.email.subject);
});
