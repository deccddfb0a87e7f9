import type { Locator, Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const getTextPane = (page: Page): Locator => page.getByTestId('text-pane');

export const getEditor = (page: Page): Locator => page.getByRole('textbox', { name: 'Page text' });

/** Goes from the Library to the first page that needs review. */
export const continueChecking = async (page: Page): Promise<void> => {
  await getButton(page, /^Continue checking/).click();
  await getButton(page, 'Edit text').waitFor();
};
