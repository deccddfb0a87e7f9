import type { Page } from '@playwright/test';
import { apiUrl, expect, saveScreenshots, signIn, test, type Learner } from './support';
import { StreamProxy } from './support/StreamProxy';
import { askQuestion } from './support/tutor';

const openChapter = async (page: Page, learner: Learner) => {
  await signIn(page, learner);
  await page.getByRole('button', { name: /^Human Biology/ }).click();
  await page.getByRole('button', { name: /^(\d+\W+)?Cell membranes/ }).click();
};

const openExplain = (page: Page) => page.getByRole('tab', { name: 'Explain' }).click();

test('check 4: Explain is disabled until a page is approved', async ({ page, learner }) => {
  await learner.importPdf((await learner.createChapter()).chapterId);
  await openChapter(page, learner);

  await openExplain(page);

  await expect(page.getByText('Approve at least one page')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your question' })).toBeHidden();
  await saveScreenshots(page, 'tutor-needs-approval');
});

test('check 5: an answer cites the edited, approved page and opens its image', async ({
  page,
  learner,
}) => {
  await learner.importPhotos((await learner.createChapter()).chapterId, ['cell-membrane.jpg']);
  await openChapter(page, learner);
  await page.getByRole('button', { name: /^Page 84/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  const editor = page.getByRole('textbox', { name: 'Page text' });
  await editor.fill((await editor.inputValue()).replace('chemical signal', 'chemical messenger'));
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Approve/ }).click();
  await page.getByRole('button', { name: 'Start studying' }).click();
  await expect(page.getByText('Try asking')).toBeVisible();
  await saveScreenshots(page, 'tutor-start');

  await askQuestion(page, 'Summarise this page');

  await expect(page.getByRole('heading', { name: 'Summary of page 84' })).toBeVisible();
  await expect(page.getByText(/binds a chemical messenger/)).toBeVisible();
  await saveScreenshots(page, 'tutor-summary');
  await page.getByRole('button', { name: 'Open the quote on page 84' }).first().click();
  await expect(page.getByRole('heading', { name: 'Page 84', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Image of the page' })).toBeVisible();
  await expect(page.getByText('Highlighted on the page')).toBeVisible();
  await saveScreenshots(page, 'tutor-source');
});

test('check 10: a cut stream keeps its text, then resumes where it ended', async ({
  page,
  learner,
}) => {
  const { chapterId } = await learner.createChapter();
  await learner.approvePages(await learner.importPdf(chapterId));
  await openChapter(page, learner);
  await openExplain(page);
  await expect(page.getByText('Try asking')).toBeVisible();
  const proxy = new StreamProxy();
  const proxyUrl = await proxy.start();
  const offsets: number[] = [];
  await page.route(`${apiUrl}/tutor/turn`, route => {
    offsets.push(route.request().postDataJSON().offset);
    return route.continue({ url: `${proxyUrl}/tutor/turn` });
  });
  // The change feed would deliver the answer too, and hide a fault in the stream.
  await page.route(`${apiUrl}/changes*`, route => route.abort());
  const answer = page.getByTestId('tutor-answer');

  try {
    proxy.stallAfter(/"text":"- [^\n]*\n\n/);
    await askQuestion(page, 'Summarise these pages');
    await expect(answer).toContainText('•');
    await saveScreenshots(page, 'tutor-streaming');
    const partialText = await answer.innerText();
    proxy.cut();
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    expect(await answer.innerText()).toBe(partialText);
    await expect.poll(() => offsets.length).toBe(2);
    await saveScreenshots(page, 'tutor-reconnecting');

    // Withholding `done`, which repeats the whole answer, leaves only the resumed tokens on screen.
    proxy.restore();
    proxy.stallAfter(/(?=data: \{"answer")/);
    await expect(page.getByText('Reconnecting…')).toBeHidden();
    const storedAnswer = (
      await learner.api.GET('/changes', { params: { query: { cursor: 0 } } })
    ).data?.tutorMessages?.filter(message => message.role === 'assistant');
    const toWords = (text = '') => text.replace(/^# .*|\[\^\d+\]/g, '').match(/[\p{L}\p{N}]+/gu);
    expect(storedAnswer).toHaveLength(1);
    await expect
      .poll(async () => toWords(await answer.innerText()))
      .toEqual(toWords(storedAnswer?.[0]?.text));
    expect(offsets.slice(1).every(offset => offset > 0)).toBe(true);
  } finally {
    proxy.stop();
  }
});
