import type { Locator, Page } from '@playwright/test';
import { expect, saveScreenshots, signIn, test } from './support';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

const openTab = async (page: Page) => {
  await pressButton(page, /^Human Biology/);
  await pressButton(page, /^Cell membranes/);
  await page.getByRole('tab', { name: 'Memory aids' }).click();
};

const dragOnto = async (page: Page, source: Locator, target: Locator) => {
  const targetBox = await target.boundingBox();
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(targetBox!.x + targetBox!.width / 2, targetBox!.y - 20, { steps: 40 });
  await page.mouse.up();
};

const LOCI = [
  ['Front door', 'Oxygen drifts in through the keyhole: simple diffusion'],
  ['Hallway', 'A doorman escorts a sugar cube: transport protein'],
  ['Kitchen sink', 'Water creeps toward the salt pot: osmosis'],
] as const;

const writePalace = async (page: Page) => {
  await getField(page, 'Title').fill('Transport, through my flat');
  for (const [index, [place, item]] of LOCI.entries()) {
    if (index > 0) {
      await pressButton(page, 'Add a place');
    }
    await getField(page, `Place ${index + 1}`).fill(place);
    await getField(page, `Item ${index + 1}`).fill(item);
  }
};

test('acceptance 11: two of three loci remain in order after a restart', async ({
  page,
  learner,
}) => {
  await learner.createChapter();
  await signIn(page, learner);
  await openTab(page);
  await saveScreenshots(page, 'aid-empty');
  await pressButton(page, /^Memory palace/);
  await saveScreenshots(page, 'aid-palace-new');
  await writePalace(page);
  await saveScreenshots(page, 'aid-palace-editor');
  await pressButton(page, 'Generate');
  await expect(page.getByText('Approve at least one page')).toBeVisible();
  await saveScreenshots(page, 'aid-needs-approval');
  await pressButton(page, 'Write my own');

  await pressButton(page, 'Remove Hallway');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Walk through' })).toBeVisible();
  await page.reload();
  await openTab(page);

  await pressButton(page, /2 places Front door › Kitchen sink$/);
  await pressButton(page, 'Walk through');
  await saveScreenshots(page, 'aid-walk-hidden');
  await pressButton(page, 'Reveal: Front door');
  await expect(page.getByText(LOCI[0][1]).last()).toBeVisible();
  await saveScreenshots(page, 'aid-walk-revealed');
  await pressButton(page, 'Next place');
  await expect(page.getByRole('heading', { name: 'Kitchen sink' })).toBeVisible();
  await pressButton(page, 'Finish');
  await saveScreenshots(page, 'aid-walk-end');
});

test('drags a locus offline', async ({ page, context, learner }) => {
  await learner.createChapter();
  await signIn(page, learner);
  await openTab(page);
  await context.setOffline(true);
  await pressButton(page, /^Memory palace/);
  await writePalace(page);
  await saveScreenshots(page, 'aid-offline');

  await dragOnto(
    page,
    page.getByRole('button', { name: 'Reorder Kitchen sink' }),
    page.getByRole('button', { name: 'Reorder Front door' }),
  );

  await expect(getField(page, 'Place 1')).toHaveValue('Kitchen sink');
  await pressButton(page, 'Back');
  await expect(page.getByText('Kitchen sink › Front door › Hallway')).toBeVisible();
});

test('generates, regenerates, edits and saves each type', async ({ page, learner }) => {
  const { chapterId } = await learner.createChapter();
  await learner.approvePages(await learner.importPdf(chapterId));
  await signIn(page, learner);
  await openTab(page);
  const types = [
    { name: 'Mnemonic', field: 'Your sentence', study: 'Test yourself' },
    { name: 'Story', field: 'Your story', study: 'Test yourself' },
    { name: 'Association', field: 'Picture 1', study: 'Test yourself' },
    { name: 'Memory palace', field: 'Item 1' },
  ];

  for (const [index, { name, field, study }] of types.entries()) {
    if (index > 0) {
      await pressButton(page, 'New memory aid');
    }
    await pressButton(page, new RegExp(`^${name}`));
    await pressButton(page, 'Generate');
    for (const term of [/^atri/, /^ventricle/, /^arter/, /^capillar/]) {
      await page.getByRole('button', { name: term }).first().click();
    }
    if (index === 0) {
      await saveScreenshots(page, 'aid-terms');
    }
    await pressButton(page, 'Generate draft');
    const firstDraft = await getField(page, field).inputValue();
    await pressButton(page, 'Generate another');
    await expect(getField(page, field)).not.toHaveValue(firstDraft);
    await expect(page.getByText('AI can be wrong')).toBeVisible();
    await saveScreenshots(page, `aid-draft-${index}`);
    await getField(page, 'Title').fill(`The path of the blood ${index + 1}`);
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: `blood ${index + 1}` })).toBeVisible();
    await saveScreenshots(page, `aid-reading-${index}`);
    if (study) {
      await pressButton(page, study);
      await saveScreenshots(page, `aid-test-${index}`);
    }
    await pressButton(page, 'Back');
  }

  await expect(page.getByRole('button', { name: /^The path of the blood/ })).toHaveCount(4);
  await saveScreenshots(page, 'aid-list');
});

test('stops a draft from a passage, then generates it', async ({ page, learner }) => {
  const { chapterId } = await learner.createChapter();
  await learner.approvePages(await learner.importPdf(chapterId));
  await signIn(page, learner);
  await openTab(page);
  await pressButton(page, /^Story/);
  await pressButton(page, 'Generate');
  await page.getByText('A passage').click();
  await page
    .getByText(/atri.*ventricle/)
    .last()
    .click();
  await saveScreenshots(page, 'aid-passage');
  await pressButton(page, 'Use this passage');
  await expect(page.getByText(/terms chosen/)).toBeVisible();
  await saveScreenshots(page, 'aid-passage-terms');

  // The built-in engine answers at once, so the polls report a job that is still running.
  await page.route('**/memory-aid-drafts/*', async route =>
    route.request().method() === 'GET'
      ? route.fulfill({ response: await route.fetch(), json: { status: 'pending' } })
      : route.continue(),
  );
  await pressButton(page, 'Generate draft');
  await saveScreenshots(page, 'aid-running');
  const deletion = page.waitForResponse(response => response.request().method() === 'DELETE');
  await pressButton(page, 'Stop');
  expect((await deletion).status()).toBe(204);

  await page.unrouteAll();
  await pressButton(page, 'Generate draft');
  await expect(getField(page, 'Your story')).toHaveValue(/ventricle/i);
});

test('keeps both texts when two devices edit one aid', async ({ page, browser, learner }) => {
  await learner.createChapter();
  await signIn(page, learner);
  await openTab(page);
  await pressButton(page, /^Mnemonic/);
  await getField(page, 'Your sentence').fill('Pandas munch apples.');
  const otherPage = await browser.newPage();
  await signIn(otherPage, learner);
  await openTab(otherPage);
  await pressButton(otherPage, /Pandas munch apples/);

  await page.context().setOffline(true);
  await getField(page, 'Your sentence').fill('Pandas munch anchovies.');
  await pressButton(otherPage, 'Edit');
  const write = otherPage.waitForResponse(response => response.url().endsWith('/text'));
  await getField(otherPage, 'Your sentence').fill('Pirates munch apples.');
  await write;
  await pressButton(otherPage, 'Save');
  await page.context().setOffline(false);

  await expect(page.getByText('Both texts are kept')).toBeVisible();
  await saveScreenshots(page, 'aid-conflict');
  await pressButton(page, 'Compare');
  await expect(page.getByText('Pirates', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'aid-conflict-sheet');
  await pressButton(page, 'Keep this device’s text');
  await expect(otherPage.getByText('Pandas munch anchovies.').last()).toBeVisible();
  await otherPage.close();
});
