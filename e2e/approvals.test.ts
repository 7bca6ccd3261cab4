import { expect, type Page } from '@playwright/test';

import type { Approval } from '../server/src/approvals/approvals.schemas.ts';
import { MINUTE_MS } from '../server/src/time.ts';
import { CLOUDY_SKY, waitForRecord } from '../server/test/simulated-night.ts';
import { getJson } from '../server/test/test-capture.ts';
import { launchApp, test as appTest } from './harness/fixtures.ts';

const ANSWER_REQUEST_PATTERN = /POST \/api\/approvals/;

const test = appTest.extend<{ approvalPath: string }>({
  /** The API path of a pending "Keep capturing?", which pauses the night. */
  approvalPath: async ({ account, night }, provideFixture) => {
    await night.captureFrames(3);
    await night.captureFrames(5, CLOUDY_SKY);
    const [approval] = await waitForRecord<[Approval]>(
      account,
      '/api/approvals',
      (approvals) => approvals.length > 0,
    );
    await provideFixture(`/api/approvals/${approval.id}`);
  },
});

function openApprovalSheet(page: Page) {
  return page.getByRole('button', { name: 'Needs your answer' }).click();
}

function pressApprove(page: Page) {
  return page.getByRole('button', { name: 'Approve', exact: true }).click();
}

test('acceptance check 3: approving clears the badge and returns the night to running', async ({
  page,
  account,
  approvalPath,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await expect(page.getByTestId('approval-badge')).toHaveText('1');
  await openApprovalSheet(page);

  await pressApprove(page);

  await expect(page.getByTestId('approval-badge')).toBeHidden();
  await expect(page.getByText('Capturing', { exact: true })).toBeVisible();
  expect(await getJson(account, approvalPath)).toMatchObject({
    state: 'approved',
  });
});

test('acceptance check 4: approving an expired approval shows "Already decided"', async ({
  page,
  account,
  approvalPath,
  network,
  openApp,
  advanceClock,
}) => {
  await openApp();
  await openApprovalSheet(page);
  const stalledAnswer = network.stallAt(ANSWER_REQUEST_PATTERN);

  await pressApprove(page);
  const forwardAnswer = await stalledAnswer;
  await advanceClock(31 * MINUTE_MS);
  forwardAnswer();

  await expect(page.getByText('Already decided')).toBeVisible();
  expect(await getJson(account, approvalPath)).toMatchObject({
    state: 'expired',
  });
});

test('of two phones that answer one approval, only the first acts', async ({
  page,
  context,
  account,
  approvalPath,
  network,
  openApp,
}) => {
  await openApp();
  const otherPage = await context.newPage();
  await launchApp(otherPage);
  await openApprovalSheet(page);
  await openApprovalSheet(otherPage);
  const stalledAnswer = network.stallAt(ANSWER_REQUEST_PATTERN);

  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'End night' }).click();
  const forwardAnswer = await stalledAnswer;
  await pressApprove(otherPage);
  await expect(otherPage.getByRole('dialog')).toBeHidden();
  forwardAnswer();

  await expect(page.getByText('Already decided')).toBeVisible();
  await expect(page.getByTestId('approval-badge')).toBeHidden();
  expect(await getJson(account, approvalPath)).toMatchObject({
    state: 'approved',
  });
  expect(await getJson(account, '/api/night')).toMatchObject({
    state: 'running',
  });
});
