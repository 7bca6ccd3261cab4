import type { DevelopLevel, Palette } from '../engine.types.ts';
import { balanceColors } from './balance-colors.ts';
import { combineBroadband, combineNarrowband } from './combine-channels.ts';
import { COLOR_BANDS } from './composite.ts';
import type { Composite } from './develop.types.ts';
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

const NOISE_COST_PER_BAND = 70;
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
  /** A long step reports its own completed share to `onProgress`. */
  applyStep: (
    composite: Composite,
    onProgress?: (fraction: number) => void,
  ) => void;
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
      applyStep: neutralizeBackground,
    },
    ...(isColor ? planColorSteps(palette, bandCount) : []),
  ];
  if (level === 'quick') {
    return [
      ...linearSteps,
      {
        label: 'Stretching',
        cost: 4 * bandCount,
        applyStep: (composite) => stretchChannels(composite, QUICK_STRENGTH),
      },
    ];
  }
  return [
    {
      label: 'Removing gradient',
      cost: 5 * bandCount,
      applyStep: removeGradient,
    },
    { label: 'Removing gradient', cost: 1, applyStep: trimCorners },
    ...linearSteps,
    ...(isColor
      ? [
          {
            label: 'Combining channels',
            cost: 30,
            applyStep: separateLuminance,
          },
        ]
      : []),
    ...(level === 'full' ? [planNoiseStep(isColor)] : []),
    {
      label: 'Stretching',
      cost: 10 * bandCount,
      applyStep: (composite) =>
        stretchLuminance(composite, STRETCH_STYLES[level]),
    },
  ];
}

function planColorSteps(palette: Palette, bandCount: number): DevelopStep[] {
  return [
    {
      label: 'Balancing colour on stars',
      cost: 2 * bandCount,
      applyStep: balanceColors,
    },
    {
      label: 'Combining channels',
      cost: bandCount,
      applyStep: isNarrowband(palette) ? combineNarrowband : combineBroadband,
    },
  ];
}

function planNoiseStep(isColor: boolean): DevelopStep {
  const bandCount = isColor ? 1 + COLOR_BANDS.length : 1;
  return {
    label: 'Reducing noise',
    cost: NOISE_COST_PER_BAND * bandCount,
    applyStep: reduceNoise,
  };
}
