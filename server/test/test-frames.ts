/** Small synthetic FITS frames, and the requests with which a rig delivers them. */
import { createHash } from 'node:crypto';

import { synthesizeFrame } from '../dev/frames/synthesize-frame.ts';
import { encodeFits } from '../src/imaging/formats/encode-fits.ts';
import type { FrameType } from '../src/imaging/frame.types.ts';
import type { FrameReport } from '../src/rig-protocol/reports.schemas.ts';
import type { TestRig } from './test-rig.ts';
import { TEST_START_TIME } from './test-server.ts';

type RigClient = Pick<TestRig, 'api'>;

export const TEST_TARGET_NAME = 'Heart Nebula';
export const TEST_EXPOSURE_SEC = 120;

/** A transparency at which the quality check rejects a frame as cloudy. */
export const CLOUD_TRANSPARENCY = 0.06;

const SENSOR = {
  widthPx: 240,
  heightPx: 180,
  pixelScaleArcsec: 8,
  bayerPattern: null,
  seed: 1,
};
const POINTING = { raHours: 3, decDeg: 55, rotationDeg: 0 };

export interface FrameFileOptions {
  /** Frames that differ in nothing else need different seeds to be different files. */
  seed: number;
  frameType?: FrameType;
  targetName?: string;
  filter?: string | null;
  transparency?: number;
  gain?: number;
}

export async function createFrameFile({
  seed,
  frameType = 'light',
  targetName = TEST_TARGET_NAME,
  filter = 'L',
  transparency = 1,
  gain = 100,
}: FrameFileOptions): Promise<Buffer> {
  const exposureSec = {
    light: TEST_EXPOSURE_SEC,
    dark: TEST_EXPOSURE_SEC,
    flat: 2,
    bias: 0,
  }[frameType];
  const conditions = {
    transparency,
    hfrPx: 1.6,
    trailLengthPx: 0,
    hasSatelliteTrail: false,
  };
  const { pixels } = await synthesizeFrame({
    sensor: SENSOR,
    pointing: POINTING,
    frameType,
    filter,
    exposureSec,
    conditions,
    seed,
  });
  return encodeFits({
    width: SENSOR.widthPx,
    height: SENSOR.heightPx,
    planes: [pixels],
    keywords: {
      IMAGETYP: frameType.toUpperCase(),
      OBJECT: targetName,
      FILTER: filter,
      EXPTIME: exposureSec,
      GAIN: gain,
      INSTRUME: 'Test camera',
    },
  });
}

export function computeSha256(file: Buffer): string {
  return createHash('sha256').update(file).digest('hex');
}

/** Reports `file` as a light without metrics or preview, unless `fields` say otherwise. */
export async function reportFrame(
  rig: RigClient,
  file: Buffer,
  fields: Partial<FrameReport> = {},
): Promise<void> {
  const report: FrameReport = {
    sha256: computeSha256(file),
    sizeBytes: file.length,
    fileName: 'frame.fits',
    frameType: 'light',
    isCalibrationImport: false,
    runId: null,
    at: TEST_START_TIME.toISOString(),
    targetName: null,
    filter: null,
    exposureSec: null,
    hfr: null,
    stars: null,
    guidingRmsArcsec: null,
    sensorTempC: null,
    focusPos: null,
    previewJpegBase64: null,
    ...fields,
  };
  await rig.api.post('/api/connector/frames').send(report).expect(204);
}

export function getUploadPath(file: Buffer): string {
  return `/api/connector/uploads/${computeSha256(file)}`;
}

/** Sends `content` as the part of `file` that starts at `offset`; by default the whole file. */
export function uploadChunk(
  rig: RigClient,
  file: Buffer,
  offset = 0,
  content = file.subarray(offset),
) {
  return rig.api
    .patch(getUploadPath(file))
    .query({ offset })
    .type('application/octet-stream')
    .send(content);
}

/** Reports and uploads `file`. */
export async function deliverFrame(
  rig: RigClient,
  file: Buffer,
  fields: Partial<FrameReport> = {},
): Promise<void> {
  await reportFrame(rig, file, fields);
  await uploadChunk(rig, file).expect(200);
}
