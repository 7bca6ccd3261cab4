/** The modules of dev/ are CommonJS to Node.js, and Playwright compiles those only through `require`. */
import { createRequire } from 'node:module';

import type * as Account from '../../dev/fixtures/account.ts';
import type * as Approvals from '../../dev/fixtures/approvals.ts';
import type * as Catalog from '../../dev/fixtures/catalog.ts';
import type * as Devices from '../../dev/fixtures/devices.ts';
import type * as Events from '../../dev/fixtures/events.ts';
import type * as Frames from '../../dev/fixtures/frames.ts';
import type * as Images from '../../dev/fixtures/images.ts';
import type * as Nights from '../../dev/fixtures/nights.ts';
import type * as Pages from '../../dev/fixtures/pages.ts';
import type * as PolarAlignment from '../../dev/fixtures/polar-alignment.ts';
import type * as Rig from '../../dev/fixtures/rig.ts';
import type * as Runs from '../../dev/fixtures/runs.ts';
import type * as Sequences from '../../dev/fixtures/sequences.ts';
import type * as Site from '../../dev/fixtures/site.ts';
import type * as Storage from '../../dev/fixtures/storage.ts';
import type * as Values from '../../dev/fixtures/values.ts';
import type * as DefaultResponses from '../../dev/stand-ins/api/default-responses.ts';
import type * as StandInApi from '../../dev/stand-ins/api/stand-in-api.ts';
import type * as Transports from '../../dev/stand-ins/api/transports.ts';

const loadModule = createRequire(new URL('../../dev/', import.meta.url));

export const { buildAccount, buildHealth } = loadModule(
  './fixtures/account.ts',
) as typeof Account;
export const { buildApproval, buildFlatsApproval } = loadModule(
  './fixtures/approvals.ts',
) as typeof Approvals;
export const { buildForecast } = loadModule(
  './fixtures/catalog.ts',
) as typeof Catalog;
export const {
  buildCamera,
  buildDevices,
  buildDisconnectedDevice,
  buildGuider,
  buildMount,
  buildSafetyMonitor,
  buildWeatherStation,
} = loadModule('./fixtures/devices.ts') as typeof Devices;
export const {
  buildAutofocusEvent,
  buildErrorEvent,
  buildEventResponses,
  buildFlipEvent,
  buildFrameEvent,
  buildInfoEvent,
  buildPlateSolveEvent,
} = loadModule('./fixtures/events.ts') as typeof Events;
export const { buildCloudyFrame, buildFrame, buildFrameResponses } = loadModule(
  './fixtures/frames.ts',
) as typeof Frames;
export const { buildDevelopment, buildImage } = loadModule(
  './fixtures/images.ts',
) as typeof Images;
export const { buildEndedNight, buildLiveStack, buildRunningNight } =
  loadModule('./fixtures/nights.ts') as typeof Nights;
export const { selectPage } = loadModule('./fixtures/pages.ts') as typeof Pages;
export const { buildAdjustingAlignment, buildPolarAlignment } = loadModule(
  './fixtures/polar-alignment.ts',
) as typeof PolarAlignment;
export const { buildRig, buildRigProfile, buildUnpairedRig } = loadModule(
  './fixtures/rig.ts',
) as typeof Rig;
export const { buildCapturingRun, buildFailedRun, buildRefusedRun, buildRun } =
  loadModule('./fixtures/runs.ts') as typeof Runs;
export const {
  buildNinaSequence,
  buildSendCheck,
  buildSequence,
  buildSequenceTarget,
} = loadModule('./fixtures/sequences.ts') as typeof Sequences;
export const { buildSite } = loadModule('./fixtures/site.ts') as typeof Site;
export const { buildCalibrationSet, buildStorageUsage } = loadModule(
  './fixtures/storage.ts',
) as typeof Storage;
export const { FIXTURE_NOW, FIXTURE_RUN_ID, FIXTURE_SEQUENCE_ID, createId } =
  loadModule('./fixtures/values.ts') as typeof Values;
export const { DEFAULT_RESPONSES } = loadModule(
  './stand-ins/api/default-responses.ts',
) as typeof DefaultResponses;
export const { createStandInApi } = loadModule(
  './stand-ins/api/stand-in-api.ts',
) as typeof StandInApi;
export const { createRequest } = loadModule(
  './stand-ins/api/transports.ts',
) as typeof Transports;
