import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';

const TURN_ROUTE = 'POST /tutor/turn';
const FIRST_TOKEN = 'Answer 1:\n';

/** Launches the app, asks a question, and leaves its answer paused after the first token. */
const startPausedTurn = async () => {
  const server = new InMemoryServer();
  const chapter = server.addChapter();
  server.addPage(chapter.id, { text: 'Water moves.' }, { status: 'approved' });
  const app = await launchSignedIn(server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server.tutor.isPaused = true;
  app.tutor.askQuestion(chapter.id, 'Why?', []);
  await jest.advanceTimersByTimeAsync(1);
  const getPendingTurn = () => app.tutor.state.getState()[chapter.id]?.pendingTurn;
  return { server, app, chapterId: chapter.id, getPendingTurn };
};

afterEach(() => jest.useRealTimers());

describe('a dropped stream', () => {
  it('keeps its text while it reconnects', async () => {
    const { server, getPendingTurn } = await startPausedTurn();

    server.tutor.dropStreams();

    expect(getPendingTurn()).toMatchObject({ phase: 'reconnecting', text: FIRST_TOKEN });
  });

  it('resumes the same turn at the end of its text', async () => {
    const { server, getPendingTurn } = await startPausedTurn();
    const turnId = getPendingTurn()?.request.turnId;

    server.tutor.dropStreams();
    await jest.advanceTimersByTimeAsync(2001);

    const resumption = server.requests.filter(({ routeName }) => routeName === TURN_ROUTE)[1];
    expect(resumption?.body).toMatchObject({ turnId, offset: FIRST_TOKEN.length });
    expect(getPendingTurn()).toMatchObject({ phase: 'streaming', text: FIRST_TOKEN });
  });

  it('is retried after 2, 4 and 8 s, and then no more', async () => {
    const { server, getPendingTurn } = await startPausedTurn();
    server.failRequests(TURN_ROUTE, 'service_unavailable', 9);
    server.tutor.dropStreams();

    const requestCounts = [];
    for (const delayMs of [1990, 20, 3980, 20, 7980, 20, 60_000]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      requestCounts.push(server.countRequests(TURN_ROUTE));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(getPendingTurn()).toMatchObject({ phase: 'interrupted', text: FIRST_TOKEN });
  });

  it('is noticed when no event arrives for 15 s', async () => {
    const { getPendingTurn } = await startPausedTurn();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getPendingTurn()?.phase).toBe('reconnecting');
  });

  it('ends when the change feed brings the answer first', async () => {
    const { server, app, getPendingTurn } = await startPausedTurn();
    server.tutor.dropStreams();

    server.tutor.finishTurns();
    await app.sync.syncNow();
    await jest.advanceTimersByTimeAsync(2001);

    expect(getPendingTurn()).toBeUndefined();
    expect(server.countRequests(TURN_ROUTE)).toBe(1);
  });

  it('keeps its question and text through a restart', async () => {
    const { server, app, chapterId } = await startPausedTurn();
    server.setOffline(true);

    const relaunched = await relaunchServices(app);

    expect(relaunched.tutor.state.getState()[chapterId]?.pendingTurn).toMatchObject({
      request: { question: 'Why?' },
      text: FIRST_TOKEN,
      phase: 'interrupted',
    });
  });
});

it('starts no retry after Stop, even when the server cannot be told', async () => {
  const { server, app, chapterId, getPendingTurn } = await startPausedTurn();
  server.setOffline(true);

  await app.tutor.stopTurn(chapterId);
  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.countRequests(TURN_ROUTE)).toBe(1);
  expect(getPendingTurn()).toMatchObject({ phase: 'stopped', text: FIRST_TOKEN });
});

it('does not retry a refusal', async () => {
  const { server, app, chapterId, getPendingTurn } = await startPausedTurn();
  server.failRequests(TURN_ROUTE, 'rate_limited');

  app.tutor.askQuestion(chapterId, 'How?', []);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.countRequests(TURN_ROUTE)).toBe(2);
  expect(getPendingTurn()).toMatchObject({ phase: 'interrupted', errorCode: 'rate_limited' });
});

it('leaves a session that another device deleted', async () => {
  const { server, app, chapterId } = await startPausedTurn();

  server.records.delete('tutorSessions', app.tutor.state.getState()[chapterId]?.sessionId ?? '');
  await app.sync.syncNow();

  expect(app.tutor.state.getState()[chapterId]).toMatchObject({
    sessionId: undefined,
    pendingTurn: undefined,
  });
});

it('forgets the conversation of a deleted chapter', async () => {
  const { app, chapterId } = await startPausedTurn();

  app.library.deleteChapter(chapterId);

  expect(app.tutor.state.getState()).toEqual({});
});
