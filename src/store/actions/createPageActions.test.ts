import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { hasTextConflict } from '../records';

let server;
let page;
let phone;
beforeEach(async () => {
  server = new InMemoryServer();
  page = server.addPage(server.addChapter().id, { text: 'the ce11 wall' });
  phone = await launchSignedIn(server);
});

const getLocalText = () => phone.records.getDetail('pages', page.id).editedText;
const getServerPage = () => server.records.get('pages', page.id);
const isInConflict = () => hasTextConflict(phone.records.state.getState().outbox, page.id);
const saveText = (text, { approved = false, previousText = getLocalText() } = {}) =>
  phone.pages.savePageText({ pageId: page.id, previousText, text, approved, flaggedWords: [] });

test('keeps typed text when the app is killed offline', async () => {
  server.setOffline(true);
  saveText('the cell wall');

  phone = await relaunchServices(phone);
  await phone.records.loadDetails('pages', [page.id]);

  expect(getLocalText()).toBe('the cell wall');
});

test('returns an approved page to needs_review when it is edited', () => {
  saveText('the cell wall', { approved: true });

  saveText('the cell walls');

  expect(phone.records.getRecord('pages', page.id).status).toBe('needs_review');
});

test('stores text as NFC without NUL', async () => {
  saveText('cafe\u0301\0');
  await phone.sync.syncNow();

  expect(getServerPage().editedText).toBe('caf\u00e9');
});

test('rebases an edit that was typed after a lost response', async () => {
  server.failRequests('PUT /pages/{id}/text', 'lostResponse');
  saveText('the cell wall');
  await Promise.allSettled([phone.sync.syncNow()]);

  saveText('the cell walls');
  await phone.sync.syncNow();

  expect(getServerPage().editedText).toBe('the cell walls');
});

test('keeps the page list unchanged while only the text changes', () => {
  saveText('the cell wall');
  const pagesBefore = phone.records.getTable('pages');

  saveText('the cell walls');

  expect(phone.records.getTable('pages')).toBe(pagesBefore);
});

test("does not approve another device's text that arrived unseen", async () => {
  server.pages.writeText(page.id, { text: 'other text' });
  await phone.sync.syncNow();

  saveText('the ce11 wall', { approved: true, previousText: 'the ce11 wall' });
  await phone.sync.syncNow();

  expect(getServerPage()).toMatchObject({ editedText: 'other text', status: 'needs_review' });
});

describe('when two devices edit one page', () => {
  beforeEach(async () => {
    saveText('local text', { approved: true });
    server.pages.writeText(page.id, { text: 'server text' });
    await phone.sync.syncNow();
  });

  test('keeps both texts', () => {
    expect([getLocalText(), getServerPage().editedText]).toEqual(['local text', 'server text']);
  });

  test('does not show the page as approved', () => {
    expect(phone.records.getRecord('pages', page.id).status).toBe('needs_review');
  });

  test('stays in conflict while the learner goes on typing', async () => {
    saveText('local text, continued');
    await phone.sync.syncNow();

    expect(isInConflict()).toBe(true);
  });

  test.each(['local', 'server'])('converges on the %s text when it is chosen', async choice => {
    phone.pages.resolveTextConflict(page.id, choice);
    await phone.sync.syncNow();

    expect([getLocalText(), getServerPage().editedText]).toEqual([
      `${choice} text`,
      `${choice} text`,
    ]);
  });
});
