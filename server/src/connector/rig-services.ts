import { CaptureReporter } from './capture/capture-reporter.ts';
import { captureStateSchema } from './capture/capture-state.ts';
import { CaptureTracker } from './capture/capture-tracker.ts';
import type { Runtime } from './connector.types.ts';
import { FrameCollector } from './frames/frame-collector.ts';
import { ImageDirectory } from './frames/image-directory.ts';
import { ActivityMonitor } from './monitors/activity-monitor.ts';
import { DeviceMonitor } from './monitors/device-monitor.ts';
import { EventCollector } from './monitors/event-collector.ts';
import { historyCursorsSchema } from './monitors/history-cursors.ts';
import { LogMonitor } from './monitors/log-monitor.ts';
import { PolarAligner } from './monitors/polar-aligner.ts';
import {
  profileCacheSchema,
  ProfileMonitor,
} from './monitors/profile-monitor.ts';
import type { NinaClient } from './nina/nina-client.ts';
import type { Outbox } from './server/outbox.ts';
import type { StatePublisher } from './server/state-publisher.ts';
import { StateFile } from './state/state-file.ts';

interface Connections {
  runtime: Runtime;
  nina: NinaClient;
  publisher: StatePublisher;
  outbox: Outbox;
}

/** Restores the stored state and wires up the parts that follow the rig. */
export async function createRigServices(connections: Connections) {
  const { runtime, nina, publisher, outbox } = connections;
  const profileCache = await StateFile.open(
    runtime,
    'profile.json',
    profileCacheSchema,
  );
  const cursors = await StateFile.open(
    runtime,
    'cursors.json',
    historyCursorsSchema,
  );
  const captureState = await StateFile.open(
    runtime,
    'capture.json',
    captureStateSchema,
  );
  const directory = await ImageDirectory.open(
    runtime,
    () => profileCache.value.imageDirectory,
  );

  const profile = new ProfileMonitor(nina, publisher, profileCache);
  const reporter = new CaptureReporter(captureState, outbox, runtime.clock);
  const shared = { ...connections, cursors, captureState, profile, reporter };
  const frames = new FrameCollector({ ...shared, directory });
  const tracker = new CaptureTracker({ ...shared, frames });
  const events = new EventCollector({ ...shared, frames, tracker });
  return {
    ...shared,
    tracker,
    events,
    activity: new ActivityMonitor({ ...shared, frames, tracker, events }),
    devices: new DeviceMonitor({ ...shared, tracker, events }),
    log: new LogMonitor(shared),
    aligner: new PolarAligner(runtime, nina, publisher),
  };
}

export type RigServices = Awaited<ReturnType<typeof createRigServices>>;
