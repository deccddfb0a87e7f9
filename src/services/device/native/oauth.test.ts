import { authorize } from 'react-native-app-auth';
import { createOAuthAdapter } from './oauth';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const oauth = createOAuthAdapter('client-id');

test('returns the ID token', async () => {
  authorize.mockResolvedValue({ idToken: 'id-token', accessToken: 'access-token' });

  expect(await oauth.requestGoogleIdToken()).toBe('id-token');
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_failed', 'Not completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'Nicht abgeschlossen. (org.openid.appauth.general-Fehler -3.)'],
  ['access_denied', 'Denied'],
])('treats %s "%s" as a cancellation', async (code, message) => {
  authorize.mockRejectedValue({ code, message });

  expect(await oauth.requestGoogleIdToken()).toBeNull();
});

test('rethrows a network failure', async () => {
  const error = { code: 'authentication_failed', message: 'org.openid.appauth.general error -5.' };
  authorize.mockRejectedValue(error);

  await expect(oauth.requestGoogleIdToken()).rejects.toBe(error);
});

test('names the setting when the client id is missing', async () => {
  await expect(createOAuthAdapter('').requestGoogleIdToken()).rejects.toThrow('CLIENT_ID is unset');
});
