import sharp, { type Sharp } from 'sharp';

import { COLOR_CHANNELS, type ColorChannel } from './light.ts';
import type { PixelSize } from './projection.ts';

/** Row-major planes of display values from 0 to 1. */
export type RgbImage = PixelSize & Record<ColorChannel, Float32Array>;

const MAX_BYTE_VALUE = 255;

export async function decodeImage(source: Sharp): Promise<RgbImage> {
  const { data, info } = await source
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const extractPlane = (channelIndex: number) => {
    const plane = new Float32Array(info.width * info.height);
    for (let index = 0; index < plane.length; index++)
      plane[index] =
        data[index * info.channels + channelIndex]! / MAX_BYTE_VALUE;
    return plane;
  };
  return {
    widthPx: info.width,
    heightPx: info.height,
    red: extractPlane(0),
    green: extractPlane(1),
    blue: extractPlane(2),
  };
}

export function encodeImage(image: RgbImage): Sharp {
  const channels = COLOR_CHANNELS.length;
  const bytes = new Uint8ClampedArray(
    image.widthPx * image.heightPx * channels,
  );
  COLOR_CHANNELS.forEach((channel, channelIndex) => {
    const plane = image[channel];
    for (let index = 0; index < plane.length; index++)
      bytes[index * channels + channelIndex] = MAX_BYTE_VALUE * plane[index]!;
  });
  return sharp(bytes, {
    raw: { width: image.widthPx, height: image.heightPx, channels },
  });
}
