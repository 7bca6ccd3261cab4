import { z } from 'zod';

import { runAutofocus } from '../devices/autofocus.ts';
import {
  buildBinningMode,
  DEFAULT_GAIN,
  DEFAULT_OFFSET,
} from '../devices/camera.ts';
import { listFilters, moveFilterWheel } from '../devices/filter-wheel.ts';
import type { ExposureSettings } from '../images/exposure.types.ts';
import { findReplayFile, hasReplayedAllLights } from '../images/replay.ts';
import { takeSequenceExposure } from '../images/take-exposure.ts';
import type { Rig } from '../rig.ts';
import type {
  BehaviorFactories,
  Container,
  InstructionActions,
} from './sequence.types.ts';
import { findTarget, listAncestors } from './sequence-tree.ts';

/** Stands for the camera's default gain or offset. */
const CAMERA_DEFAULT = -1;

const filterSchema = z.object({
  Filter: z
    .object({ _name: z.string().optional(), _position: z.int().default(0) })
    .nullish(),
});

const exposureSchema = z.object({
  ExposureTime: z.number().default(0),
  Gain: z.int().default(CAMERA_DEFAULT),
  Offset: z.int().default(CAMERA_DEFAULT),
  Binning: z.object({ X: z.int().positive() }).nullish(),
  ImageType: z
    .enum(['LIGHT', 'FLAT', 'DARK', 'BIAS', 'SNAPSHOT'])
    .default('LIGHT'),
  ExposureCount: z.int().default(0),
});

/** Ends the loop that asks for a frame that is not left, and the whole target once no light is left. */
function endReplayLoop(rig: Rig, parent: Container | null): void {
  const targetContainer = listAncestors(parent).find(({ target }) => target);
  const container = hasReplayedAllLights(rig)
    ? (targetContainer ?? parent)
    : parent;
  container?.interruption?.abort();
}

export const IMAGING_INSTRUCTIONS: BehaviorFactories<InstructionActions> = {
  'SequenceItem.Autofocus.RunAutofocus': (_node, rig) => ({
    name: 'Run Autofocus',
    devices: ['camera', 'focuser'],
    execute: (signal) => runAutofocus(rig, signal),
  }),

  'SequenceItem.FilterWheel.SwitchFilter': (node, rig) => {
    const { Filter } = filterSchema.parse(node);
    const filters = listFilters(rig);
    const filter =
      filters.find(({ Name }) => Name === Filter?._name) ??
      filters.find(({ Id }) => Id === Filter?._position);
    return {
      name: 'Switch Filter',
      devices: filter ? ['filterwheel'] : [],
      isSkipped: !filter,
      execute: (signal) => filter && moveFilterWheel(rig, filter.Id, signal),
      getProgressFields: () => ({ Filter: filter?.Name ?? 'Current' }),
    };
  },

  'SequenceItem.Imaging.TakeExposure': (node, rig, parent) => {
    const { Binning, ImageType, ...properties } = exposureSchema.parse(node);
    const exposure: ExposureSettings = {
      imageType: ImageType,
      exposureSec: properties.ExposureTime,
      gain: properties.Gain === CAMERA_DEFAULT ? DEFAULT_GAIN : properties.Gain,
      offset:
        properties.Offset === CAMERA_DEFAULT
          ? DEFAULT_OFFSET
          : properties.Offset,
      binning: Binning?.X ?? 1,
      target: findTarget(parent),
    };
    return {
      name: 'Take Exposure',
      devices: ['camera'],
      exposure,
      execute: async (signal) => {
        if (rig.replayFiles && !findReplayFile(rig, ImageType))
          endReplayLoop(rig, parent);
        signal.throwIfAborted();
        await takeSequenceExposure(rig, exposure, signal);
        properties.ExposureCount++;
      },
      getProgressFields: () => ({
        ...properties,
        Binning: buildBinningMode(exposure.binning),
        Type: ImageType,
      }),
    };
  },
};
