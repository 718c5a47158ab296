import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createTextInput } from '../support/cardInputs.js';

const GREETING = 'Okay, can you all hear me at the back?';

const buildCards = (...lines) =>
  buildStudyCard(createTextInput(...lines)).flashcards.map(({ front, back }) => [front, back]);

const SENTENCES = {
  'a definition': [
    'A tariff is a tax on imported goods.',
    'What is a tariff?',
    'A tax on imported goods',
  ],
  'a naming': [
    'The bending of light at a surface is called refraction.',
    'What is refraction?',
    'The bending of light at a surface',
  ],
  'an aside with a cross-reference': [
    'Swelling of a joint, known as effusion, limits movement (see Figure 3).',
    'What is effusion?',
    'Swelling of a joint',
  ],
  'a person': [
    'Marie Curie was a pioneer of radioactivity research.',
    'Who was Marie Curie?',
    'A pioneer of radioactivity research',
  ],
  'a cause': [
    'Glaciers retreat because summers melt the ice.',
    'Why do glaciers retreat?',
    'Because summers melt the ice',
  ],
  'a cause with an irregular verb': [
    'House prices fell because lenders raised rates.',
    'Why did house prices fall?',
    'Because lenders raised rates',
  ],
  'an effect': [
    'Deforestation leads to soil erosion.',
    'What does deforestation lead to?',
    'Soil erosion',
  ],
  'a date': ['The Suez Canal was opened in 1869.', 'When was the Suez Canal opened?', '1869'],
  'an enumeration': [
    'There are three states of matter: solid, liquid and gas.',
    'What are the three states of matter?',
    'Solid, liquid and gas',
  ],
  'a formula': ['Pressure = force / area', 'Pressure = _____', 'Force / area'],
  'a glossary line': [
    'Isotope – an atom with a different neutron count',
    'Define: Isotope',
    'An atom with a different neutron count',
  ],
  'a timeline entry': [
    '1066: Norman conquest of England',
    'What happened in 1066?',
    'Norman conquest of England',
  ],
  'any other statement': [
    'Blood carries most of its oxygen on haemoglobin.',
    'Blood carries most of its oxygen on _____',
    'Haemoglobin',
  ],
  'a German definition': [
    'Osmose ist die Diffusion von Wasser durch eine Membran.',
    'Definiere: Osmose',
    'Die Diffusion von Wasser durch eine Membran',
  ],
  'a Chinese definition': [
    '蒸发是液体表面发生的汽化现象。',
    '解释：蒸发',
    '液体表面发生的汽化现象',
  ],
};
for (const [name, [sentence, ...expected]] of Object.entries(SENTENCES)) {
  test(`makes a card of ${name}`, () => {
    assert.deepEqual(buildCards(sentence), [expected]);
  });
}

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
    'The projector cable is dangling beside the podium.',
    'A comet is a ball of ice and dust.',
  );
  assert.deepEqual(cards, [['What is a comet?', 'A ball of ice and dust']]);
});

test('reads a glossary that addresses its reader as notes, not as speech', () => {
  const glossary = [
    'Asset: what you own',
    'Debt: what you owe',
    'Wage: what you earn',
    'Rent: what you pay',
  ];
  assert.equal(buildCards(...glossary).length, glossary.length);
});

test('hides every mention of a fill-in answer', () => {
  const [[front, back]] = buildCards('Each neuron passes signals to other neurons.');
  assert.deepEqual([front, back], ['Each _____ passes signals to other _____', 'Neuron']);
});

test('points the source at the sentence within a pasted paragraph', () => {
  const input = createTextInput('Read on. A tariff is a tax on imported goods.');
  assert.deepEqual(buildStudyCard(input).flashcards[0].source, {
    quote: 'A tariff is a tax on imported goods.',
    offset: 9,
  });
});

test('rejects a recording with nothing to study', () => {
  assert.throws(() => buildCards(GREETING), { code: 'no_items', message: /Nothing to study/ });
});
