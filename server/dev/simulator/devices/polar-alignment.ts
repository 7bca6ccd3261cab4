import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { DEGREES_PER_HOUR } from '../../../src/sky-image/render/vector.ts';
import { POLAR_ALIGNMENT_PLUGIN } from '../default-settings.ts';
import { cancelOperation, startOperation } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { wrapPositive } from '../sky/angles.ts';
import { waitSimulatedTime, waitUntil } from '../time/simulated-time.ts';
import { SOLVE_DURATION_SEC, solveField } from './centering.ts';
import { listConnectionIssues } from './connection.ts';
import { slewToJnow } from './mount-motion.ts';
import { applyTrackingMode, getPolePosition } from './mount-state.ts';

const POINT_COUNT = 3;
const POLE_DISTANCE_DEG = 20;
/** Real time between solves, so that no `timeScale` floods the socket. */
const MIN_SOLVE_INTERVAL_MS = 200;

const commandSchema = z
  .object({
    ManualMode: z.boolean(),
    EastDirection: z.boolean(),
    StartFromCurrentPosition: z.boolean(),
    MoveRate: z.int(),
    AltDegrees: z.int(),
    AltMinutes: z.int(),
    AltSeconds: z.number(),
    AzDegrees: z.int(),
    AzMinutes: z.int(),
    AzSeconds: z.number(),
    Binning: z.int(),
    Gain: z.int(),
    Offset: z.int(),
    ExposureTime: z.number(),
    SearchRadius: z.number(),
    Filter: z.string(),
  })
  .partial()
  .extend({
    Action: z.string(),
    TargetDistance: z.int().default(10),
    AlignmentTolerance: z.number().default(0),
  });

type Command = z.infer<typeof commandSchema>;

function sendStatus(rig: Rig, status: string): void {
  rig.sockets.emit('/v2/tppa', { Status: status, Progress: -1 });
}

async function solveUntilSuccess(rig: Rig, signal: AbortSignal): Promise<void> {
  do {
    await waitUntil(() => !rig.nina.isPolarAlignmentPaused, signal);
    sendStatus(rig, 'Capturing new image to solve...');
    await waitSimulatedTime(rig, SOLVE_DURATION_SEC, signal);
    sendStatus(rig, 'Solving image...');
    await setTimeout(MIN_SOLVE_INTERVAL_MS, undefined, { signal });
  } while (!solveField(rig));
  sendStatus(rig, '');
}

async function measurePoints(
  rig: Rig,
  pointDistanceDeg: number,
  signal: AbortSignal,
): Promise<void> {
  const firstPoint = getPolePosition(rig.settings, POLE_DISTANCE_DEG);
  applyTrackingMode(rig, 'Sidereal');
  for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex++) {
    if (pointIndex > 0) sendStatus(rig, 'Moving to next point');
    const raHours = wrapPositive(
      firstPoint.raHours - (pointIndex * pointDistanceDeg) / DEGREES_PER_HOUR,
      24,
    );
    await slewToJnow(rig, { ...firstPoint, raHours }, signal);
    await solveUntilSuccess(rig, signal);
  }
}

/** Ends without a message when the rig is not ready, and once the error is within the tolerance. */
async function runAlignment(
  rig: Rig,
  command: Command,
  signal: AbortSignal,
): Promise<void> {
  const hasPlugin = rig.settings.plugins.includes(POLAR_ALIGNMENT_PLUGIN);
  if (
    !hasPlugin ||
    rig.mount.isParked ||
    listConnectionIssues(rig, 'camera', 'mount').length > 0
  )
    return;

  await measurePoints(rig, command.TargetDistance, signal);
  for (;;) {
    const { altitudeDeg, azimuthDeg } = rig.polarError;
    const totalDeg = Math.hypot(altitudeDeg, azimuthDeg);
    rig.sockets.emit('/v2/tppa', {
      AzimuthError: azimuthDeg,
      AltitudeError: altitudeDeg,
      TotalError: totalDeg,
    });
    if (totalDeg * 60 <= command.AlignmentTolerance) return;
    await solveUntilSuccess(rig, signal);
  }
}

function parseCommand(message: string): Command | undefined {
  try {
    return commandSchema.safeParse(JSON.parse(message)).data;
  } catch {
    return commandSchema.parse({ Action: message });
  }
}

/** Handles a message on `/v2/tppa`. The reply is an echo that confirms nothing. */
export function handleAlignmentMessage(rig: Rig, message: string): void {
  const sendEcho = (text: string) => rig.sockets.emit('/v2/tppa', text);
  const command = parseCommand(message);
  switch (command?.Action) {
    case 'start-alignment':
      rig.nina.isPolarAlignmentPaused = false;
      sendEcho('started procedure');
      void startOperation(rig, 'polarAlignment', (signal) =>
        runAlignment(rig, command, signal),
      );
      break;
    case 'stop-alignment':
      cancelOperation(rig, 'polarAlignment');
      sendEcho('stopped procedure');
      break;
    case 'pause-alignment':
      rig.nina.isPolarAlignmentPaused = true;
      sendEcho('paused procedure');
      break;
    case 'resume-alignment':
      rig.nina.isPolarAlignmentPaused = false;
      sendEcho('resumed procedure');
      break;
  }
}
