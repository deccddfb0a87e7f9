import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { PageViewer } from '../../components/PageViewer';

const openSource = async (quotes: string[]) => {
  const server = new InMemoryServer();
  const text = 'Cells divide. Water moves in. Salt stays.';
  const page = server.addPage(server.addChapter().id, { text }, { status: 'approved' });
  const app = await renderApp(server);
  await openScreen('Source', { pageId: page.id, quotes });
  await screen.findByTestId('page-viewer');
  return { server, app, page };
};

const getViewerProps = () => screen.UNSAFE_getByType(PageViewer).props;

it('highlights the words of every quote', async () => {
  await openSource(['Water moves in.', 'Cells divide.']);

  await waitFor(() => expect(getViewerProps().highlightedBoxes).toHaveLength(5));
});

it('brings the next quote into view', async () => {
  await openSource(['Water moves in.', 'Cells divide.']);

  fireEvent.press(screen.getByRole('button', { name: 'Next quote' }));

  expect(screen.getByText('Cells divide.')).toBeOnTheScreen();
  await waitFor(() => expect(getViewerProps().revealedBoxes).toHaveLength(2));
});

it('highlights nothing, and says why, when the page no longer holds the quote', async () => {
  await openSource(['Water moves out.']);

  expect(await screen.findByText(/text has changed since it was quoted/)).toBeOnTheScreen();
  expect(getViewerProps().highlightedBoxes).toEqual([]);
});

it('says when the page was deleted, and offers to go back', async () => {
  const { server, app, page } = await openSource(['Salt stays.']);

  server.records.delete('pages', page.id);
  await act(() => app.sync.syncNow());

  expect(screen.getByText('This page was deleted')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

  expect(screen.queryByText('This page was deleted')).not.toBeOnTheScreen();
});
