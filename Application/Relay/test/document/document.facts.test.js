import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateResult } from '@pocketcue/contract/results.js';
import fc from 'fast-check';
import { findMoney } from '../../cards/document/text/money.js';
import { buildFromRows, getFactValue } from './support.js';

const INVOICE_ROWS = [
  'Brightwater Plumbing Ltd',
  'INVOICE',
  'Bill to\nOrchard Media Ltd',
  'Invoice no.     BP-1043',
  'Subtotal     £400.00',
  'Total        £480.00',
];

test('the title names the kind of document and its sender', () => {
  assert.equal(buildFromRows(INVOICE_ROWS).title, 'Invoice · Brightwater Plumbing Ltd');
});

test('the recipient is not the sender', () => {
  const card = buildFromRows([
    'Bill to\nOrchard Media Ltd',
    'Total   £5.00',
    'Brightwater Plumbing Ltd',
  ]);
  assert.equal(getFactValue(card, 'From'), 'Brightwater Plumbing Ltd');
});

test('the subtotal is not the total', () => {
  assert.equal(getFactValue(buildFromRows(INVOICE_ROWS), 'Total'), '£480.00');
});

test('finds a reference beside its label', () => {
  assert.equal(getFactValue(buildFromRows(INVOICE_ROWS), 'Invoice number'), 'BP-1043');
});

test('omits the tax when several rates are printed', () => {
  assert.equal(
    getFactValue(buildFromRows(['VAT 5%   £1.00', 'VAT 20%   £8.00', 'Total   £69.00']), 'Tax'),
    undefined,
  );
});

test('finds an IBAN that other text follows', () => {
  assert.equal(
    getFactValue(buildFromRows(['IBAN: DE89370400440532013000 BIC COBADEFF']), 'IBAN'),
    'DE89 3704 0044 0532 0130 00',
  );
});

test('omits an IBAN that fails its checksum', () => {
  const card = buildFromRows(['Total   9,00 €', 'Account: DE89 3704 0044 0532 0130 08']);
  assert.deepEqual(
    card.keyFacts.map(({ label }) => label),
    ['Total'],
  );
});

test('labels the parties of a contract by their roles', () => {
  const card = buildFromRows([
    'Lease',
    'This lease is between Stone and Slate Ltd ("Landlord") and Orchard Media, Inc. ("Tenant").',
  ]);
  assert.deepEqual(
    card.keyFacts.map(({ label, value }) => [label, value]),
    [
      ['Landlord', 'Stone and Slate Ltd'],
      ['Tenant', 'Orchard Media, Inc.'],
    ],
  );
});

test('a person with a title is not the sender', () => {
  const card = buildFromRows(['Madame Odile Roux\n4 rue Haute', 'Total     9,00 €']);
  assert.equal(getFactValue(card, 'From'), undefined);
});

test('the return address above an envelope window names the sender', () => {
  const card = buildFromRows([
    'Radhaus Ost · Torweg 3 · 10115 Berlin\nKern Bau GmbH\nFeldweg 8',
    'Summe     9,00 €',
  ]);
  assert.equal(getFactValue(card, 'From'), 'Radhaus Ost');
});

test('joins a sender that wraps onto a second line', () => {
  const card = buildFromRows(['Upper Tarn\nWater Authority', 'Total     $9.00']);
  assert.equal(getFactValue(card, 'From'), 'Upper Tarn Water Authority');
});

test('a sender with an equally likely rival has low confidence', () => {
  const card = buildFromRows(['Invoice', 'Stone Works Ltd     Orchard Media Ltd', 'Total   $9.00']);
  assert.equal(card.keyFacts[0].lowConfidence, true);
});

test('separates the new amount from the old one', () => {
  const card = buildFromRows(['Your premium rises from $30.00 to $34.00.']);
  assert.equal(getFactValue(card, 'Premium (new)'), '$34.00');
});

test('takes a label from after the amount', () => {
  const card = buildFromRows(['The total includes a $7.00 late fee.']);
  assert.equal(getFactValue(card, 'Late fee'), '$7.00');
});

test('the description of a transaction is not a fact', () => {
  const card = buildFromRows(['Closing balance     $50.00', '05 Dec     Rent     $700.00']);
  assert.equal(getFactValue(card, 'Rent'), undefined);
});

test('a total without currency or decimals has low confidence', () => {
  const [{ value, lowConfidence }] = buildFromRows(['Invoice', 'Grand total     1450']).keyFacts;
  assert.deepEqual({ value, lowConfidence }, { value: '1450', lowConfidence: true });
});

test('a sum of net and tax is the total, whatever its label', () => {
  const card = buildFromRows(['Netto     100,00\nMwSt.     19,00\nEinzug    119,00']);
  assert.equal(getFactValue(card, 'Total'), '119,00');
});

test('a year after the heading is not the invoice number', () => {
  const card = buildFromRows(['Jahresrechnung 2026', 'Summe     9,00 €']);
  assert.equal(getFactValue(card, 'Invoice number'), undefined);
});

test('a number with an unknown label keeps that label', () => {
  assert.equal(getFactValue(buildFromRows(['Permit No. 44-120']), 'Permit No.'), '44-120');
});

test('a postcode beside the heading is not the invoice number', () => {
  const card = buildFromRows(['Factuur     5611 AB Eindhoven', 'Totaal     € 9,00']);
  assert.equal(getFactValue(card, 'Invoice number'), undefined);
});

test('the account of a direct debit is labelled as the reader’s own', () => {
  const card = buildFromRows(['Wir buchen von Ihrem Konto DE89370400440532013000 ab.']);
  assert.equal(card.keyFacts[0].label, 'Your IBAN');
});

test('a month without a day is a fact', () => {
  assert.equal(getFactValue(buildFromRows(['Your plan ends in June 2027.']), 'Ends'), 'June 2027');
});

test('rejects text that is not paperwork', () => {
  assert.throws(() => buildFromRows(['Keep Out', 'mind the step']), { code: 'no_items' });
});

test('finds the whole of any amount that Intl formats', () => {
  const locales = fc.constantFrom('en-US', 'de', 'de-CH', 'fr', 'es', 'it', 'pt', 'nl');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), locales, (cents, locale) => {
      const amount = (cents / 100)
        .toLocaleString(locale, { style: 'currency', currency: 'EUR' })
        .replace(/\s/g, ' ');
      assert.deepEqual(
        findMoney(`Total ${amount}`).map(({ text }) => text),
        [amount],
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('arbitrary text yields a card without invalid items, or no_items', () => {
  const fragments = fc.constantFrom(
    'Agreement',
    'between',
    'and',
    'Acme Ltd',
    'due',
    'within',
    '30 days',
    'before',
    '1 May',
    '2027',
    '03/04/27',
    '-',
    '$',
    '1,00',
    'IBAN',
    'DE89',
    'Total:',
    'late fee',
    '\n',
    '   ',
    '.',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fragments, fc.string({ unit: 'grapheme' })), {
        maxLength: 60,
        size: 'max',
      }),
      (words) => {
        try {
          assert.equal(
            validateResult('document', buildFromRows([words.join(' ')])).droppedItemCount,
            0,
          );
        } catch (error) {
          if (error.code !== 'no_items') throw error;
        }
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
