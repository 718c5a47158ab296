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
