import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, saveScreenshots, signIn, test, type Learner } from './support';
import { getButton } from './support/pageReview';
import { drawStroke, writeText } from './support/pen';
import {
  createPracticeChapter,
  getScoreRing,
  listRecords,
  openPractiseTab,
} from './support/practice';

const SENTENCE = 'The septum is a wall of muscle that keeps the two sides apart';
const TRANSCRIPTION_TIMEOUT_MS = 120_000;

/** Leaves the chapter with one item, and starts a mode on it. */
const startMode = async (page: Page, learner: Learner, modeName: string, itemFields = {}) => {
  const { chapterId, pages, items } = await createPracticeChapter(learner, 1);
  for (const { id } of items) {
    await learner.api.DELETE('/practice-items/{id}', { params: { path: { id } } });
  }
  await learner.api.PUT('/practice-items/{id}', {
    params: { path: { id: randomUUID() } },
    body: {
      chapterId,
      mode: 'typing',
      prompt: 'What is the septum?',
      sourcePageIds: pages.map(({ id }) => id),
      passageText: `${SENTENCE}.`,
      createdAt: new Date().toISOString(),
      ...itemFields,
    },
  });
  await signIn(page, learner);
  await openPractiseTab(page);
  await getButton(page, new RegExp(`^${modeName}`)).click();
};

const allowMicrophone = async (page: Page) => {
  await getButton(page, 'Record').click();
  await expect(page.getByText('Use your microphone?')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow').click();
};

const getWordsField = (page: Page) => page.getByRole('textbox', { name: 'Confirm your words' });

const waitForWords = (page: Page) =>
  getWordsField(page).inputValue({ timeout: TRANSCRIPTION_TIMEOUT_MS });

test('speech is graded only after its words are confirmed', async ({ page, learner }) => {
  await startMode(page, learner, 'Speaking');
  await getButton(page, 'Record').waitFor();
  await saveScreenshots(page, 'speaking-idle');
  await allowMicrophone(page);
  await getButton(page, /The septum/).click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await saveScreenshots(page, 'speaking-recording');
  await getButton(page, 'Finish').click();
  await expect(page.getByText('Turning speech into words…')).toBeVisible();
  await saveScreenshots(page, 'speaking-transcribing');

  const recognizedText = await waitForWords(page);
  // An open answer is not biased towards the page's phrases, so short words may be misheard.
  expect(recognizedText).toMatch(/septum.*muscle.*two sides apart/);
  await saveScreenshots(page, 'speaking-confirm');
  await getButton(page, 'Play recording').click();
  await getButton(page, 'Stop playing').click();
  await getWordsField(page).fill(`${SENTENCE} in the heart`);
  expect((await listRecords(learner)).attempts).toEqual([]);
  await getButton(page, 'Submit').click();

  await expect(getScoreRing(page, '([7-9]\\d|100)')).toBeVisible();
  expect((await listRecords(learner)).attempts).toMatchObject([
    { mode: 'speaking', rawInput: recognizedText, confirmedText: `${SENTENCE} in the heart` },
  ]);
});

test('a recited passage is compared word for word', async ({ page, learner }) => {
  await startMode(page, learner, 'Exact recall');
  await page.getByText(`${SENTENCE}.`, { exact: true }).last().click();
  await getButton(page, 'Hide and recall').click();
  await page.getByRole('radio', { name: 'Speak' }).click();
  await allowMicrophone(page);
  await getButton(page, /^Sample: “The septum/).click();
  await getButton(page, 'Finish').click();

  expect(await waitForWords(page)).toBe(SENTENCE);
  await getButton(page, 'Submit').click();

  await expect(getScoreRing(page, 100)).toBeVisible();
});

test('an offline recording waits on the Review tab', async ({ page, context, learner }) => {
  await startMode(page, learner, 'Speaking');
  await allowMicrophone(page);
  await getButton(page, /silence/).click();
  await getButton(page, 'Finish').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Finish').click();
  await expect(page.getByText(/confirm its words on the Review tab/)).toBeVisible();
  await saveScreenshots(page, 'speaking-offline');

  await context.setOffline(false);
  await page.reload();
  await page.getByRole('tab', { name: /Review/ }).click();
  await expect(page.getByText('No words heard')).toBeVisible();
  await saveScreenshots(page, 'speaking-review');
  await getButton(page, /What is the septum/).click();

  await expect(getButton(page, 'Record again')).toBeVisible();
  await saveScreenshots(page, 'speaking-silent');
  expect((await listRecords(learner)).attempts).toEqual([]);
});

test('handwriting is read, confirmed and graded', async ({ page, learner }) => {
  await startMode(page, learner, 'Handwriting');
  await getButton(page, 'Undo').waitFor();
  await saveScreenshots(page, 'writing-empty');
  await writeText(page, 'a wall of', 20, 25);
  await writeText(page, 'muscle', 20, 89);
  await saveScreenshots(page, 'writing-canvas');
  await getButton(page, 'Continue').click();

  await expect(getWordsField(page)).toHaveValue('A wall of muscle');
  await saveScreenshots(page, 'writing-confirm');
  await getButton(page, 'Submit').click();

  await expect(getScoreRing(page)).toBeVisible();
});

test('a drawing is graded by its labels and shown beside the page', async ({ page, learner }) => {
  const prompt = 'Sketch the heart and label its chambers.';
  const answerKey = 'atrium; ventricle; septum';
  await startMode(page, learner, 'Drawing', { mode: 'drawing', prompt, answerKey });
  await getButton(page, 'Undo').waitFor();
  await saveScreenshots(page, 'drawing-empty');
  const outline = Array.from({ length: 17 }, (_, step) => [
    70 + 50 * Math.sin((step * Math.PI) / 8),
    130 + 70 * Math.cos((step * Math.PI) / 8),
  ]);
  await drawStroke(page, outline);
  await drawStroke(page, [
    [95, 100],
    [140, 60],
  ]);
  await writeText(page, 'atrium', 150, 30);
  await saveScreenshots(page, 'drawing-canvas');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('textbox', { name: 'Confirm your labels' })).toHaveValue('Atrium');
  await saveScreenshots(page, 'drawing-confirm');
  await getButton(page, 'Submit').click();

  await expect(getScoreRing(page)).toBeVisible();
  const sketch = getButton(page, 'Your sketch');
  await expect(sketch.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await sketch.scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'drawing-result');

  await page.reload();
  await page.getByRole('tab', { name: /Review/ }).click();
  await getButton(page, 'Error notebook').click();
  await getButton(page, /Sketch the heart/).click();
  await expect(sketch.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await saveScreenshots(page, 'drawing-notebook');
});
