import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createImagingEngine } from '../imaging/engine.ts';
import { developDirectory } from './develop-directory.ts';

const FRAMES_DIRECTORY = join(process.env.REFERENCE_DATA_DIRECTORY, 'frames');
const { series } = JSON.parse(
  readFileSync(join(FRAMES_DIRECTORY, 'expected.json'), 'utf8'),
);

const engine = createImagingEngine({ threadCount: 2 });
afterAll(() => engine.close());

async function developSeries(name) {
  const directory = await createTemporaryDirectory();
  const result = await developDirectory(engine, {
    inputDirectory: join(FRAMES_DIRECTORY, name),
    outputDirectory: directory,
    workDirectory: directory,
    level: 'quick',
  });
  return { ...result, directory };
}

describe('developDirectory on real series', () => {
  it.each([
    ['arp186_mono', 'mono', ['lights/L_13.fit']],
    ['j0813_calibration', 'mono', []],
    ['m27_bayer', 'colour', []],
    ['m8_lrgb', 'LRGB', []],
    ['m94_seestar', 'colour', []],
  ])(
    'stacks every untrailed light of %s, as sharply and as deep as Siril',
    async (name, expectedPalette, trailedFiles) => {
      const sirilStacks = series[name].siril_stacks;

      const { frames, masters, palette, directory } = await developSeries(name);

      expect(palette).toBe(expectedPalette);
      expect(
        frames
          .filter(({ qualityStatus }) => qualityStatus === 'rejected')
          .map(({ file }) => file),
      ).toEqual(trailedFiles);
      expect(masters).toHaveLength(Object.keys(sirilStacks).length);
      for (const { filter, fileName } of masters) {
        const { measurement } = await engine.inspectFrame(
          join(directory, fileName),
        );
        const siril = sirilStacks[filter] ?? sirilStacks.all;
        expect(measurement.hfr).toBeLessThan(1.05 * siril.median_hfr);
        expect(measurement.starCount).toBeGreaterThan(0.8 * siril.star_count);
        expect(measurement.elongation).toBeLessThan(1.3);
      }
    },
  );

  it('calibrates without the dark that is labelled as a flat', async () => {
    const { calibrationNotes } = await developSeries('j0813_calibration');

    expect(calibrationNotes).toEqual([
      'Used 2 darks',
      'Used 3 flats for R',
      'Used 3 biases for the R flats',
    ]);
  });

  it('accepts only the sharp, untrailed frames of a focus sweep', async () => {
    const { frames } = await developSeries('focus_sweep');

    const acceptedFiles = frames
      .filter(({ rejectionReason }) => rejectionReason === null)
      .map(({ file }) => file);
    expect(acceptedFiles).toEqual(
      [7, 8, 9, 10, 11, 12].map((number) => `STAR_FOCUS_${number}.fits`),
    );
  });
});
