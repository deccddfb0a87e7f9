import { expect, EXTRACTION_TIMEOUT_MS, saveScreenshots, signIn, test } from './support';
import { continueChecking, getButton, getEditor, getTextPane } from './support/pageReview';

const openPdf = async (page, learner, pageCount = 1) => {
  const { chapterId } = await learner.createChapter();
  const pages = await learner.importPdf(chapterId, 'the-heart.pdf', pageCount);
  await signIn(page, learner);
  await continueChecking(page);
  return pages;
};

const openPhoto = async (page, learner, fileName) => {
  const { chapterId } = await learner.createChapter();
  const [photo] = await learner.importPhotos(chapterId, [fileName]);
  await signIn(page, learner);
  await continueChecking(page);
  return photo;
};

const typeAtStart = async (page, text) => {
  await getButton(page, 'Edit text').click();
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type(text);
  await getButton(page, 'Done').click();
};

const pollPages = (learner, field) =>
  expect.poll(async () => (await learner.listPages()).map(page => page[field]));

const isInside = async (inner, outer) => {
  const [box, frame] = [await inner.boundingBox(), await outer.boundingBox()];
  return box.y >= frame.y && box.y + box.height <= frame.y + frame.height;
};

const getLastWord = (page, text) =>
  getTextPane(page).getByText(text.split(/\s+/).at(-1), { exact: true }).last();

const getCanvasTop = async page => (await page.getByTestId('page-canvas').boundingBox()).y;

const getCanvasWidth = async page => (await page.getByTestId('page-canvas').boundingBox()).width;

test('an approved page needs review again once it is edited', async ({ page, learner }) => {
  const [{ editedText }] = await openPdf(page, learner);
  await typeAtStart(page, 'First. ');
  await saveScreenshots(page, 'review-ready');
  await getButton(page, 'Approve').click();
  await pollPages(learner, 'status').toEqual(['approved']);
  await saveScreenshots(page, 'review-summary');

  await getButton(page, 'Back to chapter').click();
  await getButton(page, /, Approved$/).click();
  await saveScreenshots(page, 'review-approved');
  await typeAtStart(page, 'Second. ');

  await pollPages(learner, 'editedText').toEqual([`Second. First. ${editedText}`]);
  await pollPages(learner, 'status').toEqual(['needs_review']);
});

test('each word to check is settled with one tap', async ({ page, learner }) => {
  const { flaggedWords } = await openPhoto(page, learner, 'words-to-check.jpg');
  await saveScreenshots(page, 'review-flagged');

  await getButton(page, 'Check words').click();
  await expect(page.getByText(`Word 1 of ${flaggedWords.length}`)).toBeVisible();
  await saveScreenshots(page, 'review-check-words');
  const settledWords = [];
  const allSettled = page.getByText('No words to check');
  while (!(await allSettled.isVisible())) {
    const primaryButton = getButton(page, /^(Use|Keep) “/);
    settledWords.push((await primaryButton.innerText()).match(/“(.*)”/)[1]);
    await primaryButton.click();
  }
  await getButton(page, 'Approve').click();

  await pollPages(learner, 'status').toEqual(['approved']);
  const [{ editedText }] = await learner.listPages();
  expect(settledWords.length).toBeLessThanOrEqual(flaggedWords.length);
  expect(editedText.split(/\s+/)).toEqual(expect.arrayContaining(settledWords));
});

test('a word tapped in the text is marked and revealed in the image', async ({ page, learner }) => {
  const [{ editedText }] = await openPdf(page, learner);
  await typeAtStart(page, 'A typed note. ');

  await getLastWord(page, editedText).click();

  const mark = page.getByTestId('selected-mark');
  await expect.poll(() => isInside(mark, page.getByTestId('page-viewer'))).toBe(true);
  await saveScreenshots(page, 'review-selected');
});

test('a word tapped in the image is revealed in the text', async ({ page, learner }) => {
  const [{ editedText, extractionId }] = await openPdf(page, learner);
  const { data } = await learner.api.GET('/extractions/{id}', {
    params: { path: { id: extractionId } },
  });
  const [left, top, , , right, bottom] = data.words.at(-1).boxes[0];
  await getButton(page, 'Enlarge the image').click();
  await getButton(page, 'Shrink the image').waitFor();
  const canvas = await page.getByTestId('page-canvas').boundingBox();

  await page.mouse.click(
    canvas.x + (canvas.width * (left + right)) / 2,
    canvas.y + (canvas.height * (top + bottom)) / 2,
  );

  await expect.poll(() => isInside(getLastWord(page, editedText), getTextPane(page))).toBe(true);
});

test('the image follows the text as it scrolls', async ({ page, learner }) => {
  await openPdf(page, learner);
  const initialTop = await getCanvasTop(page);

  await getTextPane(page).hover();
  await page.mouse.wheel(0, 400);

  await expect.poll(() => getCanvasTop(page)).toBeLessThan(initialTop - 30);
});

test('the image zooms by pinch and by double tap, and pans', async ({ page, learner }) => {
  await openPdf(page, learner);
  const initialWidth = await getCanvasWidth(page);
  const viewer = await page.getByTestId('page-viewer').boundingBox();
  const centre = { x: viewer.x + viewer.width / 2, y: viewer.y + viewer.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, spreads) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({ id, x: centre.x + spread, y: centre.y })),
    });

  await touch('touchStart', [-30, 30]);
  for (let spread = 40; spread <= 130; spread += 10) {
    await touch('touchMove', [-spread, spread]);
  }
  await touch('touchEnd', []);
  await expect.poll(() => getCanvasWidth(page)).toBeGreaterThan(2 * initialWidth);

  const zoomedTop = await getCanvasTop(page);
  await page.mouse.move(centre.x, centre.y + 50);
  await page.mouse.down();
  await page.mouse.move(centre.x, centre.y - 50, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => getCanvasTop(page)).toBeLessThan(zoomedTop - 50);

  await page.mouse.dblclick(centre.x, centre.y);
  await expect.poll(() => getCanvasWidth(page)).toBeCloseTo(viewer.width, 0);
});

test('the divider drags, and a toggle puts the panes side by side', async ({ page, learner }) => {
  await openPdf(page, learner);
  const getViewer = () => page.getByTestId('page-viewer').boundingBox();
  const { x, y, height } = await getViewer();

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(x + 180, y + height + 120, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await getViewer()).height).toBeGreaterThan(height + 80);

  await getButton(page, 'Show image and text side by side').click();
  await saveScreenshots(page, 'review-side-by-side');
  const viewer = await getViewer();
  expect((await getTextPane(page).boundingBox()).x).toBeGreaterThan(viewer.x + viewer.width);
});

test('the editor opens at the selected word and takes symbols', async ({ page, learner }) => {
  const [{ editedText }] = await openPdf(page, learner);
  await getLastWord(page, editedText).click();

  await getButton(page, 'Edit text').click();
  await expect.poll(() => getEditor(page).evaluate(editor => editor.scrollTop)).toBeGreaterThan(0);
  await page.keyboard.type(' HCO');
  await getButton(page, '₃').click();
  await getButton(page, '⁻').click();
  await page.keyboard.type('.');
  await saveScreenshots(page, 'review-editor');

  await pollPages(learner, 'editedText').toEqual([`${editedText} HCO₃⁻.`]);
});

test('pages never opened are corrected and approved offline', async ({ page, learner }) => {
  const { chapterId } = await learner.createChapter();
  const pages = await learner.importPdf(chapterId, 'the-heart.pdf', 2);
  await signIn(page, learner);
  await page.getByText('Human Biology', { exact: true }).last().click();
  await getButton(page, /^Cell membranes/).click();
  await expect(page.getByText(/ready to check offline/i)).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Check 2 pages').click();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('2 of 2 to check')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Image of the page' })).toBeVisible();
  await saveScreenshots(page, 'review-offline');
  await typeAtStart(page, 'Offline. ');
  await getButton(page, 'Approve').click();
  await page.context().setOffline(false);

  await pollPages(learner, 'status').toEqual(['approved', 'approved']);
  expect((await learner.listPages())[1].editedText).toBe(`Offline. ${pages[1].editedText}`);
});

test('two devices edit one page and the learner chooses', async ({ page, browser, learner }) => {
  const [{ editedText }] = await openPdf(page, learner);
  const tablet = await browser.newPage();
  await signIn(tablet, learner);
  await continueChecking(tablet);

  await page.context().setOffline(true);
  await typeAtStart(page, 'Phone. ');
  await getButton(page, 'Approve').click();
  await typeAtStart(tablet, 'Tablet. ');
  await pollPages(learner, 'editedText').toEqual([`Tablet. ${editedText}`]);
  await page.context().setOffline(false);

  await getButton(page, 'Check next page').click();
  await saveScreenshots(page, 'review-conflict');
  await pollPages(learner, 'status').toEqual(['needs_review']);
  await getButton(page, 'Compare texts').click();
  await expect(page.getByRole('dialog')).toContainText(/Phone\..*Tablet\./);
  await saveScreenshots(page, 'review-conflict-sheet');
  await getButton(page, 'Keep this device’s text').click();

  await expect(getTextPane(tablet)).toContainText('Phone.');
  await tablet.close();
});

test('clean PDF pages are read in one scroll and approved together', async ({ page, learner }) => {
  await openPdf(page, learner, 3);
  await saveScreenshots(page, 'review-clean-offer');
  await getButton(page, 'Read together').click();
  await page.getByTestId('clean-pages').hover();
  await saveScreenshots(page, 'review-clean-pages');

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getButton(page, 'Approve 3 pages')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await getButton(page, 'Approve 3 pages').click();

  await pollPages(learner, 'status').toEqual(['approved', 'approved', 'approved']);
});

test('Re-run OCR shows its result and keeps a correction', async ({ page, learner }) => {
  await openPdf(page, learner);
  const word = getTextPane(page).getByText('blood', { exact: true }).first();
  await word.click();
  await getButton(page, 'Correct “blood”').click();
  await page.getByRole('textbox', { name: 'Word' }).fill('bloed');
  await saveScreenshots(page, 'review-typed-word');
  await getButton(page, 'Use “bloed”').click();

  await getButton(page, 'Page options').click();
  await saveScreenshots(page, 'review-options');
  await getButton(page, 'Re-run OCR').click();
  await getButton(page, 'Compare').click({ timeout: EXTRACTION_TIMEOUT_MS });

  await expect(page.getByText('1 word that you corrected or kept stays as it is.')).toBeVisible();
  await saveScreenshots(page, 'review-candidate');
  expect((await learner.listPages())[0].editedText).toContain('bloed');
});

test('a blurred photo says so and is retaken', async ({ page, learner }) => {
  await openPhoto(page, learner, 'blurred.jpg');
  await expect(page.getByText(/This photo is blurred/)).toBeVisible();
  await saveScreenshots(page, 'review-blurred');

  for (const name of ['Retake', 'Continue', 'Allow', 'Osmosis']) {
    await getButton(page, name).click();
  }

  await expect(getTextPane(page)).toContainText('Osmosis is the diffusion', {
    timeout: EXTRACTION_TIMEOUT_MS,
  });
});
