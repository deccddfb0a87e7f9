import { act, screen } from '@testing-library/react-native';

import { addApprovedPage } from '../../../test/practiceSteps';
import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server;
let app;
let item;

beforeEach(async () => {
  server = new InMemoryServer();
  item = server.addItem(addApprovedPage(server, server.addChapter().id));
  app = await renderApp(server);
});

const openDialog = async () => {
  await openScreen('Settings');
  await pressButton('Sign out');
};

const expectDialogText = async (text: RegExp) => {
  await openDialog();
  expect(await screen.findByText(text)).toBeOnTheScreen();
};

const expectUnsentChangeWarning = async () => {
  await expectDialogText(/will be lost/);
  // One in the Sync section and one in the dialog.
  expect(screen.getAllByText('1 unsent change', { includeHiddenElements: true })).toHaveLength(2);
};

it('gives no warning when everything is on the server', async () => {
  await expectDialogText(/Your library stays in your account/);
});

it('signs out despite an unsent change', async () => {
  await act(async () => server.setOffline(true));
  await act(async () => app.library.createBook({ title: 'Statistics' }));
  await expectUnsentChangeWarning();

  await pressButton('Sign out anyway');

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

it('warns about a memory aid that was typed offline', async () => {
  await act(async () => server.setOffline(true));
  await openScreen('MemoryAidEditor', { chapterId: item.chapterId, type: 'story' });
  await fillField('Title', 'The salty cell');

  await expectUnsentChangeWarning();
});

it('warns about photos that were not imported', async () => {
  app.importDraft.addPhotos([app.device.createFile(app.user.id)]);

  await expectDialogText(/1 photo in Import/);
});

it('warns about a PDF that was not imported', async () => {
  app.importDraft.setPdf(await app.device.pdfPicker.pickPdf(app.user.id));

  await expectDialogText(/1 PDF in Import/);
});

it('warns about an answer that was typed before a restart', async () => {
  await openScreen('PracticeSession', { itemIds: [item.id] });
  await fillField('Your answer', 'Water moves');
  await restartApp(app);

  await expectDialogText(/1 typed answer not submitted/);
});

it('warns about a sketch', async () => {
  await app.answerDrafts.writeDraft('inkDraft', item.id, [[[10, 20]]]);

  await expectDialogText(/1 sketch or handwritten answer/);
});

it('ignores the draft of a deleted item', async () => {
  await app.answerDrafts.writeDraft('answerDraft', item.id, 'Water moves');
  await act(async () => app.practice.deleteItem(item.id));
  await act(() => app.sync.syncNow());

  await expectDialogText(/Your library stays in your account/);
});

it('warns about a recording', async () => {
  await act(() => app.recordings.addRecording(item.id, app.device.createFile(app.user.id), 1000));

  await expectDialogText(/1 spoken answer in Review/);
});

it('warns about a tutor question that is being typed', async () => {
  app.tutor.updateConversation(item.chapterId, { draft: 'Why does' });

  await expectDialogText(/1 unsent tutor question/);
});

it('warns about a tutor question that never reached the server', async () => {
  await act(async () => server.setOffline(true));
  app.tutor.askQuestion(item.chapterId, 'What is osmosis?', item.sourcePageIds);

  await expectDialogText(/1 unsent tutor question/);
});
