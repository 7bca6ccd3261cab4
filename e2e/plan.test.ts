import { expect, type Page } from '@playwright/test';

import type { Sequence } from '../server/src/sequences/sequences.schemas.ts';
import { getJson } from '../server/test/test-capture.ts';
import { getButton, sendSequence } from './harness/app-actions.ts';
import { test } from './harness/fixtures.ts';

const M31 = { raHours: 0.712319, decDeg: 41.26906 };

async function openAndromedaFromSearch(page: Page) {
  await page.getByLabel('Search the catalogue').fill('M31');
  await page
    .getByRole('button', { name: 'Andromeda Galaxy M31 · Spiral galaxy' })
    .click();
}

test('acceptance check 8: M31 peaks above 70° in autumn, with the moon row', async ({
  page,
  openApp,
}) => {
  await openApp('/plan');
  await getButton(page, 'Set your site').click();
  await page.getByLabel('Latitude').fill('48');
  await page.getByLabel('Longitude').fill('11');
  await getButton(page, 'Save site').click();

  await openAndromedaFromSearch(page);

  const chart = page.getByRole('img', { name: 'Altitude curve, highest 83°' });
  await expect(chart.locator('path').last()).toBeVisible();
  await expect(page.getByLabel(/^Moon: 0 %/)).toBeVisible();
});

test('acceptance check 9: a sequence sent at level Full shows sent, then running', async ({
  page,
  account,
  rig: { simulator },
  sequence,
  openApp,
}) => {
  simulator.holdExposures();
  // The sequence stays sent until the test repeats the connector's start request.
  simulator.hangPath('/sequence/start');
  await openApp('/plan');

  await sendSequence(page, sequence.name, 'Full');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await expect
    .poll(() => simulator.getRequests('/sequence/start'))
    .toHaveLength(1);
  simulator.restorePath('/sequence/start');
  await fetch(`${simulator.url}/v2/api/sequence/start?skipValidation=true`);

  await expect(page.getByText('Running', { exact: true })).toBeVisible();
  expect(await getJson<Sequence[]>(account, '/api/sequences')).toMatchObject([
    { id: sequence.id, state: 'running', developLevel: 'full' },
  ]);
});

test('search, framing and the editor lead to a running sequence with that center and rotation', async ({
  page,
  account,
  rig: { simulator },
  openApp,
}) => {
  simulator.holdExposures();
  await openApp('/plan');

  await openAndromedaFromSearch(page);
  await getButton(page, 'Frame').click();
  // The upper left of a sky image is north-east of its center.
  await page
    .getByRole('img', { name: 'Your frame on the sky' })
    .dblclick({ position: { x: 120, y: 200 } });
  await getButton(page, 'Decrease rotation').click();
  await page.getByLabel('Rotation: 359°').waitFor();
  await getButton(page, 'Save to sequence').click();
  await getButton(page, 'New sequence').click();
  await page.getByLabel('Name', { exact: true }).fill('North-east arm');
  await getButton(page, 'Save as ready').click();
  await sendSequence(page, 'North-east arm', 'Quick');

  await expect(page.getByText('Running', { exact: true })).toBeVisible();
  const sequences = await getJson<Sequence[]>(account, '/api/sequences');
  const { centerRa = NaN, centerDec = NaN } = sequences[0]?.targets[0] ?? {};
  expect(centerRa).toBeGreaterThan(M31.raHours + 0.001);
  expect(centerDec).toBeGreaterThan(M31.decDeg + 0.01);
  await expect
    .poll(() => simulator.getLastSlewTarget())
    .toEqual({
      raHours: expect.closeTo(centerRa, 4),
      decDeg: expect.closeTo(centerDec, 3),
      rotationDeg: 359,
    });
});
