import { z } from 'zod';

import { centerOnTarget } from '../devices/centering.ts';
import {
  beginGuiding,
  ditherField,
  endGuiding,
  runWithoutGuiding,
} from '../devices/guider.ts';
import { buildCoordinatesInfo } from '../devices/mount-info.ts';
import {
  leavePark,
  moveToHome,
  moveToPark,
  slewToTarget,
} from '../devices/mount-motion.ts';
import { applyTrackingMode, getTrackingMode } from '../devices/mount-state.ts';
import { emitLogEvent } from '../nina-process.ts';
import { inputCoordinatesSchema } from '../sequence-file/input-coordinates.ts';
import type { FileNode } from '../sequence-file/read-file-json.ts';
import type { SlewTarget } from '../simulator.types.ts';
import type {
  BehaviorFactories,
  Container,
  InstructionActions,
} from './sequence.types.ts';
import { findTarget } from './sequence-tree.ts';

/** In a file, 4 is a custom rate and 5 stops tracking. */
const CUSTOM_TRACKING_MODE = 4;

const pointingSchema = z.object({
  Coordinates: inputCoordinatesSchema,
  PositionAngle: z.number().default(0),
});
const trackingSchema = z.object({ TrackingMode: z.int().default(0) });
const guidingSchema = z.object({
  ForceCalibration: z.boolean().default(false),
});

/** A parent's target replaces the instruction's own coordinates and angle. */
function readSlewTarget(
  node: FileNode,
  parent: Container | null,
  isRotating: boolean,
): SlewTarget {
  const { Coordinates, PositionAngle } = pointingSchema.parse(node);
  const { raHours, decDeg, rotationDeg } = findTarget(parent) ?? {
    ...Coordinates,
    rotationDeg: PositionAngle,
  };
  return { raHours, decDeg, rotationDeg: isRotating ? rotationDeg : null };
}

function buildTargetFields(target: SlewTarget) {
  return { Coordinates: buildCoordinatesInfo(target, 'J2000') };
}

export const MOUNT_INSTRUCTIONS: BehaviorFactories<InstructionActions> = {
  'SequenceItem.Telescope.UnparkScope': (_node, rig) => ({
    name: 'Unpark Scope',
    devices: ['mount'],
    execute: (signal) => leavePark(rig, signal),
  }),

  'SequenceItem.Telescope.ParkScope': (_node, rig) => ({
    name: 'Park Scope',
    devices: ['mount'],
    execute: async (signal) => {
      endGuiding(rig);
      if (!(await moveToPark(rig, signal)))
        throw new Error('Failed to park telescope');
    },
  }),

  'SequenceItem.Telescope.FindHome': (_node, rig) => ({
    name: 'Find Home',
    devices: ['mount'],
    execute: async (signal) => {
      endGuiding(rig);
      await moveToHome(rig, signal);
    },
  }),

  'SequenceItem.Telescope.SetTracking': (node, rig) => {
    const { TrackingMode } = trackingSchema.parse(node);
    const mode = getTrackingMode(TrackingMode);
    return {
      name: 'Set Tracking',
      devices: ['mount'],
      listIssues: () =>
        TrackingMode === CUSTOM_TRACKING_MODE
          ? ['Tracking mode Custom is not supported']
          : [],
      execute: () => {
        if (!rig.mount.isParked && !rig.faults.rejectsTracking)
          applyTrackingMode(rig, mode);
      },
      getProgressFields: () => ({ TrackingMode: mode }),
    };
  },

  'SequenceItem.Telescope.SlewScopeToRaDec': (node, rig, parent) => {
    const target = readSlewTarget(node, parent, false);
    return {
      name: 'Slew To Ra/Dec',
      devices: ['mount'],
      execute: (signal) =>
        runWithoutGuiding(rig, signal, () => slewToTarget(rig, target, signal)),
      getProgressFields: () => buildTargetFields(target),
    };
  },

  'SequenceItem.Platesolving.Center': (node, rig, parent) => {
    const target = readSlewTarget(node, parent, false);
    return {
      name: 'Slew and center',
      devices: ['mount'],
      execute: async (signal) => {
        if (rig.settings.locale === 'en') emitLogEvent(rig, 'MOUNT-CENTER');
        await centerOnTarget(rig, target, signal);
      },
      getProgressFields: () => buildTargetFields(target),
    };
  },

  'SequenceItem.Platesolving.CenterAndRotate': (node, rig, parent) => {
    const target = readSlewTarget(node, parent, true);
    return {
      name: 'Slew, center and rotate',
      devices: ['mount', 'rotator'],
      execute: (signal) => centerOnTarget(rig, target, signal),
      getProgressFields: () => buildTargetFields(target),
    };
  },

  'SequenceItem.Guider.StartGuiding': (node, rig) => {
    const properties = guidingSchema.parse(node);
    return {
      name: 'Start Guiding',
      devices: ['guider'],
      execute: async (signal) => {
        if (!(await beginGuiding(rig, properties.ForceCalibration, signal)))
          throw new Error('Failed to start guiding');
      },
      getProgressFields: () => properties,
    };
  },

  'SequenceItem.Guider.StopGuiding': (_node, rig) => ({
    name: 'Stop Guiding',
    devices: ['guider'],
    execute: () => endGuiding(rig),
  }),

  'SequenceItem.Guider.Dither': (_node, rig) => ({
    name: 'Dither',
    devices: ['guider'],
    execute: (signal) => ditherField(rig, signal),
  }),
};
