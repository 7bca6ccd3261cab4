import { expect, type Page } from '@playwright/test';

import { getButton } from './harness/app-actions.ts';
import { test } from './harness/fixtures.ts';

const PARK_PATH = '/equipment/mount/park';
const SLEW_PATH = '/equipment/mount/slew';

const answerDialog = (page: Page, name: string) =>
  page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();

async function confirmCommand(page: Page, name: string, answer = name) {
  await getButton(page, name).click();
  await answerDialog(page, answer);
}

async function confirmAndromedaSlew(page: Page) {
  await getButton(page, 'Slew to target').click();
  await page.getByLabel('Search the catalogue').fill('M31');
  await page.getByRole('button', { name: /^Andromeda Galaxy/ }).click();
  await answerDialog(page, 'Slew');
}

test('acceptance check 5: a new frame updates the latest-frame panel and the HFR chart', async ({
  page,
  night,
  openApp,
}) => {
  await openApp('/telescope');
  await page.getByText('Waiting for the first frame').waitFor();

  const firstFrame = await night.captureFrames(1);

  await expect(page.getByText(/^Frame 1 · /)).toBeVisible();
  await expect(
    page.getByLabel(`HFR: ${firstFrame.hfr?.toFixed(2)} px`),
  ).toBeVisible();
  await expect(page.getByAltText('Latest frame')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await getButton(page, 'Frames').click();
  await page.getByLabel('HFR chart of 1 frame').waitFor();
  const secondFrame = await night.captureFrames(1, { isDefocused: true });

  await expect(page.getByLabel('HFR chart of 2 frames')).toBeVisible();
  await expect(
    page
      .getByLabel(`HFR: ${secondFrame.hfr?.toFixed(2)} px`)
      .filter({ visible: true }),
  ).toBeVisible();
});

test('acceptance check 6: Cancel sends no park, and Confirm parks the mount', async ({
  page,
  rig: { simulator },
  openApp,
}) => {
  await openApp('/devices/mount');

  await confirmCommand(page, 'Park', 'Cancel');

  await expect(getButton(page, 'Park')).toBeEnabled();
  expect(simulator.getRequests(PARK_PATH)).toEqual([]);

  await confirmCommand(page, 'Park');

  await expect(page.getByText('Parked', { exact: true })).toBeVisible();
  expect(simulator.getDeviceInfo('mount')).toMatchObject({ AtPark: true });
  expect(simulator.getRequests(PARK_PATH)).toHaveLength(1);
});

test.describe('with a parked mount', () => {
  test.use({ rigOptions: { equipment: { startsParked: true } } });

  test('acceptance check 7: a refused slew shows the reason, and the mount stays parked', async ({
    page,
    rig: { simulator },
    openApp,
  }) => {
    await openApp('/devices/mount');

    await confirmAndromedaSlew(page);

    await expect(page.getByText('N.I.N.A. refused the slew')).toBeVisible();
    await expect(page.getByText('Mount parked', { exact: true })).toBeVisible();
    await expect(page.getByText('Parked', { exact: true })).toBeVisible();
    expect(simulator.getDeviceInfo('mount')).toMatchObject({
      AtPark: true,
      Slewing: false,
    });
    expect(simulator.getRequests(SLEW_PATH)).toHaveLength(1);
  });
});

test('a slew stays in progress until the mount arrives at the J2000 position', async ({
  page,
  rig: { simulator },
  openApp,
}) => {
  simulator.holdMotion();
  await openApp('/devices/mount');

  await confirmAndromedaSlew(page);
  await page.getByText('Slewing', { exact: true }).waitFor();
  await expect(getButton(page, 'Slew to target')).toHaveAttribute(
    'aria-busy',
    'true',
  );
  simulator.releaseMotion();

  await expect(getButton(page, 'Slew to target')).toBeEnabled();
  await expect(page.getByLabel('Right ascension: 00h 42m 44s')).toBeVisible();
  await expect(page.getByLabel('Declination: +41° 16′ 09″')).toBeVisible();
  await expect(getButton(page, 'Dismiss')).toBeHidden();
});

test('End night shows its steps until the mount is parked', async ({
  page,
  rig: { simulator },
  night,
  openApp,
}) => {
  await night.captureFrames(1);
  await openApp('/telescope');
  simulator.holdMotion();

  await confirmCommand(page, 'End night');
  await expect(page.getByLabel(/^Park.*: In progress$/)).toBeVisible();
  simulator.releaseMotion();

  await expect(page.getByText('The night has ended')).toBeVisible();
  await expect(page.getByLabel(/^Park.*: Done$/)).toBeVisible();
  expect(simulator.getDeviceInfo('mount')).toMatchObject({ AtPark: true });
});

test('the camera cools to a set point of 0', async ({
  page,
  rig: { simulator },
  openApp,
}) => {
  await openApp('/devices/camera');

  await page.getByLabel('New set point').fill('0');
  await getButton(page, 'Cool').click();

  await expect(page.getByLabel('Set point: 0.0 °C')).toBeVisible();
  expect(simulator.getDeviceInfo('camera')).toMatchObject({
    CoolerOn: true,
    TemperatureSetPoint: 0,
  });
});

for (const { latitudeDeg, direction } of [
  { latitudeDeg: 48, direction: 'down' },
  { latitudeDeg: -23, direction: 'up' },
]) {
  test.describe(`at latitude ${latitudeDeg}`, () => {
    test.use({
      rigOptions: {
        site: { latitudeDeg, longitudeDeg: 16, elevationM: 600 },
        timeScale: 20,
      },
    });

    test(`a polar altitude error of +0.1° reads 6′ ${direction}`, async ({
      page,
      rig: { simulator },
      openApp,
    }) => {
      simulator.setPolarError({ altitudeDeg: 0.1, azimuthDeg: 0.07 });
      await openApp('/polar-alignment');

      await confirmCommand(page, 'Start alignment', 'Start');

      await expect(
        page.getByLabel(`Altitude: 6′ 00″, move ${direction}`),
      ).toBeVisible();
      await expect(page.getByLabel('Azimuth: 4′ 12″, move left')).toBeVisible();
    });
  });
}

test('dragging across the charts selects a frame, which can then be left out', async ({
  page,
  night,
  openApp,
}) => {
  await night.captureFrames(3);
  await openApp('/frames');
  const charts = page.getByRole('slider');

  await charts.dragTo(charts, {
    sourcePosition: { x: 300, y: 50 },
    targetPosition: { x: 10, y: 50 },
    steps: 10,
  });
  await getButton(page, 'Open frame 1').click();
  await getButton(page, 'Leave out').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('2 accepted · 1 flagged')).toBeVisible();
});
