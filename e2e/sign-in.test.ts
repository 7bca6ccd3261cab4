import { expect, type Page } from '@playwright/test';

import type { Credentials } from '../server/src/auth/auth.schemas.ts';
import { allocateClosedPort, getLoopbackUrl } from '../server/test/loopback.ts';
import { launchApp, openTab, test } from './harness/fixtures.ts';

async function submitCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance check 1: an unreachable server shows an error on Sign-in', async ({
  page,
  account,
}) => {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Own server' }).click();
  await page
    .getByLabel('Server address')
    .fill(getLoopbackUrl(await allocateClosedPort()));

  await submitCredentials(page, account);

  await expect(page.getByText('Server not reachable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('acceptance check 2: an empty account shows no session and an empty gallery', async ({
  page,
  account,
}) => {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Hosted' }).click();

  await submitCredentials(page, account);

  await expect(page.getByText('No session tonight')).toBeVisible();
  await openTab(page, 'Gallery');
  await expect(page.getByText('No images yet')).toBeVisible();
});
