import { DEGREES_PER_HOUR } from '../../../src/sky-image/render/vector.ts';
import { centerOnTarget } from '../devices/centering.ts';
import { changePierSide } from '../devices/meridian-flip.ts';
import {
  leavePark,
  moveToHome,
  moveToPark,
  slewToTarget,
  stopSlew,
} from '../devices/mount-motion.ts';
import { applyTrackingMode, getTrackingMode } from '../devices/mount-state.ts';
import { cancelOperation, startOperation, startTask } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { SlewTarget } from '../simulator.types.ts';
import {
  booleanParameter,
  type Endpoints,
  integerParameter,
  numberParameter,
  parseParameters,
} from './endpoint.ts';
import { createSoftFailure, Refusal, requireDevice } from './envelope.ts';

const MAX_TRACKING_MODE = 5;

const SLEW_PARAMETERS = {
  ra: numberParameter,
  dec: numberParameter,
  rotationAngle: numberParameter,
  center: booleanParameter,
  rotate: booleanParameter,
  waitForResult: booleanParameter,
};

function requireUnparkedMount(rig: Rig): void {
  requireDevice(rig, 'mount');
  if (rig.mount.isParked) throw new Refusal(409, 'Mount parked');
}

async function requestSlew(
  rig: Rig,
  target: SlewTarget,
  waitsForResult: boolean,
): Promise<string> {
  const slew = startTask(rig, (signal) => slewToTarget(rig, target, signal));
  if (!waitsForResult) return 'Slew started';
  if (await slew) return 'Slew finished';
  throw createSoftFailure('Slew failed');
}

/** The plugin answers `Slew failed` to a centering that succeeded, and 500 to one that failed. */
async function requestCentering(
  rig: Rig,
  target: SlewTarget,
  waitsForResult: boolean,
): Promise<string> {
  const centering = startOperation(rig, 'centering', (signal) =>
    centerOnTarget(rig, target, signal),
  );
  if (!waitsForResult) return 'Slew started';
  await centering;
  throw createSoftFailure('Slew failed');
}

/** As in N.I.N.A., no command checks the horizon, safety, a running sequence or a flip. */
export const MOUNT_ENDPOINTS: Endpoints = {
  '/equipment/mount/slew': (rig, parameters) => {
    const { ra, dec, rotationAngle, center, rotate, waitForResult } =
      parseParameters(parameters, SLEW_PARAMETERS);
    requireUnparkedMount(rig);
    const target = {
      raHours: ra / DEGREES_PER_HOUR,
      decDeg: dec,
      rotationDeg: rotate ? rotationAngle : null,
    };
    const requestMotion = center || rotate ? requestCentering : requestSlew;
    return requestMotion(rig, target, waitForResult);
  },

  '/equipment/mount/slew/stop': (rig) => {
    requireDevice(rig, 'mount');
    cancelOperation(rig, 'centering');
    stopSlew(rig);
    return 'Stopped slew';
  },

  '/equipment/mount/tracking': (rig, parameters) => {
    const { mode } = parseParameters(parameters, { mode: integerParameter });
    requireUnparkedMount(rig);
    if (mode < 0 || mode > MAX_TRACKING_MODE)
      throw new Refusal(400, 'Invalid tracking mode');
    if (rig.faults.rejectsTracking)
      throw createSoftFailure('Tracking mode changed');
    applyTrackingMode(rig, getTrackingMode(mode));
    return 'Tracking mode changed';
  },

  '/equipment/mount/park': (rig) => {
    requireDevice(rig, 'mount');
    if (rig.mount.isParked) return 'Mount already parked';
    void startTask(rig, (signal) => moveToPark(rig, signal));
    return 'Parking';
  },

  '/equipment/mount/unpark': (rig) => {
    requireDevice(rig, 'mount');
    if (!rig.mount.isParked) return 'Mount not parked';
    void startTask(rig, (signal) => leavePark(rig, signal));
    return 'Unparking';
  },

  '/equipment/mount/home': (rig) => {
    requireUnparkedMount(rig);
    if (rig.mount.isAtHome) return 'Mount already homed';
    void startTask(rig, (signal) => moveToHome(rig, signal));
    return 'Homing';
  },

  '/equipment/mount/flip': (rig) => {
    requireUnparkedMount(rig);
    void startTask(rig, (signal) => changePierSide(rig, signal));
    return 'Flipping';
  },
};
