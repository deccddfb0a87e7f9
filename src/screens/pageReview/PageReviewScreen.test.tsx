import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  CLEAN_PAGE,
  getWord,
  MISREAD_PAGE,
  openPage,
  renderPageReview,
  typeAndSave,
} from '../../../test/fixtures/pageReview';
import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen } from '../../../test/renderApp';

describe('Approve', () => {
  test('goes on to the next page that needs review', async () => {
    const { getServerPage } = await renderPageReview([CLEAN_PAGE, MISREAD_PAGE]);

    await pressButton('Approve');

    await screen.findByText('3 words to check');
    expect(screen.getByText('2 of 2 to check')).toBeOnTheScreen();
    expect((await getServerPage()).status).toBe('approved');
  });

  test('says how many words were left unchecked', async () => {
    await renderPageReview([MISREAD_PAGE]);

    await pressButton('Approve');

    expect(screen.getByText('Page 84 approved with 3 words unchecked')).toBeOnTheScreen();
  });

  test('is undone from the toast, which returns to the page', async () => {
    const { getServerPage } = await renderPageReview([CLEAN_PAGE, MISREAD_PAGE]);
    await pressButton('Approve');

    fireEvent.press(screen.getByText('Undo'));

    expect(await screen.findByText('Page 85')).toBeOnTheScreen();
    expect((await getServerPage()).status).toBe('needs_review');
  });

  test('ends on a summary that leads to the chapter', async () => {
    await renderPageReview([CLEAN_PAGE]);
    await pressButton('Approve');
    expect(screen.getByText('All pages checked')).toBeOnTheScreen();

    await pressButton('Start studying');

    expect(await screen.findByText('Human Biology')).toBeOnTheScreen();
  });

  test('the summary offers a page that finishes reading later', async () => {
    const { server, chapter } = await renderPageReview([CLEAN_PAGE]);
    const pendingPage = await act(async () => server.pages.createPendingPage(chapter.id));
    await pressButton('Approve');
    await screen.findByText(/1 page is still being read/);

    await act(async () => server.pages.completeExtraction(pendingPage.id, MISREAD_PAGE));

    expect(await screen.findByLabelText('Check next page')).toBeOnTheScreen();
  });

  test('works offline on a page that was never opened', async () => {
    const { server, app, pageIds, getServerPage } = await renderPageReview([
      CLEAN_PAGE,
      MISREAD_PAGE,
    ]);
    act(() => server.setOffline(true));
    await pressButton('Approve');

    expect(await screen.findByText('3 words to check')).toBeOnTheScreen();
    await pressButton('Approve');
    act(() => server.setOffline(false));
    await act(() => app.sync.waitForOutbox());

    expect((await getServerPage(pageIds[1])).status).toBe('approved');
  });
});

describe('clean PDF pages', () => {
  const showRows = keys => {
    const list = screen.getByTestId('clean-pages');
    const rows = list.props.data.filter((row, index) => keys.includes(index));
    fireEvent(list, 'viewableItemsChanged', { viewableItems: rows.map(item => ({ item })) });
  };

  test('only the pages that were scrolled through are approved together', async () => {
    const readings = [CLEAN_PAGE, CLEAN_PAGE, MISREAD_PAGE, CLEAN_PAGE];
    const { server, getServerPage } = await renderPageReview(readings, { isTextLayer: true });
    fireEvent.press(screen.getByText('Read together'));
    await screen.findByTestId('clean-pages');

    showRows([0, 1, 2, 3, 4]);
    await pressButton('Approve 2 pages');

    await getServerPage();
    expect(server.records.list('pages').map(page => page.status)).toEqual([
      'approved',
      'approved',
      'needs_review',
      'needs_review',
    ]);
  });

  test('photos are not offered', async () => {
    await renderPageReview([CLEAN_PAGE, CLEAN_PAGE]);

    expect(screen.queryByText('Read together')).not.toBeOnTheScreen();
  });
});

describe('pages that could not be read well', () => {
  test.each([
    ['blank', '', /looks blank/],
    ['blurred', 'Some text', /is blurred/],
    ['not_english', 'Le cœur', /accented letters may be misread/],
  ])('a %s page names the cause', async (notice, text, expectedMessage) => {
    await renderPageReview([{ text, notices: [notice] }]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Keep as picture approves a page with no text', async () => {
    const { getServerPage } = await renderPageReview([{ text: '', notices: ['picture'] }]);

    await pressButton('Keep as picture');

    expect(await getServerPage()).toMatchObject({ status: 'approved', hasText: false });
    expect(screen.queryByLabelText('Start studying')).not.toBeOnTheScreen();
  });

  test('a failed page can be typed in', async () => {
    const { server, chapter, getServerPage } = await renderPageReview([CLEAN_PAGE]);
    const { id } = await act(async () =>
      server.pages.failExtraction(server.pages.createPendingPage(chapter.id).id),
    );
    await getServerPage(id);
    await openPage(id);

    await pressButton('Type it in');
    await typeAndSave('Page text', 'Typed by hand');

    expect(await getServerPage(id)).toMatchObject({
      editedText: 'Typed by hand',
      status: 'needs_review',
    });
  });

  test('a page that is being read shows its text when it arrives', async () => {
    const { server, chapter, getServerPage } = await renderPageReview([CLEAN_PAGE]);
    const { id } = await act(async () => server.pages.createPendingPage(chapter.id));
    await getServerPage(id);
    await openScreen('PageReview', { pageId: id });
    await screen.findByText('Reading this page…');

    await act(async () => server.pages.completeExtraction(id, MISREAD_PAGE));

    expect(await screen.findByText('3 words to check')).toBeOnTheScreen();
  });
});

describe('two devices', () => {
  const createConflict = async () => {
    const review = await renderPageReview([CLEAN_PAGE]);
    act(() => review.server.setOffline(true));
    await pressButton('Edit text');
    await fillField('Page text', 'This device wrote');
    await pressButton('Done');
    review.server.pages.writeText(review.pageId, { text: 'Other device wrote' });
    act(() => review.server.setOffline(false));
    await pressButton('Compare texts');
    return review;
  };

  test.each([
    ['Keep this device’s text', 'This'],
    ['Use the other device’s text', 'Other'],
  ])('"%s" settles a conflict', async (label, firstWord) => {
    const { getServerPage } = await createConflict();

    await pressButton(label);

    expect((await getServerPage()).editedText).toBe(`${firstWord} device wrote`);
    expect(getWord(firstWord)).toBeOnTheScreen();
  });

  test('a change from another device is announced and cannot be undone here', async () => {
    const { server, pageId, getServerPage } = await renderPageReview([CLEAN_PAGE]);
    await pressButton('Edit text');
    await typeAndSave('Page text', 'First edit');
    await getServerPage();

    await act(async () => server.pages.writeText(pageId, { text: 'Second edit' }));

    expect(await screen.findByText(/just changed on another device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});
