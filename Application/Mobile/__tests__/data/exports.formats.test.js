import { setTaskDone } from '../../tools/db/itemStore';
import { shareAnkiDeck, shareCalendar, shareCardText } from '../../tools/export/shareExports';
import { createDataServices } from './support/dataServices';
import { seedCapture } from './support/seedCapture';

let services;

beforeEach(() => {
  const returnContent = async (content) => content;
  const sharing = { shareText: returnContent, shareTextFile: returnContent };
  services = { ...createDataServices(), sharing };
});

const exportCapture = async (share, options) => {
  const card = await seedCapture(services, options);
  return { card, ...(await share(services, { captureId: card.id })) };
};

const exportDate = (label) =>
  exportCapture(shareCalendar, {
    type: 'document',
    result: { keyDates: [{ label, date: '2027-12-31' }] },
  });

test.each([
  ['menu', '1. Amêijoas à Bulhão Pato (Clams with garlic and coriander) — 14.50 EUR'],
  ['menu', '4.00 EUR\n   Allergens: Not known, ask staff'],
  ['menu', 'Also on the menu\n- Pão (Bread) — 1.20 EUR\n   Allergens: Gluten (likely)'],
  ['meeting', '[ ] Send the budget (Priya, due 2099-03-06)\n[ ] Book the venue\n'],
  ['study', '- What is basalt?\n   A fine-grained volcanic rock'],
  ['study', '   D) Shale\n   Answer: B'],
  ['document', 'Key facts\n- Amount due: £48.20\n'],
  ['document', 'Important dates\n- Payment due: 2099-03-20\n'],
  ['document', 'verify important details'],
])('the text of a %s card contains %j', async (type, expectedText) => {
  expect((await exportCapture(shareCardText, { type })).text).toContain(expectedText);
});

test('an Anki export quotes every field and keeps the title on one header line', async () => {
  const flashcards = [{ front: '# "Quoted"\tterm', back: '<b>One</b>\nTwo' }];
  const result = { title: 'C++::basics\n#html:true', flashcards };
  const { card, text } = await exportCapture(shareAnkiDeck, { type: 'study', result });

  expect(text).toBe(
    '#separator:Tab\n#html:false\n#notetype:Basic\n#deck:C++:basics #html:true\n#guid column:3\n' +
      `"# ""Quoted""\tterm"\t"<b>One</b>\nTwo"\t"${card.flashcards[0].id}"\n`,
  );
});

test.each([
  ['../Géologie: week 1/2', 'Géologie-week-1-2.txt'],
  ['???', 'Pocketcue.txt'],
  ['岩'.repeat(120), `${'岩'.repeat(50)}.txt`],
])('a title becomes a safe file name (%#)', async (title, expectedName) => {
  expect((await exportCapture(shareAnkiDeck, { type: 'study', title })).fileName).toBe(
    expectedName,
  );
});

test('a date is an all-day event', async () => {
  const { text } = await exportDate('Renewal');

  expect(text).toContain('\r\nDTSTART;VALUE=DATE:20271231\r\nDURATION:P1D\r\n');
});

test('calendar text cannot start a property of its own', async () => {
  const { text } = await exportDate('a;b,c\\d\rATTENDEE:x\u0007');

  expect(text).toContain('\r\nSUMMARY:a\\;b\\,c\\\\d\\nATTENDEE:x \r\n');
});

test('calendar lines are folded at 75 bytes', async () => {
  const { text } = await exportDate('x'.repeat(200) + '更新'.repeat(50));

  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
});

test('the calendar of the whole library omits past dates and undated or completed tasks', async () => {
  const keyDates = [
    { label: 'Past', date: '2020-01-01' },
    { label: 'Future', date: '2099-01-01' },
  ];
  await seedCapture(services, { type: 'document', result: { keyDates } });
  await seedCapture(services, { type: 'meeting' });
  const { actionItems } = await seedCapture(services, { type: 'meeting' });
  await setTaskDone(services, { itemId: actionItems[0].id, done: true });

  const { text } = await shareCalendar(services);
  expect(text.match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Future', 'SUMMARY:Send the budget']);
});

test('an empty calendar is not exported', async () => {
  await expect(shareCalendar(services)).rejects.toThrow('There are no dates');
});
