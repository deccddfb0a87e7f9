import type { Page } from '@playwright/test';
import moment from 'moment';
import { expect, saveScreenshots, signIn, test } from './support';
import { getButton } from './support/pageReview';
import {
  createPracticeChapter,
  getAnswerField,
  getScoreRing,
  listRecords,
  openPractiseTab,
  pressGiveUp,
  submitAnswer,
} from './support/practice';

const PASSING_SCORE_PATTERN = '([7-9]\\d|100)';

let items: Awaited<ReturnType<typeof createPracticeChapter>>['items'];

test.beforeEach(async ({ page, learner }) => {
  ({ items } = await createPracticeChapter(learner));
  await signIn(page, learner);
  await openPractiseTab(page);
});

const findShownItem = async (page: Page) => {
  await getButton(page, 'Submit').waitFor();
  const headings = await page.getByRole('heading').allTextContents();
  return items.find(item => headings.includes(item.prompt))!;
};

for (const modeName of ['Typing', 'Teaching']) {
  test(`${modeName} passes an answer that follows the page`, async ({ page }) => {
    await getButton(page, new RegExp(`^${modeName}`)).click();
    const item = await findShownItem(page);
    await saveScreenshots(page, `${modeName.toLowerCase()}-question`);

    await submitAnswer(page, item.answerKey || item.passageText);

    await expect(getScoreRing(page, PASSING_SCORE_PATTERN)).toBeVisible();
    await expect(page.getByText('AI can be wrong.')).toBeVisible();
    await saveScreenshots(page, `${modeName.toLowerCase()}-result`);
    await getButton(page, /^See it on the page/).click();
    await expect(page.getByText('Highlighted on the page')).toBeVisible();
  });
}

test('Apply asks what follows from a condition on the page', async ({ page, learner }) => {
  const [firstPage] = await learner.listPages();
  const editedText = 'If a coronary artery is blocked, the heart muscle runs short of oxygen.';
  await learner.approvePages([{ ...firstPage!, editedText }]);
  await getButton(page, /^Your questions/).click();
  await page.getByText(/^Suppose that a coronary artery is blocked/).waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, /^Apply/).click();
  await saveScreenshots(page, 'apply-question');
  await submitAnswer(page, 'The muscle of the heart would run short of oxygen.');

  await expect(getScoreRing(page, PASSING_SCORE_PATTERN)).toBeVisible();
});

test('runs a quiz round to its summary', async ({ page }) => {
  await saveScreenshots(page, 'practise');
  await getButton(page, /^Quiz/).click();
  const itemCount = Math.min(10, items.filter(item => item.mode === 'quiz').length);
  await findShownItem(page);
  await saveScreenshots(page, 'quiz-question');
  await pressGiveUp(page);
  await saveScreenshots(page, 'quiz-result');

  for (let index = 1; index < itemCount; index++) {
    await getButton(page, 'Next').click();
    const { choices, answerKey = '' } = await findShownItem(page);
    if (choices?.length) {
      await page.getByRole('radio', { name: answerKey, exact: true }).click();
    } else {
      await getAnswerField(page).fill(answerKey.toUpperCase());
    }
    await getButton(page, 'Submit').click();
    await expect(getScoreRing(page, 100)).toBeVisible();
  }
  await getButton(page, 'Finish').click();

  await expect(page.getByText(`${itemCount - 1} of ${itemCount} answers passed`)).toBeVisible();
  await saveScreenshots(page, 'round-summary');
});

test('puts a failed answer in the error notebook, due tomorrow', async ({ page, learner }) => {
  await getButton(page, /^Typing/).click();
  const item = await findShownItem(page);

  await submitAnswer(page, 'A bone in the lower leg.');
  await expect(page.getByText('Next review tomorrow')).toBeVisible();
  await saveScreenshots(page, 'failed-result');
  await expect(page.getByRole('switch', { name: 'Add to error notebook' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Note' }).fill('Reread the page.');
  await saveScreenshots(page, 'failed-result-note');

  await expect
    .poll(() => listRecords(learner))
    .toMatchObject({
      errorEntries: [{ itemId: item.id, note: 'Reread the page.', resolved: false }],
      reviewStates: [{ itemId: item.id, dueAt: moment().add(1, 'day').format('YYYY-MM-DD') }],
    });
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'My errors' }).click();
  await expect(getButton(page, 'Practise 1 error')).toBeVisible();
  await saveScreenshots(page, 'practise-errors');
  await page.getByRole('tab', { name: 'Errors' }).click();
  await expect(page.getByText(item.prompt)).toBeVisible();
});

test('limits a round to the chosen pages', async ({ page }) => {
  await page.getByRole('radio', { name: 'My errors' }).click();
  await saveScreenshots(page, 'practise-no-errors');
  await getButton(page, 'Practise this chapter').click();
  await expect(page.getByRole('radio', { name: 'Chapter' })).toBeChecked();
  await page.getByRole('radio', { name: 'Some pages' }).click();
  await page.getByRole('checkbox', { name: 'Page 112' }).click();
  await getButton(page, 'Use 2 pages').click();
  await expect(page.getByText('Pages 113, 114')).toBeVisible();
  await saveScreenshots(page, 'practise-pages');

  await getButton(page, /^Typing/).click();

  await expect(getAnswerField(page)).toBeVisible();
  await expect(page.getByText('Page 113', { exact: true })).toBeVisible();
});

test('stops a slow grading and retries it', async ({ page }) => {
  await page.route('**/grade', () => {}, { times: 1 });
  await getButton(page, /^Typing/).click();
  await Promise.all([page.waitForRequest('**/grade'), submitAnswer(page, 'It pumps blood.')]);
  await saveScreenshots(page, 'grading');

  await getButton(page, 'Stop').click();
  await saveScreenshots(page, 'grading-stopped');
  await getButton(page, 'Retry').click();

  await expect(getScoreRing(page)).toBeVisible();
});

test('keeps an offline answer and grades it on reconnection', async ({ page, context }) => {
  await getButton(page, /^Typing/).click();
  await context.setOffline(true);
  await submitAnswer(page, 'It pumps blood.');
  await expect(getButton(page, 'I was right')).toBeVisible();
  await saveScreenshots(page, 'grading-offline');

  await context.setOffline(false);

  await expect(getScoreRing(page)).toBeVisible();
});

test('stores the learner’s own grade', async ({ page, learner }) => {
  await getButton(page, /^Typing/).click();

  await pressGiveUp(page);

  await expect
    .poll(async () => (await listRecords(learner)).attempts)
    .toMatchObject([{ score: 0, gradedBy: 'learner' }]);
});

test('writes, edits and deletes questions', async ({ page, learner }) => {
  const listPrompts = async () =>
    (await listRecords(learner)).practiceItems.map(item => item.prompt);
  await getButton(page, /^Your questions/).click();
  await saveScreenshots(page, 'questions');

  await getButton(page, 'Write a question').click();
  await getButton(page, 'Quiz').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('Which side is thicker?');
  await page.getByRole('textbox', { name: 'Right answer' }).fill('left');
  await getButton(page, 'Add a wrong choice').click();
  await page.getByRole('textbox', { name: 'Wrong choice 1' }).fill('right');
  await saveScreenshots(page, 'question-new');
  await getButton(page, 'Save').click();
  await expect.poll(listPrompts).toContain('Which side is thicker?');

  await getButton(page, /^Which side is thicker/).click();
  await page.getByRole('textbox', { name: 'Question' }).fill('Which ventricle is thicker?');
  await saveScreenshots(page, 'question-edit');
  await getButton(page, 'Save').click();
  await expect.poll(listPrompts).toContain('Which ventricle is thicker?');

  await getButton(page, /^Which ventricle is thicker/).click();
  await getButton(page, 'Delete question').click();
  await getButton(page, 'Delete').click();
  await expect.poll(listPrompts).toHaveLength(items.length);
});

test('marks the questions of a rewritten page', async ({ page, learner }) => {
  const [firstPage] = await learner.listPages();
  await getButton(page, /^Your questions/).click();

  await learner.approvePages([{ ...firstPage!, editedText: 'Cells divide.' }]);

  await expect(page.getByText('Source changed').first()).toBeVisible();
  await expect(page.getByText(/^Marked questions no longer match/)).toBeVisible();
  await saveScreenshots(page, 'questions-changed');
});
