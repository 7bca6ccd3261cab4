import { findCommand } from '../commands/commands.repository.ts';
import type { ServerContext } from '../context.ts';
import { findDevice } from '../devices/devices.repository.ts';
import { getPolarAlignment, getRig } from '../rigs/rigs.service.ts';
import { getSiteSetting } from '../sites/sites.service.ts';
import type { RecordEvent } from './stream.schemas.ts';

type RecordLoaders = {
  [Event in RecordEvent as Event['type']]?: (
    context: ServerContext,
    accountId: string,
    id: string,
  ) => Promise<Event['record'] | null>;
};

/** Loads the record that a bus message names. Null means that it was deleted. */
export const RECORD_LOADERS: RecordLoaders = {
  command: ({ database }, accountId, id) =>
    findCommand(database, accountId, id),
  device: ({ database }, accountId, kind) =>
    findDevice(database, accountId, kind),
  polarAlignment: getPolarAlignment,
  rig: getRig,
  site: getSiteSetting,
};
