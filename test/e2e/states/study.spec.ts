import { apiUrl, expect, saveScreenshots, signIn, test } from '../support';
import { openTab } from '../support/navigation';
import { getButton } from '../support/pageReview';
import { drawStroke } from '../support/pen';
import {
  createPracticeChapter,
  listRecords,
  openPractiseTab,
  pressGiveUp,
  submitAnswer,
} from '../support/practice';
import { failRequests, holdRequests } from '../support/requests';
import { askQuestion } from '../support/tutor';

test.beforeEach(async ({ page, learner }) => {
  await createPracticeChapter(learner, 1);
  await signIn(page, learner);
  await openPractiseTab(page);
});

test('the tutor shows its loading and failed requests', async ({ page }) => {
  const failSuggestions = await holdRequests(page, '/tutor/suggestions*');
  const failTurn = await holdRequests(page, '/tutor/turn');
  await openTab(page, 'Explain');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'tutor-start-loading');

  await failSuggestions();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshots(page, 'tutor-start-error');

  await askQuestion(page, 'What do the valves do?');
  await expect(page.getByText('Reading your pages…')).toBeVisible();
  await saveScreenshots(page, 'tutor-answer-loading');

  await failTurn('rate_limited', 429);
  await expect(page.getByText('Too many requests in a row.')).toBeVisible();
  await saveScreenshots(page, 'tutor-answer-error');
});

test('an answer stopped before it began says so', async ({ page }) => {
  await holdRequests(page, '/tutor/turn');
  await openTab(page, 'Explain');
  await askQuestion(page, 'What do the valves do?');

  await getButton(page, 'Stop').click();

  await expect(page.getByText('Stopped before the answer began.')).toBeVisible();
  await saveScreenshots(page, 'tutor-stopped');
});

test('a question without a source is saved and readable offline', async ({ page, context }) => {
  await openTab(page, 'Explain');
  await askQuestion(page, 'Who won the Battle of Hastings?');
  await expect(page.getByText('No source found')).toBeVisible();
  await saveScreenshots(page, 'tutor-no-source');

  await context.setOffline(true);
  await expect(page.getByText('Needs internet connection')).toBeVisible();
  await saveScreenshots(page, 'tutor-offline');

  await getButton(page, 'Saved conversations').click();
  await expect(getButton(page, 'Delete “Who won the Battle of Hastings?”')).toBeVisible();
  await saveScreenshots(page, 'tutor-sessions');
});

test('the tutor’s sheets show the chosen depth and pages', async ({ page }) => {
  await openTab(page, 'Explain');
  await getButton(page, /^Explanation depth/).click();
  await expect(page.getByRole('radio', { name: /^Standard/ })).toBeChecked();
  await saveScreenshots(page, 'tutor-depth');
  await getButton(page, 'Close').click();

  await getButton(page, /^Choose pages/).click();
  await expect(page.getByRole('checkbox', { name: 'Page 112' })).toBeChecked();
  await saveScreenshots(page, 'tutor-pages');
});

test('Generate shows a skeleton, a failure, then that it is offline', async ({ page, context }) => {
  const failTerms = await holdRequests(page, '/memory-aid-terms');
  await openTab(page, 'Memory aids');
  await getButton(page, /^Story/).click();
  await getButton(page, 'Generate').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'aid-terms-loading');

  await failTerms();
  await expect(page.getByRole('heading', { name: 'Couldn’t find terms' })).toBeVisible();
  await saveScreenshots(page, 'aid-terms-error');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Needs internet connection' })).toBeVisible();
  await saveScreenshots(page, 'aid-terms-offline');
});

test('a failed draft keeps the chosen terms', async ({ page }) => {
  await failRequests(page, '/memory-aid-drafts/*', 'draft_failed', 422);
  await openTab(page, 'Memory aids');
  await getButton(page, /^Story/).click();
  await getButton(page, 'Generate').click();
  for (const term of [/^atri/, /^ventricle/, /^septum/]) {
    await getButton(page, term).first().click();
  }

  await getButton(page, 'Generate draft').click();

  await expect(page.getByText('The draft couldn’t be written.')).toBeVisible();
  await expect(getButton(page, /^3\. septum/)).toBeVisible();
  await saveScreenshots(page, 'aid-draft-error');
});

test('a chapter without questions offers to write one', async ({ page, learner }) => {
  await getButton(page, /^Your questions/).click();
  for (const { id } of (await listRecords(learner)).practiceItems) {
    await learner.api.DELETE('/practice-items/{id}', { params: { path: { id } } });
  }
  await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();
  await saveScreenshots(page, 'questions-empty');

  await getButton(page, 'Back').click();
  await getButton(page, /^Apply/).click();
  await expect(page.getByText(/^Dogear has no Apply questions/)).toBeVisible();
  await saveScreenshots(page, 'practise-no-questions');
});

test('a source page says when it has been deleted', async ({ page, learner }) => {
  await openTab(page, 'Explain');
  await askQuestion(page, 'What is the septum?');
  await getButton(page, /^See it on the page/).click();
  const [sourcePage] = await learner.listPages();

  await learner.api.DELETE('/pages/{id}', { params: { path: { id: sourcePage!.id } } });

  await expect(page.getByRole('heading', { name: 'This page was deleted' })).toBeVisible();
  await saveScreenshots(page, 'source-deleted');
});

test('the notebook says how an error becomes resolved', async ({ page }) => {
  await getButton(page, /^Typing/).click();
  await pressGiveUp(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Errors');

  await page.getByRole('radio', { name: 'Resolved · 0' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing resolved yet' })).toBeVisible();
  await saveScreenshots(page, 'chapter-errors-none-resolved');

  await getButton(page, 'Show unresolved').click();
  await expect(getButton(page, 'Practise again')).toBeVisible();
});

test('the notebook says when every error is resolved', async ({ page }) => {
  await getButton(page, /^Typing/).click();
  await pressGiveUp(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Errors');

  await getButton(page, 'Mark resolved').click();

  await expect(page.getByRole('heading', { name: 'All resolved' })).toBeVisible();
  await saveScreenshots(page, 'chapter-errors-all-resolved');
});

test('an empty notebook says which answers it collects', async ({ page }) => {
  await page.reload();
  await page.getByRole('tab', { name: 'Review' }).click();

  await getButton(page, 'Error notebook').click();

  await expect(page.getByRole('heading', { name: 'No errors yet' })).toBeVisible();
  await saveScreenshots(page, 'notebook-empty');
});

test('a failed grading offers the learner’s own grade', async ({ page }) => {
  await failRequests(page, '/grade', 'internal_error', 500);
  await getButton(page, /^Typing/).click();

  await submitAnswer(page, 'It pumps blood.');

  await expect(getButton(page, 'I was right')).toBeVisible();
  await saveScreenshots(page, 'grading-error');
});

test('Speaking says when the server cannot transcribe', async ({ page }) => {
  await page.route(`${apiUrl}/transcribe/status`, route =>
    route.fulfill({ json: { isAvailable: false } }),
  );

  await getButton(page, /^Speaking/).click();

  await expect(page.getByText(/^Speech recognition isn’t available/)).toBeVisible();
  await saveScreenshots(page, 'speaking-unavailable');
});

test('a damaged recording offers a new one instead of Retry', async ({ page }) => {
  await failRequests(page, '/transcribe', 'recording_unreadable', 422);
  for (const name of [/^Speaking/, 'Record', 'Continue', 'Allow', /silence/, 'Finish']) {
    await getButton(page, name).click();
  }

  await expect(page.getByText('This recording is damaged')).toBeVisible();
  await expect(getButton(page, 'Record again')).toBeVisible();
  await saveScreenshots(page, 'speaking-error');
});

test('handwriting shows that it is being read, then why that failed', async ({ page }) => {
  const failReading = await holdRequests(page, '/handwriting');
  await getButton(page, /^Handwriting/).click();
  await getButton(page, 'Undo').waitFor();
  await drawStroke(page, [
    [30, 30],
    [60, 60],
  ]);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Reading your handwriting…')).toBeVisible();
  await saveScreenshots(page, 'writing-reading');

  await failReading();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByText(/^Your handwriting can’t be read/)).toBeVisible();
  await saveScreenshots(page, 'writing-error');
});

test('an incomplete question is neither saved nor lost', async ({ page }) => {
  await getButton(page, /^Your questions/).click();
  await getButton(page, 'Write a question').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('What does the septum do?');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Write the answer.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Expected answer' })).toBeFocused();
  await saveScreenshots(page, 'question-error');

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  await saveScreenshots(page, 'question-discard');
});

test('a session says when its questions have been deleted', async ({ page, learner }) => {
  await getButton(page, /^Typing/).click();

  for (const { id } of (await listRecords(learner)).practiceItems) {
    await learner.api.DELETE('/practice-items/{id}', { params: { path: { id } } });
  }

  await expect(page.getByRole('heading', { name: 'Nothing to practise' })).toBeVisible();
  await saveScreenshots(page, 'practice-empty');
});

test('a memory aid with only a title offers Edit', async ({ page }) => {
  await openTab(page, 'Memory aids');
  await getButton(page, /^Story/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('A drop of blood');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  await saveScreenshots(page, 'aid-empty');
});
