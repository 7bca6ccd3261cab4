import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import {
  getStarLight,
  renderScene,
  SCENE_SIZE_PX,
} from '../../../test/test-scene.ts';
import { renderPreview } from './render-preview.ts';

async function renderJpeg(request) {
  const outputPath = join(await createTemporaryDirectory(), 'preview');
  const planes = [renderScene((x, y) => 0.5 + getStarLight(x, y) / 5)];
  await renderPreview({
    image: { width: SCENE_SIZE_PX, height: SCENE_SIZE_PX, planes },
    isBottomUp: false,
    outputPath,
    ...request,
  });
  return sharp(outputPath);
}

describe('renderPreview', () => {
  it.each([
    [100, 100],
    [1000, SCENE_SIZE_PX],
    [undefined, SCENE_SIZE_PX],
  ])('with maxSizePx %s is %i pixels wide', async (maxSizePx, width) => {
    const jpeg = await renderJpeg({ maxSizePx });

    expect(await jpeg.metadata()).toMatchObject({ format: 'jpeg', width });
  });

  it('shows faint stars under a bright sky as bright on dark', async () => {
    const jpeg = await renderJpeg({});

    const [{ mean, max }] = (await jpeg.stats()).channels;
    expect(mean).toBeLessThan(40);
    expect(max).toBeGreaterThan(180);
  });
});
