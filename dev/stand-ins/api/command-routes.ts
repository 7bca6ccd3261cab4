import type {
  Command,
  CommandType,
  DeviceCommand,
  StreamEvent,
} from '@/api/types.gen';

import { buildCommand } from '../../fixtures/commands';
import type { PathParams, Route, StandInRequest } from './route';

const COMMAND_TYPES: Record<Route, CommandType> = {
  'POST /api/mount/slew': 'slew',
  'POST /api/mount/abort': 'abortSlew',
  'POST /api/mount/tracking': 'setTracking',
  'POST /api/mount/park': 'park',
  'POST /api/mount/unpark': 'unpark',
  'POST /api/mount/flip': 'flip',
  'POST /api/mount/start-polar-alignment': 'startPolarAlignment',
  'POST /api/mount/stop-polar-alignment': 'stopPolarAlignment',
  'POST /api/framing/slew': 'slewAndCenter',
  'POST /api/sequences/{id}/send': 'startSequence',
  'POST /api/night/stop': 'stopCapture',
  'POST /api/night/end': 'endNight',
};

type SetResponse = (
  route: Route,
  getBody: (request: StandInRequest, params: PathParams) => unknown,
) => void;

/** Accepts every command, and leaves it pending until the test settles it. */
export const registerCommandRoutes = (
  setResponse: SetResponse,
  emitEvent: (event: StreamEvent) => void,
) => {
  const commands: Command[] = [];

  const acceptCommand = (fields: Partial<Command>) => {
    const command = buildCommand(fields);
    commands.push(command);
    return command;
  };

  /** Changes the latest command, by default to succeeded, and emits it. */
  const settleCommand = (
    changes: Partial<Command> = { state: 'succeeded' },
  ) => {
    const command = commands.at(-1);
    if (!command) throw new Error('The stand-in API has received no command');
    emitEvent({ type: 'command', record: Object.assign(command, changes) });
  };

  for (const [route, type] of Object.entries(COMMAND_TYPES)) {
    setResponse(route as Route, () => acceptCommand({ type }));
  }
  setResponse('POST /api/devices/commands', (request) => {
    const body = request.body as DeviceCommand;
    return acceptCommand({
      type: body.type,
      kind: 'kind' in body ? body.kind : null,
    });
  });
  setResponse('GET /api/commands', () =>
    commands.filter(({ state }) => state === 'pending' || state === 'running'),
  );
  setResponse('GET /api/commands/{id}', (_request, params) =>
    commands.find(({ id }) => id === params.id),
  );

  return {
    commands,
    settleCommand,
    refuseCommand: (reason: string, source: Command['source'] = 'nina') =>
      settleCommand({ state: 'refused', source, reason }),
  };
};
