import type { Page } from '@playwright/test';
import { getButton } from './pageReview';

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** Goes from the Library to the chapter that `Learner.createChapter` creates by default. */
export const openChapter = async (page: Page): Promise<void> => {
  await getButton(page, /^Human Biology/).click();
  await getButton(page, /^Cell membranes/).click();
};
