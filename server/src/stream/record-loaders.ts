import { findApproval } from '../approvals/approvals.repository.ts';
import { getCalibrationLibrary } from '../calibration/calibration.repository.ts';
import { findCommand } from '../commands/commands.repository.ts';
import type { ServerContext } from '../context.ts';
import { findDevelopment } from '../developments/developments.repository.ts';
import { findDevice } from '../devices/devices.repository.ts';
import { findEvent } from '../events/events.repository.ts';
import { findFrame } from '../frames/frames.repository.ts';
import { findImage } from '../images/images.service.ts';
import { getNight } from '../nights/nights.service.ts';
import { findNotification } from '../notifications/notifications.repository.ts';
import { getPolarAlignment, getRig } from '../rigs/rigs.service.ts';
import { findRunRecord } from '../runs/runs.service.ts';
import { findSequence } from '../sequences/sequences.repository.ts';
import { getSiteSetting } from '../sites/sites.service.ts';
import { getStorageUsage } from '../storage/storage.service.ts';
import { getWeather } from '../weather/weather.service.ts';
import type { RecordEvent } from './stream.schemas.ts';

type RecordLoaders = {
  [Event in RecordEvent as Event['type']]: (
    context: ServerContext,
    accountId: string,
    id: string,
  ) => Promise<Event['record'] | null>;
};

/** Loads the record that a bus message names. Null means that it was deleted. */
export const RECORD_LOADERS: RecordLoaders = {
  approval: ({ database }, accountId, id) =>
    findApproval(database, accountId, id),
  calibration: ({ database }, accountId) =>
    getCalibrationLibrary(database, accountId),
  command: ({ database }, accountId, id) =>
    findCommand(database, accountId, id),
  development: ({ database }, accountId, id) =>
    findDevelopment(database, accountId, id),
  device: ({ database }, accountId, kind) =>
    findDevice(database, accountId, kind),
  event: ({ database }, accountId, id) => findEvent(database, accountId, id),
  frame: ({ database }, accountId, id) => findFrame(database, accountId, id),
  image: findImage,
  night: getNight,
  notification: ({ database }, accountId, id) =>
    findNotification(database, accountId, id),
  polarAlignment: getPolarAlignment,
  rig: getRig,
  run: findRunRecord,
  sequence: ({ database }, accountId, id) =>
    findSequence(database, accountId, id),
  site: getSiteSetting,
  storage: getStorageUsage,
  weather: getWeather,
};
