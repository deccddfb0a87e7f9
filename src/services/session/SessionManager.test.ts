import { waitFor } from '@testing-library/react-native';
import { getUserServices, launchServices, launchSignedIn } from '../../../test/launchServices';
import { EMAIL_CODE, InMemoryServer } from '../../../test/server';

let server;
beforeEach(() => {
  server = new InMemoryServer();
});

const getSessionState = phone => phone.services.session.state.getState();

/** Leaves the phone signed out by the server, with one unsent book. */
const endSessionWithUnsentBook = async errorCode => {
  const phone = await launchSignedIn(server);
  server.failRequests('PUT /books/{id}', errorCode);
  phone.library.createBook({ title: 'Unsent' });
  await Promise.allSettled([phone.sync.syncNow()]);
  return phone;
};

test('signs in with an emailed code', async () => {
  const phone = await launchServices();
  await phone.services.session.confirmAge();

  await phone.services.session.signInWithEmailCode('learner@example.com', EMAIL_CODE);

  expect(getSessionState(phone).status).toBe('signedIn');
});

test('stays signed out when the learner cancels Google sign-in', async () => {
  const phone = await launchServices();
  phone.device.oauth.requestGoogleIdToken.mockResolvedValueOnce(null);

  await phone.services.session.signInWithGoogle();

  expect(getSessionState(phone).status).toBe('signedOut');
});

test('returns to sign-in on a 401', async () => {
  const phone = await endSessionWithUnsentBook('unauthorized');

  expect(getSessionState(phone)).toMatchObject({ status: 'signedOut', endReason: 'unauthorized' });
});

test('sends the unsent changes when the same user signs in after a 401', async () => {
  const phone = await endSessionWithUnsentBook('unauthorized');

  await phone.services.session.startSession(server.createSession());
  await getUserServices(phone.services).sync.syncNow();

  expect(server.records.list('books')).toMatchObject([{ title: 'Unsent' }]);
});

test("shows another user none of the expired session's changes", async () => {
  const phone = await endSessionWithUnsentBook('unauthorized');
  server.user = { ...server.user, id: 'another-user' };

  await phone.services.session.startSession(server.createSession());

  expect(getUserServices(phone.services).records.getTable('books').size).toBe(0);
});

test('clears the device when the account was deleted', async () => {
  const phone = await endSessionWithUnsentBook('account_deleted');

  await waitFor(async () => expect(await phone.storage.summaries.listKeys()).toEqual([]));
});

test('revokes the session on sign-out', async () => {
  const phone = await launchSignedIn(server);

  await phone.services.session.signOut();

  await waitFor(() => expect(server.countRequests('DELETE /auth/session')).toBe(1));
});

test('clears records, files and media on an offline sign-out', async () => {
  const chapter = server.addChapter();
  server.addPage(chapter.id, { text: 'Osmosis' });
  const phone = await launchSignedIn(server);
  await waitFor(() => expect(phone.pageCache.state.getState().readyExtractionIds.size).toBe(1));
  server.setOffline(true);
  await phone.uploads.enqueuePhotos(chapter.id, [phone.device.createFile(server.user.id)]);

  await phone.services.session.signOut();

  const keys = await Promise.all(Object.values(phone.storage).map(storage => storage.listKeys()));
  expect([
    ...keys.flat(),
    ...phone.device.storedFileNames,
    ...phone.device.cachedMediaKeys,
  ]).toEqual([]);
});
