import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  choosePageOption,
  CLEAN_PAGE,
  renderPageReview,
} from '../../../../test/fixtures/pageReview';
import { fillField, pressButton } from '../../../../test/pressButton';

describe('Re-run OCR', () => {
  const compareNewReading = async () => {
    const review = await renderPageReview([{ text: 'the ce11 wa1l is thln' }]);
    await pressButton('Edit text');
    await fillField('Page text', 'the cell wa1l is thln');
    await pressButton('Done');
    await choosePageOption('Re-run OCR');
    await waitFor(() => expect(review.server.countRequests('POST /pages/{id}/ocr')).toBe(1));
    await act(async () =>
      review.server.pages.completeExtraction(review.pageId, { text: 'the ce1l wall is thin' }),
    );
    fireEvent.press(await screen.findByText('Compare'));
    return review;
  };

  test('applies the new reading and leaves the correction alone', async () => {
    const { getServerPage } = await compareNewReading();

    await pressButton('Apply 2 changes');

    const page = await getServerPage();
    expect(page.editedText).toBe('the cell wall is thin');
    expect(page.extractionId).toBe(page.latestExtractionId);
  });

  test('leaves out a change that is unticked', async () => {
    const { getServerPage } = await compareNewReading();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Replace “thln” with “thin”' }));
    await pressButton('Apply 1 change');

    expect((await getServerPage()).editedText).toBe('the cell wall is thln');
  });

  test('Keep my text dismisses the reading', async () => {
    const { getServerPage } = await compareNewReading();

    await pressButton('Keep my text');

    expect((await getServerPage()).editedText).toBe('the cell wa1l is thln');
    expect(screen.queryByText('Compare')).not.toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { server } = await renderPageReview([CLEAN_PAGE]);
    act(() => server.setOffline(true));

    await pressButton('Page options');

    expect(await screen.findByText('Needs internet connection')).toBeDisabled();
  });
});

test('Rotate turns the page a quarter clockwise', async () => {
  const { getServerPage } = await renderPageReview([CLEAN_PAGE], { rotation: 270 });

  await choosePageOption('Rotate');

  expect((await getServerPage()).rotation).toBe(0);
});

test('the page number can be changed', async () => {
  const { getServerPage } = await renderPageReview([CLEAN_PAGE]);
  await choosePageOption('Page number');

  fireEvent.changeText(await screen.findByLabelText(/Number as printed/), 'xix');
  await pressButton('Save');

  expect((await getServerPage()).pageLabel).toBe('xix');
});

test('Retake uploads a new photo of the page', async () => {
  const { server } = await renderPageReview([{ text: '', notices: ['blurred'] }]);

  await pressButton('Retake');

  await waitFor(() => expect(server.countRequests('POST /pages/{id}/image')).toBe(1));
});

test('a retaken photo that the server refuses can be discarded', async () => {
  const { server, app } = await renderPageReview([{ text: '', notices: ['blurred'] }]);
  server.failRequests('POST /pages/{id}/image', 'image_corrupt');
  await pressButton('Retake');

  await pressButton('Keep old photo');

  await waitFor(() => expect(app.uploads.queue.getUploads()).toEqual([]));
});

test('a page that was approved cannot move to another chapter', async () => {
  await renderPageReview([CLEAN_PAGE], { status: 'approved' });

  await pressButton('Page options');

  expect(await screen.findByText(/stays in its chapter/)).toBeDisabled();
});

test('deleting a page asks first, then leaves the screen', async () => {
  const { server, app } = await renderPageReview([CLEAN_PAGE]);
  await choosePageOption('Delete page');

  await pressButton('Delete');

  await act(() => app.sync.syncNow());
  expect(server.records.list('pages')).toEqual([]);
  expect(screen.queryByLabelText('Page options')).not.toBeOnTheScreen();
});
