import type { Page } from '@playwright/test';
import { expect, saveScreenshots, signIn, test } from './support';

const openSettingsRow = async (page: Page, name: RegExp) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'settings-deletion');
  await page.getByRole('button', { name }).click();
};

let secondDevice: Page;

test.beforeEach(async ({ browser, page, learner }) => {
  await learner.importPdf((await learner.createChapter()).chapterId, 'the-heart.pdf', 1);
  secondDevice = await browser.newPage();
  for (const device of [page, secondDevice]) {
    await signIn(device, learner);
    await expect(device.getByText('1 page to check')).toBeVisible();
  }
});

test.afterEach(() => secondDevice.close());

test('"Delete all data" empties the Library on both devices', async ({ page }) => {
  await openSettingsRow(page, /^Delete all data/);
  await saveScreenshots(page, 'settings-delete-data');
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('No material yet')).toBeVisible();
  await expect(secondDevice.getByText('No material yet')).toBeVisible();
});

test('"Delete account" signs both devices out', async ({ page }) => {
  await openSettingsRow(page, /^Delete account/);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(secondDevice.getByText('Continue with Google')).toBeVisible();
});
