import { readdir, rename, rm, truncate } from 'node:fs/promises';

import { afterAll, describe, expect, it } from 'vitest';

import {
  createStars,
  moveStars,
  renderFrame,
} from '../../../test/star-frames.ts';
import { createTestStack } from '../../../test/test-stack.ts';
import { createImagingEngine } from '../engine.ts';
import { computeDistance } from '../registration/transform.ts';
import { detectStars } from '../stars/detect-stars.ts';

const IMAGES = [0, 1, 2, 3].map((seed) =>
  renderFrame({
    seed,
    stars: moveStars(createStars(), { shiftX: 1.3 * seed }),
  }),
);
const STARLESS_IMAGE = renderFrame({ stars: [] });
const OTHER_FIELD_IMAGE = renderFrame({ stars: createStars(2) });

const engine = createImagingEngine({ threadCount: 2 });
afterAll(() => engine.close());

function listIds(frames) {
  return frames.map(({ id }) => id);
}

async function createStackWithLights() {
  const stack = await createTestStack(engine);
  return { stack, lights: await stack.saveFrames(IMAGES) };
}

async function stackAtOnce(lights, overrides) {
  const stack = await createTestStack(engine);
  await stack.updateStack(lights, overrides);
  return stack.readImages();
}

describe('updateStack', () => {
  it('gives the same pixels frame by frame as all at once', async () => {
    const { stack, lights } = await createStackWithLights();

    for (const count of [1, 2, 3, 4])
      await stack.updateStack(lights.slice(0, count));

    expect(await stack.readImages()).toEqual(await stackAtOnce(lights));
  });

  it('reads neither stacked lights nor combined darks again', async () => {
    const { stack, lights } = await createStackWithLights();
    const calibrationFrames = await stack.saveFrames([STARLESS_IMAGE], {
      frameType: 'dark',
    });
    await stack.updateStack(lights.slice(0, 3), { calibrationFrames });
    await Promise.all(
      [...lights.slice(0, 3), ...calibrationFrames].map(({ path }) => rm(path)),
    );

    const summary = await stack.updateStack(lights, { calibrationFrames });

    expect(summary).toMatchObject({
      stackedFrameIds: listIds(lights),
      integrationSec: 240,
      calibrationNotes: ['Used 1 dark', 'No flats'],
    });
  });

  it.each([0, 2])('restacks when light %i is removed', async (removedIndex) => {
    const { stack, lights } = await createStackWithLights();
    const remainingLights = lights.toSpliced(removedIndex, 1);
    await stack.updateStack(lights);

    await stack.updateStack(remainingLights);

    expect(await stack.readImages()).toEqual(
      await stackAtOnce(remainingLights),
    );
    expect(await readdir(stack.stackDirectory)).toHaveLength(2);
  });

  it('restacks only the filter whose flats arrive', async () => {
    const stack = await createTestStack(engine);
    const lights = [
      await stack.saveFrame(IMAGES[0], { filter: 'Ha' }),
      await stack.saveFrame(IMAGES[1], { filter: 'OIII' }),
    ];
    const flat = await stack.saveFrame(STARLESS_IMAGE, {
      frameType: 'flat',
      filter: 'OIII',
    });
    await stack.updateStack(lights);
    const [hydrogenBefore, oxygenBefore] = await stack.readImages();
    await rm(lights[0].path);

    await stack.updateStack(lights, { calibrationFrames: [flat] });

    const [hydrogen, oxygen] = await stack.readImages();
    expect(hydrogen).toEqual(hydrogenBefore);
    expect(oxygen).not.toEqual(oxygenBefore);
  });

  it('puts every filter in the geometry of the first light with stars', async () => {
    const stack = await createTestStack(engine);
    const lights = [
      await stack.saveFrame(STARLESS_IMAGE, { filter: 'OIII' }),
      await stack.saveFrame(IMAGES[0], { filter: 'Ha' }),
      await stack.saveFrame(IMAGES[3], { filter: 'OIII' }),
    ];

    const { skippedFrames } = await stack.updateStack(lights);

    const positions = [IMAGES[0], ...(await stack.readImages())].map(
      (image) => detectStars(image).stars[0],
    );
    expect(
      positions.map(
        (position) => computeDistance(position, positions[0]) < 0.1,
      ),
    ).toEqual([true, true, true]);
    expect(skippedFrames).toEqual([
      { id: lights[0].id, reason: 'Could not be aligned: no stars' },
    ]);
  });

  it.each([
    [['Ha', 'HA', 'Ha '], ['Ha']],
    [['', null, ' '], []],
  ])('makes one stack of the filters %j', async (labels, expectedFilters) => {
    const stack = await createTestStack(engine);
    const lights = await Promise.all(
      labels.map((filter, index) => stack.saveFrame(IMAGES[index], { filter })),
    );

    const { filters } = await stack.updateStack(lights);

    expect(filters).toEqual(expectedFilters);
    expect(await stack.readImages()).toHaveLength(1);
  });

  it.each([0, 2])(
    'skips a frame of another field at index %i',
    async (index) => {
      const { stack, lights } = await createStackWithLights();
      const otherLight = await stack.saveFrame(OTHER_FIELD_IMAGE);

      const summary = await stack.updateStack(
        lights.toSpliced(index, 0, otherLight),
      );

      expect(summary.stackedFrameIds).toEqual(listIds(lights));
      expect(summary.skippedFrames).toEqual([
        { id: otherLight.id, reason: expect.stringContaining('do not match') },
      ]);
    },
  );

  it('moves to the field that most lights show as they arrive', async () => {
    const { stack, lights } = await createStackWithLights();
    const otherLights = await stack.saveFrames([
      OTHER_FIELD_IMAGE,
      OTHER_FIELD_IMAGE,
    ]);
    await stack.updateStack([...otherLights, ...lights.slice(0, 2)]);

    const summary = await stack.updateStack([...otherLights, ...lights]);

    expect(summary.stackedFrameIds.toSorted()).toEqual(listIds(lights));
  });

  it('keeps its reference when the unaligned lights do not match each other', async () => {
    const stack = await createTestStack(engine);
    const lights = await stack.saveFrames(IMAGES.slice(0, 2));
    const otherLights = await stack.saveFrames(
      [2, 3, 4].map((seed) => renderFrame({ stars: createStars(seed) })),
    );

    const summary = await stack.updateStack([...lights, ...otherLights]);

    expect(summary.stackedFrameIds).toEqual(listIds(lights));
  });

  it('goes on without a truncated light', async () => {
    const { stack, lights } = await createStackWithLights();
    await truncate(lights[0].path, 10_000);

    const summary = await stack.updateStack(lights);

    expect(summary.stackedFrameIds).toEqual(listIds(lights.slice(1)));
    expect(listIds(summary.skippedFrames)).toEqual([lights[0].id]);
  });

  it('adds a light that was missing at the last update', async () => {
    const { stack, lights } = await createStackWithLights();
    await rename(lights[3].path, `${lights[3].path}.moved`);
    await stack.updateStack(lights);
    await rename(`${lights[3].path}.moved`, lights[3].path);

    const summary = await stack.updateStack(lights);

    expect(summary.stackedFrameIds).toEqual(listIds(lights));
  });

  it('empties the stack when no light remains', async () => {
    const { stack, lights } = await createStackWithLights();
    await stack.updateStack(lights);

    await stack.updateStack([]);

    await expect(stack.readImages()).rejects.toThrow(
      'No frames have been stacked',
    );
  });

  it('reports progress that rises to 1', async () => {
    const { stack, lights } = await createStackWithLights();
    const calibrationFrames = await stack.saveFrames([STARLESS_IMAGE], {
      frameType: 'dark',
    });
    const fractions = [];

    await stack.updateStack(lights, {
      calibrationFrames,
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual(
      fractions.toSorted((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  it('keeps concurrent stacks apart', async () => {
    const { stack, lights } = await createStackWithLights();
    const otherLights = await stack.saveFrames([OTHER_FIELD_IMAGE]);
    const expected = [
      await stackAtOnce(lights),
      await stackAtOnce(otherLights),
    ];

    const images = await Promise.all([
      stackAtOnce(lights),
      stackAtOnce(otherLights),
    ]);

    expect(images).toEqual(expected);
  });
});
