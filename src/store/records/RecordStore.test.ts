import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { openUserStorage } from '../../services/storage';
import { RecordStore } from './RecordStore';

let server;
let page;
let phone;
beforeEach(async () => {
  server = new InMemoryServer();
  page = server.addPage(server.addChapter().id, { text: 'Osmosis' });
  phone = await launchSignedIn(server);
  await phone.records.save();
});

const corruptValue = (databaseName, key) =>
  phone.openDatabase(databaseName).setItem(`v1:${server.user.id}:${key}`, '{"truncated');

test('reads no page text at launch', async () => {
  phone = await relaunchServices(phone);

  expect(phone.records.getDetail('pages', page.id)).toBeUndefined();
});

test('reads the details that are requested together in one storage call', async () => {
  const otherPage = server.addPage(page.chapterId, { text: 'Diffusion' });
  await phone.sync.syncNow();
  phone = await relaunchServices(phone);
  const getMany = jest.spyOn(phone.openDatabase('dogear-details'), 'getMany');

  await Promise.all([page, otherPage].map(({ id }) => phone.records.loadDetails('pages', [id])));

  expect(getMany).toHaveBeenCalledTimes(1);
  expect(phone.records.getDetail('pages', otherPage.id).editedText).toBe('Diffusion');
});

test('opens the other records when one value is unreadable', async () => {
  await corruptValue('dogear-summaries', `pages:${page.chapterId}`);
  server.setOffline(true);

  phone = await relaunchServices(phone);

  expect(phone.records.getTable('chapters').size).toBe(1);
});

test('pulls the records of an unreadable value again', async () => {
  await corruptValue('dogear-summaries', `pages:${page.chapterId}`);

  phone = await relaunchServices(phone);
  await phone.sync.syncNow();

  expect(phone.records.getTable('pages').size).toBe(1);
});

test('pulls unreadable page text again', async () => {
  await corruptValue('dogear-details', `pages:${page.id}`);
  phone = await relaunchServices(phone);

  await phone.records.loadDetails('pages', [page.id]);
  await phone.sync.syncNow();

  expect(phone.records.getDetail('pages', page.id).editedText).toBe('Osmosis');
});

test('keeps the cursor when the same unreadable text is read again', async () => {
  await corruptValue('dogear-details', `pages:${page.id}`);
  server.setOffline(true);
  phone = await relaunchServices(phone);
  await phone.records.loadDetails('pages', [page.id]);
  phone.records.update(() => ({ cursor: 1 }));

  await phone.records.loadDetails('pages', [page.id]);

  expect(phone.records.state.getState().cursor).toBe(1);
});

describe('the deferred tables', () => {
  let item;
  let storage;
  beforeEach(async () => {
    item = server.addItem(page, { prompt: 'What is osmosis?' });
    await phone.sync.syncNow();
    await phone.stop();
    storage = openUserStorage(phone.openDatabase, server.user.id);
  });

  test('are not read when the store opens', async () => {
    const records = await RecordStore.open(storage);

    expect(records.getTable('pages').size).toBe(1);
    expect(records.getTable('practiceItems').size).toBe(0);
  });

  test('are read in full when they span several batches', async () => {
    const chapters = Array.from({ length: 90 }, () => server.addChapter());
    chapters.forEach(({ id }) => server.addItem(server.addPage(id, { text: 'Osmosis' })));
    phone = await relaunchServices(phone);
    await phone.sync.syncNow();
    await phone.stop();
    const records = await RecordStore.open(storage);

    await records.loadAllTables();

    expect(records.getTable('practiceItems').size).toBe(91);
  });

  test('keep their details through a change that is made before they are read', async () => {
    const records = await RecordStore.open(storage);

    records.createRecord('books', 'book-2', { title: 'First' });
    await records.loadAllTables();
    records.updateRecord('books', 'book-2', { title: 'Second' });
    await records.save();
    await records.loadDetails('practiceItems', [item.id]);

    expect(records.getDetail('practiceItems', item.id).prompt).toBe('What is osmosis?');
  });

  test('need not be read for a change to be stored', async () => {
    const records = await RecordStore.open(storage);

    records.createRecord('books', 'book-2', { title: 'Statistics' });
    await records.save();

    expect(records.state.getState().hasAllTables).toBe(false);
    expect((await RecordStore.open(storage)).getRecord('books', 'book-2')).toBeDefined();
  });

  test('load when an unreadable value cannot be removed', async () => {
    await corruptValue('dogear-summaries', `practiceItems:${page.chapterId}`);
    const database = phone.openDatabase('dogear-summaries');
    jest.spyOn(database, 'removeMany').mockRejectedValue(new Error('disk full'));
    const records = await RecordStore.open(storage);

    await records.loadAllTables();

    expect(records.state.getState()).toMatchObject({ hasAllTables: true, cursor: 0 });
  });

  test('are pulled again when a value is unreadable', async () => {
    await corruptValue('dogear-summaries', `practiceItems:${page.chapterId}`);

    phone = await relaunchServices(phone);
    await phone.sync.syncNow();

    expect(phone.records.getTable('practiceItems').size).toBe(1);
  });
});

test('reports a failed write to the device', async () => {
  const database = phone.openDatabase('dogear-summaries');
  jest.spyOn(database, 'setMany').mockRejectedValue(new Error('disk full'));

  phone.library.createBook({ title: 'Statistics' });
  await Promise.allSettled([phone.records.save()]);

  expect(phone.records.state.getState().hasStorageFailure).toBe(true);
});

test('stores a change whose first write failed with the next one', async () => {
  const database = phone.openDatabase('dogear-summaries');
  server.setOffline(true);
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  phone.library.createBook({ title: 'First' });
  await Promise.allSettled([phone.records.save()]);

  phone.library.createBook({ title: 'Second' });
  phone = await relaunchServices(phone);

  expect(phone.records.getTable('books').size).toBe(3);
});

test('opens values in storage format version 1', async () => {
  const book = {
    id: 'book-1',
    title: 'Stored',
    createdAt: '2027-01-01T00:00:00Z',
    changeSequence: 1,
  };
  const entry = {
    id: 'entry-1',
    position: 1,
    recordType: 'books',
    recordId: 'book-1',
    operation: 'update',
    body: { author: 'Faculty of Law' },
    wasSent: false,
    serverErrorCount: 0,
  };
  await phone.openDatabase('dogear-summaries').setMany({
    [`v1:${server.user.id}:books:all`]: JSON.stringify([book]),
    [`v1:${server.user.id}:outbox:entry-1`]: JSON.stringify(entry),
  });
  server.setOffline(true);

  phone = await relaunchServices(phone);

  expect(phone.records.getRecord('books', 'book-1')).toEqual({ ...book, author: 'Faculty of Law' });
});
