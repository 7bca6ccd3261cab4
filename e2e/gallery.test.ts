import { expect } from '@playwright/test';

import { buildAndromedaSequence } from '../server/test/simulated-night.ts';
import { sendSequence } from './harness/app-actions.ts';
import { openTab, test } from './harness/fixtures.ts';

const PROCESSING_TIMEOUT_MS = 120_000;

test('acceptance check 12: the run log marks the failed step with its message', async ({
  page,
  rig,
  night,
  openApp,
}) => {
  await night.captureFrames(2);
  await rig.simulator.restart();
  const run = await night.waitForRunEnd();
  const failedStep = run.steps.find(({ state }) => state === 'failed');
  await openApp('/gallery');

  await page.getByRole('tab', { name: 'Runs' }).click();
  await page.getByRole('button', { name: run.name }).click();

  await expect(page.getByLabel('Capture: Failed')).toContainText(
    String(failedStep?.message),
  );
});

test.describe('a short sequence', () => {
  test.use({
    sequenceInput: buildAndromedaSequence([
      { filter: 'L', exposureSec: 60, count: 3, gain: 100 },
    ]),
  });

  test('becomes an image in the Gallery, which develops again at another level', async ({
    page,
    rig,
    sequence,
    openApp,
  }) => {
    await openApp('/plan');

    await sendSequence(page, sequence.name, 'Quick');
    await openTab(page, 'Gallery');
    await page
      .getByRole('button', { name: `Image of ${sequence.name}` })
      .click({ timeout: PROCESSING_TIMEOUT_MS });

    await expect(
      page.getByLabel(`Frames: ${rig.simulator.getSavedFrames().length}`),
    ).toBeVisible();
    await expect(page.getByLabel('Develop level: Quick')).toBeVisible();

    await page.getByRole('button', { name: 'Develop again' }).click();
    await page.getByRole('radio', { name: 'Full' }).click();
    await page.getByRole('button', { name: 'Develop at Full' }).click();

    await expect(page.getByLabel('Develop level: Full')).toBeVisible({
      timeout: PROCESSING_TIMEOUT_MS,
    });
    await expect(
      page.getByAltText(`Picture of ${sequence.name}`).last(),
    ).not.toHaveJSProperty('naturalWidth', 0);
  });
});
