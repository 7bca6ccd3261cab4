import type { Command, CommandType } from '@/api/types.gen';
import { getApiError } from '@/helpers/api-error';

export interface CommandFailure {
  title: string;
  /** As the server or N.I.N.A. gave it. */
  reason: string | null;
}

const SOURCE_NAMES = { nina: 'N.I.N.A.', culmina: 'Culmina' };

/** Each name follows "the". */
const COMMAND_NAMES: Record<CommandType, string> = {
  connectDevice: 'connection',
  disconnectDevice: 'disconnection',
  coolCamera: 'cool-down',
  warmCamera: 'warm-up',
  moveFocuser: 'focuser move',
  runAutofocus: 'autofocus run',
  changeFilter: 'filter change',
  startGuiding: 'guiding start',
  stopGuiding: 'guiding stop',
  moveRotator: 'rotation',
  setFlatLight: 'light change',
  setFlatBrightness: 'brightness change',
  setFlatCover: 'cover move',
  slew: 'slew',
  slewAndCenter: 'slew',
  abortSlew: 'abort',
  setTracking: 'tracking change',
  park: 'park',
  unpark: 'unpark',
  flip: 'meridian flip',
  startPolarAlignment: 'polar alignment',
  stopPolarAlignment: 'alignment stop',
  validateSequence: 'sequence check',
  startSequence: 'sequence start',
  stopCapture: 'sequence stop',
  endNight: 'end of the night',
};

/** Null for a command that is running or has succeeded. */
export const describeCommandFailure = (
  command: Pick<Command, 'type' | 'state' | 'source' | 'reason'> | undefined,
): CommandFailure | null => {
  if (!command) return null;
  const { type, state, source, reason } = command;
  const name = COMMAND_NAMES[type];

  switch (state) {
    case 'refused':
      return {
        title: `${SOURCE_NAMES[source ?? 'culmina']} refused the ${name}`,
        reason,
      };
    case 'failed':
      return {
        title:
          source === 'nina'
            ? `The ${name} failed in N.I.N.A.`
            : `The ${name} failed`,
        reason,
      };
    case 'unknown':
      return { title: `The ${name} was not confirmed`, reason };
    default:
      return null;
  }
};

/** Only a rejection by the server proves that the command did not run. */
export const describeRequestFailure = (type: CommandType, error: unknown) => {
  const apiError = getApiError(error);
  if (apiError && apiError.code !== 'internal') {
    return describeCommandFailure({
      type,
      state: 'refused',
      source: 'culmina',
      reason: apiError.message,
    });
  }
  const reason =
    'The server did not answer. Check the device before you try again.';
  return describeCommandFailure({
    type,
    state: 'unknown',
    source: null,
    reason,
  });
};

export const describeUnsentCommand = (type: CommandType): CommandFailure => ({
  title: `The ${COMMAND_NAMES[type]} was not sent`,
  reason: 'The rig was not reachable. Try again once it is.',
});
