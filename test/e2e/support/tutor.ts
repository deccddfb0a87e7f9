import type { Page } from '@playwright/test';
import { getButton } from './pageReview';

export const askQuestion = async (page: Page, question: string): Promise<void> => {
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await getButton(page, 'Send').click();
};
