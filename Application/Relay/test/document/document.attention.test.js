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
  'There is a notice period of 3 months': ['Die Kündigungsfrist beträgt drei Monate.'],
  'Ignoring this has consequences': [
    'If you do not act, we will close the account.',
    'Andernfalls leiten wir weitere Schritte ein.',
  ],
  'You can object until 3 March 2027': ['Write to us by 3 March 2027, to dispute this decision.'],
  'You need to respond by 3 March 2027': ['Let us know your choice before 3 March 2027.'],
  'The price changes on 1 May 2027': ['Vanaf 1 mei 2027 stijgt uw huur met 3%.'],
  'A time limit applies': ['Keys are to be collected within 5 days.'],
  'A charge can apply': ['A fee of $8 applies to paper copies.'],
  'What you are asked to do': ['Please bring your passport with you.'],
  'You need to respond': ['Please return the signed form within 10 days.'],
};

for (const [summary, clauses] of Object.entries(CLAUSES)) {
  for (const clause of clauses) {
    test(`summarizes "${clause}"`, () => {
      assert.equal(buildFromRows([clause]).attentionItems[0].text, `${summary}: “${clause}”`);
    });
  }
}

for (const clause of [
  'This plan will not automatically renew.',
  'Your rent will not increase this year.',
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

test('a negation in an earlier clause does not hide a late fee', () => {
  const card = buildFromRows(['If it is not paid, a late fee of $9 applies.']);
  assert.deepEqual(listSummaries(card), ['Paying late costs extra']);
});

test('a penalty rate for paying late is not a price change', () => {
  const card = buildFromRows(['You may owe a late fee and your rate may be increased to 30%.']);
  assert.deepEqual(listSummaries(card), ['Paying late costs extra']);
});

test('an option to stay from month to month is not an automatic renewal', () => {
  const card = buildFromRows([
    'Lease',
    'To continue month-to-month, the tenant gives 20 days notice.',
  ]);
  assert.deepEqual(listSummaries(card), ['There is a notice period of 20 days']);
});

test('a later date with unknown wording is pointed out', () => {
  const card = buildFromRows(['Date: 4 January 2027', 'The lift is out of use on 9 March 2027.']);
  assert.deepEqual(listSummaries(card), ['Note the date, 9 March 2027']);
});

test('a date that needs checking is left out of the summary', () => {
  const card = buildFromRows(['Please return the form by 03/04/2027.']);
  assert.deepEqual(listSummaries(card), ['You need to respond']);
});
