import { expect, saveScreenshots, signIn, test } from '../support';
import { openChapter, openTab } from '../support/navigation';
import { getButton } from '../support/pageReview';
import { holdRequests } from '../support/requests';

const LONG_BOOK_TITLE =
  'Electroencephalography and Clinical Neurophysiology for Practitioners, Eleventh Edition';
const LONG_CHAPTER_TITLE =
  'The regulation of cardiovascular function during exercise, haemorrhage and altitude exposure';

test('the Library shows a skeleton, then why its first sync failed', async ({ page, learner }) => {
  const failSync = await holdRequests(page, '/changes*');
  await signIn(page, learner);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'library-loading');

  await failSync();

  await expect(page.getByRole('heading', { name: 'Couldn’t load your library' })).toBeVisible();
  await saveScreenshots(page, 'library-error');
});

test('a book with an unknown ISBN needs a title, and starts empty', async ({ page, learner }) => {
  await signIn(page, learner);
  await getButton(page, 'Add book').click();
  await page.getByLabel('ISBN (optional)').fill('9780306406157');
  await expect(page.getByText('This ISBN isn’t in our catalogue.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the book’s title.')).toBeVisible();
  await saveScreenshots(page, 'add-book-error');

  await page.getByLabel('Title', { exact: true }).fill('Statistics');
  await getButton(page, 'Save').click();
  await getButton(page, /^Statistics/).click();
  await expect(page.getByRole('heading', { name: 'No chapters yet' })).toBeVisible();
  await saveScreenshots(page, 'book-empty');
});

test('long titles leave the main action of each screen in view', async ({ page, learner }) => {
  const { chapterId } = await learner.createChapter(LONG_CHAPTER_TITLE, LONG_BOOK_TITLE);
  await learner.importPdf(chapterId, 'the-heart.pdf', 1);
  await signIn(page, learner);
  await expect(getButton(page, /^Continue checking/)).toBeInViewport();
  await saveScreenshots(page, 'long-titles-library');

  await getButton(page, /^Electroencephalography/).click();
  await expect(getButton(page, 'Import')).toBeInViewport();
  await saveScreenshots(page, 'long-titles-book');

  await getButton(page, `Options for ${LONG_CHAPTER_TITLE}`).click();
  await getButton(page, 'Delete chapter').click();
  await expect(getButton(page, 'Delete')).toBeInViewport();
  await saveScreenshots(page, 'long-titles-delete-chapter');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^The regulation/).click();
  await expect(getButton(page, 'Check 1 page')).toBeInViewport();
  await saveScreenshots(page, 'long-titles-chapter');

  await getButton(page, 'Import').click();
  await getButton(page, /^Add to/).click();
  await expect(page.getByRole('radio', { name: LONG_CHAPTER_TITLE })).toBeInViewport();
  await saveScreenshots(page, 'long-titles-import-chapter');
});

test('Search says what it does, and what to try when nothing matches', async ({
  page,
  learner,
}) => {
  await learner.importPdf((await learner.createChapter()).chapterId, 'the-heart.pdf', 1);
  await signIn(page, learner);
  await getButton(page, 'Search your pages').click();
  await expect(page.getByRole('heading', { name: 'Find any word' })).toBeVisible();
  await saveScreenshots(page, 'search-empty');

  await page.getByRole('textbox', { name: 'Search your pages' }).fill('photosynthesis');

  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await saveScreenshots(page, 'search-no-results');
});

test('the tabs of a new chapter say what fills them', async ({ page, learner }) => {
  await learner.createChapter();
  await signIn(page, learner);
  await openChapter(page);

  await openTab(page, 'Practise');
  await expect(page.getByRole('heading', { name: 'Approve at least one page' })).toBeVisible();
  await saveScreenshots(page, 'practise-needs-approval');

  await openTab(page, 'Errors');
  await expect(page.getByRole('heading', { name: 'No errors yet' })).toBeVisible();
  await saveScreenshots(page, 'chapter-errors-empty');
});
