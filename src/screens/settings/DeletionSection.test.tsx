import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server;
let app;
beforeEach(async () => {
  server = new InMemoryServer();
  const page = server.addPage(server.addChapter().id, { text: 'Osmosis moves water.' });
  server.addAttempt(server.addItem(page), { score: 90 });
  app = await renderApp(server);
  await openScreen('Settings');
});

test('says what goes before it deletes', async () => {
  await pressButton(/^Delete all data/);

  expect(await screen.findByText(/library \(1 book, 1 page, 1 attempt\)/)).toBeOnTheScreen();
});

test('returns to an empty Library after deleting all data', async () => {
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});

test.each([
  [/^Delete all data/, 'Delete everything'],
  [/^Delete account/, 'Delete my account'],
])("%s removes the device's files", async (rowLabel, confirmLabel) => {
  app.device.createFile(server.user.id);

  await pressButton(rowLabel);
  await pressButton(confirmLabel);

  await waitFor(() =>
    expect([...app.device.storedFileNames, ...app.device.cachedMediaKeys]).toEqual([]),
  );
});

test('signs out after deleting the account', async () => {
  await pressButton(/^Delete account/);
  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('keeps the records when the server fails', async () => {
  server.failRequests('DELETE /account', 'internal_error');

  await pressButton(/^Delete account/);
  await pressButton('Delete my account');

  await screen.findByText(/went wrong/);
  expect(app.records.getTable('books').size).toBe(1);
});

test('needs a connection', async () => {
  act(() => server.setOffline(true));

  expect(screen.getByRole('button', { name: /^Delete account/ })).toBeDisabled();
});
