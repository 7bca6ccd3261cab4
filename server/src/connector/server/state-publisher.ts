import { hostname } from 'node:os';
import { isDeepStrictEqual } from 'node:util';

import type { DeviceReading } from '../../rig-protocol/devices.schemas.ts';
import type {
  ConnectorMessage,
  ConnectorStatus,
} from '../../rig-protocol/messages.schemas.ts';
import { sanitizeName } from '../support/text.ts';
import { SECOND_MS } from '../support/time.ts';
import { CONNECTOR_VERSION } from '../version.ts';
import { hasReadingChanged } from './reading-changes.ts';
import type { ServerSocket } from './server-socket.ts';

type StateMessage = Extract<
  ConnectorMessage,
  { type: 'status' | 'profile' | 'savedSequences' | 'polarAlignment' }
>;
type NinaStatus = Pick<ConnectorStatus, 'ninaVersion' | 'ninaProblem'>;
type Backlog = Pick<ConnectorStatus, 'backlogFrameCount' | 'backlogBytes'>;

/** Sends the rig's state to the server when it changes, and all of it after a reconnect. */
export class StatePublisher {
  private readonly messages = new Map<StateMessage['type'], StateMessage>();
  private readonly sentReadings = new Map<
    DeviceReading['kind'],
    { reading: DeviceReading; sentAtMs: number }
  >();
  private readings: DeviceReading[] = [];
  private ninaStatus: NinaStatus | null = null;
  private backlog: Backlog = { backlogFrameCount: 0, backlogBytes: 0 };

  constructor(private readonly socket: ServerSocket) {}

  publishMessage(message: StateMessage): void {
    if (isDeepStrictEqual(this.messages.get(message.type), message)) return;
    this.messages.set(message.type, message);
    this.socket.sendMessage(message);
  }

  publishNinaStatus(ninaStatus: NinaStatus): void {
    this.ninaStatus = ninaStatus;
    this.publishStatus();
  }

  publishBacklog(backlog: Backlog): void {
    this.backlog = backlog;
    this.publishStatus();
  }

  publishDevices(readings: DeviceReading[]): void {
    const nowMs = performance.now();
    this.readings = readings;
    const devices = readings.filter((reading) => {
      const sent = this.sentReadings.get(reading.kind);
      return (
        !sent ||
        hasReadingChanged(
          sent.reading,
          reading,
          (nowMs - sent.sentAtMs) / SECOND_MS,
        )
      );
    });
    for (const reading of devices) {
      this.sentReadings.set(reading.kind, { reading, sentAtMs: nowMs });
    }
    if (devices.length > 0)
      this.socket.sendMessage({ type: 'devices', devices });
  }

  resendState(): void {
    this.sentReadings.clear();
    this.publishDevices(this.readings);
    for (const message of this.messages.values())
      this.socket.sendMessage(message);
  }

  private publishStatus(): void {
    if (!this.ninaStatus) return;
    this.publishMessage({
      type: 'status',
      status: {
        computerName: sanitizeName(hostname()) ?? 'Rig PC',
        connectorVersion: CONNECTOR_VERSION,
        ...this.ninaStatus,
        ...this.backlog,
      },
    });
  }
}
