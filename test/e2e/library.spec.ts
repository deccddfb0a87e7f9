import type { Page } from '@playwright/test';
import { expect, saveScreenshots, signIn, test, type Learner } from './support';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const saveTitle = async (page: Page, label: string, title: string) => {
  await page.getByLabel(label, { exact: true }).fill(title);
  await pressButton(page, 'Save');
  await expect(page.getByLabel(label, { exact: true })).toBeHidden();
};

const readServerRecords = async (learner: Learner) => {
  const { data } = await learner.api.GET('/changes', { params: { query: { cursor: 0 } } });
  return { books: data?.books ?? [], chapters: data?.chapters ?? [] };
};

const readChapterTitles = async (learner: Learner) =>
  (await readServerRecords(learner)).chapters
    .sort((first, second) => first.order - second.order)
    .map(chapter => chapter.title);

test('adds a book by its ISBN', async ({ page, learner }) => {
  await signIn(page, learner);
  await pressButton(page, 'Add book');

  await page.getByLabel('ISBN (optional)').fill('ISBN 978-0-00-000000-2');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Cell Biology');
  await saveScreenshots(page, 'add-book');
  await pressButton(page, 'Save');

  await expect(page.getByText('Dogear Samples · No chapters yet')).toBeVisible();
  await expect
    .poll(async () => (await readServerRecords(learner)).books)
    .toMatchObject([
      { title: 'Cell Biology', isbn: '9780000000002', coverUrl: '/covers/9780000000002' },
    ]);
});

test('renames a book, then deletes it with its chapter', async ({ page, learner }) => {
  await learner.createChapter('Cell membranes', 'Human Biology');
  await signIn(page, learner);
  await pressButton(page, /^Human Biology/);

  await pressButton(page, 'Options for Human Biology');
  await pressButton(page, 'Rename book');
  await saveTitle(page, 'Title', 'Biology');
  await expect
    .poll(async () => (await readServerRecords(learner)).books)
    .toMatchObject([{ title: 'Biology' }]);

  await pressButton(page, 'Options for Biology');
  await saveScreenshots(page, 'book-menu');
  await pressButton(page, 'Delete book');
  await expect(page.getByText('This deletes the book and its chapter')).toBeVisible();
  await saveScreenshots(page, 'delete-book');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No material yet' })).toBeVisible();
  await expect.poll(() => readServerRecords(learner)).toEqual({ books: [], chapters: [] });
});

test('reorders chapters by dragging', async ({ page, learner }) => {
  await learner.createChapter('Cells', 'Human Biology');
  await signIn(page, learner);
  await pressButton(page, /^Human Biology/);
  for (const title of ['Tissues', 'Organs']) {
    await pressButton(page, 'Add chapter');
    await saveTitle(page, 'Chapter title', title);
  }
  await expect.poll(() => readChapterTitles(learner)).toEqual(['Cells', 'Tissues', 'Organs']);
  const targetBox = await page.getByRole('button', { name: 'Reorder Organs' }).boundingBox();

  await page.getByRole('button', { name: 'Reorder Cells' }).hover();
  await page.mouse.down();
  await page.mouse.move(targetBox!.x + 22, targetBox!.y + targetBox!.height * 0.8, { steps: 40 });
  await page.mouse.up();

  await expect.poll(() => readChapterTitles(learner)).toEqual(['Tissues', 'Organs', 'Cells']);
  await saveScreenshots(page, 'book');
});

test('sends a chapter that was added offline once the connection returns', async ({
  page,
  context,
  learner,
}) => {
  await learner.createChapter('Cells', 'Human Biology');
  await signIn(page, learner);
  await pressButton(page, /^Human Biology/);

  await context.setOffline(true);
  await pressButton(page, 'Add chapter');
  await saveTitle(page, 'Chapter title', 'Tissues');
  await pressButton(page, /^Tissues/);
  await expect(page.getByRole('heading', { name: 'No pages yet' })).toBeVisible();
  await saveScreenshots(page, 'chapter-empty-offline');
  await context.setOffline(false);

  await expect.poll(() => readChapterTitles(learner)).toEqual(['Cells', 'Tissues']);
});
