import { divideByFlat, subtractOffset } from '../calibration/apply-masters.ts';
import type { FrameFile } from '../frame.types.ts';
import {
  type FrameFailure,
  isFailure,
  readFrameInto,
} from '../frame-samples.ts';
import { removeHotPixels } from '../hot-pixels.ts';
import type { SourceFrame } from '../patch.ts';
import { detectStars } from '../stars/detect-stars.ts';
import type { Star } from '../stars/measure-star.ts';

interface LoadLightTask {
  light: FrameFile;
  /** Receives the calibrated pixels. */
  samples: Float32Array;
  offsetPath: string | null;
  hasDark: boolean;
  flatPath: string | null;
}

export interface LoadedLight {
  source: SourceFrame;
  stars: Star[];
}

/** Reads and calibrates a light in the sensor's geometry, and finds its stars. */
export async function loadLight({
  light,
  samples,
  offsetPath,
  hasDark,
  flatPath,
}: LoadLightTask): Promise<LoadedLight | FrameFailure> {
  const image = await readFrameInto(light, samples);
  if (isFailure(image)) return image;
  const { width, height, channelCount, bayerPattern } = light.header;
  const isMosaic = bayerPattern !== null;

  if (offsetPath) subtractOffset(samples, offsetPath);
  if (!hasDark) {
    for (const pixels of image.planes)
      removeHotPixels({ pixels, width, height }, isMosaic);
  }
  if (flatPath) divideByFlat(samples, flatPath);

  const { stars, noise } = detectStars(image, { isMosaic });
  return {
    source: { width, height, channelCount, bayerPattern, samples, noise },
    stars,
  };
}
