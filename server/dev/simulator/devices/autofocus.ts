import type { DateTime } from 'luxon';

import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import {
  formatTimeSpan,
  formatTimestamp,
  getRigTime,
} from '../time/rig-time.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import { listConnectionIssues } from './connection.ts';
import { getFilterName } from './filter-wheel.ts';
import { getBestFocusPosition, moveFocuserTo, sampleHfrPx } from './focuser.ts';
import { areStarsVisible, getAirTemperatureC } from './observatory.ts';

const POINT_OFFSETS_STEPS = [480, 360, 240, 120, 0, -120, -240, -360, -480];
const POINT_EXPOSURE_SEC = 6;
const RELATIVE_HFR_ERROR = 0.05;

interface FocusPoint {
  Position: number;
  Value: number;
  Error: number;
}

export interface FocusConditions {
  time: DateTime;
  filter: string | null;
  temperatureC: number;
  /** Length of the image history. */
  imageCount: number;
}

export interface AutofocusRun extends FocusConditions {
  initialPoint: FocusPoint;
  finalPoint: FocusPoint;
  measuredPoints: FocusPoint[];
}

export function getFocusConditions(rig: Rig): FocusConditions {
  const time = getRigTime(rig);
  return {
    time,
    filter: getFilterName(rig),
    temperatureC: getAirTemperatureC(time),
    imageCount: rig.nina.images.length,
  };
}

function measureFocusPoint(rig: Rig): FocusPoint {
  const hfrPx = sampleHfrPx(rig);
  return {
    Position: rig.focuser.position,
    Value: hfrPx,
    Error: hfrPx * RELATIVE_HFR_ERROR,
  };
}

async function measureFocusCurve(
  rig: Rig,
  centerPosition: number,
  signal: AbortSignal,
): Promise<FocusPoint[]> {
  const points: FocusPoint[] = [];
  for (const offsetSteps of POINT_OFFSETS_STEPS) {
    await moveFocuserTo(rig, centerPosition + offsetSteps, signal);
    await waitSimulatedTime(rig, POINT_EXPOSURE_SEC, signal);
    if (rig.faults.failsAutofocus || !areStarsVisible(rig))
      throw new Error('Autofocus failed: not enough stars detected');

    const point = measureFocusPoint(rig);
    points.unshift(point);
    emitEvent(rig, 'AUTOFOCUS-POINT-ADDED', {
      Position: point.Position,
      HFR: point.Value,
    });
  }
  return points;
}

/** A failed or cancelled run restores the focuser's position and sends no closing event. */
export async function runAutofocus(
  rig: Rig,
  signal: AbortSignal,
): Promise<void> {
  emitEvent(rig, 'AUTOFOCUS-STARTING');
  const [issue] = listConnectionIssues(rig, 'camera', 'focuser');
  if (issue) throw new Error(`Autofocus failed: ${issue}`);

  const initialPoint = measureFocusPoint(rig);
  const bestPosition = getBestFocusPosition(getRigTime(rig));
  try {
    const measuredPoints = await measureFocusCurve(rig, bestPosition, signal);
    await moveFocuserTo(rig, bestPosition, signal);
    rig.focuser.lastAutofocus = {
      ...getFocusConditions(rig),
      initialPoint,
      finalPoint: measureFocusPoint(rig),
      measuredPoints,
    };
  } catch (error) {
    rig.focuser.position = initialPoint.Position;
    throw error;
  }
  emitEvent(rig, 'AUTOFOCUS-FINISHED');
}

export function buildAutofocusReport(run: AutofocusRun) {
  return {
    Version: 2,
    Filter: run.filter ?? '',
    AutoFocuserName: 'NINA',
    StarDetectorName: 'NINA',
    Timestamp: formatTimestamp(run.time),
    Temperature: run.temperatureC,
    Method: 'STARHFR',
    Fitting: 'HYPERBOLIC',
    InitialFocusPoint: { ...run.initialPoint, Error: 0 },
    CalculatedFocusPoint: { ...run.finalPoint, Error: 0 },
    MeasurePoints: run.measuredPoints,
    RSquares: {
      Quadratic: NaN,
      Hyperbolic: 0.998,
      LeftTrend: 0.993,
      RightTrend: 0.995,
    },
    Duration: formatTimeSpan(
      run.measuredPoints.length * POINT_EXPOSURE_SEC * 1000,
    ),
  };
}
