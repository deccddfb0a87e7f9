import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { renderApp, renderSignedOutApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

const openWelcomeAsAdult = async () => {
  const app = await renderSignedOutApp();
  await pressButton('Yes, I’m 18 or older');
  await waitFor(() => expect(screen.queryByText('Are you 18 or older?')).toBeNull());
  return app;
};

const requestCode = async () => {
  await openWelcomeAsAdult();
  await pressButton('Continue with email');
  await fillField('Email address', 'learner@example.com');
  await pressButton('Send code');
};

it('blocks a learner under 18 without calling the server', async () => {
  await renderSignedOutApp();

  await pressButton('No, I’m under 18');

  expect(await screen.findByText('Dogear is for adults')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
  expect(server.requests).toEqual([]);
});

it('signs in with Google', async () => {
  await openWelcomeAsAdult();

  await pressButton('Continue with Google');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});

it('stays signed out with a retry message when the server is unreachable', async () => {
  await openWelcomeAsAdult();
  server.setOffline(true);

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

it('shows why a code was not sent beside the address', async () => {
  server.failRequests('POST /auth/email/request', 'email_code_limit_reached');

  await requestCode();

  expect(await screen.findByText(/You can ask for 5 an hour/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('learner@example.com');
});

it('signs in with a pasted code that has spaces', async () => {
  await requestCode();

  await fillField('6-digit code', ' 123 456\n');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});

it('clears a refused code', async () => {
  await requestCode();

  await fillField('6-digit code', '654321');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code for another try after a server failure', async () => {
  server.failRequests('POST /auth/email/verify', 'service_unavailable');
  await requestCode();
  await fillField('6-digit code', '123456');
  await screen.findByText(/isn’t available right now/);

  await pressButton('Sign in');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});

it('offers a new code once the resend delay has passed', async () => {
  await requestCode();
  await screen.findByText(/Send a new code in \d+ s/);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await pressButton('Send a new code');
  clock.mockRestore();

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(server.countRequests('POST /auth/email/request')).toBe(2);
});

it('returns to Welcome with the reason when the session is revoked', async () => {
  await renderApp(server);
  server.failRequests('GET /changes', 'unauthorized');

  server.addBook();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
