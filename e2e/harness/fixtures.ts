import { expect, type Page } from '@playwright/test';

import { createSession } from '../../server/src/auth/auth.service.ts';
import { startTcpProxy, type TcpProxy } from '../../server/test/tcp-proxy.ts';
import { serverTest } from './server-fixtures.ts';

/** Metro may have to bundle the app first. */
const APP_START_TIMEOUT_MS = 240_000;

const BLANK_PAGE_PATH = '/blank-page';

interface PhoneFixtures {
  /** The link between the phone and `server`. The app itself still loads while it is disconnected. */
  network: TcpProxy;
  /** Starts the app at `path`, signed in to `account`. `preferences` are fields of the app's preferences store. */
  openApp: (path?: string, preferences?: object) => Promise<void>;
}

/** Writes each of `entries` as JSON to the preview's localStorage, without starting the app. */
async function writeStorage(page: Page, entries: Record<string, object>) {
  await page.route(
    BLANK_PAGE_PATH,
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate((values) => {
    for (const [key, value] of Object.entries(values))
      localStorage.setItem(key, JSON.stringify(value));
  }, entries);
}

/** Starts the app at `path` with whatever it has stored, and resolves once it has rendered. */
export async function launchApp(page: Page, path = '/') {
  await page.goto(path);
  await page
    .getByRole('button')
    .first()
    .waitFor({ timeout: APP_START_TIMEOUT_MS });
}

export function openTab(page: Page, label: string) {
  return page
    .getByRole('tablist')
    .last()
    .getByRole('tab', { name: label })
    .click();
}

export const test = serverTest.extend<PhoneFixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,

  network: async ({ server }, provideFixture) => {
    const proxy = await startTcpProxy(server.port);
    await provideFixture(proxy);
    await proxy.close();
  },

  context: async ({ context, network }, provideFixture) => {
    const pageErrors: Error[] = [];
    context.on('weberror', async (webError) => {
      pageErrors.push(webError.error());
      // Fails the test now, not at the timeout of its next step.
      await webError
        .page()
        ?.close({ reason: `Page error: ${webError.error().message}` });
    });
    // The only WebSockets are Metro's, which would reload the page at each edit.
    await context.routeWebSocket(/./, () => undefined);
    await context.addInitScript((url) => {
      if (location.protocol === 'http:')
        localStorage.setItem('hosted-server-url', url);
    }, network.url);

    await provideFixture(context);

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  openApp: async ({ page, server, account, network }, provideFixture) => {
    await provideFixture(async (path, preferences = {}) => {
      const tokens = await createSession(server.context, account);
      await writeStorage(page, {
        session: { ...tokens, serverUrl: network.url, mode: 'self' },
        preferences: { state: preferences, version: 0 },
      });
      await launchApp(page, path);
    });
  },
});
