import type { DeviceKind } from '../../rig-protocol/devices.schemas.ts';
import { getAngleDifferenceDeg } from '../sky/coordinates.ts';
import type { CommandContext, RequestOf } from './command-context.ts';

/** Makes N.I.N.A. use the duration from the user's profile. */
const PROFILE_DURATION = -1;
const SET_POINT_TOLERANCE_C = 0.5;
const ROTATOR_TOLERANCE_DEG = 1;
const ACTIVE_GUIDER_STATES = ['Guiding', 'Calibrating', 'LostLock'];

function getDevicePath(kind: DeviceKind): string {
  return kind === 'flatpanel' ? 'flatdevice' : kind;
}

export async function connectDevice(
  context: CommandContext,
  { kind }: RequestOf<'connectDevice'>,
) {
  // N.I.N.A. would disconnect a connected device first.
  if ((await context.getInitialEquipment())[kind]) return;
  await context.sendBlockingAction(`${getDevicePath(kind)}/connect`);
  await context.confirmState({
    isDone: (equipment) => equipment[kind] !== null,
    failure: 'The device did not connect.',
  });
}

export async function disconnectDevice(
  context: CommandContext,
  { kind }: RequestOf<'disconnectDevice'>,
) {
  await context.sendBlockingAction(`${getDevicePath(kind)}/disconnect`);
  await context.confirmState({
    isDone: (equipment) => equipment[kind] === null,
    failure: 'The device did not disconnect.',
  });
}

/** Succeeds once cooling is under way: N.I.N.A. moves the set point in steps over minutes. */
export async function coolCamera(
  context: CommandContext,
  { setPointC }: RequestOf<'coolCamera'>,
) {
  const { camera: initial } = await context.getInitialEquipment();
  const getDistanceC = (currentC: number | null) =>
    Math.abs((currentC ?? setPointC) - setPointC);
  const initialDistanceC = initial?.CoolerOn
    ? getDistanceC(initial.TemperatureSetPoint)
    : Infinity;
  await context.sendAction('camera/cool', {
    temperature: setPointC,
    minutes: PROFILE_DURATION,
  });
  await context.confirmDevice('camera', {
    isDone: (camera) =>
      camera.CoolerOn &&
      getDistanceC(camera.TemperatureSetPoint) <
        Math.max(initialDistanceC, SET_POINT_TOLERANCE_C),
    isBusy: (camera) => camera.CoolerOn,
    failure: 'The cooler did not switch on.',
  });
}

export async function warmCamera(context: CommandContext) {
  await context.sendAction('camera/warm', { minutes: PROFILE_DURATION });
  await context.confirmDevice('camera', {
    isDone: (camera) => !camera.CoolerOn,
    isBusy: (camera) => camera.CoolerOn,
    failure: 'The camera did not warm up.',
  });
}

export async function moveFocuser(
  context: CommandContext,
  { position }: RequestOf<'moveFocuser'>,
) {
  await context.sendAction('focuser/move', { position });
  await context.confirmDevice('focuser', {
    isDone: (focuser) => focuser.Position === position && !focuser.IsMoving,
    isBusy: (focuser) => focuser.IsMoving || focuser.IsSettling,
    failure: `The focuser did not reach position ${position}.`,
  });
}

export async function runAutofocus(context: CommandContext) {
  const { activity, events } = context.rig;
  const countFinishedRuns = () =>
    events.history.filter(({ Event }) => Event === 'AUTOFOCUS-FINISHED').length;
  await activity.synchronize();
  const initialCount = countFinishedRuns();
  await context.sendAction('focuser/auto-focus');
  await context.confirmDevice('focuser', {
    isDone: () => countFinishedRuns() > initialCount,
    isBusy: () => events.getAutofocusStatus().autofocusing,
    failure: 'Autofocus did not find the focus.',
  });
}

export async function changeFilter(
  context: CommandContext,
  { filterId }: RequestOf<'changeFilter'>,
) {
  await context.sendAction('filterwheel/change-filter', { filterId });
  await context.confirmDevice('filterwheel', {
    isDone: (wheel) => wheel.SelectedFilter?.Id === filterId && !wheel.IsMoving,
    isBusy: (wheel) => wheel.IsMoving,
    failure: 'The filter did not change.',
  });
}

export async function startGuiding(context: CommandContext) {
  await context.sendBlockingAction('guider/start');
  await context.confirmDevice('guider', {
    isDone: (guider) => guider.State === 'Guiding',
    isBusy: (guider) => guider.State === 'Calibrating',
    failure: 'Guiding did not start.',
  });
}

export async function stopGuiding(context: CommandContext) {
  await context.sendBlockingAction('guider/stop');
  await context.confirmDevice('guider', {
    isDone: (guider) => !ACTIVE_GUIDER_STATES.includes(guider.State),
    failure: 'Guiding did not stop.',
  });
}

/** N.I.N.A. may choose the opposite angle, which frames the same field, to respect a range limit. */
export async function moveRotator(
  context: CommandContext,
  { angleDeg }: RequestOf<'moveRotator'>,
) {
  const initialDeg =
    (await context.getInitialEquipment()).rotator?.Position ?? null;
  const isNear = (positionDeg: number | null, expectedDeg: number) =>
    positionDeg !== null &&
    getAngleDifferenceDeg(positionDeg, expectedDeg) < ROTATOR_TOLERANCE_DEG;
  const oppositeDeg = angleDeg + 180;
  const acceptedAnglesDeg = isNear(initialDeg, oppositeDeg)
    ? [angleDeg]
    : [angleDeg, oppositeDeg];
  await context.sendAction('rotator/move', { position: angleDeg });
  await context.confirmDevice('rotator', {
    isDone: (rotator) =>
      !rotator.IsMoving &&
      acceptedAnglesDeg.some((expectedDeg) =>
        isNear(rotator.Position, expectedDeg),
      ),
    isBusy: (rotator) => rotator.IsMoving,
    failure: `The rotator did not reach ${angleDeg}°.`,
  });
}

export async function setFlatLight(
  context: CommandContext,
  { lightOn }: RequestOf<'setFlatLight'>,
) {
  await context.sendAction('flatdevice/set-light', { on: lightOn });
  await context.confirmDevice('flatpanel', {
    isDone: (panel) => panel.LightOn === lightOn,
    failure: `The light did not switch ${lightOn ? 'on' : 'off'}.`,
  });
}

export async function setFlatBrightness(
  context: CommandContext,
  { brightness }: RequestOf<'setFlatBrightness'>,
) {
  await context.sendAction('flatdevice/set-brightness', { brightness });
  await context.confirmDevice('flatpanel', {
    isDone: (panel) => panel.Brightness === brightness,
    failure: `The panel did not reach brightness ${brightness}.`,
  });
}

export async function setFlatCover(
  context: CommandContext,
  { cover }: RequestOf<'setFlatCover'>,
) {
  const closed = cover === 'closed';
  await context.sendAction('flatdevice/set-cover', { closed });
  await context.confirmDevice('flatpanel', {
    isDone: (panel) => panel.CoverState === (closed ? 'Closed' : 'Open'),
    isBusy: (panel) => panel.CoverState === 'NeitherOpenNorClosed',
    failure: `The cover did not ${closed ? 'close' : 'open'}.`,
  });
}
