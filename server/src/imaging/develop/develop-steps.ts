import type { DevelopLevel, Palette } from '../engine.types.ts';

import { balanceColors } from './balance-colors.ts';
import { combineBroadband, combineNarrowband } from './combine-channels.ts';
import { COLOR_BANDS, getColorPixels, getPlane } from './composite.ts';
import type { Band, Composite } from './develop.types.ts';
import { neutralizeBackground } from './neutralize-background.ts';
import {
  COLOR_NOISE_SCALES,
  LUMINANCE_NOISE_SCALES,
  reduceNoise,
} from './reduce-noise.ts';
import { removeGradient } from './remove-gradient.ts';
import { isNarrowband } from './select-palette.ts';
import {
  separateLuminance,
  stretchChannels,
  stretchLuminance,
  type StretchStyle,
} from './stretch.ts';

const QUICK_DISPLAY_NOISE = 0.012;

const STRETCH_STYLES: Record<'standard' | 'full', StretchStyle> = {
  standard: {
    displayNoise: 0.016,
    saturation: { sky: 0.4, objects: 0.8, cores: 0.4 },
    hasLocalContrast: false,
  },
  full: {
    displayNoise: 0.007,
    saturation: { sky: 0.4, objects: 1.2, cores: 0.4 },
    hasLocalContrast: true,
  },
};

export interface DevelopStep {
  /** User-facing. */
  label: string;
  /** Profiled run time per pixel, relative to the other steps. */
  cost: number;
  apply: (composite: Composite) => void;
}

/** Lists the steps that turn `bandCount` linear bands into display values. */
export function planSteps(
  level: DevelopLevel,
  palette: Palette,
  bandCount: number,
): DevelopStep[] {
  const isColor = palette !== 'mono';
  const steps: DevelopStep[] = [];
  if (level !== 'quick') {
    steps.push({
      label: 'Removing gradient',
      cost: 4 * bandCount,
      apply: removeGradient,
    });
  }
  steps.push({
    label: 'Neutralising background',
    cost: bandCount,
    apply: neutralizeBackground,
  });
  if (isColor) {
    steps.push(
      {
        label: 'Balancing colour on stars',
        cost: 2 * bandCount,
        apply: balanceColors,
      },
      {
        label: 'Combining channels',
        cost: bandCount,
        apply: isNarrowband(palette) ? combineNarrowband : combineBroadband,
      },
    );
  }
  if (isColor && level !== 'quick') {
    steps.push({
      label: 'Combining channels',
      cost: 10,
      apply: separateLuminance,
    });
  }
  if (level === 'full') {
    const bands: Band[] = isColor ? ['L', ...COLOR_BANDS] : ['L'];
    steps.push(...bands.map(createNoiseStep));
  }
  return [...steps, createStretchStep(level, bandCount)];
}

function createNoiseStep(band: Band): DevelopStep {
  const scales = band === 'L' ? LUMINANCE_NOISE_SCALES : COLOR_NOISE_SCALES;
  return {
    label: 'Reducing noise',
    cost: 5 * scales.length,
    apply: (composite) => reduceNoise(getPlane(composite, band), scales),
  };
}

function createStretchStep(
  level: DevelopLevel,
  bandCount: number,
): DevelopStep {
  return {
    label: 'Stretching',
    cost: 4 * bandCount,
    apply: (composite) =>
      level === 'quick'
        ? stretchChannels(composite, QUICK_DISPLAY_NOISE)
        : stretchLuminance(composite, STRETCH_STYLES[level]),
  };
}
