import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromRows, findKeyDate, listDates } from './support.js';

const findDueDate = (rows, options) => findKeyDate(buildFromRows(rows, options), 'Payment due');

const DUE_LABELS = {
  en: 'Due date',
  de: 'Fällig am',
  fr: 'Date d’échéance',
  es: 'Fecha de vencimiento',
  it: 'Scadenza',
  pt: 'Data de vencimento',
  nl: 'Vervaldatum',
};

for (const [language, label] of Object.entries(DUE_LABELS)) {
  test(`labels a due date in language "${language}"`, () => {
    assert.equal(findDueDate([`${label}     25.02.2027`], { language }).date, '2027-02-25');
  });
}

test('takes a label from the column header', () => {
  assert.equal(
    findDueDate(['Invoice date     Due date\n14/01/2027       28/01/2027']).date,
    '2027-01-28',
  );
});

test('an unambiguous date decides the order of the others', () => {
  assert.equal(
    findDueDate(['Invoice date: 02/25/2027', 'Due date: 03/04/2027'], { region: 'GB' }).date,
    '2027-03-04',
  );
});

test('the language decides the date order before the region does', () => {
  assert.equal(
    findDueDate(['Échéance : 03/04/2027'], { language: 'fr', region: 'US' }).date,
    '2027-04-03',
  );
});

test('a US address decides the date order before the region does', () => {
  assert.equal(
    findDueDate(['Dayton, OH 45400', 'Due date: 03/04/2027'], { region: 'GB' }).date,
    '2027-03-04',
  );
});

test('a date order taken from the region has low confidence', () => {
  const { date, lowConfidence } = findDueDate(['Due date: 03/04/2027'], { region: 'US' });
  assert.deepEqual({ date, lowConfidence }, { date: '2027-03-04', lowConfidence: true });
});

test('computes a due date from the invoice date and explains it', () => {
  const { date, computedFrom } = findDueDate([
    'Invoice date: 1 March 2027',
    'Please pay within 30 days of the invoice date.',
  ]);
  assert.deepEqual(
    { date, computedFrom },
    { date: '2027-03-31', computedFrom: '30 days after 1 March 2027' },
  );
});

test('computes a due date from net terms', () => {
  assert.equal(findDueDate(['Invoice date: 1 March 2027', 'Terms: Net 15']).date, '2027-03-16');
});

test('computes nothing from the unknown day of receipt', () => {
  assert.equal(
    findDueDate(['Invoice date: 1 March 2027', 'Please pay within 30 days of receipt.']),
    undefined,
  );
});

test('separates a discount deadline from the due date in one sentence', () => {
  const card = buildFromRows(['Zahlbar bis 30.04.2027, 2 % Skonto bis 15.04.2027'], {
    language: 'de',
  });
  assert.deepEqual(
    card.keyDates.map(({ label, date }) => [label, date]),
    [
      ['Payment due', '2027-04-30'],
      ['Early payment discount ends', '2027-04-15'],
    ],
  );
});

test('computes the notice deadline from the end date', () => {
  const card = buildFromRows([
    'Storage Agreement',
    'This agreement expires on 30 June 2027.',
    'Give notice at least sixty (60) days before expiry.',
  ]);
  assert.equal(findKeyDate(card, 'Last day to give notice').date, '2027-05-01');
});

test('computes the end date from the start date and the term', () => {
  const card = buildFromRows([
    'Storage Agreement',
    'The initial term is 24 months, starting on 1 March 2027.',
  ]);
  assert.equal(findKeyDate(card, 'Ends').date, '2029-02-28');
});

test('the anchor of a notice period is not itself the deadline', () => {
  const card = buildFromRows(['You can cancel up to two months before 31 December 2027.']);
  assert.deepEqual(
    card.keyDates
      .filter(({ label }) => label === 'Last day to give notice')
      .map(({ date }) => date),
    ['2027-10-31'],
  );
});

test('takes a missing year from the date of the letter', () => {
  const card = buildFromRows(['18 December 2026', 'Please return the form by 15 January.']);
  assert.equal(findKeyDate(card, 'Reply by').date, '2027-01-15');
});

test('a date before the issue date is not inferred to be a deadline', () => {
  assert.equal(
    findDueDate(['Bill date: 20 March 2027', 'We included payments made before 14 March 2027.']),
    undefined,
  );
});

test('omits a date of birth', () => {
  const card = buildFromRows(['Date of birth: 14 May 1980', 'Appointment: 2 April 2027']);
  assert.deepEqual(
    card.keyDates.map(({ date }) => date),
    ['2027-04-02'],
  );
});

test('lists deadlines first', () => {
  const card = buildFromRows(['Invoice date: 1 March 2027', 'Due date: 20 March 2027']);
  assert.deepEqual(
    card.keyDates.map(({ label }) => label),
    ['Payment due', 'Dated'],
  );
});

test('lists both roles of one day', () => {
  const card = buildFromRows(['Renewal date: 1 May 2027', 'Due date: 1 May 2027']);
  assert.deepEqual(listDates(card), ['Payment due 2027-05-01', 'Renews 2027-05-01']);
});

test('the date of a quoted invoice is not the date of the reminder', () => {
  const card = buildFromRows(['Ihre Rechnung 77 vom 13.10.2026', 'Bonn, den 5. Januar 2027']);
  assert.equal(findKeyDate(card, 'Dated').date, '2027-01-05');
});

test('a missed due date does not hide the new deadline of a reminder', () => {
  const card = buildFromRows([
    'Date: 5 January 2027',
    'Due date: 20 November 2026',
    'Please pay within 7 days.',
  ]);
  assert.deepEqual(listDates(card).slice(0, 2), [
    'Payment due 2027-01-12',
    'Payment was due 2026-11-20',
  ]);
});

test('resolves a numeric deadline without a year', () => {
  const rows = ['Datum: 20.12.2026', 'Bitte zahlen Sie bis 15.01. den Betrag.'];
  assert.equal(findDueDate(rows, { language: 'de' }).date, '2027-01-15');
});

test('computes terms that run to the end of the month', () => {
  const rows = ['Date : 14/01/2027', 'Paiement à 30 jours fin de mois'];
  assert.equal(findDueDate(rows, { language: 'fr' }).date, '2027-02-28');
});

test('a period "beginning with" a day counts that day', () => {
  const rows = ['Date: 1 March 2027', 'Pay within 14 days beginning with the date of this notice.'];
  assert.equal(findDueDate(rows).date, '2027-03-14');
});

test('the end of a month is its last day', () => {
  assert.equal(findDueDate(['Please pay by the end of February 2028.']).date, '2028-02-29');
});

test('a date with an unknown label keeps that label', () => {
  assert.deepEqual(listDates(buildFromRows(['Fitting:     4 May 2027'])), ['Fitting 2027-05-04']);
});

test('the date of a refund is not a payment deadline', () => {
  const card = buildFromRows(['We will refund the balance by 4 May 2027.']);
  assert.deepEqual(listDates(card), ['Refund expected by 2027-05-04']);
});

test('keeps an unlabelled column of dates after the issue date', () => {
  const card = buildFromRows(['Date: 4 January 2027', 'Visits\n13/02/2027\n13/03/2027']);
  assert.equal(card.keyDates.length, 3);
});

test('computes nothing from an event that may not happen', () => {
  const card = buildFromRows(['Date: 4 January 2027', 'Tell us within 14 days if you move.']);
  assert.deepEqual(listDates(card), ['Dated 2027-01-04']);
});

test('omits a column of transaction dates', () => {
  const card = buildFromRows(['Total     $9.00', 'Date\n13/12/2026\n14/12/2026\n15/12/2026']);
  assert.deepEqual(card.keyDates, []);
});

test('lists only the new date of a rescheduled hearing, with its time', () => {
  const card = buildFromRows([
    'The hearing on 2 March 2027 is adjourned to 9 April 2027 at 10:30.',
  ]);
  assert.deepEqual(listDates(card), ['Appointment at 10:30 2027-04-09']);
});

test('the last line of a paragraph takes no label from the words above it', () => {
  const card = buildFromRows(['Sent by courier, the parcel should reach you around\n4 May 2027.']);
  assert.deepEqual(listDates(card), ['Also mentioned 2027-05-04']);
});

test('a date with words of its own does not take the label of the next column', () => {
  const card = buildFromRows(['Bill date: 1 March 2027', 'Site:     Figures as of 4 March 2027']);
  assert.equal(findKeyDate(card, 'Site'), undefined);
});
