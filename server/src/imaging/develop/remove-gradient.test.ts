import { describe, expect, it } from 'vitest';

import {
  createSceneComposite,
  getNebulaLight,
  getStarLight,
  measureSceneLevel,
  renderScene,
  SCENE_CENTER_PX,
  SCENE_NOISE,
} from '../../../test/test-scene.ts';
import { removeGradient } from './remove-gradient.ts';

function getSkyGlow(x, y) {
  return 0.1 + 4e-5 * x + 2e-5 * y;
}

function getVignettedSky(x, y) {
  return (
    0.1 *
    Math.cos(Math.hypot(x - SCENE_CENTER_PX, y - SCENE_CENTER_PX) / 500) ** 4
  );
}

function getFilaments(x, y) {
  return (
    Math.max(
      0,
      Math.cos((x - SCENE_CENTER_PX) / 14) +
        Math.cos((y - SCENE_CENTER_PX) / 11) +
        0.5,
    ) / 2.5
  );
}

describe('removeGradient', () => {
  it.each([
    ['light pollution', getSkyGlow],
    ['vignetting', getVignettedSky],
    [
      'amplifier glow',
      (x, y) => 0.1 + 0.008 * Math.exp(-Math.hypot(x, y) / 50),
    ],
  ])('flattens %s to within the noise', (_, getSky) => {
    const pixels = renderScene((x, y) => getSky(x, y) + getStarLight(x, y));

    removeGradient(createSceneComposite({ L: pixels }));

    const levels = [8, 40, 120, 200, 232].map((position) =>
      measureSceneLevel(pixels, position, position),
    );
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(SCENE_NOISE);
  });

  it.each([
    [
      'a galaxy under vignetting',
      getVignettedSky,
      (x, y) => getNebulaLight(x, y, 15),
    ],
    ['a large, smooth nebula', getSkyGlow, (x, y) => getNebulaLight(x, y, 45)],
    ['nebulosity that fills the field', getSkyGlow, getFilaments],
  ])('keeps %s', (_, getSky, getObject) => {
    const peak = 0.02;
    const pixels = renderScene((x, y) => getSky(x, y) + peak * getObject(x, y));

    removeGradient(createSceneComposite({ L: pixels }));

    const keptShare =
      measureSceneLevel(pixels, SCENE_CENTER_PX, SCENE_CENTER_PX) / peak;
    expect(Math.abs(keptShare - 1)).toBeLessThan(0.1);
  });
});
