import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButtonAndFlush } from '../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const TURN_ROUTE = 'POST /tutor/turn';

const openExplain = async (status: 'approved' | 'needs_review' = 'approved') => {
  const server = new InMemoryServer();
  const chapterId = server.addChapter().id;
  const pages = [
    server.addPage(chapterId, { text: 'Water moves.' }, { status, pageLabel: '84' }),
    server.addPage(chapterId, { text: 'Salt stays.' }, { status, pageLabel: '85' }),
  ];
  const app = await renderApp(server);
  await openScreen('Chapter', { chapterId, tab: 'explain' });
  return { server, app, chapterId, pages };
};

const sendQuestion = async (question: string) => {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  await pressButtonAndFlush('Send');
};

const askAndWait = async (question: string) => {
  await sendQuestion(question);
  await screen.findByRole('button', { name: 'Regenerate' });
};

const getLastTurnRequest = (server: InMemoryServer) =>
  server.requests.filter(({ routeName }) => routeName === TURN_ROUTE).pop()?.body;

describe('disabled states', () => {
  it('asks for an approved page when there is none', async () => {
    await openExplain('needs_review');

    expect(screen.getByText('Approve at least one page')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).not.toBeOnTheScreen();
  });

  it('needs a connection, and keeps the typed question', async () => {
    const { server } = await openExplain();
    fireEvent.changeText(screen.getByLabelText('Your question'), 'Why?');

    await act(async () => server.setOffline(true));

    expect(screen.getByText('Needs internet connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByDisplayValue('Why?')).toBeOnTheScreen();
  });

  it('names the limit of a question that is too long', async () => {
    await openExplain();

    fireEvent.changeText(screen.getByLabelText('Your question'), 'a'.repeat(10_001));

    expect(screen.getByText(/up to 10,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('an answer', () => {
  it('shows its engine, its citation and the warning', async () => {
    await openExplain();

    await pressButtonAndFlush('Summarise this page');

    expect(await screen.findByText('p. 84')).toBeOnTheScreen();
    expect(screen.getByText('Built-in tutor')).toBeOnTheScreen();
    expect(screen.getByText('AI can be wrong. Check your pages.')).toBeOnTheScreen();
  });

  it('opens the cited page from its citation', async () => {
    await openExplain();
    await askAndWait('Why?');

    await pressButtonAndFlush('Open the quote on page 84');

    expect(screen.getByRole('heading', { name: 'Page 84' })).toBeOnTheScreen();
  });

  it('without a citation says so, and what was searched', async () => {
    const { server } = await openExplain();
    server.tutor.answerFields = { citations: [], searchedPageCount: 12, uncheckedPageCount: 18 };

    await askAndWait('Why?');

    expect(screen.getByText('No source found')).toBeOnTheScreen();
    expect(screen.getByText('Searched 12 pages; 18 more still need checking')).toBeOnTheScreen();
    expect(screen.queryByText(/p\. 84|\[\^1\]/)).not.toBeOnTheScreen();
  });

  it('uses the chosen pages and depth', async () => {
    const { server, pages } = await openExplain();
    await pressButtonAndFlush('Choose pages: Pages 84–85');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 84' }));
    await pressButtonAndFlush('Use 1 page');
    await pressButtonAndFlush('Explanation depth: Standard');
    fireEvent.press(await screen.findByRole('radio', { name: /Brief/ }));

    await askAndWait('Why?');

    expect(getLastTurnRequest(server)).toMatchObject({ pageIds: [pages[1]?.id], depth: 'brief' });
  });

  it('counts a page that was approved a moment ago', async () => {
    const { app, pages } = await openExplain('needs_review');
    const pageId = pages[0]?.id ?? '';
    await act(async () => {
      await app.records.loadDetails('pages', [pageId]);
      const text = 'Water moves.';
      app.pages.savePageText({
        pageId,
        previousText: text,
        text,
        approved: true,
        flaggedWords: [],
      });
    });

    await askAndWait('Why?');

    expect(screen.getByText('p. 84')).toBeOnTheScreen();
  });

  it('stays above its follow-up', async () => {
    await openExplain();
    await askAndWait('Why?');

    await pressButtonAndFlush('More');

    expect(await screen.findByText('Answer 2:')).toBeOnTheScreen();
    expect(screen.getByText('Answer 1:')).toBeOnTheScreen();
  });

  it('is replaced by Regenerate', async () => {
    await openExplain();
    await askAndWait('Why?');

    await pressButtonAndFlush('Regenerate');

    expect(await screen.findByText('Answer 2:')).toBeOnTheScreen();
    expect(screen.queryByText('Answer 1:')).not.toBeOnTheScreen();
  });

  it('keeps its text as partial after Stop', async () => {
    const { server } = await openExplain();
    server.tutor.isPaused = true;
    await sendQuestion('Why?');
    await screen.findByText('Answer 1:');

    await pressButtonAndFlush('Stop');

    expect(screen.getByText('Stopped. This answer is partial.')).toBeOnTheScreen();
    expect(screen.getByText('Answer 1:')).toBeOnTheScreen();
    expect(server.countRequests('POST /tutor/turn/{id}/stop')).toBe(1);
  });

  it('shows "Reconnecting…" below its text after a drop', async () => {
    const { server } = await openExplain();
    server.tutor.isPaused = true;
    await sendQuestion('Why?');
    await screen.findByText('Answer 1:');

    server.failRequests(TURN_ROUTE, 'service_unavailable', 9);
    await act(async () => server.tutor.dropStreams());

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(screen.getByText('Answer 1:')).toBeOnTheScreen();
  });

  it('offers Retry after a refusal', async () => {
    const { server } = await openExplain();
    server.failRequests(TURN_ROUTE, 'rate_limited');
    await sendQuestion('Why?');

    await pressButtonAndFlush('Retry');

    expect(await screen.findByText('p. 84')).toBeOnTheScreen();
  });

  it('that the engine could not give says so, and Retry asks again', async () => {
    const { server } = await openExplain();
    const failure = { text: '', citations: [], failureCode: 'tutor_failed' as const };
    server.tutor.answerFields = { ...failure, status: 'failed' };
    await sendQuestion('Why?');
    await screen.findByText('The tutor couldn’t finish this answer.');
    server.tutor.answerFields = {};

    await pressButtonAndFlush('Retry');

    expect(await screen.findByText('Answer 2:')).toBeOnTheScreen();
  });

  it('continues by itself after a restart', async () => {
    const { server, app, chapterId } = await openExplain();
    server.tutor.isPaused = true;
    await sendQuestion('Why?');
    await screen.findByText('Answer 1:');
    await restartApp(app);
    server.tutor.isPaused = false;

    await openScreen('Chapter', { chapterId, tab: 'explain' });

    expect(await screen.findByText('p. 84')).toBeOnTheScreen();
  });
});

describe('saved sessions', () => {
  it('reopen offline after a restart', async () => {
    const { server, app, chapterId } = await openExplain();
    await askAndWait('Why does water move?');
    await pressButtonAndFlush('Saved conversations');
    await pressButtonAndFlush('New conversation');
    await act(async () => server.setOffline(true));
    await restartApp(app);
    await openScreen('Chapter', { chapterId, tab: 'explain' });

    await pressButtonAndFlush(/Why does water move\?/);

    expect(await screen.findByText('p. 84')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
  });

  it('are deleted after a confirmation', async () => {
    const { server, app } = await openExplain();
    await askAndWait('Why?');
    await pressButtonAndFlush('Saved conversations');

    await pressButtonAndFlush('Delete “Why?”');
    await pressButtonAndFlush('Delete');
    await act(() => app.sync.syncNow());

    expect(server.records.list('tutorMessages')).toEqual([]);
    expect(screen.queryByText('Answer 1:')).not.toBeOnTheScreen();
  });
});
