import {
  buildCoolerInfo,
  DEFAULT_GAIN,
  DEFAULT_OFFSET,
} from '../devices/camera.ts';
import { isConnected } from '../devices/connection.ts';
import { getFilterName, moveFilterWheel } from '../devices/filter-wheel.ts';
import { getJ2000Position } from '../devices/mount-state.ts';
import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type {
  FrameRequest,
  ImageType,
  SavedFrame,
} from '../simulator.types.ts';
import { getRigTime } from '../time/rig-time.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import type { ExposureSettings, FinishedExposure } from './exposure.types.ts';
import { saveFrame } from './image-history.ts';
import { captureReplayFrame, dequeueReplayFiles } from './replay.ts';
import { captureSyntheticFrame } from './synthetic-capture.ts';

const DEFAULT_EXPOSURES_SEC: Record<ImageType, number> = {
  LIGHT: 60,
  DARK: 60,
  SNAPSHOT: 5,
  FLAT: 2,
  BIAS: 0.001,
};

/** `ExposureEndTime` is when the exposure really ends, so a countdown holds at any `timeScale`. */
async function exposeSensor<Result>(
  rig: Rig,
  exposureSec: number,
  waitForEnd: () => Promise<Result>,
): Promise<Result> {
  const { camera, exposureGate, settings } = rig;
  camera.isExposing = true;
  camera.exposureEndsAt = getRigTime(rig).plus({
    seconds: exposureGate.isHeld
      ? exposureSec
      : exposureSec / settings.timeScale,
  });
  try {
    return await waitForEnd();
  } finally {
    camera.isExposing = false;
  }
}

async function saveExposure(
  rig: Rig,
  exposure: FinishedExposure,
): Promise<SavedFrame> {
  if (!rig.replayFiles)
    return saveFrame(rig, await captureSyntheticFrame(rig, exposure));

  const { file, calibrationFiles } = dequeueReplayFiles(
    rig,
    rig.replayFiles,
    exposure.imageType,
  );
  for (const calibrationFile of calibrationFiles)
    await saveFrame(rig, await captureReplayFrame(calibrationFile, exposure));
  return saveFrame(rig, await captureReplayFrame(file, exposure));
}

async function downloadFrame(
  rig: Rig,
  settings: ExposureSettings,
): Promise<SavedFrame> {
  if (!isConnected(rig, 'camera')) {
    emitEvent(rig, 'CAMERA-DOWNLOAD-TIMEOUT');
    throw new Error('Camera download failed');
  }
  await rig.settings.onExposureEnd({
    imageIndex: rig.nina.images.length,
    imageType: settings.imageType,
    exposureSec: settings.exposureSec,
    targetName: settings.target?.name ?? '',
  });
  const exposure = {
    ...settings,
    endedAt: getRigTime(rig),
    filter: getFilterName(rig),
    sensorTempC: buildCoolerInfo(rig).Temperature,
  };
  return rig.camera.queueSave(() => saveExposure(rig, exposure));
}

export async function takeSequenceExposure(
  rig: Rig,
  settings: ExposureSettings,
  signal: AbortSignal,
): Promise<void> {
  const reportFrame = await exposeSensor(
    rig,
    settings.exposureSec,
    async () => {
      if (!rig.exposureGate.isHeld)
        await waitSimulatedTime(rig, settings.exposureSec, signal);
      return rig.exposureGate.waitForRelease(signal);
    },
  );
  const frame = downloadFrame(rig, settings);
  reportFrame?.(frame);
  await frame;
}

async function selectFilter(
  rig: Rig,
  filter: string,
  signal: AbortSignal,
): Promise<void> {
  const { filters } = rig.settings.equipment;
  if (!filters.includes(filter))
    throw new Error(`filter "${filter}" is not one of [${filters.join(', ')}]`);
  await moveFilterWheel(rig, filters.indexOf(filter), signal);
}

export async function takeManualExposure(
  rig: Rig,
  request: FrameRequest,
  signal: AbortSignal,
): Promise<SavedFrame> {
  const {
    imageType = 'LIGHT',
    targetName = 'Snapshot',
    gain = DEFAULT_GAIN,
    offset = DEFAULT_OFFSET,
    binning = 1,
  } = request;
  const exposureSec = request.exposureSec ?? DEFAULT_EXPOSURES_SEC[imageType];
  if (request.filter !== undefined)
    await selectFilter(rig, request.filter, signal);
  await exposeSensor(rig, exposureSec, () =>
    waitSimulatedTime(rig, exposureSec, signal),
  );

  const target = { ...getJ2000Position(rig), name: targetName, rotationDeg: 0 };
  return downloadFrame(rig, {
    imageType,
    exposureSec,
    gain,
    offset,
    binning,
    target,
  });
}
