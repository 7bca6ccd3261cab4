import type { DeviceInfo } from '../nina/equipment.schemas.ts';
import {
  getMountPosition,
  getPierSide,
  isMountParked,
  isMountSlewing,
} from '../nina/mount-state.ts';
import { NinaRefusalError } from '../nina/nina-errors.ts';
import { fetchSequenceTree } from '../nina/nina-queries.ts';
import { isSequenceRunning } from '../nina/sequence-tree.ts';
import {
  DEGREES_PER_HOUR,
  type EquatorialPosition,
  getAngleDifferenceDeg,
  getSeparationDeg,
} from '../sky/coordinates.ts';
import type { CommandContext, RequestOf } from './command-context.ts';
import { cancelManualOperations, stopCapture } from './stop-commands.ts';

const ARRIVAL_TOLERANCE_DEG = 0.1;
const TRACKING_MODES = { sidereal: 0, stopped: 4 };

/** More than tracking covers between two polls. */
const MIN_MOTION_DEG = 0.5;

/** The slew endpoint takes both coordinates in degrees, J2000. */
function getSlewQuery({ raHours, decDeg }: EquatorialPosition) {
  return {
    ra: (raHours * DEGREES_PER_HOUR).toFixed(6),
    dec: decDeg.toFixed(6),
  };
}

function isAtTarget(
  position: EquatorialPosition | null,
  target: EquatorialPosition,
): boolean {
  return (
    position !== null &&
    getSeparationDeg(position, target) < ARRIVAL_TOLERANCE_DEG
  );
}

function confirmArrival(
  context: CommandContext,
  target: RequestOf<'slew' | 'slewAndCenter'>,
) {
  const { clock } = context.rig.runtime;
  return context.confirmDevice('mount', {
    isDone: (mount) =>
      !isMountSlewing(mount) &&
      isAtTarget(getMountPosition(mount, clock.now()), target),
    isBusy: isMountSlewing,
    failure: `The mount did not reach ${target.targetName}.`,
  });
}

async function isSolvedAtTarget(
  context: CommandContext,
  target: EquatorialPosition,
): Promise<boolean> {
  const solve = (await context.rig.log.collectPlateSolves()).at(-1);
  if (!solve || new Date(solve.at) < context.startTime) return false;
  const { raHours, decDeg } = solve.payload;
  return (
    raHours !== null &&
    decDeg !== null &&
    isAtTarget({ raHours, decDeg }, target)
  );
}

export async function slewToTarget(
  context: CommandContext,
  request: RequestOf<'slew'>,
) {
  await context.sendAction('mount/slew', getSlewQuery(request));
  await confirmArrival(context, request);
}

export async function centerTarget(
  context: CommandContext,
  request: RequestOf<'slewAndCenter'>,
) {
  const { rotator } = await context.getInitialEquipment();
  try {
    await context.sendBlockingAction('mount/slew', {
      ...getSlewQuery(request),
      ...(rotator
        ? { rotate: true, rotationAngle: request.rotationDeg }
        : { center: true }),
      waitForResult: true,
    });
  } catch (error) {
    // A failed centering answers only `Unknown error`.
    if (!(error instanceof NinaRefusalError) || error.statusCode !== 500)
      throw error;
    throw await context.createFailure(
      `N.I.N.A. could not centre ${request.targetName}.`,
    );
  }
  // A mount that takes no sync is centered while its own coordinates are off.
  if (!(await isSolvedAtTarget(context, request)))
    await confirmArrival(context, request);
}

export async function abortSlew(context: CommandContext) {
  const { aligner } = context.rig;
  if (aligner.isAligning()) await aligner.stopAlignment();
  await context.sendAction('mount/slew/stop');
  await context.confirmDevice('mount', {
    isDone: (mount) => !isMountSlewing(mount),
    failure: 'The mount is still moving.',
  });
}

export async function setTracking(
  context: CommandContext,
  { tracking }: RequestOf<'setTracking'>,
) {
  const mode = tracking ? TRACKING_MODES.sidereal : TRACKING_MODES.stopped;
  await context.sendAction('mount/tracking', { mode });
  await context.confirmDevice('mount', {
    isDone: (mount) => mount.TrackingEnabled === tracking,
    failure: `Tracking did not ${tracking ? 'start' : 'stop'}.`,
  });
}

export async function parkTelescope(context: CommandContext) {
  const { nina, captureState } = context.rig;
  const tree = await fetchSequenceTree(nina);
  const isStopNeeded = tree
    ? isSequenceRunning(tree)
    : captureState.value.capture !== null;
  if (isStopNeeded) await stopCapture(context);
  await cancelManualOperations(context);
  await context.sendAction('mount/park');
  await context.confirmDevice('mount', {
    isDone: isMountParked,
    isBusy: createMotionDetector(),
    failure: 'The mount did not park.',
  });
}

/** Some drivers leave `Slewing` unset while they park, so a changing altitude or azimuth counts too. */
function createMotionDetector(): (mount: DeviceInfo<'mount'>) => boolean {
  let previous: DeviceInfo<'mount'> | undefined;
  return (mount) => {
    const { Altitude, Azimuth } = previous ?? mount;
    previous = mount;
    const hasMoved =
      getAngleDifferenceDeg(mount.Altitude ?? 0, Altitude ?? 0) >
        MIN_MOTION_DEG ||
      getAngleDifferenceDeg(mount.Azimuth ?? 0, Azimuth ?? 0) > MIN_MOTION_DEG;
    return hasMoved || isMountSlewing(mount);
  };
}

export async function unparkTelescope(context: CommandContext) {
  await context.sendAction('mount/unpark');
  await context.confirmDevice('mount', {
    isDone: (mount) => !mount.AtPark,
    failure: 'The mount did not unpark.',
  });
}

/** Only the mechanical flip: N.I.N.A. neither recenters nor sends flip events for it. */
export async function flipTelescope(context: CommandContext) {
  const { devices } = context.rig;
  const initialSide = getPierSide((await context.getInitialEquipment()).mount);
  await context.sendAction('mount/flip');
  devices.isFlipCommanded = true;
  try {
    await context.confirmDevice('mount', {
      isDone: (mount) =>
        !isMountSlewing(mount) &&
        ![initialSide, 'unknown'].includes(getPierSide(mount)),
      isBusy: isMountSlewing,
      failure: 'The mount stayed on the same side of the pier.',
    });
  } finally {
    devices.isFlipCommanded = false;
  }
}
