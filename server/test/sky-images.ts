import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import type { Color } from '../src/sky-image/render/light.ts';

/** The field of the test photograph. It straddles RA 0 h and holds no bright object. */
export const PHOTOGRAPHED_FIELD = {
  raHours: 0,
  decDeg: 0,
  fieldDeg: 1,
  sizePx: 128,
};
export const PHOTOGRAPH_CREDIT = 'Test observatory';

/** A red disc in the north-east, a green one in the centre and a star in the south-west. */
const PHOTOGRAPH_SVG = `<svg width="256" height="256">
  <rect width="256" height="256" fill="#101010"/>
  <circle cx="64" cy="64" r="24" fill="#e01010"/>
  <circle cx="128" cy="128" r="24" fill="#10c010"/>
  <circle cx="192" cy="192" r="1.5" fill="white"/>
</svg>`;

/** As in Stellarium's own index, a number may lack its leading zero. */
const INDEX_TEXT = `{ "subTiles": [{
  "imageCredits": { "Short": "${PHOTOGRAPH_CREDIT}" },
  "imageUrl": "field.png",
  "worldCoords": [[[0.5, -.5], [359.5, -.5], [359.5, 0.5], [0.5, 0.5]]]
}] }`;

/** Creates a temporary directory with one photograph. The caller deletes it. */
export async function createPhotographDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'culmina-photographs-'));
  await sharp(Buffer.from(PHOTOGRAPH_SVG)).toFile(
    path.join(directory, 'field.png'),
  );
  await writeFile(path.join(directory, 'textures.json'), INDEX_TEXT);
  return directory;
}

/** The colour around a pixel, from 0 to 255, with stars filtered out. */
export async function readColor(
  image: Uint8Array,
  left: number,
  top: number,
): Promise<Color> {
  const filteredImage = await sharp(image).median(7).png().toBuffer();
  const [red = 0, green = 0, blue = 0] = await sharp(filteredImage)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue };
}
