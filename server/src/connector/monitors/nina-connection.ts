import { isSkyFrame } from '../frames/frame-reports.ts';
import { socketEventSchema } from '../nina/history.schemas.ts';
import { NinaUnreachableError } from '../nina/nina-errors.ts';
import { checkVersions } from '../nina/plugin-version.ts';
import type { RigServices } from '../rig-services.ts';
import { getErrorMessage } from '../support/errors.ts';
import { Schedule } from '../support/schedule.ts';
import { sanitizeMessage, sanitizeName } from '../support/text.ts';
import { Trigger, waitForDelay } from '../support/trigger.ts';
import { TRACKED_EVENT_PATTERN } from './event-collector.ts';
import { CATCH_UP_LINE_COUNT } from './log-monitor.ts';

const THROTTLED_INTERVAL_COUNT = 4;
const DEVICE_EVENT_PATTERN = /(CONNECTED|PARKED|-FLIP|SAFETY-CHANGED)$/;

/** Keeps the connection to N.I.N.A. and runs the polling loops for as long as it holds. */
export class NinaConnection {
  private readonly triggers = {
    devices: new Trigger(),
    activity: new Trigger(),
    settings: new Trigger(),
  };
  private readonly schedule = new Schedule<'settings' | 'log'>();
  private hasLogGap = true;
  private problem: string | null = null;
  private loggedFailure: string | null = null;

  constructor(private readonly rig: RigServices) {}

  async maintainConnection(): Promise<void> {
    const { signal, timings } = this.rig.runtime;
    while (!signal.aborted) {
      await this.runConnection().catch((error: unknown) =>
        this.handleFailure(error),
      );
      await waitForDelay(timings.ninaReconnectDelayMs, signal);
    }
  }

  /** Rejects when N.I.N.A. cannot be used, and resolves when an established connection ends. */
  private async runConnection(): Promise<void> {
    const { runtime, nina, publisher, profile, devices, activity } = this.rig;
    const ninaVersion = await checkVersions(nina);
    const { socket, closed } = await nina.openSocket('socket', (response) =>
      this.handleEvent(response),
    );
    const connection = new AbortController();
    socket.on('close', () => {
      connection.abort();
      activity.schedule.markAllDue();
    });
    try {
      this.hasLogGap = true;
      this.schedule.markAllDue();
      activity.schedule.markAllDue();
      await profile.refreshPlugins();
      await this.pollSettings();
      await devices.pollDevices();
      this.problem = null;
      publisher.publishNinaStatus({
        ninaVersion: sanitizeName(ninaVersion),
        ninaProblem: null,
      });
      runtime.logger.info(`Connected to N.I.N.A. ${ninaVersion}.`);
      await this.runLoops(connection);
    } finally {
      socket.terminate();
      await closed;
    }
  }

  private async runLoops(connection: AbortController): Promise<void> {
    const { devices, activity } = this.rig;
    const { signal } = connection;
    const pollDevices = () =>
      devices.pollDevices().catch((error: unknown) => {
        connection.abort();
        throw error;
      });
    await Promise.all([
      this.runLoop(this.triggers.devices, signal, pollDevices),
      this.runLoop(this.triggers.activity, signal, () =>
        activity.pollActivity(),
      ),
      this.runLoop(this.triggers.settings, signal, async () => {
        await this.pollSettings();
        await this.pollLog();
      }),
    ]);
  }

  private async runLoop(
    trigger: Trigger,
    signal: AbortSignal,
    pollOnce: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await pollOnce().catch((error: unknown) => this.logFailure(error));
      await this.waitForNextPoll(trigger, signal);
    }
  }

  /** Above the request limit a loop skips intervals, except the device loop while a command waits for it. */
  private async waitForNextPoll(
    trigger: Trigger,
    signal: AbortSignal,
  ): Promise<void> {
    const { runtime, nina, devices } = this.rig;
    const { devicePollIntervalMs, pollingLimitPerMinute } = runtime.timings;
    for (let index = 0; index < THROTTLED_INTERVAL_COUNT; index++) {
      const isNotified = await trigger.wait(signal, devicePollIntervalMs);
      const isAwaited =
        trigger === this.triggers.devices && devices.hasWaitingCommand();
      const isThrottled =
        nina.countRequestsInLastMinute() > pollingLimitPerMinute;
      if (isNotified || isAwaited || !isThrottled) return;
    }
  }

  private pollSettings(): Promise<void> {
    const { runtime, profile } = this.rig;
    return this.schedule.runIfDue(
      'settings',
      runtime.timings.profilePollIntervalMs,
      () => profile.refreshSettings(),
    );
  }

  private pollLog(): Promise<void> {
    const { runtime, log } = this.rig;
    return this.schedule.runIfDue(
      'log',
      runtime.timings.logPollIntervalMs,
      async () => {
        await log.collectPlateSolves(
          this.hasLogGap ? CATCH_UP_LINE_COUNT : undefined,
        );
        this.hasLogGap = false;
      },
    );
  }

  private handleEvent(response: unknown): void {
    const event = socketEventSchema.safeParse(response).data;
    if (!event) return;
    const { schedule } = this.rig.activity;
    if (event.Event === 'IMAGE-SAVE') {
      schedule.markDue('frames');
      // Calibration frames can come every second, and nobody waits for them.
      if (event.ImageStatistics && isSkyFrame(event.ImageStatistics))
        this.triggers.activity.notify();
    }
    if (TRACKED_EVENT_PATTERN.test(event.Event)) {
      schedule.markDue('events');
      if (event.Event === 'SEQUENCE-STARTING') schedule.markDue('sequence');
      this.triggers.activity.notify();
    }
    if (DEVICE_EVENT_PATTERN.test(event.Event)) this.triggers.devices.notify();
    if (event.Event === 'PROFILE-CHANGED') {
      this.schedule.markDue('settings');
      this.triggers.settings.notify();
    }
  }

  private async handleFailure(error: unknown): Promise<void> {
    const { runtime, nina, publisher, devices, activity } = this.rig;
    if (runtime.signal.aborted) return;
    devices.announcePoll(null);
    const problem =
      error instanceof NinaUnreachableError
        ? `N.I.N.A. does not answer at ${nina.url}. Check that it is running with the Advanced API plugin switched on.`
        : sanitizeMessage(getErrorMessage(error));
    if (problem === this.problem) return;
    this.problem = problem;
    runtime.logger.warn(problem);
    publisher.publishNinaStatus({ ninaVersion: null, ninaProblem: problem });
    await activity
      .recoverFrames()
      .catch((scanError: unknown) => this.logFailure(scanError));
  }

  private logFailure(error: unknown): void {
    const { logger, signal } = this.rig.runtime;
    const message = getErrorMessage(error);
    if (!signal.aborted && message !== this.loggedFailure) logger.warn(message);
    this.loggedFailure = message;
  }
}
