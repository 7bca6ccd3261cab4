import type { Frame } from '@/api/types.gen';

import type { PathParams } from '../../dev/stand-ins/api/route.ts';
import type { StandInResponses } from '../../dev/stand-ins/api/stand-in-api.ts';
import type { RecordIds } from '../catalog/catalog.types.ts';
import {
  buildAccount,
  buildApproval,
  buildAutofocusEvent,
  buildCalibrationSet,
  buildCapturingRun,
  buildCloudyFrame,
  buildDevelopment,
  buildDevices,
  buildErrorEvent,
  buildEventResponses,
  buildFailedRun,
  buildFlipEvent,
  buildForecast,
  buildFrame,
  buildFrameEvent,
  buildFrameResponses,
  buildImage,
  buildInfoEvent,
  buildLiveStack,
  buildNinaSequence,
  buildPlateSolveEvent,
  buildRun,
  buildRunningNight,
  buildSafetyMonitor,
  buildSendCheck,
  buildSequence,
  buildSequenceTarget,
  buildSite,
  buildWeatherStation,
  createId,
  FIXTURE_RUN_ID,
  FIXTURE_SEQUENCE_ID,
  selectPage,
} from './dev-modules.ts';

const FRAME_COUNT = 38;
const CLOUDY_FRAME_NUMBERS = [31, 32];
const REFOCUSED_FRAME_NUMBER = 21;
const LONG_NAME =
  'Elephant’s Trunk Nebula and the Garnet Star, mosaic panel 12 of 16';

export const SAMPLE_IDS: RecordIds = {
  frameId: createId(),
  imageId: createId(),
  runId: createId(),
  sequenceId: createId(),
};

/** The real server draws the pictures. */
function getSkyImageUrl(raHours: number, decDeg: number, fieldDeg: number) {
  return `/api/sky-image.jpg?raHours=${raHours}&decDeg=${decDeg}&fieldDeg=${fieldDeg}&sizePx=768`;
}

const SQUARE_SENSOR = { widthPx: 3008, heightPx: 3008 };
const HEART_NEBULA_URL = getSkyImageUrl(2.545, 61.457, 3.6);
export const SAMPLE_FRAME_PICTURE = {
  thumbUrl: HEART_NEBULA_URL,
  imageUrl: HEART_NEBULA_URL,
  fullUrl: HEART_NEBULA_URL,
  ...SQUARE_SENSOR,
};

function buildSampleFrame(number: number): Frame {
  if (CLOUDY_FRAME_NUMBERS.includes(number))
    return buildCloudyFrame({ number, ...SAMPLE_FRAME_PICTURE });
  const scatter = Math.sin(number ** 2);
  return buildFrame({
    id: number === FRAME_COUNT ? SAMPLE_IDS.frameId : createId(),
    number,
    hfr: 2.05 + (number % REFOCUSED_FRAME_NUMBER) / 80 + scatter / 25,
    stars: Math.round(1470 + 40 * scatter),
    guidingRmsArcsec: 0.62 + scatter / 15,
    focusPos: number < REFOCUSED_FRAME_NUMBER ? 12_540 : 12_480,
    ...SAMPLE_FRAME_PICTURE,
  });
}

const FRAMES = Array.from({ length: FRAME_COUNT }, (_value, index) =>
  buildSampleFrame(index + 1),
);

export const SAMPLE_NIGHT = buildRunningNight({
  liveStack: { ...buildLiveStack(), imageUrl: HEART_NEBULA_URL },
});

export const SAMPLE_APPROVAL = buildApproval({
  context: {
    ...buildApproval().context,
    frame: buildSampleFrame(32),
    typicalFrame: buildSampleFrame(20),
  },
});

const IMAGES = [
  {
    id: SAMPLE_IDS.imageId,
    runId: SAMPLE_IDS.runId,
    target: 'Andromeda Galaxy',
    nightDate: '2026-10-16',
    fullUrl: getSkyImageUrl(0.712, 41.269, 3),
  },
  {
    target: 'Rosette Nebula',
    nightDate: '2026-10-14',
    fullUrl: getSkyImageUrl(6.53, 4.98, 2),
  },
  {
    target: 'Triangulum Galaxy',
    nightDate: '2026-10-11',
    fullUrl: getSkyImageUrl(1.564, 30.66, 1.3),
  },
  {
    target: 'Hercules Cluster',
    nightDate: '2026-10-09',
    fullUrl: getSkyImageUrl(16.695, 36.461, 0.5),
  },
  {
    target: 'Iris Nebula',
    nightDate: '2026-10-04',
    fullUrl: getSkyImageUrl(21.027, 68.17, 0.3),
  },
].map((fields) =>
  buildImage({
    runId: createId(),
    thumbUrl: fields.fullUrl,
    frameCount: 36,
    integrationSec: 10_800,
    ...SQUARE_SENSOR,
    ...fields,
  }),
);

const RUNS = [
  buildCapturingRun({ id: FIXTURE_RUN_ID, thumbUrl: HEART_NEBULA_URL }),
  ...IMAGES.map(({ id, runId, target, nightDate, thumbUrl }) =>
    buildRun({ id: runId, name: target, nightDate, thumbUrl, imageIds: [id] }),
  ),
  buildFailedRun({ nightDate: '2026-10-02', thumbUrl: HEART_NEBULA_URL }),
];

const SEQUENCES = [
  buildSequence({ id: SAMPLE_IDS.sequenceId }),
  buildSequence({
    id: FIXTURE_SEQUENCE_ID,
    name: 'Heart Nebula',
    state: 'running',
    targets: [
      buildSequenceTarget({
        objectId: 'IC1805',
        name: 'Heart Nebula',
        centerRa: 2.545,
        centerDec: 61.457,
      }),
    ],
  }),
  buildSequence({ name: 'Andromeda in colour', state: 'draft' }),
  buildNinaSequence('Roof open, M 33 LRGB'),
];

const EVENTS = [
  ...FRAMES.slice(-2)
    .reverse()
    .map((frame) => buildFrameEvent(frame)),
  buildAutofocusEvent(),
  buildPlateSolveEvent(),
  buildFlipEvent(),
  buildFrameEvent(buildSampleFrame(32)),
  buildInfoEvent({
    nightDate: '2026-10-16',
    payload: {
      detail: 'The mount is parked and the camera is warm.',
      runId: SAMPLE_IDS.runId,
    },
  }),
  buildErrorEvent({ nightDate: '2026-10-02' }),
];

function createLookup(records: { id: string }[]) {
  return (_request: unknown, params: PathParams) =>
    records.find(({ id }) => id === params.id);
}

/** The responses that hold a name of the user's choice, each passed through `mapName`. */
function buildNamedResponses(
  mapName: (name: string) => string,
): StandInResponses {
  const targetName = mapName('Heart Nebula');
  const night = { ...SAMPLE_NIGHT, targetName };
  const images = IMAGES.map((image) => ({
    ...image,
    target: mapName(image.target),
  }));
  const renameRecord = <Named extends { name: string }>(record: Named) => ({
    ...record,
    name: mapName(record.name),
  });
  const runs = RUNS.map(renameRecord);
  return {
    ...buildFrameResponses(
      FRAMES.map((frame) => ({ ...frame, targetName })),
      [{ id: createId(), at: '2026-10-17T20:10:00.000Z', type: 'autofocus' }],
    ),
    'GET /api/site': { site: buildSite({ name: mapName('Backyard') }) },
    'GET /api/night': night,
    'GET /api/nights': selectPage([
      night,
      {
        ...night,
        id: createId(),
        date: '2026-10-16',
        targetName: 'Andromeda Galaxy',
      },
    ]),
    'GET /api/devices': buildDevices(
      buildSafetyMonitor(),
      buildWeatherStation(),
    ).map(renameRecord),
    'GET /api/developments': [
      buildDevelopment({ runId: createId(), targetName: mapName('Pleiades') }),
    ],
    'GET /api/images': selectPage(images),
    'GET /api/images/{id}': createLookup(images),
    'GET /api/runs': selectPage(runs),
    'GET /api/runs/{id}': createLookup(runs),
    'GET /api/sequences': SEQUENCES.map((sequence) => ({
      ...renameRecord(sequence),
      targets: sequence.targets.map(renameRecord),
    })),
  };
}

/** An account in the middle of a night, with five finished images. */
export const SAMPLE_RESPONSES: StandInResponses = {
  ...buildNamedResponses((name) => name),
  ...buildEventResponses(EVENTS),
  'GET /api/approvals': [SAMPLE_APPROVAL],
  'GET /api/approvals/{id}': SAMPLE_APPROVAL,
  'GET /api/gallery': { imageCount: IMAGES.length, integrationSec: 54_000 },
  'GET /api/weather': buildForecast([
    30, 20, 10, 5, 20, 10, 5, 5, 10, 15, 50, 70, 90, 90,
  ]),
  'GET /api/calibration': {
    sets: [
      buildCalibrationSet(),
      buildCalibrationSet({ exposureSec: 180 }),
      buildCalibrationSet({ frameType: 'flat', filter: 'Ha', exposureSec: 3 }),
      buildCalibrationSet({ frameType: 'bias', exposureSec: 0 }),
    ],
  },
  'POST /api/sequences/{id}/check': [
    buildSendCheck(),
    buildSendCheck({ subject: 'calibration', message: 'Matching darks found' }),
    buildSendCheck({
      subject: 'calibration',
      status: 'warning',
      message: 'No flats match the L filter yet.',
    }),
  ],
};

export const LONG_NAME_RESPONSES: StandInResponses = {
  ...buildNamedResponses(() => LONG_NAME),
  'GET /api/account': buildAccount({
    email: 'northern.hemisphere.remote.observatory@example.org',
  }),
};
