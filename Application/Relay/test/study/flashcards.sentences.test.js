import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createTextInput } from '../support/cardInputs.js';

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
  'a condition': [
    'A fuse melts if the current exceeds its rating.',
    'When does a fuse melt?',
    'If the current exceeds its rating',
  ],
  'an occurrence': [
    'An eclipse occurs when the moon hides the sun.',
    'When does an eclipse occur?',
    'When the moon hides the sun',
  ],
  'a finding': [
    'Mendel showed in 1865 that traits are inherited separately.',
    'What did Mendel show in 1865?',
    'That traits are inherited separately',
  ],
  'a dated label': ['First moon landing: 1969', 'Give the date: First moon landing', '1969'],
  'an equation under a condition': [
    'At break-even: revenue = cost',
    'At break-even: revenue = _____',
    'Cost',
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

test('does not take a main clause after a comma for a gloss', () => {
  const [[front]] = buildCards('After the blockade, the price of imported grain doubled.');
  assert.match(front, /_____/);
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
