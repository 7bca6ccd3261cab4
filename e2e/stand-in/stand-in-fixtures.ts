import type { Route } from '../../dev/stand-ins/api/route.ts';
import type {
  StandInApi,
  StandInResponses,
} from '../../dev/stand-ins/api/stand-in-api.ts';
import type { StandInContext } from '../catalog/catalog.types.ts';
import { test } from '../harness/fixtures.ts';
import {
  createStandInApi,
  DEFAULT_RESPONSES,
  FIXTURE_NOW,
} from './dev-modules.ts';
import { SAMPLE_RESPONSES } from './sample-account.ts';
import { createStandInMiddleware } from './stand-in-middleware.ts';

/** A test whose server answers from `api`, at first with the sample account. */
export const standInTest = test.extend<{ api: StandInApi }>({
  // Playwright requires a destructuring pattern, and this fixture depends on no other.
  api: async ({ baseURL: _baseUrl }, provideFixture) => {
    const api = createStandInApi(SAMPLE_RESPONSES);
    await provideFixture(api);
    api.closeStreams();
  },

  serverOptions: async ({ api }, provideFixture) => {
    await provideFixture({
      startTime: new Date(FIXTURE_NOW),
      middleware: [createStandInMiddleware(api)],
    });
  },
});

/** Signals a network change, at which the app reconnects and fetches its data again. */
export async function reconnectApp({ page }: StandInContext) {
  const streamResponse = page.waitForResponse('**/api/stream');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await streamResponse;
}

/** Gives the running app the sample account with `overrides`. */
export async function applyResponses(
  context: StandInContext,
  overrides: StandInResponses = {},
) {
  const responses = { ...DEFAULT_RESPONSES, ...SAMPLE_RESPONSES, ...overrides };
  for (const [route, body] of Object.entries(responses))
    context.api.setResponse(route as Route, body);
  await reconnectApp(context);
}
