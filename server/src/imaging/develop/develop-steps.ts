import type { DevelopLevel, Palette } from '../engine.types.ts';
import { balanceColors } from './balance-colors.ts';
import { combineBroadband, combineNarrowband } from './combine-channels.ts';
import { COLOR_BANDS } from './composite.ts';
import type { Band, Composite } from './develop.types.ts';
import { neutralizeBackground } from './neutralize-background.ts';
import { reduceNoise } from './reduce-noise.ts';
import { removeGradient } from './remove-gradient.ts';
import { isNarrowband } from './select-palette.ts';
import {
  separateLuminance,
  stretchChannels,
  stretchLuminance,
  type StretchStyle,
} from './stretch.ts';
import { trimCorners } from './trim-corners.ts';

const QUICK_STRENGTH = { displayNoise: 0.011, objectGain: 1.6 };

const STRETCH_STYLES: Record<'standard' | 'full', StretchStyle> = {
  standard: {
    displayNoise: 0.015,
    objectGain: 3.2,
    saturation: { sky: 0.4, objects: 1.05, cores: 0.2 },
    hasLocalContrast: false,
  },
  full: {
    displayNoise: 0.021,
    objectGain: 3.2,
    saturation: { sky: 0.35, objects: 1.4, cores: 0.2 },
    hasLocalContrast: true,
  },
};

export interface DevelopStep {
  /** User-facing. */
  label: string;
  /** Profiled run time, relative to the other steps. */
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
  const linearSteps = [
    {
      label: 'Neutralising background',
      cost: bandCount,
      apply: neutralizeBackground,
    },
    ...(isColor ? planColorSteps(palette, bandCount) : []),
  ];
  if (level === 'quick') {
    return [
      ...linearSteps,
      {
        label: 'Stretching',
        cost: 4 * bandCount,
        apply: (composite) => stretchChannels(composite, QUICK_STRENGTH),
      },
    ];
  }
  return [
    { label: 'Removing gradient', cost: 5 * bandCount, apply: removeGradient },
    { label: 'Removing gradient', cost: 1, apply: trimCorners },
    ...linearSteps,
    ...(isColor
      ? [{ label: 'Combining channels', cost: 30, apply: separateLuminance }]
      : []),
    ...(level === 'full' ? planNoiseSteps(isColor) : []),
    {
      label: 'Stretching',
      cost: 10 * bandCount,
      apply: (composite) => stretchLuminance(composite, STRETCH_STYLES[level]),
    },
  ];
}

function planColorSteps(palette: Palette, bandCount: number): DevelopStep[] {
  return [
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
  ];
}

function planNoiseSteps(isColor: boolean): DevelopStep[] {
  const bands: Band[] = isColor ? ['L', ...COLOR_BANDS] : ['L'];
  return bands.map((band) => ({
    label: 'Reducing noise',
    cost: 70,
    apply: (composite) => reduceNoise(composite, band),
  }));
}
