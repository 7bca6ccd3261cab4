import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function sendSequence(
  page: Page,
  name: string,
  developLevel: string,
) {
  await getButton(page, `Send ${name}`).click();
  await page.getByRole('radio', { name: developLevel }).click();
  await getButton(page, 'Send to N.I.N.A.').click();
  await getButton(page, 'Start sequence').click();
}
