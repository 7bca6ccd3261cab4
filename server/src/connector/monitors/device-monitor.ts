import { EventEmitter, once } from 'node:events';

import type { CaptureTracker } from '../capture/capture-tracker.ts';
import type { Runtime } from '../connector.types.ts';
import { getDeviceReadings } from '../nina/device-readings.ts';
import type { Equipment, GuideGraph } from '../nina/equipment.schemas.ts';
import { isSequenceFlipping } from '../nina/event-history.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import { NinaUnreachableError } from '../nina/nina-errors.ts';
import { fetchEquipment, fetchGuideGraph } from '../nina/nina-queries.ts';
import type { StatePublisher } from '../server/state-publisher.ts';
import { Schedule } from '../support/schedule.ts';
import type { EventCollector } from './event-collector.ts';
import type { ProfileMonitor } from './profile-monitor.ts';

const GUIDING_STATES = ['Guiding', 'LostLock'];

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  publisher: StatePublisher;
  profile: ProfileMonitor;
  events: EventCollector;
  tracker: CaptureTracker;
}

/** Polls the devices for the phones and for every command that waits for a confirmation. */
export class DeviceMonitor {
  /** Set while a flip command runs, for which N.I.N.A. sends no events. */
  isFlipCommanded = false;
  private readonly polls = new EventEmitter().setMaxListeners(0);
  private readonly schedule = new Schedule<'guideGraph'>();
  private guideGraph: GuideGraph | null = null;
  private polledEquipment: Equipment | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Reads the devices now and publishes what changed. */
  async readEquipment(): Promise<Equipment> {
    const { runtime, nina, publisher, profile, events, tracker } =
      this.dependencies;
    const equipment = await fetchEquipment(nina);
    publisher.publishDevices(
      getDeviceReadings(equipment, {
        now: runtime.clock.now(),
        isFlipping: this.isFlipCommanded || isSequenceFlipping(events.history),
        autofocus: events.getAutofocusStatus(),
        guideGraph: this.guideGraph,
        deviceNames: profile.getDeviceNames(),
      }),
    );
    await tracker.observeEquipment(equipment);
    await profile.observeEquipment(equipment);
    return equipment;
  }

  async pollDevices(): Promise<void> {
    const { runtime, nina } = this.dependencies;
    const equipment = await this.readEquipment();
    this.announcePoll(equipment);
    if (!equipment.guider) {
      this.guideGraph = null;
    } else if (GUIDING_STATES.includes(equipment.guider.State)) {
      await this.schedule.runIfDue(
        'guideGraph',
        runtime.timings.guideGraphPollIntervalMs,
        async () => {
          this.guideGraph = await fetchGuideGraph(nina);
        },
      );
    }
  }

  /** Null tells the waiting commands that N.I.N.A. is lost. */
  announcePoll(equipment: Equipment | null): void {
    this.polledEquipment = equipment;
    this.polls.emit('poll');
  }

  hasWaitingCommand(): boolean {
    return this.polls.listenerCount('poll') > 0;
  }

  /** Shares the next regular poll, so that waiting adds no requests. */
  async waitForPoll(signal: AbortSignal): Promise<Equipment> {
    await once(this.polls, 'poll', { signal });
    if (!this.polledEquipment)
      throw new NinaUnreachableError('N.I.N.A. stopped answering');
    return this.polledEquipment;
  }
}
