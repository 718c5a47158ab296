// A query's cost is independent of the library's size when it neither sorts nor filters a whole table.
import {
  getAttentionCounts,
  listOpenTasks,
  listReadyQuizzes,
  listUpcomingDates,
} from '../../tools/db/attentionStore';
import { getCard } from '../../tools/db/cardStore';
import { createDataServices, FIRST_PAGE, searchLibrary } from './support/dataServices';
import { seedLibrary } from './support/seedLibrary';

// An unfiltered scan of `trips` is in list order and stops at the end of the page.
const TABLE_SCAN_PATTERN = /^SCAN (?!trips$)\w+$/m;
const SORT_PATTERN = /TEMP B-TREE/;

let services;
let captureIds;

beforeEach(async () => {
  services = createDataServices();
  ({ captureIds } = await seedLibrary(services, { captureCount: 4 }));
});

const explainQueries = async (read) => {
  const querySpy = jest.spyOn(services.database, 'getAllAsync');
  await read();
  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([sql, parameters]) =>
      services.database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans
    .flat()
    .map(({ detail }) => detail)
    .join('\n');
};

test.each([
  ['the Library', () => searchLibrary(services, '')],
  ['a Library filter', () => searchLibrary(services, '', 'trips')],
  ['a search', () => searchLibrary(services, 'the 一')],
  ['a filtered search', () => searchLibrary(services, 'the', 'meetings')],
  ['Open tasks', () => listOpenTasks(services, FIRST_PAGE)],
  ['Quizzes ready', () => listReadyQuizzes(services, FIRST_PAGE)],
  ['Upcoming dates', () => listUpcomingDates(services, FIRST_PAGE)],
  ['the attention count', () => getAttentionCounts(services)],
])('%s is read in index order', async (description, read) => {
  const plan = await explainQueries(read);

  expect(plan).toMatch('INDEX');
  expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
  expect(plan).not.toMatch(SORT_PATTERN);
});

test('a card is read by key', async () => {
  const plan = await explainQueries(() =>
    Promise.all(captureIds.map((id) => getCard(services, id))),
  );

  expect(plan).toMatch('SEARCH captures');
  expect(plan).not.toMatch('SCAN');
});
