import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';
import { Learner } from './Learner';

export { EXTRACTION_TIMEOUT_MS, Learner } from './Learner';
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

/** When SCREENSHOT_DIRECTORY is set, saves the screen there in both themes, 390 and 320 wide. */
export const saveScreenshots = async (page: Page, name: string): Promise<void> => {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) {
    return;
  }
  const viewports = [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
  ];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      // Animations driven from JavaScript give no signal that they have ended.
      await page.waitForTimeout(400);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(directory, fileName) });
    }
  }
};
