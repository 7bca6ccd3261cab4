import { averagePixels } from '../pixel-math.ts';
import {
  applyColorRatios,
  removeGreenCast,
  type Saturation,
} from './apply-color.ts';
import {
  COLOR_BANDS,
  getColorPixels,
  getPlane,
  listPlanes,
} from './composite.ts';
import type { Composite } from './develop.types.ts';
import { enhanceLocalContrast } from './local-contrast.ts';
import { measureNoise } from './measure-plane.ts';
import { blurPlane } from './plane-filters.ts';
import {
  applyToneCurve,
  fitToneCurve,
  getPedestal,
  type StretchStrength,
} from './tone-curve.ts';

/** Gray that is added before colors are compared; less of it gives faint signal more color. */
const COLOR_PEDESTAL_SHARE = 0.6;
const COLOR_BLUR_SCALE_COUNT = 2;

export interface StretchStyle extends StretchStrength {
  saturation: Saturation;
  hasLocalContrast: boolean;
}

/** Stretches each channel through one curve: fast, but bright colors fade toward white. */
export function stretchChannels(
  composite: Composite,
  strength: StretchStrength,
): void {
  const isColor = composite.bands.has('R');
  if (isColor && composite.bands.has('L')) {
    mergeLuminance(composite);
  }
  const planes = listPlanes(composite);
  const noise = Math.hypot(...planes.map(measureNoise)) / planes.length;
  const curve = fitToneCurve(planes, noise, strength);
  planes.forEach(({ pixels }) => applyToneCurve(pixels, curve));
}

/** Gives a color image a luminance, and blurs its colors slightly to even out star fringes. */
export function separateLuminance(composite: Composite): void {
  const { bands } = composite;
  if (!bands.has('L')) {
    bands.set('L', averagePixels(getColorPixels(composite)));
  }
  for (const band of COLOR_BANDS) {
    const plane = getPlane(composite, band);
    blurPlane(plane, COLOR_BLUR_SCALE_COUNT, plane.pixels);
  }
}

/** Stretches the luminance alone and colors the result, which preserves hue and saturation. */
export function stretchLuminance(
  composite: Composite,
  { saturation, hasLocalContrast, ...strength }: StretchStyle,
): void {
  const luminance = getPlane(composite, 'L');
  const curve = fitToneCurve(
    [luminance],
    composite.originalNoise ?? measureNoise(luminance),
    strength,
  );
  applyToneCurve(luminance.pixels, curve);
  if (hasLocalContrast) {
    enhanceLocalContrast(luminance);
  }
  if (composite.bands.has('R')) {
    const colors = getColorPixels(composite);
    removeGreenCast(colors);
    applyColorRatios(
      colors,
      luminance.pixels,
      COLOR_PEDESTAL_SHARE * getPedestal(curve),
      saturation,
    );
    composite.bands.delete('L');
  }
}

/** Shifts the three colors of each pixel equally, so that their mean becomes L. */
function mergeLuminance(composite: Composite): void {
  const [red, green, blue] = getColorPixels(composite);
  const luminance = getPlane(composite, 'L').pixels;
  for (let index = 0; index < luminance.length; index++) {
    const shift =
      luminance[index]! - (red[index]! + green[index]! + blue[index]!) / 3;
    red[index]! += shift;
    green[index]! += shift;
    blue[index]! += shift;
  }
  composite.bands.delete('L');
}
