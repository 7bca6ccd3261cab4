import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import { createSceneMaster, renderScene } from '../../../test/test-scene.ts';
import { renderLiveStack } from './render-live-stack.ts';

describe('renderLiveStack', () => {
  it('bins a large stack to screen size', async () => {
    const outputPath = join(await createTemporaryDirectory(), 'live');
    const master = createSceneMaster('L', [renderScene(() => 0.1)]);
    master.image = { ...master.image, width: 2400, height: 24 };

    await renderLiveStack({ masters: [master], isBottomUp: false, outputPath });

    expect(await sharp(outputPath).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 12,
    });
  });
});
