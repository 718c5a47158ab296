import * as fc from 'fast-check';
import { renameCapture } from '../../tools/db/cardStore';
import { deleteCapture } from '../../tools/db/deletion';
import { removeItem, updateItem } from '../../tools/db/itemStore';
import { updateTrip } from '../../tools/db/tripStore';
import { importCapture } from '../../tools/queue/importCapture';
import { createDataServices, searchLibrary } from './support/dataServices';
import { TRANSCRIPTION } from './support/results';
import { seedCapture, seedTrip } from './support/seedCapture';

let services;

beforeEach(() => {
  services = createDataServices();
});

const searchTitles = async (searchText, filter) =>
  (await searchLibrary(services, searchText, filter)).map(({ title }) => title);

const searchMatches = async (searchText) =>
  (await searchLibrary(services, searchText)).map(({ snippet }) => snippet.match);

const saveText = (text) => importCapture(services, { type: 'study', text });

describe('with one capture of each type', () => {
  let meeting;

  beforeEach(async () => {
    for (const type of ['menu', 'study', 'document']) await seedCapture(services, { type });
    meeting = await seedCapture(services, { type: 'meeting', segments: TRANSCRIPTION.segments });
  });

  test.each([
    ['a title', 'planning', 'Launch planning'],
    ['a dish', 'kale', 'Tasca do Largo'],
    ['a flashcard', 'what basalt', 'Rock types'],
    ['a quiz option', 'granite', 'Rock types'],
    ['a fact', '£48.20', 'Water bill'],
    ['scanned text', 'march 2099', 'Water bill'],
    ['a transcript', 'joining', 'Launch planning'],
    ['words from different parts of a capture', 'launch thanks', 'Launch planning'],
  ])('finds %s', async (description, searchText, expectedTitle) => {
    expect(await searchTitles(searchText)).toEqual([expectedTitle]);
  });

  test('requires every word', async () => {
    expect(await searchTitles('kale granite')).toEqual([]);
  });

  test('lists matches newest first', async () => {
    expect(await searchTitles('p')).toEqual(['Launch planning', 'Water bill', 'Tasca do Largo']);
  });

  test('respects the filter', async () => {
    expect(await searchTitles('p', 'documents')).toEqual(['Water bill']);
  });

  test('follows an edit and a removal', async () => {
    const target = { listName: 'actionItems', itemId: meeting.actionItems[0].id };
    await updateItem(services, { ...target, changes: { text: 'Order lanyards' } });
    expect(await searchTitles('lanyards')).toEqual(['Launch planning']);

    await removeItem(services, target);
    expect(await searchTitles('lanyards')).toEqual([]);
  });

  test('follows a rename and still finds the transcript', async () => {
    await renameCapture(services, { captureId: meeting.id, title: 'Kick-off' });

    expect(await searchTitles('planning')).toEqual([]);
    expect(await searchTitles('kick joining')).toEqual(['Kick-off']);
  });

  test('forgets a deleted capture', async () => {
    await deleteCapture(services, { captureId: meeting.id });

    const sql = "SELECT rowid FROM captureIndex('joining')";
    expect(await services.database.getAllAsync(sql, [])).toEqual([]);
  });

  test.each(['"', '*', '%', 'kale OR granite', 'NEAR(kale soup)', 'foldedText:kale'])(
    'treats %j as text, not as query syntax',
    async (searchText) => {
      expect(await searchTitles(searchText)).toEqual([]);
    },
  );
});

test.each([
  ['ameijoas', 'Prato de Amêijoas', 'Amêijoas'],
  ['CRÈME', 'une creme anglaise', 'creme'],
  ['cre\u0300me', 'une crème anglaise', 'crème'],
  ['strasse', 'Hauptstraße 4', 'straße'],
  ['dac biet', 'Phở đặc biệt', 'biệt'],
  ['isik', 'IŞIK ve gölge', 'IŞIK'],
  ['ΣΑΛΑΤΑ', 'χωριάτικη σαλάτα', 'σαλάτα'],
  ["l'eau", 'de l’eau plate', 'l’eau'],
  ['12.50', 'Total 12,50', '12,50'],
  ['豆', '麻婆豆腐', '豆'],
  ['豆腐', '麻婆豆腐', '豆腐'],
  ['𩸽', '焼き𩸽定食', '𩸽'],
  ['そば', 'ざるそば定食', 'そば'],
  ['ﾗｰﾒﾝ', '味噌ラーメン', 'ラーメン'],
  ['김치', '돼지김치찌개', '김치'],
  ['ยำ', 'ต้มยำกุ้ง', 'ยำ'],
])('%j is found in %j and highlighted as %j', async (searchText, text, expectedMatch) => {
  await saveText(text);

  expect(await searchMatches(searchText)).toEqual([expectedMatch]);
});

test.each([
  ['腐豆', '麻婆豆腐'],
  ['かき', 'かぎ'],
  ['ou', 'soup'],
])('%j is not found in %j', async (searchText, text) => {
  await saveText(text);

  expect(await searchMatches(searchText)).toEqual([]);
});

test('a snippet from deep inside a long line is cut at both ends', async () => {
  const filler = 'lorem ipsum '.repeat(5000);
  await saveText(`${filler}the Zürich office ${filler}`);

  const [{ snippet }] = await searchLibrary(services, 'zurich');
  expect(snippet).toEqual({
    before: expect.stringMatching(/^….{10,24}the $/),
    match: 'Zürich',
    after: expect.stringMatching(/^ office .{60,80}…$/),
  });
});

test('a trip is found by its destination', async () => {
  const trip = await seedTrip(services, { name: 'Spring break' });
  await updateTrip(services, { tripId: trip.id, changes: { destination: 'São Paulo' } });

  expect(await searchTitles('sao')).toEqual(['Spring break']);
});

test('any text that contains a word finds itself', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), fc.string(), async (prefix, suffix) => {
      const text = `${prefix} word ${suffix}`;
      const captureId = await saveText(text);

      expect((await searchLibrary(services, text))[0].id).toBe(captureId);
    }),
    { seed: 1, numRuns: 200 },
  ));
