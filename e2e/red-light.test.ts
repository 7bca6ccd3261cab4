import type { Night } from '../server/src/nights/nights.schemas.ts';
import {
  buildAndromedaSequence,
  CLOUDY_SKY,
  startSimulatedNight,
  waitForRecord,
} from '../server/test/simulated-night.ts';
import { createSequence } from '../server/test/test-capture.ts';
import {
  CATALOG_PREFERENCES,
  CONTENT_VIEWS,
  SIGNED_IN_STAND_IN_VIEWS,
} from './catalog/catalog.ts';
import type { RecordIds } from './catalog/catalog.types.ts';
import { expectRedOnBlack } from './catalog/pixel-assertions.ts';
import { createViewNavigator } from './catalog/view-navigator.ts';
import { test as appTest } from './harness/fixtures.ts';
import { SAMPLE_IDS } from './stand-in/sample-account.ts';
import { applyResponses, standInTest } from './stand-in/stand-in-fixtures.ts';

const OVERLAY_NAME_PATTERN = /-(sheet|dialog)$/;

const test = appTest.extend<{ recordIds: RecordIds }>({
  /** The records of a finished night, and of a running one with a pending approval. */
  recordIds: async ({ account, rig, sequence, night }, provideFixture) => {
    await night.captureFrames(3);
    const run = await night.endNight();
    await waitForRecord<Night>(
      account,
      '/api/night',
      ({ state }) => state === 'ended',
    );

    const nextSequenceId = await createSequence(
      account,
      buildAndromedaSequence(),
    );
    const nextNight = await startSimulatedNight(
      account,
      rig.simulator,
      nextSequenceId,
    );
    await nextNight.captureFrames(3);
    await nextNight.captureFrames(2, CLOUDY_SKY);
    const frame = await nextNight.captureFrames(1);

    await provideFixture({
      frameId: frame.id,
      imageId: String(run.imageIds[0]),
      runId: run.id,
      sequenceId: sequence.id,
    });
  },
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('acceptance check 10: after turning red light on, every screen is red on black', async ({
  page,
  recordIds,
  openApp,
}) => {
  test.slow();
  const { visitView } = createViewNavigator({ page }, recordIds);
  await openApp('/', CATALOG_PREFERENCES);

  await page.getByRole('button', { name: 'Turn red light on' }).click();

  for (const view of CONTENT_VIEWS)
    await visitView(view, async () =>
      expectRedOnBlack(await page.screenshot(), view.name),
    );
});

standInTest(
  'the sheets and dialogs that a running night does not offer are red on black',
  async ({ page, api, openApp }) => {
    const { visitView } = createViewNavigator({ page, api }, SAMPLE_IDS);
    const views = SIGNED_IN_STAND_IN_VIEWS.filter(({ name }) =>
      OVERLAY_NAME_PATTERN.test(name),
    );

    await openApp('/', { redLight: true });

    for (const view of views) {
      await applyResponses({ page, api }, view.responses);
      await visitView(view, async () =>
        expectRedOnBlack(await page.screenshot(), view.name),
      );
    }
  },
);
