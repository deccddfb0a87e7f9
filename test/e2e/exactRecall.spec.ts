import type { Page } from '@playwright/test';
import { expect, saveScreenshots, signIn, test } from './support';
import { getButton } from './support/pageReview';
import { getScoreRing, listRecords, openPractiseTab, submitAnswer } from './support/practice';

const SENTENCE =
  'Every cell is wrapped in a plasma membrane, a double layer of phospholipids with proteins set inside.';
const PAGE_TEXT = `Crossing membranes\n\n${SENTENCE} In short, the cell membrane controls entry and exit.`;

test.beforeEach(async ({ page, learner }) => {
  const { chapterId } = await learner.createChapter('Circulation');
  const pages = await learner.importPdf(chapterId, 'the-heart.pdf', 2);
  await learner.approvePages(
    pages.map((imported, index) =>
      index === 0 ? { ...imported, editedText: PAGE_TEXT } : imported,
    ),
  );
  await signIn(page, learner);
  await openPractiseTab(page);
});

const hideShortPassage = async (page: Page) => {
  await getButton(page, /^Exact recall/).click();
  await page.getByRole('radio', { name: 'First and last word' }).click();
  await page.getByText('the', { exact: true }).click();
  await page.getByText('entry', { exact: true }).click();
  await getButton(page, 'Hide and recall').click();
};

test('marks an omitted word as missing and scores 80', async ({ page }) => {
  await hideShortPassage(page);

  await submitAnswer(page, 'the membrane controls entry');

  await expect(getScoreRing(page, 80)).toBeVisible();
  await expect(page.getByLabel('the (missing: cell) membrane controls entry')).toBeVisible();
});

test('retries only the highlighted words of a sentence', async ({ page }) => {
  await getButton(page, /^Exact recall/).click();
  await page.getByText(SENTENCE).click();
  await saveScreenshots(page, 'recall-passage');
  await getButton(page, 'Hide and recall').click();
  await saveScreenshots(page, 'recall-question');
  await submitAnswer(
    page,
    'every cell is covered in a membrane a thin double layer of phospholipids with proteins inside',
  );
  await expect(getScoreRing(page, 82)).toBeVisible();
  await saveScreenshots(page, 'recall-result');

  await getButton(page, 'Retry highlighted').click();
  await page.getByLabel('Gap 1, 1 word').fill('wrapped');
  await saveScreenshots(page, 'recall-retry');
  await page.getByLabel('Gap 2, 1 word').fill('plasma');
  await page.getByLabel('Gap 3, 1 word').fill('set');
  await getButton(page, 'Compare').click();

  await expect(page.getByText('You filled in every gap.')).toBeVisible();
  await expect(getScoreRing(page, 82)).toBeVisible();
  await saveScreenshots(page, 'recall-retried');
});

test('saves a recall offline, where Explain is disabled, and syncs it later', async ({
  page,
  context,
  learner,
}) => {
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Explain' }).click();
  await expect(page.getByText('Needs internet connection').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Practise' }).click();
  await saveScreenshots(page, 'practise-offline');

  await hideShortPassage(page);
  await submitAnswer(page, 'The cell membrane controls entry.');
  await expect(getScoreRing(page, 100)).toBeVisible();
  expect((await listRecords(learner)).attempts).toEqual([]);
  await context.setOffline(false);

  await expect
    .poll(async () => (await listRecords(learner)).attempts)
    .toMatchObject([{ mode: 'exact', score: 100 }]);
});
