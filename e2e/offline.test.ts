import { expect, type Locator, type Page } from '@playwright/test';

import { previewCors } from '../server/dev/preview-cors.ts';
import { startTcpProxy, type TcpProxy } from '../server/test/tcp-proxy.ts';
import {
  createTestAccount,
  type TestAccount,
} from '../server/test/test-account.ts';
import { startTestServer } from '../server/test/test-server.ts';
import { getButton } from './harness/app-actions.ts';
import { launchApp, openTab, test as appTest } from './harness/fixtures.ts';

const OFFLINE_BANNER_PATTERN = /^Offline – last update .*\d\d:\d\d$/;
const GALLERY_QUERY_KEY = ['images', 'list'];

const test = appTest.extend<{
  otherServer: { account: TestAccount; network: TcpProxy };
}>({
  otherServer: async ({ serverOptions }, provideFixture) => {
    const server = await startTestServer({
      ...serverOptions,
      middleware: [previewCors],
    });
    const network = await startTcpProxy(server.port);
    await provideFixture({ account: await createTestAccount(server), network });
    await network.close();
    await server.close();
  },
});

function expectLoadedPicture(image: Locator) {
  return expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

function expectThumbnail(page: Page, buttonName: string | RegExp) {
  return expectLoadedPicture(getButton(page, buttonName).locator('img').last());
}

/** Visits Tonight, Telescope and Gallery of an account with one finished night of three frames. */
async function expectFinishedNight(page: Page) {
  await expectThumbnail(page, /^Frame 3 accepted/);
  await openTab(page, 'Telescope');
  await expectThumbnail(page, 'Open the latest frame');
  await openTab(page, 'Gallery');
  await expectThumbnail(page, /^Image of Andromeda Galaxy/);
}

function readStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

/** The app writes its cache with a delay. */
function waitForStoredGallery(page: Page) {
  return expect
    .poll(() => readStorage(page))
    .toContain(JSON.stringify(GALLERY_QUERY_KEY));
}

test('acceptance check 11: offline shows the banner, disables commands and keeps frames viewable', async ({
  page,
  night,
  network,
  openApp,
}) => {
  await night.captureFrames(2);
  await openApp('/telescope');
  await expectThumbnail(page, 'Open the latest frame');
  await expect(getButton(page, 'End night')).toBeEnabled();

  network.disconnect();

  await expect(page.getByText(OFFLINE_BANNER_PATTERN)).toBeVisible();
  await expect(getButton(page, 'Stop sequence')).toBeDisabled();
  await expect(getButton(page, 'End night')).toBeDisabled();

  await getButton(page, 'Open the latest frame').click();
  await expectLoadedPicture(page.getByAltText('Picture of frame 2'));

  await getButton(page, 'Back').click();
  await getButton(page, /^Mount/).click();
  await expect(getButton(page, 'Slew to target')).toBeDisabled();
  await expect(getButton(page, 'Park')).toBeDisabled();
});

test('a cold start with no network shows the cached events, frames and gallery thumbnails', async ({
  page,
  night,
  network,
  openApp,
}) => {
  await night.captureFrames(3);
  await night.endNight();
  await openApp();
  await expectFinishedNight(page);
  await waitForStoredGallery(page);
  network.disconnect();

  await launchApp(page);

  await expect(page.getByText(OFFLINE_BANNER_PATTERN)).toBeVisible();
  await expectFinishedNight(page);
});

test('after signing in to another server, nothing of the first shows, online or offline', async ({
  page,
  night,
  otherServer,
  openApp,
}) => {
  const expectEmptyAccount = async () => {
    await expect(page.getByText('No session tonight')).toBeVisible();
    await openTab(page, 'Telescope');
    await expect(page.getByText('No rig paired')).toBeVisible();
    await openTab(page, 'Gallery');
    await expect(page.getByText('No images yet')).toBeVisible();
    await expect(page.getByText('Andromeda')).toHaveCount(0);
    await expect(page.locator('img')).toHaveCount(0);
  };
  await night.captureFrames(3);
  await night.endNight();
  await openApp();
  await expectFinishedNight(page);
  await waitForStoredGallery(page);

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByRole('tab', { name: 'Own server' }).click();
  await page.getByLabel('Server address').fill(otherServer.network.url);
  await page
    .getByLabel('E-mail', { exact: true })
    .fill(otherServer.account.email);
  await page
    .getByLabel('Password', { exact: true })
    .fill(otherServer.account.password);
  await getButton(page, 'Sign in').click();

  await expectEmptyAccount();
  await waitForStoredGallery(page);
  expect(await readStorage(page)).not.toContain(night.runId);

  otherServer.network.disconnect();
  await launchApp(page);

  await expectEmptyAccount();
});
