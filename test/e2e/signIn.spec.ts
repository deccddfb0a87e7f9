import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { apiUrl, expect, saveScreenshots, signIn, test } from './support';

const openWelcomeAsAdult = async (page: Page) => {
  await page.goto('/?fullscreen');
  await page.getByRole('button', { name: 'Yes, I’m 18 or older' }).click();
};

test('acceptance 1: a new Google account has no material and no attempts', async ({ page }) => {
  await openWelcomeAsAdult(page);
  await saveScreenshots(page, 'welcome');

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'A new account' }).click();

  await expect(page.getByRole('heading', { name: 'No material yet' })).toBeVisible();
  await saveScreenshots(page, 'library-empty');
  await page.getByRole('tab', { name: 'Review' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing due' })).toBeVisible();
  await saveScreenshots(page, 'review-empty');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByLabel('Attempts: 0')).toBeVisible();
  await saveScreenshots(page, 'progress-empty');
});

test('acceptance 2: declining the age question blocks access and creates no account', async ({
  page,
}) => {
  const writeUrls: string[] = [];
  page.on('request', request => {
    if (!['GET', 'HEAD'].includes(request.method())) {
      writeUrls.push(request.url());
    }
  });
  await page.goto('/?fullscreen');
  await expect(page.getByRole('heading', { name: 'Are you 18 or older?' })).toBeVisible();
  await saveScreenshots(page, 'age-question');

  await page.getByRole('button', { name: 'No, I’m under 18' }).click();

  await expect(page.getByRole('heading', { name: 'Dogear is for adults' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Continue with/ })).toHaveCount(0);
  await saveScreenshots(page, 'age-blocked');
  expect(writeUrls).toEqual([]);
});

test('signs in with the emailed code after a wrong one', async ({ page, request }) => {
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await openWelcomeAsAdult(page);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await saveScreenshots(page, 'email-address');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { code } = await (await request.get(`${apiUrl}/dev/email-code?email=${email}`)).json();

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await page.getByLabel('6-digit code').fill(code.slice(0, 3));
  await saveScreenshots(page, 'email-code');
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'No material yet' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No material yet' })).toBeVisible();
});

test('signs out from Settings', async ({ page, learner }) => {
  await signIn(page, learner);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText(learner.email)).toBeVisible();
  await saveScreenshots(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});
