import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { readFrame } from '../formats/read-frame.ts';
import { registerStars } from '../registration/register-stars.ts';
import { applyTransform, computeDistance } from '../registration/transform.ts';
import { detectStars } from './detect-stars.ts';
import { measureFrame } from './measure-frame.ts';

const FRAMES_DIRECTORY = join(process.env.REFERENCE_DATA_DIRECTORY, 'frames');
const { files, series } = JSON.parse(
  readFileSync(join(FRAMES_DIRECTORY, 'expected.json'), 'utf8'),
);
const LIGHTS = Object.entries(files).filter(
  ([, expected]) => expected.star_count > 0,
);
/** Larger rings fill their crops, so that the sky level and with it the HFR depend on the method. */
const MAX_COMPARABLE_HFR_PX = 10;

function computeFactor(first, second) {
  return Math.max(first / second, second / first);
}

async function measureFile(file) {
  const { header, image } = await readFrame(join(FRAMES_DIRECTORY, file));
  return measureFrame(image, header.bayerPattern !== null);
}

async function readField(...pathSegments) {
  const { header, image } = await readFrame(
    join(FRAMES_DIRECTORY, ...pathSegments),
  );
  return {
    ...image,
    ...detectStars(image, { isMosaic: header.bayerPattern !== null }),
  };
}

describe('measureFrame on real lights', () => {
  it.each(
    LIGHTS.filter(([, { median_hfr }]) => median_hfr <= MAX_COMPARABLE_HFR_PX),
  )('agrees with SEP on %s', async (file, expected) => {
    const { starCount, hfr, elongation } = await measureFile(file);

    expect(computeFactor(starCount, expected.star_count)).toBeLessThan(1.6);
    expect(computeFactor(hfr, expected.median_hfr)).toBeLessThan(1.25);
    expect(computeFactor(elongation, expected.median_elongation)).toBeLessThan(
      1.15,
    );
  });

  it.each(
    LIGHTS.filter(([, { median_hfr }]) => median_hfr > MAX_COMPARABLE_HFR_PX),
  )('finds one large ring in %s', async (file) => {
    const { starCount, hfr } = await measureFile(file);

    expect(starCount).toBe(1);
    expect(hfr).toBeGreaterThan(MAX_COMPARABLE_HFR_PX);
  });
});

describe('registerStars on real series', () => {
  it.each(Object.entries(series))(
    'finds the shift and rotation of every light of %s',
    async (name, { reference_frame, registration }) => {
      const reference = await readField(name, reference_frame);
      const center = {
        x: (reference.width - 1) / 2,
        y: (reference.height - 1) / 2,
      };

      for (const [file, expected] of Object.entries(registration)) {
        const { transform } = registerStars(
          reference,
          (await readField(name, file)).stars,
        );

        const expectedCenter = {
          x: center.x + expected.shift_x,
          y: center.y + expected.shift_y,
        };
        expect(
          computeDistance(applyTransform(transform, center), expectedCenter),
        ).toBeLessThan(0.2);
        expect(
          (Math.atan2(transform.yx, transform.xx) * 180) / Math.PI,
        ).toBeCloseTo(expected.rotation_degrees, 1);
      }
    },
  );
});
