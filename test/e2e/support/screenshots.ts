import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { findAxeViolations, findHorizontalOverflows, findSmallTargets } from './screenChecks';

const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Ends with the tests' default, so that the calling test continues in it. */
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Animations driven from JavaScript give no signal that they have ended. */
const ANIMATION_WAIT_MS = 400;

/**
 * Under `npm run screenshots`, saves the screen in both themes, 390 and 320 wide, and checks its
 * labels, contrast, target sizes and overflow. Otherwise does nothing.
 */
export const saveScreenshots = async (page: Page, name: string): Promise<void> => {
  const directory: string | undefined = test.info().config.metadata.screenshotDirectory;
  if (!directory) {
    return;
  }
  const problems: string[] = [];
  const defaultViewport = page.viewportSize()!;
  // The default is first, because resizing loses scroll positions.
  for (const viewport of [defaultViewport, NARROW_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(directory, fileName) });
      // Colours and names do not depend on the width, and the taller viewport shows more of them.
      if (viewport === defaultViewport) {
        problems.push(...(await findAxeViolations(page)));
      }
    }
    problems.push(...(await findSmallTargets(page)), ...(await findHorizontalOverflows(page)));
  }
  await page.setViewportSize(defaultViewport);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  expect.soft([...new Set(problems)], `Problems of the screen "${name}"`).toEqual([]);
};
