import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Resolves to the value that the content closes with, or to null on Escape. */
export const showSystemDialog = <Result,>(
  title: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> =>
  new Promise(resolve => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    const root = createRoot(dialog);
    const close = (result: Result | null) => {
      root.unmount();
      dialog.remove();
      resolve(result);
    };
    dialog.className = 'system-dialog';
    dialog.ariaLabel = title;
    dialog.addEventListener('cancel', () => close(null));
    root.render(
      <>
        <h2>{title}</h2>
        {renderContent(close)}
      </>,
    );
    dialog.showModal();
  });
