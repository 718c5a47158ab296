import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createTextInput } from '../support/cardInputs.js';

const GREETING = 'Okay, can you all hear me at the back?';

const buildCards = (...lines) =>
  buildStudyCard(createTextInput(...lines)).flashcards.map(({ front, back }) => [front, back]);

const LECTURE_PASSAGES = {
  'fillers and a stray stop': [
    'So, um, a delta is basically a deposit of. River sediment.',
    'What is a delta?',
    'A deposit of river sediment',
  ],
  'a term named after its description': [
    'Wind wears the rock down grain by grain. This is called abrasion.',
    'What is abrasion?',
    'Wind wears the rock down grain by grain',
  ],
  'a term named after a condition': [
    'When prices actually fall, we call that deflation.',
    'What is deflation?',
    'When prices fall',
  ],
  'a term named after several steps': [
    'Air rises, and it cools, and it sinks again. We call that convection.',
    'What is convection?',
    'Air rises, and it cools, and it sinks again',
  ],
  'a name after "what is called"': [
    'Old snow gets squeezed into what is called firn.',
    'What is firn?',
    'Old snow gets squeezed',
  ],
  'a name after "that is"': [
    "When one firm owns the whole market, that's a monopoly.",
    'What is a monopoly?',
    'When one firm owns the whole market',
  ],
  'a name in a sentence of its own': [
    "A passing siren drops in pitch. That's the Doppler effect.",
    'What is the Doppler effect?',
    'A passing siren drops in pitch',
  ],
  'a definition that ends in its term': [
    'The highest speed a falling body reaches is the terminal velocity.',
    'What is the terminal velocity?',
    'The highest speed a falling body reaches',
  ],
  'a gloss in a relative clause': [
    'Then you get sublimation, which is when ice turns straight into vapour.',
    'What is sublimation?',
    'When ice turns straight into vapour',
  ],
  'a gloss in apposition': [
    'They also pay a dividend, a share of the profit, to investors.',
    'What is a dividend?',
    'A share of the profit',
  ],
  'a gloss after "I mean"': [
    'By a quorum I mean enough members to hold a vote.',
    'What is a quorum?',
    'Enough members to hold a vote',
  ],
  'a question that the speaker answers': [
    "What is smelting? Well, it's the extraction of metal from ore.",
    'What is smelting?',
    'The extraction of metal from ore',
  ],
  'the function of a term': [
    'A capacitor stores electric charge.',
    'What does a capacitor do?',
    'Stores electric charge',
  ],
  'an aside after the subject': [
    'A capacitor, on the other hand, holds electric charge.',
    'What does a capacitor do?',
    'Holds electric charge',
  ],
  'an everyday word as the term': [
    'Friction slows a sliding crate.',
    'What does friction do?',
    'Slows a sliding crate',
  ],
  'a noun between "call" and the term': [
    'There is a low point between two peaks, and we call that point a saddle.',
    'What is a saddle?',
    'A low point between two peaks',
  ],
  'a new sentence after "And"': [
    'A fjord is a drowned glacial valley. And right now it is raining.',
    'What is a fjord?',
    'A drowned glacial valley',
  ],
  'a statement too short to ask for its subject': [
    'The Boxer Rebellion began in Shandong.',
    'The Boxer Rebellion began in _____',
    'Shandong',
  ],
  'a pronoun in the description': [
    'A river slows on flat ground. It forms wide loops, and we call that meandering.',
    'What is meant by meandering?',
    'A river forms wide loops',
  ],
  'a singular term that ends in "s"': [
    'A plant found on only one island is called an endemic species.',
    'What is an endemic species?',
    'A plant found on only one island',
  ],
  'a cleft sentence': [
    'What a prism does is it splits white light.',
    'What does a prism do?',
    'Splits white light',
  ],
  'a term announced by a fragment': [
    "Last thing, inertia. That's the tendency of a body to keep moving.",
    'What is inertia?',
    'The tendency of a body to keep moving',
  ],
  'a resumptive pronoun': [
    "And hibernation, that's when animals sleep through winter.",
    'What is hibernation?',
    'When animals sleep through winter',
  ],
  'a pronoun for the term just introduced': [
    "Now we'll talk about ocean currents. They depend on wind patterns.",
    'What do ocean currents depend on?',
    'Wind patterns',
  ],
};
for (const [name, [speech, ...expected]] of Object.entries(LECTURE_PASSAGES)) {
  test(`makes a card of a lecture with ${name}`, () => {
    assert.deepEqual(buildCards(GREETING, speech).at(-1), expected);
  });
}

test('makes no cards of chatter in a lecture', () => {
  const cards = buildCards(
    GREETING,
    'My dog is a big fan of mornings.',
    'The exam is a week from Monday.',
    'This is a really neat slide.',
    'Alice moves to the second turnstile.',
    'The projector cable is dangling beside the podium.',
    'A comet is a ball of ice and dust.',
  );
  assert.deepEqual(cards, [['What is a comet?', 'A ball of ice and dust']]);
});

test('rejects a recording with nothing to study', () => {
  assert.throws(() => buildCards(GREETING), { code: 'no_items', message: /Nothing to study/ });
});
