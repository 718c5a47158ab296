import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { withConnection } from '../../tools/db/connection';
import { useOpenTasks } from '../../tools/queries/attention';
import { useCard } from '../../tools/queries/cards';
import { useRemoveItem, useSetTaskDone, useUpdateItem } from '../../tools/queries/items';
import { useLibrary } from '../../tools/queries/library';
import { createQueryClient } from '../../tools/queries/queryClient';
import { useSpokenLanguages } from '../../tools/queries/relayHealth';
import { useDataLifecycle } from '../../tools/queue/useDataLifecycle';
import { ServicesContext } from '../../tools/ServicesContext';
import { device } from '../support/device';
import { testRelay } from '../support/testRelay';
import { createDataServices } from './support/dataServices';
import { seedCapture } from './support/seedCapture';

const TASK_COUNT = 25;
const PAGE_SIZE = 20;

let services;
let onError;
let queryClient;
let rendered;
let firstTask;

const getHooks = () => rendered.result.current;

const useTestHooks = () => {
  useDataLifecycle();
  return {
    card: useCard(firstTask.captureId).data,
    libraryRows: useLibrary({ filter: 'all' }).data,
    openTasks: useOpenTasks(),
    spokenLanguages: useSpokenLanguages(),
    removeItem: useRemoveItem(),
    setTaskDone: useSetTaskDone(),
    updateItem: useUpdateItem(),
  };
};

/** Blocks all database access until the returned function is called. */
const lockDatabase = () =>
  new Promise((resolve) => withConnection(services.database, () => new Promise(resolve)));

const countSharedRows = (rows, previousRows) =>
  rows.filter((row) => previousRows.includes(row)).length;

beforeEach(async () => {
  services = createDataServices();
  const actionItems = Array.from({ length: TASK_COUNT }, (_, index) => ({ text: `Task ${index}` }));
  const card = await seedCapture(services, { type: 'meeting', result: { actionItems } });
  firstTask = { captureId: card.id, listName: 'actionItems', itemId: card.actionItems[0].id };
  const health = { status: 'ok', models: [], spokenLanguages: ['en', 'fr'], targetLanguages: [] };
  testRelay.stub('GET /health', { body: health });

  onError = jest.fn();
  queryClient = createQueryClient({ onError });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  rendered = renderHook(useTestHooks, { wrapper });
  await waitFor(() => expect(getHooks().card && getHooks().openTasks.data).toHaveLength(PAGE_SIZE));
});

afterEach(() => rendered.unmount());

test('a completed task is shown before its write runs', async () => {
  const unlockDatabase = await lockDatabase();
  getHooks().setTaskDone.mutate({ ...firstTask, done: true });

  await waitFor(() => expect(getHooks().card.actionItems[0].done).toBe(true));
  await waitFor(() => expect(getHooks().openTasks.data[0].text).toBe('Task 1'));
  unlockDatabase();
});

test('a failed edit is reported and rolled back', async () => {
  const unlockDatabase = await lockDatabase();
  getHooks().updateItem.mutate({ ...firstTask, changes: { text: 'Edited' } });
  await waitFor(() => expect(getHooks().card.actionItems[0].text).toBe('Edited'));

  device.isDiskFull = true;
  unlockDatabase();
  await waitFor(() => expect(getHooks().card.actionItems[0].text).toBe('Task 0'));
  expect(onError.mock.calls).toEqual([[expect.stringContaining('out of storage')]]);
});

test('the other rows of a paged list keep their identity when one is removed', async () => {
  const previousRows = getHooks().openTasks.data;
  await getHooks().setTaskDone.mutateAsync({ ...firstTask, done: true });
  await waitFor(() => expect(getHooks().openTasks.data.at(-1).text).toBe(`Task ${PAGE_SIZE}`));

  expect(countSharedRows(getHooks().openTasks.data, previousRows)).toBe(PAGE_SIZE - 1);
});

test('the other items of a card keep their identity when one is removed', async () => {
  const previousItems = getHooks().card.actionItems;
  await getHooks().removeItem.mutateAsync(firstTask);
  await waitFor(() => expect(getHooks().card.actionItems).toHaveLength(TASK_COUNT - 1));

  expect(countSharedRows(getHooks().card.actionItems, previousItems)).toBe(TASK_COUNT - 1);
});

test('the next page is appended, and the last page has no successor', async () => {
  getHooks().openTasks.fetchNextPage();

  await waitFor(() => expect(getHooks().openTasks.data).toHaveLength(TASK_COUNT));
  expect(getHooks().openTasks.hasNextPage).toBe(false);
});

test('the spoken languages come from the relay', async () => {
  await waitFor(() => expect(getHooks().spokenLanguages).toEqual(['en', 'fr']));
});

test('a list refreshes after a write, also offline', async () => {
  await device.setOnline(false);
  await seedCapture(services, { type: 'menu' });

  await waitFor(() => expect(getHooks().libraryRows).toHaveLength(2));
});
