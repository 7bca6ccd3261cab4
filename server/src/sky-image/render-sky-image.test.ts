import { rm } from 'node:fs/promises';

import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createPhotographDirectory,
  PHOTOGRAPHED_FIELD,
  readColor,
} from '../../test/sky-images.ts';
import { getCatalogObject } from '../catalog/catalog.service.ts';
import { renderSkyImage } from './render-sky-image.ts';
import { getThumbnailField } from './sky-field.ts';

const MAX_EMPTY_SKY_LEVEL = 20;

async function illustrateObject(objectId, fieldOverrides = {}) {
  const field = await getThumbnailField(getCatalogObject(objectId), null);
  return renderSkyImage({
    field: { ...field, sizePx: 128, ...fieldOverrides },
    photographDirectory: null,
  });
}

async function readMeanColor(image) {
  const [red, green, blue] = (await sharp(image).stats()).channels.map(
    (channel) => channel.mean,
  );
  return { red, green, blue };
}

describe('illustration', () => {
  it('extends a galaxy along its position angle', async () => {
    const image = await illustrateObject('M31');

    const northEast = await readColor(image, 64 - 17, 64 - 25);
    const northWest = await readColor(image, 64 + 25, 64 - 17);
    expect(northEast.green).toBeGreaterThan(2 * northWest.green);
  });

  it.each(['M51', 'NGC891', 'NGC1300', 'M87', 'LMC', 'M13', 'M45', 'M57'])(
    'lights the centre of %s',
    async (objectId) => {
      const color = await readColor(await illustrateObject(objectId), 64, 64);

      expect(color.green).toBeGreaterThan(2 * MAX_EMPTY_SKY_LEVEL);
    },
  );

  it.each([
    ['an emission nebula', 'red', 'blue', 'IC1805'],
    ['a reflection nebula', 'blue', 'red', 'NGC7023'],
    ['a supernova remnant', 'red', 'green', 'IC443'],
  ])(
    'draws %s more %s than %s',
    async (_description, strongChannel, weakChannel, objectId) => {
      const color = await readMeanColor(await illustrateObject(objectId));

      expect(color[strongChannel]).toBeGreaterThan(1.15 * color[weakChannel]);
    },
  );

  it('draws a dark nebula in front of the emission behind it', async () => {
    const image = await illustrateObject('B33');

    expect((await readColor(image, 64, 64)).red).toBeLessThan(
      (await readMeanColor(image)).red / 2,
    );
  });

  it('draws a catalogue star at its position', async () => {
    const vegaImage = await illustrateObject('HIP91262', { fieldDeg: 5 });

    expect((await readColor(vegaImage, 64, 64)).blue).toBeGreaterThan(200);
  });

  it('gives the same image every time', async () => {
    expect(await illustrateObject('M33')).toEqual(
      await illustrateObject('M33'),
    );
  });

  it.each([
    [90, 0.02],
    [-90, 90],
    [0, 90],
  ])('draws stars at Dec %d° in a field of %d°', async (decDeg, fieldDeg) => {
    const image = await renderSkyImage({
      field: { raHours: 0, decDeg, fieldDeg, sizePx: 64 },
      photographDirectory: null,
    });

    expect((await sharp(image).stats()).channels[1].max).toBeGreaterThan(150);
  });
});

describe('photograph', () => {
  let photographDirectory;

  beforeAll(async () => {
    photographDirectory = await createPhotographDirectory();
    return () => rm(photographDirectory, { recursive: true });
  });

  it('is projected north up and east left', async () => {
    const image = await renderSkyImage({
      field: PHOTOGRAPHED_FIELD,
      photographDirectory,
    });

    expect((await readColor(image, 32, 32)).red).toBeGreaterThan(180);
  });

  it('stays fixed on the sky when the field moves', async () => {
    const field = { ...PHOTOGRAPHED_FIELD, raHours: 0.25 / 15, decDeg: 0.25 };

    const image = await renderSkyImage({ field, photographDirectory });

    expect((await readColor(image, 64, 64)).red).toBeGreaterThan(180);
  });

  it('has the same background as the sky around it', async () => {
    const image = await renderSkyImage({
      field: { ...PHOTOGRAPHED_FIELD, fieldDeg: 2, sizePx: 512 },
      photographDirectory,
    });

    const inside = await readColor(image, 328, 184);
    const outside = await readColor(image, 412, 184);
    expect(Math.abs(inside.green - outside.green)).toBeLessThan(5);
  });
});
