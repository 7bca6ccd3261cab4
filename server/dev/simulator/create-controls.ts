import { Refusal } from './api/envelope.ts';
import { connectDevice, disconnectDevice } from './devices/connection.ts';
import { buildDeviceInfo } from './devices/device-info.ts';
import { setSafety } from './devices/observatory.ts';
import { takeManualExposure } from './images/take-exposure.ts';
import { startTask } from './nina-process.ts';
import type { Rig } from './rig.ts';
import {
  isSequenceRunning,
  loadSavedSequence,
  startSequence,
} from './sequencer/sequencer.ts';
import type { Simulator } from './simulator.types.ts';

type Controls = Omit<
  Simulator,
  'url' | 'port' | 'replayPlan' | 'close' | 'restart' | 'dropSockets'
>;

function createTimeControls(rig: Rig) {
  return {
    setTimeScale: (timeScale) => {
      rig.settings.timeScale = timeScale;
    },
    setSlewDuration: (durationSec) => {
      rig.mount.slewDurationSec = durationSec;
    },
    holdMotion: () => rig.motionGate.setHeld(true),
    releaseMotion: () => rig.motionGate.setHeld(false),
    holdExposures: () => rig.exposureGate.setHeld(true),
    releaseExposure: () =>
      new Promise((resolve) => rig.exposureGate.addPermit(resolve)),
    resumeExposures: () => rig.exposureGate.setHeld(false),
  } satisfies Partial<Controls>;
}

function createFaultControls(rig: Rig) {
  return {
    refusePath: (path, error, statusCode = 409) =>
      rig.pathOverrides.set(path, {
        kind: 'refuse',
        refusal: new Refusal(statusCode, error),
      }),
    hangPath: (path, options = { isExecuted: false }) =>
      rig.pathOverrides.set(path, { kind: 'hang', ...options }),
    breakPath: (path) => rig.pathOverrides.set(path, { kind: 'break' }),
    restorePath: (path) => rig.pathOverrides.delete(path),
    sendSocketMessage: (response) => rig.sockets.emit('/v2/socket', response),
    setFaults: (faults) => Object.assign(rig.faults, faults),
    setSky: (sky) => Object.assign(rig.sky, sky),
    setSafety: (isSafe) => setSafety(rig, isSafe),
    setPolarError: (error) => Object.assign(rig.polarError, error),
    dropDevice: (kind) => disconnectDevice(rig, kind),
    makeFlipDue: () => {
      rig.mount.forcedFlip = 'due';
    },
  } satisfies Partial<Controls>;
}

/** What a user does at the rig's PC. */
function createDesktopControls(rig: Rig) {
  return {
    connectDevice: (kind) => connectDevice(rig, kind),
    takeFrame: (request = {}) =>
      startTask(rig, (signal) => takeManualExposure(rig, request, signal)),
    startSavedSequence: (name) => {
      if (isSequenceRunning(rig))
        throw new Error(`Cannot start "${name}" while a sequence is running`);
      loadSavedSequence(rig, name);
      startSequence(rig, true);
    },
    answerValidationDialog: (isAccepted) =>
      rig.nina.validationDialog.addPermit(isAccepted),
  } satisfies Partial<Controls>;
}

function createInspectors(rig: Rig) {
  return {
    getRequests: (path) =>
      rig.requests.filter(
        (request) => path === undefined || request.path === path,
      ),
    getLoadedSequenceText: () => rig.nina.sequence?.text ?? null,
    getLastSlewTarget: () => rig.mount.lastSlewTarget,
    getDeviceInfo: (kind) => buildDeviceInfo(rig, kind),
    getSavedFrames: () => [...rig.savedFrames],
    isSequenceRunning: () => isSequenceRunning(rig),
    isValidationDialogOpen: () => rig.nina.validationDialog.isHeld,
    waitForSequenceEnd: async () => rig.nina.sequenceRun?.end,
  } satisfies Partial<Controls>;
}

export function createControls(rig: Rig): Controls {
  return {
    ...createTimeControls(rig),
    ...createFaultControls(rig),
    ...createDesktopControls(rig),
    ...createInspectors(rig),
  };
}
