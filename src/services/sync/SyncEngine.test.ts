import { waitFor } from '@testing-library/react-native';
import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';

let server;
beforeEach(() => {
  server = new InMemoryServer();
});

const syncIgnoringFailure = phone => Promise.allSettled([phone.sync.syncNow()]);
const getOutbox = phone => phone.records.state.getState().outbox;

test('shows a change before the server has it', async () => {
  const phone = await launchSignedIn(server);
  server.setOffline(true);

  const bookId = phone.library.createBook({ title: 'Statistics' });

  expect(phone.records.getRecord('books', bookId).title).toBe('Statistics');
});

test('sends changes made offline after a restart', async () => {
  const phone = await launchSignedIn(server);
  server.setOffline(true);
  phone.library.createChapter(phone.library.createBook({ title: 'Statistics' }), 'Variance');

  const restarted = await relaunchServices(phone);
  server.setOffline(false);
  await restarted.sync.syncNow();

  expect(server.records.list('chapters')).toMatchObject([{ title: 'Variance' }]);
});

test('shows synced records after an offline restart', async () => {
  const book = server.addBook('Statistics');
  const phone = await launchSignedIn(server);
  server.setOffline(true);

  const restarted = await relaunchServices(phone);

  expect(restarted.records.getRecord('books', book.id).title).toBe('Statistics');
});

test('coalesces unsent edits of a record into one request', async () => {
  const book = server.addBook();
  const phone = await launchSignedIn(server);

  phone.library.updateBook(book.id, { title: 'Biology' });
  phone.library.updateBook(book.id, { author: 'Open Course Press' });
  await phone.sync.syncNow();

  expect(
    server.requests.filter(request => request.routeName === 'PATCH /books/{id}'),
  ).toMatchObject([{ body: { title: 'Biology', author: 'Open Course Press' } }]);
});

test('never changes the body of an entry that the server may have applied', async () => {
  const book = server.addBook();
  const phone = await launchSignedIn(server);
  server.failRequests('PATCH /books/{id}', 'lostResponse');
  phone.library.updateBook(book.id, { title: 'First' });
  await syncIgnoringFailure(phone);

  phone.library.updateBook(book.id, { title: 'Second' });

  expect(getOutbox(phone).map(entry => entry.body.title)).toEqual(['First', 'Second']);
});

test('keeps a suspended change visible over a pulled record', async () => {
  const book = server.addBook();
  const phone = await launchSignedIn(server);
  server.failRequests('PATCH /books/{id}', 'invalid_request');
  phone.library.updateBook(book.id, { title: 'Mine' });
  server.records.update('books', book.id, { title: 'Theirs', author: 'Faculty' });

  await phone.sync.syncNow();

  expect(phone.records.getRecord('books', book.id)).toMatchObject({
    title: 'Mine',
    author: 'Faculty',
  });
});

describe('after a refused create', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchSignedIn(server);
    server.failRequests('PUT /books/{id}', 'invalid_request');
    phone.library.createChapter(phone.library.createBook({ title: 'Refused' }), 'Dependent');
    phone.library.createBook({ title: 'Independent' });
    await phone.sync.syncNow();
  });

  test('holds back its dependents', () => {
    expect(server.countRequests('PUT /chapters/{id}')).toBe(0);
  });

  test('sends the other entries', () => {
    expect(server.records.list('books')).toMatchObject([{ title: 'Independent' }]);
  });

  test('sends it and its dependents on Retry', async () => {
    phone.sync.retryRefusedChanges();
    await phone.sync.syncNow();

    expect(server.records.list('chapters')).toMatchObject([{ title: 'Dependent' }]);
  });
});

test.each([
  ['internal_error', 'internal_error'],
  ['service_unavailable', undefined],
  ['rate_limited', undefined],
])('after five %s responses the entry has failureCode %s', async (code, expectedFailureCode) => {
  const phone = await launchSignedIn(server);
  server.failRequests('PUT /books/{id}', code, 100);
  phone.library.createBook({ title: 'Statistics' });

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await syncIgnoringFailure(phone);
  }

  expect(getOutbox(phone).map(entry => entry.failureCode)).toEqual([expectedFailureCode]);
});

test('hides the descendants of a book that is deleted offline', async () => {
  const chapter = server.addChapter();
  server.addPage(chapter.id, { text: 'Osmosis' });
  const phone = await launchSignedIn(server);
  server.setOffline(true);

  phone.library.deleteBook(chapter.bookId);

  expect(phone.records.getTable('pages').size).toBe(0);
});

test("removes the stored text of pages under another device's deletion", async () => {
  const chapter = server.addChapter();
  server.addPage(chapter.id, { text: 'Osmosis' });
  const phone = await launchSignedIn(server);

  server.records.delete('books', chapter.bookId);
  await phone.sync.syncNow();
  await phone.records.save();

  expect(await phone.storage.details.listKeys()).toEqual([]);
});

test('drops an edit of a record that another device deleted', async () => {
  const book = server.addBook();
  const phone = await launchSignedIn(server);
  phone.library.updateBook(book.id, { title: 'Renamed' });
  server.records.delete('books', book.id);

  await phone.sync.syncNow();

  expect([phone.records.getTable('books').size, getOutbox(phone).length]).toEqual([0, 0]);
});

test('keeps a page that moved out of a chapter before the chapter was deleted', async () => {
  const source = server.addChapter();
  const page = server.addPage(source.id, { text: 'Osmosis' });
  const phone = await launchSignedIn(server);

  const destinationId = phone.library.createChapter(source.bookId, 'Transport');
  phone.pages.movePage(page.id, destinationId);
  phone.library.deleteChapter(source.id);
  await phone.sync.syncNow();

  expect(phone.records.getRecord('pages', page.id).chapterId).toBe(destinationId);
});

test('ignores a record that is older than the stored one', async () => {
  const book = server.addBook('Old');
  server.records.update('books', book.id, { title: 'New' });
  const phone = await launchSignedIn(server);

  phone.records.receiveRecords('books', [book]);

  expect(phone.records.getRecord('books', book.id).title).toBe('New');
});

test("removes the drafts of a record under another device's deletion", async () => {
  const chapter = server.addChapter();
  const phone = await launchSignedIn(server);
  await phone.storage.drafts.writeValue(`question/${chapter.id}`, 'Why?');

  server.records.delete('books', chapter.bookId);
  await phone.sync.syncNow();

  await waitFor(async () => expect(await phone.storage.drafts.listKeys()).toEqual([]));
});
