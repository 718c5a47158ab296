import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromRows, listSummaries } from './support.js';

const listSeverities = (card) => card.attentionItems.map(({ severity }) => severity);

const BILL_ROWS = ['Invoice', 'Total     $80.00', 'Due date: 20 March 2027'];

test('an open invoice states the amount and the due date', () => {
  assert.deepEqual(listSummaries(buildFromRows(BILL_ROWS)), [
    'A payment of $80.00 is due by 20 March 2027.',
  ]);
});

for (const status of [
  'PAID',
  'This invoice has been paid by card.',
  'Amount paid     $80.00',
  'Balance due     $0.00',
  'Visa     $80.00',
  'Der Betrag wurde am 02.01.2027 per Karte beglichen.',
]) {
  test(`"${status}" removes the payment warnings`, () => {
    const card = buildFromRows([...BILL_ROWS, status, 'A late fee applies to overdue accounts.']);
    assert.deepEqual(listSeverities(card), ['info']);
  });
}

for (const status of [
  'If you have already paid, ignore this letter.',
  'This invoice has not been paid.',
  'Already paid?',
  'Already paid     $30.00',
  'Previous balance     $80.00\nPayment received     $80.00',
  'Goods remain ours until fully paid.',
]) {
  test(`"${status}" keeps the payment warning`, () => {
    assert.equal(buildFromRows([...BILL_ROWS, status]).attentionItems[0].severity, 'warning');
  });
}

test('a direct debit is not a request to pay', () => {
  const card = buildFromRows([...BILL_ROWS, 'The total will be debited from your account.']);
  assert.deepEqual(listSeverities(card), ['info']);
});

test('an offer of direct debit keeps the payment warning', () => {
  const card = buildFromRows([...BILL_ROWS, 'If you sign up, the total will be debited monthly.']);
  assert.deepEqual(listSeverities(card), ['warning']);
});

test('the amount due includes an unpaid earlier balance', () => {
  const card = buildFromRows(['Unpaid balance     $40.00', 'Amount due     $65.00']);
  assert.deepEqual(listSummaries(card), ['A payment of $65.00 is due.']);
});

test('a credit note is not a request to pay', () => {
  const card = buildFromRows(['Credit note', 'Total     $12.00']);
  assert.deepEqual(listSummaries(card), ['$12.00 is a credit or refund to you.']);
});

test('an annual bill that ends in a refund is not a request to pay', () => {
  const card = buildFromRows(['Rechnung', 'Gesamt     900,00 €', 'Ihr Guthaben     60,00 €']);
  assert.deepEqual(listSummaries(card), ['60,00 € is a credit or refund to you.']);
});

test('a statement that says it is not a bill is not a request to pay', () => {
  const card = buildFromRows(['This is not a bill', 'You owe     $70.00']);
  assert.deepEqual(listSummaries(card), ['No payment is requested']);
});

test('a letter that sets a payment deadline warns of its amount', () => {
  const card = buildFromRows(['Dear Ms Cole,', 'We must receive $61.00 before 2 March 2027.']);
  assert.deepEqual(listSummaries(card), ['A payment of $61.00 is due by 2 March 2027.']);
});

test('the whole amount is not due by the date of the first installment', () => {
  const card = buildFromRows(['Amount due     $90.00', 'Due date\n15/02/2027\n15/03/2027']);
  assert.deepEqual(listSummaries(card), [
    'A payment of $90.00 is due in parts, the first by 15 February 2027.',
  ]);
});
