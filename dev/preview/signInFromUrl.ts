import type { Schemas } from '../../src/services/api';
import type { SessionManager } from '../../src/services/session/SessionManager';
import { callDevRoute } from './devApi';

const waitUntilRestored = ({ state }: SessionManager) =>
  new Promise<void>(resolve => {
    const resolveIfRestored = () => state.getState().status !== 'loading' && resolve();
    state.subscribe(resolveIfRestored);
    resolveIfRestored();
  });

/** Signs in as the test account that `?login=EMAIL` names, then removes the parameter. */
export const signInFromUrl = async (session: SessionManager): Promise<void> => {
  const url = new URL(location.href);
  const email = url.searchParams.get('login');
  if (!email) {
    return;
  }
  url.searchParams.delete('login');
  history.replaceState(null, '', url);

  await waitUntilRestored(session);
  if (session.state.getState().user?.email !== email) {
    await session.signOut();
    await session.confirmAge();
    await session.startSession(await callDevRoute<Schemas['Session']>('login', { email }));
  }
};
