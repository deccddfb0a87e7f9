import { expect, saveScreenshots, signIn, test } from './support';

test('searches page text offline and opens the page at the match', async ({
  page,
  context,
  learner,
}) => {
  const { chapterId } = await learner.createChapter('Circulation');
  await learner.importPdf(chapterId, 'the-heart.pdf');
  await signIn(page, learner);
  await expect(page.getByText('3 pages to check')).toBeVisible();
  await saveScreenshots(page, 'library');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Search your pages' }).click();
  await page.getByRole('textbox', { name: 'Search your pages' }).fill('HARVEY');
  await expect(page.getByText('Found on 1 page')).toBeVisible();
  await saveScreenshots(page, 'search');
  await page.getByRole('button', { name: /William Harvey/ }).click();

  await expect(page.getByRole('button', { name: 'Correct “Harvey”' })).toBeVisible();
  await expect(page.getByText('Harvey', { exact: true }).last()).toBeInViewport();
});
