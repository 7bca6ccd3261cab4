/** Writes a picture of each view of the catalog to screenshots/<variant>/. */
import { fileURLToPath } from 'node:url';

import {
  CATALOG_PREFERENCES,
  CONTENT_VIEWS,
  SIGNED_IN_STAND_IN_VIEWS,
} from './catalog/catalog.ts';
import type {
  CommonState,
  StandInContext,
  StandInView,
} from './catalog/catalog.types.ts';
import { expectRedOnBlack } from './catalog/pixel-assertions.ts';
import { CRASH_VIEW } from './catalog/settings.views.ts';
import { SIGN_IN_AREA } from './catalog/sign-in.views.ts';
import { createViewNavigator } from './catalog/view-navigator.ts';
import {
  failQueries,
  NEW_ACCOUNT_RESPONSES,
  suspendQueries,
  UNREACHABLE_RIG_RESPONSES,
} from './stand-in/common-states.ts';
import { LONG_NAME_RESPONSES, SAMPLE_IDS } from './stand-in/sample-account.ts';
import {
  applyResponses,
  reconnectApp,
  standInTest as test,
} from './stand-in/stand-in-fixtures.ts';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../screenshots', import.meta.url),
);

/** Limits a run to the views whose names match. */
const VIEW_NAME_PATTERN = new RegExp(process.env.VIEW_NAME_PATTERN ?? '');

const LAYOUTS = [
  { variant: 'narrow', viewport: { width: 320, height: 568 } },
  { variant: 'landscape', viewport: { width: 844, height: 390 } },
  { variant: 'tablet', viewport: { width: 820, height: 1180 } },
  {
    variant: 'long-names',
    viewport: { width: 390, height: 844 },
    responses: LONG_NAME_RESPONSES,
  },
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function isViewSelected({ name }: StandInView) {
  return VIEW_NAME_PATTERN.test(name);
}

function createViewCapturer(context: StandInContext, variant: string) {
  const { visitView } = createViewNavigator(context, SAMPLE_IDS);
  const saveScreenshot = async (name: string) => {
    const screenshot = await context.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`,
    });
    if (variant === 'red') await expectRedOnBlack(screenshot, name);
  };
  return async (views: StandInView[]) => {
    for (const view of views.filter(isViewSelected))
      await visitView(view, () => saveScreenshot(view.name));
  };
}

function listViewsInState(state: CommonState): StandInView[] {
  return CONTENT_VIEWS.filter(({ commonStates }) =>
    commonStates?.includes(state),
  ).map(({ name, path, steps }) => ({ name: `${name}.${state}`, path, steps }));
}

for (const variant of ['dark', 'red']) {
  const preferences = { ...CATALOG_PREFERENCES, redLight: variant === 'red' };

  test(`${variant}: content`, async ({ page, api, openApp }) => {
    const captureViews = createViewCapturer({ page, api }, variant);
    await openApp('/', preferences);

    await captureViews([...CONTENT_VIEWS, ...SIGN_IN_AREA.standInViews]);
  });

  test(`${variant}: loading, error and empty`, async ({
    page,
    api,
    openApp,
  }) => {
    const captureViews = createViewCapturer({ page, api }, variant);
    await suspendQueries(page);
    await openApp('/', preferences);
    await captureViews(listViewsInState('loading'));

    failQueries(api);
    await reconnectApp({ page, api });
    await captureViews(listViewsInState('error'));

    await applyResponses({ page, api }, NEW_ACCOUNT_RESPONSES);
    await captureViews(listViewsInState('empty'));
  });

  test(`${variant}: rig not reachable and offline`, async ({
    page,
    api,
    network,
    openApp,
  }) => {
    const captureViews = createViewCapturer({ page, api }, variant);
    const { visitView } = createViewNavigator({ page, api }, SAMPLE_IDS);
    const offlineViews = listViewsInState('offline').filter(isViewSelected);
    await openApp('/', preferences);
    await applyResponses({ page, api }, UNREACHABLE_RIG_RESPONSES);
    await captureViews(listViewsInState('rig-unreachable'));

    await applyResponses({ page, api });
    // A visit while online fills the app's cache.
    for (const view of offlineViews) await visitView(view);
    network.disconnect();
    await captureViews(
      offlineViews.map((view) => ({
        ...view,
        expectedText: 'Offline – last update',
      })),
    );
  });

  test(`${variant}: states of single screens`, async ({
    page,
    api,
    openApp,
  }) => {
    const captureViews = createViewCapturer({ page, api }, variant);
    await openApp('/', preferences);

    for (const view of [...SIGNED_IN_STAND_IN_VIEWS, CRASH_VIEW].filter(
      isViewSelected,
    )) {
      await applyResponses({ page, api }, view.responses);
      await captureViews([view]);
    }
  });
}

for (const { variant, viewport, responses } of LAYOUTS) {
  test(`${variant}: main screens`, async ({ page, api, openApp }) => {
    const captureViews = createViewCapturer({ page, api }, variant);
    await page.setViewportSize(viewport);
    await openApp('/', CATALOG_PREFERENCES);
    await applyResponses({ page, api }, responses);

    await captureViews(CONTENT_VIEWS.filter(({ isMain }) => isMain));
  });
}
