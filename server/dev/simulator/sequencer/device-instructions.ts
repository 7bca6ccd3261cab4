import { z } from 'zod';

import { coolSensor, warmSensor } from '../devices/camera.ts';
import {
  connectDevice,
  disconnectDevice,
  isConnected,
} from '../devices/connection.ts';
import {
  moveCover,
  setPanelBrightness,
  setPanelLight,
} from '../devices/flat-panel.ts';
import type { DomeState } from '../devices/observatory.ts';
import type { Rig } from '../rig.ts';
import { waitForMotion } from '../time/simulated-time.ts';
import type {
  Behavior,
  BehaviorFactories,
  InstructionActions,
} from './sequence.types.ts';

const DOME_MOTION_DURATION_SEC = 20;

const coolingSchema = z.object({
  Temperature: z.number().default(0),
  Duration: z.number().default(0),
});
const panelSchema = z.object({
  Brightness: z.int().default(0),
  OnOff: z.boolean().default(false),
});

function listCoolerIssues(rig: Rig): string[] {
  return rig.settings.equipment.hasCooler
    ? []
    : ['Camera does not support temperature regulation'];
}

function createCoverInstruction(
  rig: Rig,
  name: string,
  coverState: 'Open' | 'Closed',
): Behavior & InstructionActions {
  return {
    name,
    devices: ['flatdevice'],
    listIssues: () =>
      rig.settings.equipment.hasFlatCover
        ? []
        : ['Flat panel cannot open or close'],
    execute: (signal) => moveCover(rig, coverState, signal),
  };
}

function createDomeInstruction(
  rig: Rig,
  name: string,
  change: Partial<DomeState>,
): Behavior & InstructionActions {
  return {
    name,
    devices: ['dome'],
    execute: async (signal) => {
      await waitForMotion(rig, DOME_MOTION_DURATION_SEC, signal);
      Object.assign(rig.dome, change);
    },
  };
}

export const DEVICE_INSTRUCTIONS: BehaviorFactories<InstructionActions> = {
  'SequenceItem.Camera.CoolCamera': (node, rig) => {
    const { Temperature, Duration } = coolingSchema.parse(node);
    return {
      name: 'Cool Camera',
      devices: ['camera'],
      listIssues: () => listCoolerIssues(rig),
      execute: (signal) => coolSensor(rig, Temperature, Duration, signal),
      getProgressFields: () => ({ Temperature, MinCoolingTime: Duration }),
    };
  },

  'SequenceItem.Camera.WarmCamera': (node, rig) => {
    const { Duration } = coolingSchema.parse(node);
    return {
      name: 'Warm Camera',
      devices: ['camera'],
      listIssues: () => listCoolerIssues(rig),
      execute: (signal) => warmSensor(rig, Duration, signal),
      getProgressFields: () => ({ MinWarmingTime: Duration }),
    };
  },

  'SequenceItem.FlatDevice.OpenCover': (_node, rig) =>
    createCoverInstruction(rig, 'Open Flat Panel Cover', 'Open'),
  'SequenceItem.FlatDevice.CloseCover': (_node, rig) =>
    createCoverInstruction(rig, 'Close Flat Panel Cover', 'Closed'),

  'SequenceItem.FlatDevice.SetBrightness': (node, rig) => {
    const { Brightness } = panelSchema.parse(node);
    return {
      name: 'Set Brightness',
      devices: ['flatdevice'],
      execute: () => setPanelBrightness(rig, Brightness),
    };
  },

  'SequenceItem.FlatDevice.ToggleLight': (node, rig) => {
    const { OnOff } = panelSchema.parse(node);
    return {
      name: 'Toggle Light',
      devices: ['flatdevice'],
      execute: () => setPanelLight(rig, OnOff),
    };
  },

  'SequenceItem.Dome.OpenDomeShutter': (_node, rig) =>
    createDomeInstruction(rig, 'Open Dome Shutter', { isShutterOpen: true }),
  'SequenceItem.Dome.CloseDomeShutter': (_node, rig) =>
    createDomeInstruction(rig, 'Close Dome Shutter', { isShutterOpen: false }),
  'SequenceItem.Dome.FindHomeDome': (_node, rig) =>
    createDomeInstruction(rig, 'Find Dome Home', { isParked: false }),
  'SequenceItem.Dome.ParkDome': (_node, rig) =>
    createDomeInstruction(rig, 'Park Dome', { isParked: true }),
  'SequenceItem.Dome.EnableDomeSynchronization': (_node, rig) =>
    createDomeInstruction(rig, 'Enable Dome Sync', { isFollowing: true }),
  'SequenceItem.Dome.DisableDomeSynchronization': (_node, rig) =>
    createDomeInstruction(rig, 'Disable Dome Sync', { isFollowing: false }),

  'SequenceItem.Connect.ConnectAllEquipment': (_node, rig) => ({
    name: 'Connect All Equipment',
    execute: () => {
      for (const kind of rig.settings.equipment.devices) {
        if (!isConnected(rig, kind)) connectDevice(rig, kind);
      }
    },
  }),

  'SequenceItem.Connect.DisconnectAllEquipment': (_node, rig) => ({
    name: 'Disconnect All Equipment',
    execute: () =>
      rig.connectedDevices.forEach((kind) => disconnectDevice(rig, kind)),
  }),
};
