import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildFromPages,
  buildFromRows,
  findKeyDate,
  getFactValue,
  listSummaries,
} from './support.js';

const START_CLAUSE = 'This Agreement is effective as of 10 March 2027.';

const buildContract = (...clauses) => buildFromRows(['Storage Agreement', ...clauses]);

const PREAMBLES = [
  'Made between Alder Mills, Inc., a Utah corporation ("Seller"), and Jo Park ("Buyer").',
  'Alder Mills, Inc., a Utah corporation ("Seller"), and Jo Park ("Buyer") agree as follows.',
  'Made between Alder Mills, Inc., herein "Seller," and Jo Park, herein "Buyer." Seller agrees.',
  'BETWEEN:\n\n(1) Alder Mills, Inc. (the "Seller"); and\n\n(2) Jo Park (the "Buyer").',
  'Seller:     Alder Mills, Inc., a corporation of the State of Utah\nBuyer:      Jo Park',
];

for (const preamble of PREAMBLES) {
  test(`finds the parties in ${JSON.stringify(preamble)}`, () => {
    const card = buildContract(preamble);
    assert.deepEqual(
      [getFactValue(card, 'Seller'), getFactValue(card, 'Buyer')],
      ['Alder Mills, Inc.', 'Jo Park'],
    );
  });
}

test('a name does not absorb the line after it', () => {
  const card = buildContract('Between', 'Alder Mills', 'And', 'Jo Park', 'Storage Terms');
  assert.equal(card.keyFacts[1].value, 'Jo Park');
});

test('the address of an unnamed party is not its name', () => {
  const card = buildContract('Made between Alder Mills Ltd and the tenant of 4 Mill Lane, York.');
  assert.equal(getFactValue(card, 'Tenant'), undefined);
});

const TWO_YEAR_TERMS = [
  'This Agreement shall continue for two (2) years thereafter.',
  'This Agreement expires two years after the Effective Date.',
  'It remains in force until the second anniversary of that date.',
  'This Agreement has a two-year term.',
  'Term:     Twenty-four (24) months',
  'The term runs from the Effective Date until 10 March 2029.',
];

for (const clause of TWO_YEAR_TERMS) {
  test(`finds the end date in "${clause}"`, () => {
    assert.equal(findKeyDate(buildContract(START_CLAUSE, clause), 'Ends').date, '2029-03-10');
  });
}

const OTHER_PERIODS = [
  'During the term of this Agreement and for two years thereafter, neither party shall compete.',
  'The term is two years from the Launch Date.',
  'Prices under this Agreement remain fixed for a period of two years.',
  'If a strike continues for two months, either party may end this Agreement.',
  'The duties in this Agreement continue for two years after termination.',
  'Under this Agreement the goods are warranted for a period of two years.',
];

for (const clause of OTHER_PERIODS) {
  test(`finds no end date in "${clause}"`, () => {
    assert.equal(findKeyDate(buildContract(START_CLAUSE, clause), 'Ends'), undefined);
  });
}

test('the end of an earlier agreement is not the end of this one', () => {
  const card = buildContract(START_CLAUSE, 'The earlier agreement expired on 31 December 2025.');
  assert.equal(findKeyDate(card, 'Ends'), undefined);
});

test('the lower bound of a notice window is the deadline', () => {
  const card = buildContract(
    'This Agreement expires on 30 June 2027.',
    'Give notice not less than 30 days nor more than 90 days before expiry.',
  );
  assert.equal(findKeyDate(card, 'Last day to give notice').date, '2027-05-31');
});

test('a limit on total liability is not a total', () => {
  const card = buildContract('Our total liability shall not exceed $900.');
  assert.equal(getFactValue(card, 'Liability limit'), '$900');
});

test('the first of a series of reports does not start the contract', () => {
  const card = buildContract('A report is to be sent each year, beginning 31 March 2028.');
  assert.equal(findKeyDate(card, 'Starts'), undefined);
});

const LAW_CLAUSES = [
  'This Agreement is governed by the laws of the State of Oregon.',
  'This Agreement is governed by Oregon law.',
  'The laws of Oregon govern this Agreement.',
  'Oregon law shall apply.',
];

for (const clause of LAW_CLAUSES) {
  test(`finds the governing law in "${clause}"`, () => {
    assert.equal(getFactValue(buildContract(clause), 'Governing law'), 'Oregon');
  });
}

test('reads a sentence across a page break and its footer', () => {
  const card = buildFromPages([
    'Lease\n\nThe lease ends on 30 June 2027. It renews unless you give notice at least 30\n\nPage 1',
    'days before the end of the term.',
  ]);
  assert.equal(findKeyDate(card, 'Last day to give notice').date, '2027-05-31');
});

test('reads an amount that is typed into a form blank', () => {
  const card = buildFromRows([
    'Lease',
    'The tenant pays as rent the sum of $    640    per month.',
  ]);
  assert.equal(getFactValue(card, 'Rent'), '$ 640');
});

test('reads a date that is typed into form blanks', () => {
  const card = buildContract('This Agreement is made this __9th__ day of __May__, 20__27__.');
  assert.equal(findKeyDate(card, 'Dated').date, '2027-05-09');
});

test('takes the label of an amount from its section heading', () => {
  const card = buildContract('4. SECURITY DEPOSIT. The customer shall pay $300 on signing.');
  assert.equal(getFactValue(card, 'Deposit'), '$300');
});

test('finds a late fee that only its section heading names', () => {
  const card = buildContract('5. LATE CHARGE.', 'After the fifth day the customer also pays $20.');
  assert.deepEqual(listSummaries(card), ['Paying late costs extra']);
});

test('a recurring due day is a fact', () => {
  const card = buildContract('The charge is due on the 5th day of each month.');
  assert.equal(getFactValue(card, 'Payment day'), '5th day of each month');
});

test('a letter about a lease is not itself a contract', () => {
  const card = buildFromRows(['Dear Mr Ito,', 'Under your lease, the amount due is $70.00.']);
  assert.equal(getFactValue(card, 'Amount due'), '$70.00');
});

test('an unnamed party does not take its name from the next sentence', () => {
  const card = buildFromRows([
    'Lease',
    'This lease is between Stone Homes Ltd ("Landlord") and the undersigned tenant.',
    '1. Term. It starts on 1 May 2027.',
  ]);
  assert.equal(getFactValue(card, 'Tenant'), undefined);
});
