import { describe, expect, it } from 'vitest';

import { createSceneComposite, renderScene } from '../../../test/test-scene.ts';
import { trimCorners } from './trim-corners.ts';

describe('trimCorners', () => {
  it('crops an overcorrected corner', () => {
    const composite = createSceneComposite({
      L: renderScene((x, y) => (x + y < 30 ? 0.05 : 0)),
    });

    trimCorners(composite);

    expect(composite).toMatchObject({ width: 224, height: 224 });
    expect(composite.bands.get('L').every((value) => value < 0.01)).toBe(true);
  });

  it('keeps a nebula that reaches into a corner', () => {
    const composite = createSceneComposite({
      L: renderScene((x, y) => (x + y < 120 ? 0.05 : 0)),
    });

    trimCorners(composite);

    expect(composite).toMatchObject({ width: 240, height: 240 });
  });
});
