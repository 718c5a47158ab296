import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromRows, listSummaries } from './support.js';

const CLAUSES = {
  'Renews automatically': [
    'Your plan will automatically renew each year.',
    'Der Vertrag verlängert sich um ein weiteres Jahr.',
    'Le contrat est renouvelé par tacite reconduction.',
    'El contrato se prorrogará automáticamente cada año.',
    'Il contratto si rinnova tacitamente ogni anno.',
    'O contrato renova-se automaticamente todos os anos.',
    'Het abonnement wordt stilzwijgend verlengd.',
  ],
  'Paying late costs extra': [
    'Overdue amounts bear interest at 2% a month.',
    'Danach berechnen wir Verzugszinsen von 5 %.',
    'Des pénalités de retard seront appliquées.',
    'Se aplicará un recargo del 5 %.',
    'Saranno applicati gli interessi di mora.',
    'Serão cobrados juros de mora.',
    'Daarna rekenen wij incassokosten.',
  ],
  'The price can change': ['Your monthly price is going up in spring.'],
  'A notice period applies': ['Die Kündigungsfrist beträgt drei Monate.'],
  'You need to respond': ['Please return the signed form within 10 days.'],
};

for (const [summary, clauses] of Object.entries(CLAUSES)) {
  for (const clause of clauses) {
    test(`summarizes "${clause}"`, () => {
      assert.equal(buildFromRows([clause]).attentionItems[0].text, `${summary}: “${clause}”`);
    });
  }
}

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
]) {
  test(`"${status}" removes the payment warnings`, () => {
    const card = buildFromRows([...BILL_ROWS, status, 'A late fee applies to overdue accounts.']);
    assert.deepEqual(listSummaries(card), ['Nothing left to pay']);
  });
}

for (const status of [
  'If you have already paid, ignore this letter.',
  'This invoice has not been paid.',
  'Goods remain ours until fully paid.',
]) {
  test(`"${status}" keeps the payment warning`, () => {
    assert.equal(buildFromRows([...BILL_ROWS, status]).attentionItems[0].severity, 'warning');
  });
}

test('a direct debit is not a request to pay', () => {
  const card = buildFromRows([...BILL_ROWS, 'The total will be debited from your account.']);
  assert.deepEqual(
    card.attentionItems.map(({ severity }) => severity),
    ['info'],
  );
});

for (const clause of [
  'This plan will not automatically renew.',
  'There are no late fees on this plan.',
  'Der Vertrag verlängert sich nicht automatisch.',
]) {
  test(`ignores the negated clause "${clause}"`, () => {
    assert.deepEqual(listSummaries(buildFromRows(['Date: 4 January 2027', clause])), []);
  });
}

test('the renewal summary states the notice period', () => {
  const card = buildFromRows([
    'It renews automatically for 12 months unless you give 45 days’ written notice.',
  ]);
  assert.deepEqual(listSummaries(card), ['Renews automatically, with a notice period of 45 days']);
});

test('the excerpt of a long clause keeps its figure', () => {
  const filler = 'as the parties have further agreed, '.repeat(12);
  const [{ text }] = buildFromRows([
    `Now, ${filler}a late fee of $25 applies, ${filler}in full.`,
  ]).attentionItems;
  assert.match(text, /^.{0,150}a late fee of \$25 applies.{0,170}$/);
});

test('a sentence that ends in a group of digits is not quoted with the next one', () => {
  const card = buildFromRows(['Quote account 7741 32. A late fee of $5 applies.']);
  assert.equal(card.attentionItems[0].text, 'Paying late costs extra: “A late fee of $5 applies.”');
});
