import { showSystemDialog } from './showSystemDialog';

const RETURNING_EMAIL = 'google-learner@example.test';

/** Resolves to the chosen account's email address, or to null on Cancel. */
export const pickGoogleAccount = (): Promise<string | null> =>
  showSystemDialog<string>('Choose a test Google account', close => (
    <>
      <button onClick={() => close(RETURNING_EMAIL)}>{RETURNING_EMAIL}</button>
      <button onClick={() => close(`${crypto.randomUUID()}@example.test`)}>A new account</button>
      <button onClick={() => close(null)}>Cancel</button>
    </>
  ));
