import { expect, type Page } from '@playwright/test';
import type { Learner } from './Learner';
import { getButton } from './pageReview';

/** Returns everything that the server holds for the learner. */
export const listRecords = async (learner: Learner) => {
  const { data } = await learner.api.GET('/changes', { params: { query: { cursor: 0 } } });
  return { practiceItems: [], attempts: [], errorEntries: [], reviewStates: [], ...data };
};

/** Creates "Circulation" from the sample PDF, approves it and waits for its drafted items. */
export const createPracticeChapter = async (learner: Learner, pageCount = 3) => {
  const { chapterId } = await learner.createChapter('Circulation');
  const pages = await learner.importPdf(chapterId, 'the-heart.pdf', pageCount);
  await learner.approvePages(pages);
  const countDraftedPages = async () =>
    new Set((await listRecords(learner)).practiceItems.flatMap(item => item.sourcePageIds)).size;
  await expect.poll(countDraftedPages).toBe(pageCount);
  return { chapterId, pages, items: (await listRecords(learner)).practiceItems };
};

/** Goes from the Library to the Practise tab of "Circulation". */
export const openPractiseTab = async (page: Page): Promise<void> => {
  await getButton(page, /^Human Biology/).click();
  await getButton(page, /^Circulation/).click();
  await page.getByRole('tab', { name: 'Practise' }).click();
};

export const getAnswerField = (page: Page) => page.getByRole('textbox', { name: 'Your answer' });

export const submitAnswer = async (page: Page, text: string): Promise<void> => {
  await getAnswerField(page).fill(text);
  await getButton(page, 'Submit').click();
};

/** The button ignores presses for 500 ms after it mounts. */
export const pressGiveUp = async (page: Page): Promise<void> => {
  await getButton(page, 'Don’t know').waitFor();
  await page.waitForTimeout(1000);
  await getButton(page, 'Don’t know').click();
};

export const getScoreRing = (page: Page, score: number | string = '\\d+') =>
  page.getByRole('img', { name: new RegExp(`^Score ${score} out of 100$`) });
