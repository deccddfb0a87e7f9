import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { darkPalette, setAppearanceMode } from '../../theme';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
  setAppearanceMode('system');
});

const addBookInSettings = async (prepareServer: () => void) => {
  const { library } = await renderApp(server);
  await openScreen('Settings');
  act(() => {
    prepareServer();
    library.createBook({ title: 'Statistics' });
  });
};

it('applies and stores the chosen appearance', async () => {
  await renderApp(server);
  await pressButton('Settings');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Settings')).toHaveStyle({ color: darkPalette.text });
  expect(await AsyncStorage.getItem('appearance')).toContain('"mode":"dark"');
});

it('sends unsent changes on Sync now', async () => {
  await addBookInSettings(() => server.failRequests('PUT /books/{id}', 'service_unavailable', 99));
  await screen.findByText(/isn’t available right now/);
  expect(screen.getByText('1 unsent change')).toBeOnTheScreen();

  const syncButton = await screen.findByRole('button', { name: 'Sync now', disabled: false });
  server.failRequests('PUT /books/{id}', 'service_unavailable', 0);
  fireEvent.press(syncButton);

  expect(await screen.findByText('No unsent changes')).toBeOnTheScreen();
});

it('names a refused change and sends it again on Retry', async () => {
  await addBookInSettings(() => server.failRequests('PUT /books/{id}', 'invalid_request'));
  await screen.findByLabelText('Discard the change to Statistics');
  expect(screen.getByText(/Retry or discard it above/)).toBeOnTheScreen();

  await pressButton('Retry');

  await waitFor(() =>
    expect(server.records.list('books')).toMatchObject([{ title: 'Statistics' }]),
  );
});

it('discards a refused change after a confirmation', async () => {
  await addBookInSettings(() => server.failRequests('PUT /books/{id}', 'invalid_request'));
  await pressButton('Discard the change to Statistics');

  await pressButton('Discard');

  expect(await screen.findByText('No unsent changes')).toBeOnTheScreen();
  expect(server.records.list('books')).toEqual([]);
});
