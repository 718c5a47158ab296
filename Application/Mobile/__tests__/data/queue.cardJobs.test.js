import { getCard, renameCapture } from '../../tools/db/cardStore';
import { removeItem, setTaskDone, updateItem } from '../../tools/db/itemStore';
import { requestEmailDraft, requestRegeneration } from '../../tools/queue/jobRequests';
import { useQueueStore } from '../../tools/queue/queueStore';
import { JOB_DURATION_MS } from './support/ledgerRelay';
import {
  advanceTime,
  captureAudio,
  setOnline,
  settleQueue,
  setUpQueue,
} from './support/queueHarness';
import { TRANSCRIPTION } from './support/results';
import { seedCapture } from './support/seedCapture';

const app = setUpQueue();
let meeting;
let captureId;

beforeEach(async () => {
  meeting = await seedCapture(app.services, { type: 'meeting', segments: TRANSCRIPTION.segments });
  captureId = meeting.id;
});

const getSettledCard = async () => {
  await settleQueue();
  return getCard(app.services, captureId);
};

const editFirstTask = (text) =>
  updateItem(app.services, {
    listName: 'actionItems',
    itemId: meeting.actionItems[0].id,
    changes: { text },
  });

test('Regenerate retains an edit made while it runs and replaces the untouched item', async () => {
  await requestRegeneration(app.services, { captureId });
  await advanceTime(500);
  await editFirstTask('Send the final budget');

  const { actionItems } = await getSettledCard();
  expect(actionItems.map(({ text }) => text)).toEqual(['Send the final budget', 'Book the venue']);
  expect(actionItems[1].id).not.toBe(meeting.actionItems[1].id);
});

test('Regenerate does not restore an item that was edited and then removed', async () => {
  await editFirstTask('Send the final budget');
  await removeItem(app.services, { listName: 'actionItems', itemId: meeting.actionItems[0].id });
  await requestRegeneration(app.services, { captureId });

  expect((await getSettledCard()).actionItems).toMatchObject([{ text: 'Book the venue' }]);
});

test.each([
  ['succeeded', [], 'th'],
  ['failed', ['no_text'], null],
])(
  'after a change of language that %s, Regenerate sends that of the card',
  async (outcome, faults, expectedLanguage) => {
    app.relay.faults = faults;
    await requestRegeneration(app.services, { captureId, sourceLanguage: 'th' });
    await settleQueue();
    await requestRegeneration(app.services, { captureId });
    await settleQueue();

    const requests = app.relay.listRequests('POST /structure');
    expect(requests.map(({ body }) => body.sourceLanguage)).toEqual(['th', expectedLanguage]);
  },
);

test('Regenerate retains a title that the user chose', async () => {
  await renameCapture(app.services, { captureId, title: 'Kick-off' });
  await requestRegeneration(app.services, { captureId });

  expect((await getSettledCard()).title).toBe('Kick-off');
});

test('a double tap on Regenerate costs one action', async () => {
  await requestRegeneration(app.services, { captureId });
  await requestRegeneration(app.services, { captureId });
  await settleQueue();

  expect(app.relay.charges.size).toBe(1);
});

test('a failed Regenerate leaves the card ready and unchanged', async () => {
  app.relay.faults = ['internal_error'];
  await requestRegeneration(app.services, { captureId });

  expect(await getSettledCard()).toEqual({
    ...meeting,
    jobError: expect.objectContaining({ kind: 'regenerate', code: 'internal_error' }),
  });
});

test('Regenerate while offline fails at once and is not run later', async () => {
  setOnline(false);
  await requestRegeneration(app.services, { captureId });
  await advanceTime(0);
  setOnline(true);

  expect((await getSettledCard()).jobError.code).toBe('offline');
  expect(app.relay.listRequests('POST')).toEqual([]);
});

test('an email draft is built from the checklist as edited', async () => {
  await editFirstTask('Send the final budget');
  await setTaskDone(app.services, { itemId: meeting.actionItems[1].id, done: true });
  await requestEmailDraft(app.services, { captureId });
  await settleQueue();

  expect(app.relay.listRequests('POST /structure')[0].body).toMatchObject({
    type: 'email',
    transcript: TRANSCRIPTION.transcript,
    actionItems: [
      { text: 'Send the final budget', owner: 'Priya', done: false },
      { text: 'Book the venue', done: true },
    ],
  });
});

test('reopening an email draft is free', async () => {
  await requestEmailDraft(app.services, { captureId });
  const { emailDraft } = await getSettledCard();
  await requestEmailDraft(app.services, { captureId });

  expect((await getSettledCard()).emailDraft).toEqual(emailDraft);
  expect(app.relay.charges.size).toBe(1);
});

test('an email draft at the limit requests the Paywall and the meeting stays ready', async () => {
  app.relay.spendActions(5);
  await requestEmailDraft(app.services, { captureId });

  expect(await getSettledCard()).toMatchObject({
    status: 'ready',
    emailDraft: null,
    activeJob: null,
  });
  expect(useQueueStore.getState().requestedScreen).toBe('Paywall');
});

test('an email draft does not wait for a capture that is processing', async () => {
  const otherCaptureId = await captureAudio(app.services);
  await requestEmailDraft(app.services, { captureId });
  await advanceTime(JOB_DURATION_MS + 500);

  expect((await getCard(app.services, captureId)).emailDraft).not.toBeNull();
  expect((await getCard(app.services, otherCaptureId)).status).toBe('processing');
});
