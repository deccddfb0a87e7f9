import { expect, saveScreenshots, signIn, test } from '../support';
import { openTab } from '../support/navigation';
import { getButton } from '../support/pageReview';
import { createPracticeChapter, openPractiseTab } from '../support/practice';
import { failStorageWrites, holdStorageReads, listSummaryKeys } from '../support/storage';

test('a full phone says that a change is not stored', async ({ page, learner }) => {
  await learner.importPdf((await learner.createChapter()).chapterId, 'the-heart.pdf', 1);
  await signIn(page, learner);
  await getButton(page, /^Continue checking/).click();
  await expect(page.getByText('The human heart has four chambers.')).toBeVisible();
  await failStorageWrites(page);

  await learner.createChapter('Transport', 'Plant Biology');

  await expect(page.getByText(/^Your latest changes couldn’t be saved/)).toBeVisible();
  await saveScreenshots(page, 'review-storage-full');
  await getButton(page, 'Back').click();
  await expect(page.getByText(/^This phone is out of space/)).toBeVisible();
  await saveScreenshots(page, 'library-storage-full');
});

test('other screens show a skeleton until the practice tables are read', async ({
  page,
  learner,
}) => {
  await createPracticeChapter(learner, 1);
  await signIn(page, learner);
  await expect.poll(() => listSummaryKeys(page)).toContainEqual(expect.stringMatching(/:cursor$/));
  await holdStorageReads(page, ':practiceItems:');
  await page.reload();

  await openTab(page, 'Review');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'launch-tab-loading');

  await openTab(page, 'Library');
  await getButton(page, /^Human Biology/).click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await saveScreenshots(page, 'launch-screen-loading');
});

test('Import reopens after the app was closed behind the camera', async ({ page, learner }) => {
  await learner.createChapter();
  await signIn(page, learner);
  for (const name of ['Import', 'Camera', 'Continue', 'Allow']) {
    await getButton(page, name).click();
  }
  await getButton(page, 'Osmosis').hover();

  await page.reload();

  await expect(page.getByText(/^Your phone closed Dogear/)).toBeVisible();
  await saveScreenshots(page, 'import-camera-interrupted');
});

test('a denied microphone leads to Settings', async ({ page, learner }) => {
  await createPracticeChapter(learner, 1);
  await signIn(page, learner);
  await openPractiseTab(page);

  for (const name of [/^Speaking/, 'Record', 'Continue', 'Don’t allow']) {
    await getButton(page, name).click();
  }

  await expect(page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
  await saveScreenshots(page, 'speaking-denied');
});
