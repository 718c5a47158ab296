import { getEditChanges } from '../../tools/rules/items';

test.each([
  ['Bacalhua', 'Queria bacalhua, por favor.', 'Bacalhau', 'Queria Bacalhau, por favor.'],
  ['Ei', 'Ich möchte ein Ei.', 'Eis', 'Ich möchte ein Eis.'],
  ['Set (A)', 'I would like Set (A).', 'Set $&', 'I would like Set $&.'],
  ['うとん', 'うとんをください。', 'うどん', 'うどんをください。'],
])('correcting the name %s corrects its phrase', (originalName, phrase, name, expectedPhrase) => {
  expect(getEditChanges({ originalName, phrase }, { originalName: name })).toMatchObject({
    phrase: expectedPhrase,
    phraseTranslit: null,
  });
});

test('a phrase that is edited together with the name is stored as typed', () => {
  const changes = { originalName: 'Polvo', phrase: 'Um polvo, se faz favor.' };

  expect(getEditChanges({ originalName: 'Povo', phrase: 'Queria povo.' }, changes)).toMatchObject(
    changes,
  );
});

test('a phrase that does not contain the name is unchanged', () => {
  const dish = { originalName: 'Povo', phrase: 'Queria o número três.' };

  expect(getEditChanges(dish, { originalName: 'Polvo' })).not.toHaveProperty('phrase');
});
