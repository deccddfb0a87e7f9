import { useRef } from 'react';
import { useDevRoute } from './useDevRoute';

const TEST_EMAIL = 'learner@example.test';

export const PhoneFrame = () => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const lastEmail = useDevRoute<{ email: string; code: string }>('email-code', 1000);
  const book = useDevRoute<{ isbn: string; title: string }[]>('catalog')?.[0];

  const signIn = () =>
    frameRef.current?.contentWindow?.location.replace(`/?fullscreen&login=${TEST_EMAIL}`);

  return (
    <main className="workbench">
      <iframe ref={frameRef} className="phone" title="Dogear" src="/?fullscreen" />
      <aside className="dev-panel">
        <h1>Dogear preview</h1>
        {import.meta.env.VITE_DEV_ROUTES === 'off' ? (
          <p>With --host there is no test login, and emailed codes appear in the terminal.</p>
        ) : (
          <>
            <section>
              <h2>Test login</h2>
              <button onClick={signIn}>Sign in as {TEST_EMAIL}</button>
            </section>
            <section>
              <h2>Last emailed code</h2>
              {lastEmail && <output>{lastEmail.code}</output>}
              <p>{lastEmail?.email ?? 'Choose “Continue with email” to get one.'}</p>
            </section>
            <section>
              <h2>An ISBN in the catalogue</h2>
              <output>{book?.isbn}</output>
              <p>{book?.title}</p>
            </section>
          </>
        )}
        <p>Camera, Photos and PDF offer sample pages or a file of your own.</p>
      </aside>
    </main>
  );
};
