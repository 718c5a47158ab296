import { screen, waitFor } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { press, typeText } from '../support/user';
import {
  listStructureRequests,
  openCard,
  storeSample,
  stubStructureResult,
} from './support/launch';

const CLAMS = 'Amêijoas à Bulhão Pato';

const getDish = (name) => screen.getByRole('button', { name });

test('a dish shows its rank, both names, price and reason', async () => {
  await openCard({ type: 'menu' });

  expect(getDish('Caldo verde')).toHaveTextContent(/^2Caldo verde4\.00 EURKale soup.*Good value/);
});

test.each([
  [CLAMS, /PrintedMolluscs/],
  ['Pão', /LikelyGluten/],
  ['Caldo verde', /Not known, ask staff/],
])('the allergens of "%s" read %s', async (name, expectedText) => {
  await openCard({ type: 'menu' });

  expect(getDish(name)).toHaveTextContent(expectedText);
});

test('unranked dishes have their own section', async () => {
  await openCard({ type: 'menu' });

  expect(screen.getByRole('heading', { name: 'Also on the menu' })).toBeOnTheScreen();
});

test('a dish that conflicts with the profile is flagged and demoted', async () => {
  await openCard({ type: 'menu', settings: { allergens: ['molluscs'], diets: ['vegan'] } });

  expect(getDish(CLAMS)).toHaveTextContent(/^2.*Conflicts with your profile: molluscs, not vegan/);
  expect(getDish('Caldo verde')).toHaveTextContent(/^1/);
});

test('a low-confidence dish is labelled', async () => {
  const dishes = [{ ...RESULTS.menu.dishes[0], lowConfidence: true }];

  await openCard({ type: 'menu', result: { ...RESULTS.menu, dishes } });

  expect(getDish(CLAMS)).toHaveTextContent(/Uncertain, check the source/);
});

test('saving a meal without a trip asks for one', async () => {
  await openCard({ type: 'menu' });

  await press('Save meal to trip: Caldo verde');
  await typeText('Trip name', 'Porto');
  await press('Create trip');

  expect(await screen.findByRole('button', { name: 'Saved to trip: Caldo verde' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Open trip: Porto' })).toBeOnTheScreen();
});

test('a trip name over the limit is rejected beside its field', async () => {
  await openCard({ type: 'menu' });
  await press('Save meal to trip: Caldo verde');

  await typeText('Trip name', 'x'.repeat(61));
  await press('Create trip');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
});

test('correcting the language regenerates the menu in that language', async () => {
  stubStructureResult({ ...RESULTS.menu, menuLanguage: 'es' });
  await openCard({ type: 'menu', imagePaths: [storeSample('menu.jpg')] });

  await press('Change menu language: Portuguese');
  await press('Spanish', { role: 'radio' });
  await device.answerAlert('Regenerate');

  await waitFor(() => expect(listStructureRequests()).toMatchObject([{ sourceLanguage: 'es' }]));
  expect(
    await screen.findByRole('button', { name: 'Change menu language: Spanish' }),
  ).toBeOnTheScreen();
});
