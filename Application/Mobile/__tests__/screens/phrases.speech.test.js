import { screen, waitFor } from '@testing-library/react-native';
import { buildAllergyCard, buildAllergyQuestion } from '../../tools/rules/allergyPhrases';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { press } from '../support/user';
import { openCard } from './support/launch';

const PHRASE = 'Queria caldo verde, por favor.';
const PROFILE = { allergens: ['peanuts'], diets: [] };

test('"Say it" speaks the phrase in the language of the menu', async () => {
  device.voices = [{ language: 'pt-PT' }];
  await openCard({ type: 'menu' });
  await press('Say it: Caldo verde');

  await press('Speak aloud');

  await waitFor(() => expect(device.utterances).toMatchObject([{ text: PHRASE, language: 'pt' }]));
});

test('"Say it" reports a missing voice and stays silent', async () => {
  device.voices = [{ language: 'en-US' }];
  await openCard({ type: 'menu' });
  await press('Say it: Caldo verde');

  await press('Speak aloud');

  expect(await screen.findByText(/no Portuguese voice/)).toBeOnTheScreen();
  expect(device.utterances).toEqual([]);
});

test('"Say it" shows the transliteration', async () => {
  const dish = {
    ...RESULTS.menu.dishes[0],
    originalName: 'うどん',
    phrase: 'うどんをください。',
    phraseTranslit: 'Udon o kudasai.',
  };
  await openCard({
    type: 'menu',
    result: { title: 'Noodle bar', menuLanguage: 'ja', dishes: [dish] },
  });

  await press('Say it: うどん');

  expect(await screen.findByText('Udon o kudasai.')).toBeOnTheScreen();
});

test('"Say it" adds the allergy question for a profile', async () => {
  await openCard({ type: 'menu', settings: PROFILE });

  await press('Say it: Caldo verde');

  expect(await screen.findByText(buildAllergyQuestion(PROFILE, 'pt').text)).toBeOnTheScreen();
});

test('the allergy card opens in the language of the menu', async () => {
  await openCard({ type: 'menu', settings: PROFILE });

  await press('Allergy card');

  expect(await screen.findByText(buildAllergyCard(PROFILE, 'pt')[0].text)).toBeOnTheScreen();
});

test('the allergy card changes language while offline', async () => {
  device.isOnline = false;
  await openCard({ type: 'menu', settings: PROFILE });
  await press('Allergy card');

  await press('Language');
  await press('Japanese', { role: 'radio' });

  expect(await screen.findByText(buildAllergyCard(PROFILE, 'ja')[0].text)).toBeOnTheScreen();
});

test('a profile can be set on the empty allergy card', async () => {
  await openCard({ type: 'menu' });
  await press('Allergy card');

  await press('Set allergies and diet');
  await press('Peanuts', { role: 'checkbox' });
  await press('Done');

  expect(await screen.findByText(buildAllergyCard(PROFILE, 'pt')[0].text)).toBeOnTheScreen();
});
