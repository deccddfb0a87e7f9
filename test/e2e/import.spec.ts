import { readFileSync } from 'node:fs';
import { truncate, writeFile } from 'node:fs/promises';
import {
  apiUrl,
  expect,
  EXTRACTION_TIMEOUT_MS,
  getSamplePath,
  saveScreenshots,
  signIn,
  test,
} from './support';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const getCheckButton = (page, pageCount) =>
  page.getByRole('button', { name: new RegExp(`^Check ${pageCount} pages?$`) });

const openImport = async (page, learner) => {
  await learner.createChapter('Cell membranes');
  await signIn(page, learner);
  await expect(page.getByText('Your books')).toBeVisible();
  await getButton(page, 'Import').click();
  await page.getByRole('button', { name: /Choose a chapter/ }).click();
  await page.getByRole('radio', { name: 'Cell membranes' }).click();
};

const allowSource = async (page, source) => {
  await getButton(page, source).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow').click();
};

const pickSamplePhotos = async (page, labels) => {
  await allowSource(page, 'Photos');
  for (const label of labels) {
    await getButton(page, label).click();
  }
  await getButton(page, 'Add selected').click();
};

const pickOwnFiles = (page, files) => page.getByLabel('A file of your own').setInputFiles(files);

const importPdf = async (page, file) => {
  await getButton(page, 'PDF').click();
  await pickOwnFiles(page, file);
  await getButton(page, 'Import PDF').click();
};

test('two camera captures reach needs_review with their text', async ({ page, learner }) => {
  await signIn(page, learner);
  await getButton(page, 'Import').click();
  await saveScreenshots(page, 'import-empty');

  await allowSource(page, 'Camera');
  await getButton(page, 'Cell membrane').click();
  await getButton(page, 'Next page').click();
  await getButton(page, 'Osmosis').click();
  await getButton(page, 'Choose chapter').click();
  await page.getByLabel('Book title').fill('Human Biology');
  await page.getByLabel('Chapter title').fill('Chapter A');
  await saveScreenshots(page, 'import-new-book');
  await getButton(page, 'Save').click();
  await saveScreenshots(page, 'import-photos');
  await getButton(page, 'Import 2 pages').click();

  await expect(getCheckButton(page, 2)).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  await expect(page.getByRole('button', { name: /^Page 8[45],/ }).locator('img')).toHaveCount(2);
  await saveScreenshots(page, 'chapter-pages');
  expect(await learner.listPages()).toMatchObject([
    { status: 'needs_review', editedText: expect.stringContaining('cell membrane controls entry') },
    { status: 'needs_review', editedText: expect.stringContaining('Osmosis is the diffusion') },
  ]);
});

test('dragging a photo changes the order of the pages', async ({ page, learner }) => {
  await openImport(page, learner);
  await pickSamplePhotos(page, ['Osmosis', 'Cell membrane']);
  const target = await getButton(page, 'Page 1').boundingBox();
  const draggedTile = getButton(page, 'Page 2');
  const restingWidth = (await draggedTile.boundingBox()).width;

  await draggedTile.hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await draggedTile.boundingBox()).width)
    .toBeGreaterThan(restingWidth + 1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Import 2 pages').click();

  expect(await learner.waitForPages(undefined, 2)).toMatchObject([
    { pageLabel: '84' },
    { pageLabel: '85' },
  ]);
});

test('a denied camera offers Settings, and works once allowed there', async ({ page, learner }) => {
  await openImport(page, learner);
  await getButton(page, 'Camera').click();
  await saveScreenshots(page, 'import-permission');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Don’t allow').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshots(page, 'import-denied');
  await getButton(page, 'Open Settings').click();
  await page.getByLabel('Allow camera').check();
  await getButton(page, 'Back to Dogear').click();
  await getButton(page, 'Camera').click();

  await expect(page.getByRole('dialog', { name: 'Camera' })).toBeVisible();
});

test('a corrupt image and a text file are left out, and the good photo stays', async ({
  page,
  learner,
}) => {
  await openImport(page, learner);
  const photo = readFileSync(getSamplePath('osmosis.jpg'));

  await allowSource(page, 'Photos');
  await pickOwnFiles(page, [
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: photo.subarray(0, 100) },
    { name: 'good.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') },
  ]);

  await expect(page.getByText(/2 files couldn’t be opened as photos/)).toBeVisible();
  await expect(getButton(page, 'Import 1 page')).toBeVisible();
  await saveScreenshots(page, 'import-unreadable');
});

test('a photo imported offline survives a restart and uploads once', async ({ page, learner }) => {
  await openImport(page, learner);
  await pickSamplePhotos(page, ['Osmosis']);
  await page.route(`${apiUrl}/**`, route => route.abort('internetdisconnected'));

  await getButton(page, 'Import 1 page').click();
  await expect(page.getByRole('heading', { name: 'Cell membranes' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Your books')).toBeVisible();
  expect(await learner.listPages()).toEqual([]);
  await page.unrouteAll();

  expect(await learner.waitForPages(undefined, 1)).toMatchObject([{ pageLabel: '85' }]);
});

test('a short PDF imports every page', async ({ page, learner }) => {
  await openImport(page, learner);

  await getButton(page, 'PDF').click();
  await getButton(page, 'The heart, 3 pages').click();
  await saveScreenshots(page, 'import-pdf');
  await getButton(page, 'Import PDF').click();

  await expect(getCheckButton(page, 3)).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  expect((await learner.listPages())[0].editedText).toContain('The human heart has four chambers.');
});

test('a 60-page PDF imports the range chosen from its previews', async ({ page, learner }) => {
  await openImport(page, learner);
  await importPdf(page, getSamplePath('workbook.pdf'));

  await page.getByLabel('From page').fill('55');
  const lastPage = page.getByRole('checkbox', { name: 'Page 57' });
  await expect(lastPage.locator('img')).toBeAttached();
  await lastPage.click();
  await expect(page.getByText('Tap a page to start a different range.')).toBeVisible();
  await saveScreenshots(page, 'import-range');
  await getButton(page, 'Import 3 pages').click();

  await expect(getCheckButton(page, 3)).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  expect((await learner.listPages())[0].editedText).toContain('Exercise 55');
});

test('a locked PDF refuses a wrong password and opens with the right one', async ({
  page,
  learner,
}) => {
  await openImport(page, learner);
  await importPdf(page, getSamplePath('locked.pdf'));

  await page.getByLabel('PDF password').fill('guess');
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('That password doesn’t open this PDF.')).toBeVisible();
  await saveScreenshots(page, 'import-password');
  await page.getByLabel('PDF password').fill('dogear');
  await getButton(page, 'Unlock').click();

  await expect(getCheckButton(page, 2)).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
});

for (const [name, content, expectedMessage] of [
  ['corrupt', '%PDF-1.7\ntruncated', 'This PDF is damaged and can’t be opened.'],
  ['mistyped', 'plain text', 'This file isn’t a PDF.'],
]) {
  test(`a ${name} PDF names its fault and offers another choice`, async ({ page, learner }) => {
    await openImport(page, learner);

    await importPdf(page, {
      name: 'notes.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(content),
    });

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByText('notes.pdf')).toBeVisible();
    await expect(getButton(page, 'Cancel import')).toBeHidden();
    await saveScreenshots(page, `import-${name}-pdf`);
    await getButton(page, 'Choose another file').click();
    await expect(getButton(page, 'Choose a PDF')).toBeVisible();
  });
}

test('a PDF over 200 MB is refused with the limit', async ({ page, learner }, testInfo) => {
  const pdfPath = testInfo.outputPath('oversized.pdf');
  await writeFile(pdfPath, '%PDF-1.7\n');
  await truncate(pdfPath, 200 * 2 ** 20 + 1);
  await openImport(page, learner);

  await getButton(page, 'PDF').click();
  await pickOwnFiles(page, pdfPath);

  await expect(page.getByText('This PDF is too large. The limit is 200 MB.')).toBeVisible();
});
