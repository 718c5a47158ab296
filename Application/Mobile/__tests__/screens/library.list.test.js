import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { seedTrip } from '../data/support/seedCapture';
import { launchApp } from '../support/app';
import { device } from '../support/device';
import { press, typeText } from '../support/user';
import { launchWithCaptures, launchWithData } from './support/launch';

const queryRow = (name) => screen.queryByRole('button', { name });

test('lists captures newest first with their type, date and status', async () => {
  await launchWithCaptures([
    { type: 'document', title: 'Capture A', createdAt: '2026-03-01T12:00:00.000Z' },
    { type: 'study', title: 'Capture B', createdAt: '2026-03-02T12:00:00.000Z', status: 'failed' },
  ]);

  const rows = await screen.findAllByRole('button', { name: /^Capture [AB]$/ });

  expect(rows[0]).toHaveTextContent(/Capture BStudy · Mar 2, 2026.*Failed/);
  expect(rows[1]).toHaveTextContent(/Capture ADocument · Mar 1, 2026 · Ready/);
});

test('a filter chip hides the other types', async () => {
  await launchWithCaptures([{ type: 'document' }, { type: 'study' }]);
  await screen.findByRole('button', { name: 'Water bill' });

  await press('Study', { role: 'radio' });

  await waitFor(() => expect(queryRow('Water bill')).not.toBeOnTheScreen());
  expect(queryRow('Rock types')).toBeOnTheScreen();
});

test('a search result shows the matching text', async () => {
  await launchWithCaptures([{ type: 'menu' }, { type: 'document' }]);

  await typeText('Search everything', 'ameijoas');

  expect(await screen.findByText('Amêijoas')).toBeOnTheScreen();
  expect(queryRow('Water bill')).not.toBeOnTheScreen();
});

test('a filtered search without matches offers the whole library', async () => {
  await launchWithCaptures([{ type: 'menu' }]);
  await press('Documents', { role: 'radio' });
  await typeText('Search everything', 'caldo');

  await press('Search the whole library');

  expect(await screen.findByRole('button', { name: 'Tasca do Largo' })).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const captureCount = 25;
  await launchWithCaptures(Array.from({ length: captureCount }, () => ({ type: 'document' })));
  const [firstRow] = await screen.findAllByRole('button', { name: 'Water bill' });
  const getLoadedRows = () => screen.UNSAFE_getByType(FlatList).props.data;
  expect(getLoadedRows().length).toBeLessThan(captureCount);

  fireEvent(firstRow, 'endReached');

  await waitFor(() => expect(getLoadedRows()).toHaveLength(captureCount));
});

test('a trip row opens the trip', async () => {
  await launchWithData((services) => seedTrip(services, { name: 'Porto' }));

  await press('Porto');

  expect(await screen.findByRole('heading', { name: 'No meals saved yet' })).toBeOnTheScreen();
});

test('says so while the phone is offline', async () => {
  await launchApp();

  await device.setOnline(false);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('a failed read offers to try again', async () => {
  const { database } = await launchWithCaptures([{ type: 'document' }]);
  await screen.findByRole('button', { name: 'Water bill' });
  const readSpy = jest
    .spyOn(database, 'getAllAsync')
    .mockRejectedValue(new Error('disk I/O error'));
  await press('Documents', { role: 'radio' });
  await screen.findByRole('heading', { name: 'Your library could not be loaded' });
  readSpy.mockRestore();

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Water bill' })).toBeOnTheScreen();
});
