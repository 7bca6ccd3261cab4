import type {
  CommandRequest,
  CommandStatus,
  CommandType,
} from '../../rig-protocol/commands.schemas.ts';
import type { CommandContext, RequestOf } from './command-context.ts';
import * as deviceCommands from './device-commands.ts';
import {
  abortSlew,
  centerTarget,
  flipTelescope,
  parkTelescope,
  setTracking,
  slewToTarget,
  unparkTelescope,
} from './mount-commands.ts';
import {
  startPolarAlignment,
  stopPolarAlignment,
} from './polar-alignment-commands.ts';
import { startSequence, validateSequence } from './sequence-commands.ts';
import { endNight, stopCapture } from './stop-commands.ts';

type ActionType = Exclude<CommandType, 'validateSequence'>;

/** Each resolves once the rig's state confirms the command, and throws otherwise. */
const HANDLERS: {
  [Type in ActionType]: (
    context: CommandContext,
    request: RequestOf<Type>,
  ) => Promise<void>;
} = {
  ...deviceCommands,
  slew: slewToTarget,
  slewAndCenter: centerTarget,
  abortSlew,
  setTracking,
  park: parkTelescope,
  unpark: unparkTelescope,
  flip: flipTelescope,
  startPolarAlignment,
  stopPolarAlignment,
  startSequence,
  stopCapture,
  endNight,
};

function runHandler<Type extends ActionType>(
  type: Type,
  context: CommandContext,
  request: RequestOf<Type>,
) {
  return HANDLERS[type](context, request);
}

export async function executeCommand(
  context: CommandContext,
  request: CommandRequest,
): Promise<CommandStatus> {
  if (request.type === 'validateSequence') {
    return {
      state: 'succeeded',
      validation: await validateSequence(context, request),
    };
  }
  await runHandler(request.type, context, request);
  return { state: 'succeeded' };
}
