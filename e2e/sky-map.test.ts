import { expect, type Page } from '@playwright/test';

import { dragPointer } from './harness/drag-pointer.ts';
import { test } from './harness/fixtures.ts';

const SCREEN_CENTER = { x: 195, y: 422 };
const DRAG_DISTANCE_PX = 180;

const SEATTLE = {
  lat: 47.6,
  lon: -122.3,
  elevationM: 50,
  name: null,
  horizonAltDeg: 0,
  source: 'manual',
};
const SEATTLE_MAGNETIC_DECLINATION_DEG = 15;
/** From Seattle, at the start time of the test server's clock. */
const ARCTURUS = { altDeg: 58.3, azDeg: 148.3 };

/** Long enough for the smoothing to converge. */
const SETTLING_FRAME_COUNT = 45;

// Reduced motion disables the map's turn and inertia animations.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function waitForAnimationFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1)
      await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Replaces Chromium's orientation events with one of fixed `angles` in every frame. */
function emulateOrientation(page: Page, angles: DeviceOrientationEventInit) {
  return page.addInitScript((eventFields) => {
    const eventName = 'deviceorientationabsolute';
    addEventListener(
      eventName,
      (event) => event.isTrusted && event.stopImmediatePropagation(),
    );
    requestAnimationFrame(function emitReading() {
      dispatchEvent(new DeviceOrientationEvent(eventName, eventFields));
      requestAnimationFrame(emitReading);
    });
  }, angles);
}

test('a target follows a drag, and a tap opens it', async ({
  page,
  night,
  openApp,
}) => {
  await night.captureFrames(1);
  await openApp('/sky-map');
  await page
    .getByRole('button', { name: 'Show Andromeda Galaxy on the map' })
    .click();

  await dragPointer(page.getByRole('img', { name: 'Map of the sky' }), {
    x: 0,
    y: -DRAG_DISTANCE_PX,
  });
  await waitForAnimationFrames(page, 2);
  await page.touchscreen.tap(
    SCREEN_CENTER.x,
    SCREEN_CENTER.y - DRAG_DISTANCE_PX,
  );

  await expect(page).toHaveURL('/objects/M31');
});

test('Follow phone shows the star that the phone points at, by true north at a typed site', async ({
  page,
  account,
  openApp,
}) => {
  await account.api.put('/api/site').send(SEATTLE).expect(200);
  await emulateOrientation(page, {
    alpha: SEATTLE_MAGNETIC_DECLINATION_DEG - ARCTURUS.azDeg,
    beta: 90 + ARCTURUS.altDeg,
    gamma: 0,
  });
  await openApp('/sky-map');
  await expect(
    page.getByRole('switch', { name: 'Follow phone' }),
  ).toBeChecked();

  await waitForAnimationFrames(page, SETTLING_FRAME_COUNT);
  await page.touchscreen.tap(SCREEN_CENTER.x, SCREEN_CENTER.y);

  await expect(page.getByRole('heading', { name: 'Arcturus' })).toBeVisible();
});
