import type { CommandType } from './commands.schemas.ts';

const MINUTE_MS = 60_000;

export const HEARTBEAT_INTERVAL_MS = 10_000;

/** Either side closes a socket that has been silent for this long. */
export const SOCKET_IDLE_TIMEOUT_MS = 35_000;

/** The connector drops a command that reaches it later than this after it was issued. */
export const COMMAND_DELIVERY_TIMEOUT_MS = 10_000;

/** Time that a device has to confirm each command. */
export const COMMAND_COMPLETION_TIMEOUTS_MS: Record<CommandType, number> = {
  connectDevice: 2 * MINUTE_MS,
  disconnectDevice: MINUTE_MS,
  coolCamera: MINUTE_MS,
  warmCamera: 30 * MINUTE_MS,
  moveFocuser: 3 * MINUTE_MS,
  runAutofocus: 15 * MINUTE_MS,
  changeFilter: MINUTE_MS,
  startGuiding: 10 * MINUTE_MS,
  stopGuiding: MINUTE_MS,
  moveRotator: 3 * MINUTE_MS,
  setFlatLight: MINUTE_MS,
  setFlatBrightness: MINUTE_MS,
  setFlatCover: 2 * MINUTE_MS,
  slew: 11 * MINUTE_MS,
  slewAndCenter: 25 * MINUTE_MS,
  abortSlew: MINUTE_MS,
  setTracking: MINUTE_MS,
  park: 5 * MINUTE_MS,
  unpark: MINUTE_MS,
  flip: 10 * MINUTE_MS,
  startPolarAlignment: 2 * MINUTE_MS,
  stopPolarAlignment: MINUTE_MS,
  validateSequence: MINUTE_MS / 3,
  startSequence: MINUTE_MS,
  stopCapture: 2 * MINUTE_MS,
  endNight: 30 * MINUTE_MS,
};
