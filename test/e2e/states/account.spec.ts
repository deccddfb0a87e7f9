import { expect, saveScreenshots, signIn, test } from '../support';
import { getButton } from '../support/pageReview';
import { failRequests, holdRequests } from '../support/requests';

test('each way of signing in says why it failed', async ({ page }) => {
  await failRequests(page, '/auth/google', 'google_token_invalid', 401);
  await failRequests(page, '/auth/email/request', 'email_not_sent');
  await page.goto('/?fullscreen');
  await getButton(page, 'Yes, I’m 18 or older').click();

  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'A new account').click();
  await expect(page.getByText('Google couldn’t confirm your account.')).toBeVisible();
  await saveScreenshots(page, 'welcome-error');

  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill('learner@example.test');
  await getButton(page, 'Send code').click();
  await expect(page.getByText('We couldn’t send the email.')).toBeVisible();
  await saveScreenshots(page, 'email-address-error');
});

test('an ended session returns to Welcome and says why', async ({ page, learner }) => {
  const failSync = await holdRequests(page, '/changes*');
  await signIn(page, learner);

  await failSync('unauthorized', 401);

  await expect(page.getByText('You were signed out.')).toBeVisible();
  await saveScreenshots(page, 'welcome-signed-out');
});

test('Settings lists a refused change and asks before discarding it', async ({ page, learner }) => {
  await failRequests(page, '/books/*', 'invalid_request', 400);
  await signIn(page, learner);
  await getButton(page, 'Add book').click();
  await page.getByLabel('Title', { exact: true }).fill('Human Biology');
  await getButton(page, 'Save').click();
  await expect(page.getByText('1 change couldn’t be saved to your account.')).toBeVisible();
  await saveScreenshots(page, 'library-refused-change');

  await getButton(page, 'See why').click();
  await expect(page.getByText('Dogear couldn’t accept this.')).toBeVisible();
  await saveScreenshots(page, 'settings-refused-change');

  await getButton(page, 'Discard the change to Human Biology').click();
  await expect(page.getByRole('heading', { name: 'Discard this change?' })).toBeVisible();
  await saveScreenshots(page, 'settings-discard-change');
});

test('signing out offline warns of an unsent change', async ({ page, context, learner }) => {
  await signIn(page, learner);
  await getButton(page, 'Add book').click();
  await context.setOffline(true);
  await page.getByLabel('Title', { exact: true }).fill('Human Biology');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your books')).toBeVisible();
  await saveScreenshots(page, 'library-offline');

  await getButton(page, 'Settings').click();
  await expect(page.getByText('1 unsent change')).toBeVisible();
  await saveScreenshots(page, 'settings-offline');

  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign out anyway')).toBeVisible();
  await saveScreenshots(page, 'sign-out-warning');
});
