import type { Page } from '@playwright/test';
import { apiUrl, expect, getSamplePath, saveScreenshots, signIn, test } from '../support';
import { openChapter } from '../support/navigation';
import { getButton } from '../support/pageReview';
import { failRequests, holdRequests, replaceFeedPages } from '../support/requests';

let chapterId: string;

test.beforeEach(async ({ learner }) => {
  ({ chapterId } = await learner.createChapter());
});

const importPdf = async (page: Page, fileName: string) => {
  await getButton(page, 'Import pages').click();
  await getButton(page, 'PDF').click();
  await page.getByLabel('A file of your own').setInputFiles(getSamplePath(fileName));
  await getButton(page, 'Import PDF').click();
};

test('a PDF shows its upload, then why it was refused', async ({ page, learner }) => {
  const failUpload = await holdRequests(page, '/imports');
  await signIn(page, learner);
  await openChapter(page);
  await importPdf(page, 'the-heart.pdf');
  await expect(page.getByText('You can leave this screen.')).toBeVisible();
  await saveScreenshots(page, 'import-pdf-uploading');

  await getButton(page, 'Go to chapter').click();
  await expect(page.getByText('Uploading…', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'chapter-pdf-uploading');

  await failUpload('daily_page_limit_reached', 422);
  await expect(page.getByText('You’ve reached the limit of 1,000 pages a day.')).toBeVisible();
  await saveScreenshots(page, 'chapter-pdf-error');

  await getButton(page, 'Cancel import').click();
  await expect(page.getByRole('heading', { name: 'Cancel this import?' })).toBeVisible();
  await saveScreenshots(page, 'chapter-cancel-import');
});

test('a long PDF shows a skeleton, then why its pages did not load', async ({ page, learner }) => {
  const failOutline = await holdRequests(page, '/imports/*/outline');
  // The first request only counts the pages.
  await page.route(`${apiUrl}/imports/*/outline`, route => route.continue(), { times: 1 });
  await signIn(page, learner);
  await openChapter(page);
  await importPdf(page, 'workbook.pdf');
  await expect(page.getByRole('heading', { name: 'Choose pages' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'import-range-loading');

  await failOutline();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshots(page, 'import-range-error');
});

test('a photo imported offline waits in its chapter', async ({ page, context, learner }) => {
  await signIn(page, learner);
  await openChapter(page);
  for (const name of ['Import pages', 'Photos', 'Continue', 'Allow', 'Osmosis', 'Add selected']) {
    await getButton(page, name).click();
  }
  await getButton(page, 'Page 1').click();
  await expect(getButton(page, 'Rotate')).toBeVisible();
  await saveScreenshots(page, 'import-photo-sheet');
  await getButton(page, 'Close').click();
  await context.setOffline(true);

  await getButton(page, 'Import 1 page').click();

  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await saveScreenshots(page, 'chapter-offline-upload');
});

test('a chapter shows the pages that are being read or have failed', async ({ page, learner }) => {
  const [readPage, readingPage, failedPage] = await learner.importPdf(chapterId);
  const unread = { pageLabel: '', editedText: '', hasText: false, extractionId: undefined };
  const pages = [
    readPage,
    { ...readingPage, ...unread, status: 'extracting' },
    { ...failedPage, ...unread, status: 'failed', failureCode: 'extraction_failed' },
  ];
  // The sample files are read at once and never fail, so the change feed reports these statuses.
  await replaceFeedPages(page, pages);
  await signIn(page, learner);
  await openChapter(page);
  await expect(page.getByText('Reading 1 page…')).toBeVisible();
  await expect(page.getByText('1 page needs another try.')).toBeVisible();
  await saveScreenshots(page, 'chapter-reading-failed');

  await getButton(page, /, Retry$/).click();
  await expect(getButton(page, 'Retake or type it in')).toBeVisible();
  await saveScreenshots(page, 'page-menu-failed');

  await getButton(page, 'Move to another chapter').click();
  await expect(page.getByText('This book has no other chapter yet.')).toBeVisible();
  await saveScreenshots(page, 'page-move');
});

test('a page imported twice is shown beside its copy', async ({ page, learner }) => {
  await learner.importPdf(chapterId, 'the-heart.pdf', 1);
  await learner.importPdf(chapterId, 'the-heart.pdf', 1);
  await signIn(page, learner);
  await openChapter(page);
  await expect(page.getByText('Page 112 was imported twice.')).toBeVisible();
  await saveScreenshots(page, 'chapter-duplicate');

  await getButton(page, 'Compare').click();
  await expect(getButton(page, 'Keep both')).toBeVisible();
  await saveScreenshots(page, 'chapter-duplicate-sheet');

  await getButton(page, 'Delete the second copy').click();
  await expect(page.getByRole('heading', { name: 'Delete page 112?' })).toBeVisible();
  await saveScreenshots(page, 'page-delete');
});

test('every page has a handle on the screen that organises them', async ({ page, learner }) => {
  await learner.importPdf(chapterId);
  await signIn(page, learner);
  await openChapter(page);

  await getButton(page, 'Options for Cell membranes').click();
  await getButton(page, 'Organise pages').click();

  await expect(getButton(page, /^Reorder Page 11[234]$/)).toHaveCount(3);
  await saveScreenshots(page, 'organise-pages');
});

test('a page keeps its text on screen while its image loads or fails', async ({
  page,
  learner,
}) => {
  await learner.importPdf(chapterId, 'the-heart.pdf', 1);
  const failImage = await holdRequests(page, '/media/*');
  await signIn(page, learner);
  await getButton(page, /^Continue checking/).click();
  await expect(page.getByText('The human heart has four chambers.')).toBeVisible();
  await saveScreenshots(page, 'review-image-loading');

  await failImage();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByText('Couldn’t load this page’s image.')).toBeVisible();
  await saveScreenshots(page, 'review-image-error');
});

for (const [notice, title] of [
  ['blank', 'This page looks blank'],
  ['picture', 'No text was found'],
]) {
  test(`a page with the notice "${notice}" says why it has no text`, async ({ page, learner }) => {
    const [readPage] = await learner.importPdf(chapterId, 'the-heart.pdf', 1);
    await replaceFeedPages(page, [
      { ...readPage, editedText: '', hasText: false, notices: [notice] },
    ]);
    await signIn(page, learner);

    await getButton(page, /^Continue checking/).click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await saveScreenshots(page, `review-${notice}`);
  });
}

test('a refused retake can be discarded', async ({ page, learner }) => {
  await learner.importPhotos(chapterId, ['blurred.jpg']);
  await failRequests(page, '/pages/*/image', 'image_too_large', 422);
  await signIn(page, learner);

  for (const name of [/^Continue checking/, 'Retake', 'Continue', 'Allow', 'Osmosis']) {
    await getButton(page, name).click();
  }

  await expect(getButton(page, 'Keep old photo')).toBeVisible();
  await saveScreenshots(page, 'review-retake-refused');
});
