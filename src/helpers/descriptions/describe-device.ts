import type {
  CameraStatus,
  Device,
  FilterWheelStatus,
  FlatPanelStatus,
  FocuserStatus,
  GuiderStatus,
  MountStatus,
} from '@/api/types.gen';
import {
  formatNumber,
  formatQuantity,
  isKnown,
  joinDetails,
  type Reading,
  UNKNOWN_VALUE,
} from '@/helpers/formatting/format-number';

const GUIDER_STATE_NAMES = {
  stopped: 'Stopped',
  looping: 'Looping',
  calibrating: 'Calibrating',
  guiding: 'Guiding',
  starLost: 'Star lost',
  paused: 'Paused',
};

const COVER_STATE_NAMES = {
  open: 'Open',
  closed: 'Closed',
  moving: 'Moving',
  error: 'Fault',
};

export const PIER_SIDE_NAMES = {
  east: 'East',
  west: 'West',
  unknown: UNKNOWN_VALUE,
};

export const formatTemperature = (temperatureC: Reading) =>
  formatQuantity(temperatureC, '°C', 1);

export const formatGuidingError = (errorArcsec: Reading) =>
  formatQuantity(errorArcsec, '″', 2);

/** Some drivers keep reporting a slew while the mount is parked. */
export const isMountMoving = ({ parked, slewing, flipping }: MountStatus) =>
  !parked && (slewing || flipping);

export const describeMountState = ({
  parked,
  flipping,
  slewing,
  tracking,
}: MountStatus) => {
  if (parked) return 'Parked';
  if (flipping) return 'Flipping';
  if (slewing) return 'Slewing';
  return tracking ? 'Tracking' : 'Not tracking';
};

export const describeGuiderState = ({ state }: GuiderStatus) =>
  state ? GUIDER_STATE_NAMES[state] : UNKNOWN_VALUE;

export const describeCoverState = ({ cover }: FlatPanelStatus) =>
  cover ? COVER_STATE_NAMES[cover] : UNKNOWN_VALUE;

/** Null while the focuser is at rest. */
export const describeFocuserActivity = ({
  autofocusing,
  moving,
}: FocuserStatus) => {
  if (autofocusing) return 'Focusing';
  return moving ? 'Moving' : null;
};

export const describeCurrentFilter = ({
  filterId,
  filters,
  moving,
}: FilterWheelStatus) =>
  moving
    ? 'Changing'
    : (filters.find(({ id }) => id === filterId)?.name ?? UNKNOWN_VALUE);

const describeCooler = ({
  canCool,
  coolerOn,
  coolerPowerPercent,
}: CameraStatus) => {
  if (!canCool) return 'no cooler';
  if (!coolerOn) return 'cooler off';
  return `cooler ${isKnown(coolerPowerPercent) ? formatQuantity(coolerPowerPercent, '%') : 'on'}`;
};

/** The main readings of a controllable device in one line, such as "Tracking · alt 65°". */
export const summarizeDevice = ({ kind, status }: Device) => {
  if (!status) return 'Not connected';

  switch (kind) {
    case 'camera':
      return joinDetails(
        formatTemperature(status.temperatureC),
        describeCooler(status),
      );
    case 'mount':
      return joinDetails(
        describeMountState(status),
        !status.parked && `alt ${formatQuantity(status.altDeg, '°')}`,
      );
    case 'focuser':
      return joinDetails(
        describeFocuserActivity(status),
        formatNumber(status.position),
        isKnown(status.temperatureC) && formatTemperature(status.temperatureC),
      );
    case 'filterwheel':
      return describeCurrentFilter(status);
    case 'guider':
      return joinDetails(
        describeGuiderState(status),
        status.state === 'guiding' &&
          `RMS ${formatGuidingError(status.rmsTotalArcsec)}`,
      );
    case 'rotator':
      return joinDetails(
        status.moving && 'Rotating',
        formatQuantity(status.angleDeg, '°', 1),
      );
    case 'flatpanel':
      return joinDetails(
        status.lightOn ? 'Light on' : 'Light off',
        status.cover && `cover ${describeCoverState(status).toLowerCase()}`,
      );
    default:
      return 'Connected';
  }
};
