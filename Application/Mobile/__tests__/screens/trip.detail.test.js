import { screen, waitFor } from '@testing-library/react-native';
import { saveMeal } from '../../tools/db/tripStore';
import { seedCapture, seedTrip } from '../data/support/seedCapture';
import { device } from '../support/device';
import { press, typeText } from '../support/user';
import { launchWithData } from './support/launch';

const openTrip = async () => {
  await launchWithData(async (services) => {
    const trip = await seedTrip(services, { name: 'Porto' });
    const card = await seedCapture(services, { type: 'menu', tripId: trip.id });
    await saveMeal(services, { captureId: card.id, itemId: card.dishes[1].id, savedToTrip: true });
  });
  await press('Porto');
  await screen.findByRole('heading', { name: 'Saved meals' });
};

const saveDates = async (startDate, endDate) => {
  await press('Start date');
  await device.pickDate(startDate);
  await press('End date');
  await device.pickDate(endDate);
  await press('Save');
};

test('lists a saved meal with its price', async () => {
  await openTrip();

  expect(screen.getByRole('button', { name: 'Caldo verde' })).toHaveTextContent(/4\.00 EUR/);
});

test('a meal that is no longer saved leaves the list', async () => {
  await openTrip();
  await press('Caldo verde');

  await press('Saved to trip: Caldo verde');
  await device.pressBack();

  expect(await screen.findByRole('heading', { name: 'No meals saved yet' })).toBeOnTheScreen();
});

test('the name, destination and dates are editable', async () => {
  await openTrip();
  await press('Porto');

  await typeText('Trip name', 'Spring break');
  await typeText('Destination', 'Douro valley');
  await saveDates('2027-04-02', '2027-04-09');

  expect(await screen.findByRole('button', { name: 'Spring break' })).toHaveTextContent(
    /Douro valley.*Apr 2, 2027 – Apr 9, 2027/,
  );
});

test('an end date before the start date is rejected', async () => {
  await openTrip();
  await press('Porto');

  await saveDates('2027-04-09', '2027-04-02');

  expect(await screen.findByRole('alert')).toHaveTextContent('A trip can’t end before it starts.');
});

test('deleting the trip keeps its menu in the Library', async () => {
  await openTrip();

  await press('Delete trip');
  await device.answerAlert('Delete');

  await screen.findByRole('heading', { name: 'Library' });
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Porto' })).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('button', { name: 'Tasca do Largo' })).toBeOnTheScreen();
});
