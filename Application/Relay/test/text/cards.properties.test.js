import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RelayError } from '@pocketcue/contract/errors.js';
import { validateResult } from '@pocketcue/contract/results.js';
import fc from 'fast-check';
import { buildEmailDraft } from '../../cards/email/buildEmailDraft.js';
import { buildMeetingCard } from '../../cards/meeting/buildMeetingCard.js';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createPhotoInput, createTextInput } from '../support/cardInputs.js';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 150 };
const BUILDERS = { meeting: buildMeetingCard, study: buildStudyCard, email: buildEmailDraft };

const FRAGMENTS = [
  ..."I'll|we need to|can you|needs to be|send|check|it|them|the|a|report|Ines|and|by Friday|in 1869".split(
    '|',
  ),
  ...'is|is called|because|causes|enzyme|cell wall|what|this|um|we decided to|TODO:|constructor|是|der und'.split(
    '|',
  ),
  ...['.', ',', '?', ':', '=', '(', ')', '-', '•', '|', '#', '\t', '\n', '\n\n', '\n- ', '\r\n'],
];
const textArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 },
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((fragments) => fragments.join(' ').replace(/ ([.,?:])/g, '$1'));
const lineArbitrary = fc.tuple(
  textArbitrary.map((text) => text.replace(/\s+/g, ' ').slice(0, 30).trim() || 'x'),
  fc.nat(1100),
  fc.nat(1400),
);
const inputArbitrary = fc.oneof(
  textArbitrary.map(createTextInput),
  fc.array(lineArbitrary).map(createPhotoInput),
);

const buildOrReject = (build, input) => {
  try {
    return build(input);
  } catch (error) {
    if (error instanceof RelayError) return null;
    throw error;
  }
};

for (const [type, build] of Object.entries(BUILDERS)) {
  test(`any input gives a valid ${type} result or an expected rejection`, () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const result = buildOrReject(build, input);
        assert.ok(result === null || !validateResult(type, result).droppedItemCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
}

test('every item of any text has a source inside that text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const input = createTextInput(text);
      const items = [
        ...(buildOrReject(buildMeetingCard, input)?.actionItems ?? []),
        ...(buildOrReject(buildStudyCard, input)?.flashcards ?? []),
      ];
      assert.ok(items.every(({ source }) => source.quote && source.offset < text.length));
    }),
    PROPERTY_OPTIONS,
  );
});
