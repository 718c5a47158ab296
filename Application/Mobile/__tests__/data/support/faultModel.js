// The model is what the user has been told is saved. Each command runs against the real data
// layer and updates the model. A command that was killed or failed may or may not have committed,
// so the model accepts both of its outcomes.
import { getCard, renameCapture } from '../../../tools/db/cardStore';
import { deleteAllData, deleteCapture } from '../../../tools/db/deletion';
import { setTaskDone, updateItem } from '../../../tools/db/itemStore';
import { cancelProcessing } from '../../../tools/db/jobStore';
import { addDraftImages, createDraft, submitDraft } from '../../../tools/queue/drafts';
import { importCapture } from '../../../tools/queue/importCapture';
import {
  requestEmailDraft,
  requestRegeneration,
  retryCapture,
} from '../../../tools/queue/jobRequests';
import { setReminder } from '../../../tools/queue/reconcileReminders';
import { device } from '../../support/device';
import { createPickedFile } from './dataServices';
import { captureAudio, capturePhoto, setOnline } from './queueHarness';
import { grantUploadConsent } from './seedCapture';

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

const EDITED_FIELDS = {
  menu: { listName: 'dishes', fieldName: 'originalName' },
  meeting: { listName: 'actionItems', fieldName: 'text' },
  study: { listName: 'flashcards', fieldName: 'front' },
  document: { listName: 'keyDates', fieldName: 'label' },
};

const captureWithCamera = async (services) => {
  const captureId = await createDraft(services, { type: 'menu', inputKind: 'images' });
  await addDraftImages(services, captureId, [createPickedFile('photo'), createPickedFile('photo')]);
  await submitDraft(services, captureId);
  return captureId;
};

export const CAPTURE_METHODS = {
  audio: captureAudio,
  camera: captureWithCamera,
  photo: capturePhoto,
  text: (services) => importCapture(services, { type: 'study', text: 'Notes' }),
};

export const createModel = () => ({
  captureIds: new Set(),
  deletedIds: new Set(),
  /** `{ captureId, listName, itemId, fieldName, acceptedValues }` by item and field. */
  edits: new Map(),
});

const selectCard = async ({ model, runAction }, index, predicate = () => true) => {
  const { value: cards = [] } = await runAction((services) =>
    Promise.all([...model.captureIds].map((id) => getCard(services, id))),
  );
  expect(cards).not.toContain(null);
  const candidates = cards.filter(predicate);
  return candidates[index % candidates.length];
};

const selectItem = async (simulation, index, types = Object.keys(EDITED_FIELDS)) => {
  const isCandidate = ({ status, type }) => status === 'ready' && types.includes(type);
  const card = await selectCard(simulation, index, isCandidate);
  if (!card) return null;
  const { listName, fieldName } = EDITED_FIELDS[card.type];
  const item = card[listName][index % card[listName].length];
  return { captureId: card.id, listName, itemId: item.id, fieldName, item };
};

const recordEdit = (model, target, acceptedValues) =>
  model.edits.set(`${target.itemId ?? target.captureId} ${target.fieldName}`, {
    ...target,
    acceptedValues,
  });

const runEdit = async ({ model, runAction }, target, value, action) => {
  const { isSuccess } = await runAction(action);
  recordEdit(
    model,
    target,
    isSuccess ? [value] : [value, target.item[target.fieldName], undefined],
  );
};

const createCardCommand =
  (action, predicate) =>
  async (simulation, { index }) => {
    const card = await selectCard(simulation, index, predicate);
    if (card) await simulation.runAction((services) => action(services, { captureId: card.id }));
  };

const runDeletion = async ({ model, runAction }, captureIds, action) => {
  const { isSuccess } = await runAction(action);
  for (const captureId of captureIds) {
    model.captureIds.delete(captureId);
    if (isSuccess) model.deletedIds.add(captureId);
  }
};

export const COMMANDS = {
  capture: async ({ model, runAction }, { method }) => {
    const { isSuccess, value } = await runAction((services) => CAPTURE_METHODS[method](services));
    if (isSuccess) model.captureIds.add(value);
  },

  editItem: async (simulation, { index }) => {
    const target = await selectItem(simulation, index);
    if (!target) return;
    const value = `Edit ${index}`;
    await runEdit(simulation, target, value, (services) =>
      updateItem(services, { ...target, changes: { [target.fieldName]: value } }),
    );
  },

  completeTask: async (simulation, { index }) => {
    const target = await selectItem(simulation, index, ['meeting']);
    if (!target) return;
    await runEdit(simulation, { ...target, fieldName: 'done' }, true, (services) =>
      setTaskDone(services, { ...target, done: true }),
    );
  },

  rename: async (simulation, { index }) => {
    const card = await selectCard(simulation, index);
    if (!card) return;
    const title = `Title ${index}`;
    const target = { captureId: card.id, fieldName: 'title' };
    const { isSuccess } = await simulation.runAction((services) =>
      renameCapture(services, { ...target, title }),
    );
    if (isSuccess) recordEdit(simulation.model, target, [title]);
    else if (card.isTitleEdited) recordEdit(simulation.model, target, [title, card.title]);
  },

  setReminder: async (simulation, { index }) => {
    const target = await selectItem(simulation, index, ['meeting', 'document']);
    if (!target) return;
    await simulation.runAction((services) =>
      setReminder(services, { ...target, date: '2098-01-01' }),
    );
  },

  regenerate: createCardCommand(requestRegeneration, ({ status }) => status === 'ready'),
  draftEmail: createCardCommand(requestEmailDraft, ({ type }) => type === 'meeting'),
  cancel: createCardCommand(cancelProcessing, (card) => card.status !== 'ready' || card.activeJob),
  retry: createCardCommand(retryCapture, ({ status }) => status !== 'ready'),

  deleteCapture: async (simulation, { index }) => {
    const card = await selectCard(simulation, index);
    if (!card) return;
    await runDeletion(simulation, [card.id], (services) =>
      deleteCapture(services, { captureId: card.id }),
    );
  },

  deleteAll: async (simulation) => {
    await runDeletion(simulation, [...simulation.model.captureIds], deleteAllData);
    await simulation.runAction(grantUploadConsent);
  },

  setOnline: (simulation, { isEnabled }) => setOnline(isEnabled),

  setRelayReachable: ({ relay }, { isEnabled }) => {
    relay.isReachable = isEnabled;
  },

  injectRelayFault: ({ relay }, { fault }) => relay.faults.push(fault),

  advanceMonth: ({ enterForeground }) => {
    jest.setSystemTime(Date.now() + MONTH_MS);
    enterForeground();
  },

  changeTimeZone: ({ enterForeground }, { timeZone }) => {
    device.locale.timeZone = timeZone;
    enterForeground();
  },

  killBeforeWrite: ({ scheduleFault }, { writeCount }) => scheduleFault('kill', writeCount),

  failWrite: ({ scheduleFault }, { writeCount }) => scheduleFault('diskFull', writeCount),
};
