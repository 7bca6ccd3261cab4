import { expect } from '@playwright/test';

import { dragPointer } from './harness/drag-pointer.ts';
import { test } from './harness/fixtures.ts';

const M31 = { raHours: 0.712319, decDeg: 41.26906 };

test('a dragged and rotated frame arrives at the simulator by Slew & centre', async ({
  page,
  rig: { simulator },
  openApp,
}) => {
  await openApp('/framing?objectId=M31');
  await page.getByText('Illustration').waitFor();
  const halfDegreePx = await page
    .getByLabel('Scale: 30′')
    .evaluate((scaleBar) => scaleBar.clientWidth);

  await dragPointer(page.getByRole('slider', { name: 'Rotation' }), {
    x: 24,
    y: 0,
  });
  await dragPointer(page.getByRole('img', { name: 'Your frame on the sky' }), {
    x: 0,
    y: -halfDegreePx,
  });
  const rotationDeg = Number(
    await page
      .getByRole('slider', { name: 'Rotation' })
      .getAttribute('aria-valuenow'),
  );
  await page.getByRole('button', { name: 'Slew & centre' }).click();
  await page.getByRole('button', { name: 'Slew', exact: true }).click();

  await expect(page.getByText('Andromeda Galaxy is centred')).toBeVisible();
  expect(rotationDeg).toBeGreaterThan(350);
  expect(simulator.getLastSlewTarget()).toEqual({
    raHours: expect.closeTo(M31.raHours, 3),
    decDeg: expect.closeTo(M31.decDeg + 0.5, 1),
    rotationDeg,
  });
});

test('the handle rotates the frame without moving its center', async ({
  page,
  rig: _rig,
  openApp,
}) => {
  await openApp('/framing?objectId=M31');
  await page.getByText('Illustration').waitFor();

  await dragPointer(page.getByTestId('rotation-handle'), { x: 0, y: 250 });

  await expect(page.getByLabel('Rotation: 180°')).toBeVisible();
  await expect(page.getByLabel('Dec: +41° 16′ 09″')).toBeVisible();
});
