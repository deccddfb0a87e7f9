import type { Page } from '@playwright/test';
import moment from 'moment';
import { randomUUID } from 'node:crypto';
import { getLocalTime } from '../../src/domain/review/localDate';
import { expect, saveScreenshots, signIn, test, type Learner } from './support';
import { openTab } from './support/navigation';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const addAttempt = (
  learner: Learner,
  item,
  confirmedText: string,
  score: number,
  daysAgo: number,
) =>
  learner.api.POST('/attempts', {
    body: {
      id: randomUUID(),
      itemId: item.id,
      mode: item.mode,
      rawInput: confirmedText,
      confirmedText,
      score,
      gradedBy: 'learner',
      ...getLocalTime(moment().subtract(daysAgo, 'days').toDate()),
    },
  });

/** A chapter with an open question and a quiz, each answered wrongly on the last days. */
const addStudiedChapter = async (learner: Learner, dayCount = 1) => {
  const { chapterId } = await learner.createChapter('The heart');
  const [page] = await learner.importPdf(chapterId, 'the-heart.pdf', 1);
  await learner.approvePages([page]);
  const addItem = async fields => {
    const passageText = page.editedText.match(/Valves stop[^.]+\./)[0];
    const createdAt = new Date().toISOString();
    const body = { chapterId, sourcePageIds: [page.id], passageText, createdAt, ...fields };
    const params = { path: { id: randomUUID() } };
    return (await learner.api.PUT('/practice-items/{id}', { params, body })).data;
  };
  const question = await addItem({ mode: 'typing', prompt: 'What do the heart’s valves do?' });
  const quiz = await addItem({
    mode: 'quiz',
    prompt: 'What stops blood from flowing backwards?',
    choices: ['The septum', 'Valves', 'The atria'],
    answerKey: 'Valves',
  });
  await addAttempt(learner, quiz, 'The septum', 0, 1);
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo += 1) {
    await addAttempt(learner, question, 'They push blood to the lungs.', 40, daysAgo);
  }
  return chapterId;
};

test('reviews due items of mixed modes in one run', async ({ page, learner }) => {
  await addStudiedChapter(learner);
  await signIn(page, learner);
  await expect(page.getByText('2 due')).toBeVisible();
  await saveScreenshots(page, 'library-due');
  await openTab(page, 'Review');
  await expect(page.getByText('Quiz · last score 0')).toBeVisible();
  await saveScreenshots(page, 'review-due');

  await pressButton(page, 'Start review');
  await page.getByRole('radio', { name: /Valves/ }).click();
  await pressButton(page, 'Submit');
  await pressButton(page, 'Next');
  await page.getByLabel('Your answer').fill('They stop blood from flowing backwards.');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Next review tomorrow')).toBeVisible();
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');

  await expect(page.getByText('2 questions come back tomorrow.')).toBeVisible();
  await saveScreenshots(page, 'review-nothing-due');
});

test('keeps a note and a resolved mistake across a restart', async ({ page, learner }) => {
  await addStudiedChapter(learner, 2);
  await signIn(page, learner);
  await openTab(page, 'Review');
  await pressButton(page, 'Error notebook');
  await page.getByText('Missed twice').click();
  await page.getByLabel('Note', { exact: true }).first().fill('One-way doors, not pumps.');
  await saveScreenshots(page, 'notebook-mistakes');
  await pressButton(page, 'Mark resolved');
  await pressButton(page, 'Back');
  await expect(page.getByText('Resolved · 1', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'notebook');

  await page.reload();
  await page.getByText('Human Biology').last().click();
  await page.getByText('The heart').click();
  await openTab(page, 'Errors');
  await page.getByText('Resolved · 1', { exact: true }).click();

  await expect(page.getByText('One-way doors, not pumps.')).toBeVisible();
  await saveScreenshots(page, 'chapter-errors');
});

test('deleting a chapter removes its pages, attempts and errors, and lowers Progress', async ({
  page,
  learner,
}) => {
  await addStudiedChapter(learner, 6);
  await signIn(page, learner);
  await openTab(page, 'Progress');
  await expect(page.getByLabel('Attempts: 7')).toBeVisible();
  await saveScreenshots(page, 'progress');

  await openTab(page, 'Library');
  await page.getByText('Human Biology').last().click();
  await pressButton(page, 'Options for The heart');
  await pressButton(page, 'Delete chapter');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
  await openTab(page, 'Progress');

  await expect(page.getByLabel('Attempts: 0')).toBeVisible();
  const listServerRecords = async () => {
    const { data } = await learner.api.GET('/changes', { params: { query: { cursor: 0 } } });
    return [data.pages, data.attempts, data.errorEntries].flatMap(records => records ?? []);
  };
  await expect.poll(listServerRecords).toEqual([]);
});
