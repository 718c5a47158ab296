import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { normalizeTranscript } from '../../engines/asr/normalizeTranscript.js';

const CONVERSIONS = [
  ['Thirty-seven people came', '37 people came'],
  ['a hundred and five seats', '105 seats'],
  ['twelve thousand three hundred and forty units', '12,340 units'],
  ['one million two hundred thousand visits', '1,200,000 visits'],
  ['fifteen hundred euros', '1500 euros'],
  ['eighty three billion', '83 billion'],
  ['two point five million dollars', '$2.5 million'],
  ['nine dollars and five cents', '$9.05'],
  ['three and a half percent', '3.5%'],
  ['five to eight per cent', '5 to 8%'],
  ['between two hundred and three hundred', 'between 200 and 300'],
  ['between five thousand and twenty five thousand', 'between 5,000 and 25,000'],
  ['in nineteen oh seven', 'in 1907'],
  ['in seventeen, eighty nine', 'in 1789'],
  ['in two thousand and nine', 'in 2009'],
  ['twenty twenty seven', '2027'],
  ['the nineteen sixties', 'the 1960s'],
  ['ten fifteen minutes', '10 15 minutes'],
  ['March twenty third, twenty twenty eight', 'March 23rd, 2028'],
  ['June fifteen twenty twenty six', 'June 15 2026'],
  ['the second of May', 'the 2nd of May'],
  ['Send it by the twelfth.', 'Send it by the 12th.'],
  ['at ten thirty tomorrow', 'at 10:30 tomorrow'],
  ['four fifteen p m', '4:15 pm'],
  ["nine o'clock", "9 o'clock"],
  ['chapter four', 'chapter 4'],
  ['extension five five oh two', 'extension 5502'],
  ['Good morning. this is it', 'Good morning. This is it'],
  ['call them to-morrow', 'call them tomorrow'],
];

const UNCHANGED_TEXTS = [
  'no one has one or two of them',
  'wait a second',
  'you may first ask someone',
  'the eighteenth century',
  'at one point we often went',
  'thanks a million',
  'which one am I',
];

for (const [spoken, expected] of CONVERSIONS) {
  test(`writes "${spoken}" as "${expected}"`, () => {
    assert.equal(normalizeTranscript(spoken), expected);
  });
}

for (const text of UNCHANGED_TEXTS) {
  test(`leaves "${text}" unchanged`, () => {
    assert.equal(normalizeTranscript(text), text);
  });
}

test('gives well-formed numbers for any sequence of number words', () => {
  const words = fc.constantFrom(...CONVERSIONS.flatMap(([spoken]) => spoken.split(' ')));
  fc.assert(
    fc.property(
      fc.array(words, { maxLength: 40 }),
      (sequence) => !/NaN|undefined/.test(normalizeTranscript(sequence.join(' '))),
    ),
    { seed: 1, numRuns: 500 },
  );
});
