import { z } from 'zod';

import type {
  CommandRequest,
  CommandType,
} from '../../rig-protocol/commands.schemas.ts';
import type { DeviceKind } from '../../rig-protocol/devices.schemas.ts';
import type { DeviceInfo, Equipment } from '../nina/equipment.schemas.ts';
import type { NinaQuery } from '../nina/nina-client.ts';
import { NinaRefusalError } from '../nina/nina-errors.ts';
import type { RigServices } from '../rig-services.ts';
import { CommandError } from './command-errors.ts';

const SOFT_FAILURE_STATUS_CODE = 200;

export type RequestOf<Type extends CommandType> = Extract<
  CommandRequest,
  { type: Type }
>;

interface Expectation<State> {
  isDone: (state: State) => boolean;
  /** While true, only the command's own timeout limits the wait. */
  isBusy?: (state: State) => boolean;
  /** The reason that the user sees when the state is not reached. */
  failure: string;
}

/** What one running command uses to act on the rig and to confirm the result. */
export class CommandContext {
  readonly startTime: Date;
  private initialEquipment: Promise<Equipment> | undefined;

  constructor(
    readonly rig: RigServices,
    readonly signal: AbortSignal,
    /** The other commands that were running when this one arrived. */
    readonly concurrentTypes: CommandType[],
  ) {
    this.startTime = rig.runtime.clock.now();
  }

  /** Fresh device state from before the command acted; read once. */
  getInitialEquipment(): Promise<Equipment> {
    return (this.initialEquipment ??= this.rig.devices.readEquipment());
  }

  /**
   * Sends an action below `/equipment/` and throws on a refusal. A soft failure says as little
   * as a success does (a centering that worked gives `Slew failed`), so device state decides.
   */
  async sendAction(
    action: string,
    query: NinaQuery = {},
    timeoutMs?: number,
  ): Promise<void> {
    const request = { query, timeoutMs, signal: this.signal };
    try {
      await this.rig.nina.requestJson(
        `/equipment/${action}`,
        z.unknown(),
        request,
      );
    } catch (error) {
      const isSoftFailure =
        error instanceof NinaRefusalError &&
        error.statusCode === SOFT_FAILURE_STATUS_CODE;
      if (!isSoftFailure) throw error;
    }
  }

  /** For an action that N.I.N.A. answers only when it is over. The command's timeout applies. */
  sendBlockingAction(action: string, query: NinaQuery = {}): Promise<void> {
    return this.sendAction(action, query, 0);
  }

  async confirmState({
    isDone,
    isBusy,
    failure,
  }: Expectation<Equipment>): Promise<void> {
    const { devices, runtime } = this.rig;
    let equipment = await devices.readEquipment();
    let lastBusyMs = performance.now();
    while (!isDone(equipment)) {
      if (isBusy?.(equipment)) lastBusyMs = performance.now();
      if (
        performance.now() - lastBusyMs >
        runtime.timings.deviceIdleTimeoutMs
      ) {
        throw await this.createFailure(failure);
      }
      equipment = await devices.waitForPoll(this.signal);
    }
  }

  confirmDevice<Kind extends DeviceKind>(
    kind: Kind,
    { isDone, isBusy, failure }: Expectation<DeviceInfo<Kind>>,
  ): Promise<void> {
    const getDevice = (equipment: Equipment) => {
      const device = equipment[kind];
      if (!device)
        throw new CommandError(
          'failed',
          `${failure} The device is no longer connected.`,
        );
      return device;
    };
    return this.confirmState({
      isDone: (equipment) => isDone(getDevice(equipment)),
      isBusy: (equipment) => isBusy?.(getDevice(equipment)) ?? false,
      failure,
    });
  }

  /** A driver's reason never reaches a reply, so the failure quotes the log. */
  async createFailure(failure: string): Promise<CommandError> {
    const cause = await this.rig.log.findFailureCause(this.startTime);
    return new CommandError(
      'failed',
      cause ? `${failure} N.I.N.A.'s log says: ${cause}` : failure,
    );
  }
}
