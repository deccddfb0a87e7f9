import { test as baseTest, expect, type Page } from '@playwright/test';
import { Learner } from './Learner';

export { EXTRACTION_TIMEOUT_MS, Learner } from './Learner';
export { saveScreenshots } from './screenshots';
export { apiUrl, getSamplePath } from './settings';
export { expect };

export const test = baseTest.extend<{ learner: Learner }>({
  learner: async ({}, provide) => provide(await Learner.create()),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Opens the app on the Library, signed in. A reload keeps the session. */
export const signIn = async (page: Page, learner: Learner): Promise<void> => {
  await page.goto(`/?fullscreen&login=${learner.email}`);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
};
