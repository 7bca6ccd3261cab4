import sharp from 'sharp';

const CHANNEL_COUNT = 3;

interface ColorCounts {
  greenOrBluePixelCount: number;
  /** The number of distinct values in the red channel; 1 for a blank image. */
  redLevelCount: number;
}

export async function countColors(image: Uint8Array): Promise<ColorCounts> {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  const redLevels = new Set<number>();
  let greenOrBluePixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    redLevels.add(pixels.readUInt8(offset));
    if (pixels[offset + 1] || pixels[offset + 2]) greenOrBluePixelCount += 1;
  }
  return { greenOrBluePixelCount, redLevelCount: redLevels.size };
}
