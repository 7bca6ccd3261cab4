import { z } from 'zod';

import {
  decDegSchema,
  nameSchema,
  raHoursSchema,
  readingSchema,
} from './values.schemas.ts';

export const deviceKindSchema = z
  .enum([
    'camera',
    'mount',
    'focuser',
    'filterwheel',
    'guider',
    'rotator',
    'flatpanel',
  ])
  .meta({
    id: 'DeviceKind',
    description: 'The devices that can be controlled',
  });

const cameraStatusSchema = z
  .object({
    temperatureC: readingSchema,
    setPointC: readingSchema,
    coolerOn: z.boolean(),
    coolerPowerPercent: readingSchema,
    canCool: z.boolean(),
    exposing: z.boolean(),
    exposureRemainingSec: readingSchema.describe(
      'Counted from the time of the reading',
    ),
    gain: readingSchema,
    offset: readingSchema,
    binning: readingSchema,
  })
  .meta({ id: 'CameraStatus' });

const mountStatusSchema = z
  .object({
    raHours: raHoursSchema.nullable(),
    decDeg: decDegSchema.nullable(),
    altDeg: readingSchema,
    azDeg: readingSchema,
    tracking: z.boolean(),
    trackingMode: z
      .enum(['sidereal', 'lunar', 'solar', 'king', 'custom'])
      .nullable(),
    parked: z.boolean(),
    pierSide: z.enum(['east', 'west', 'unknown']),
    slewing: z.boolean(),
    flipping: z.boolean(),
    timeToFlipSec: readingSchema.describe(
      'Counted from the time of the reading',
    ),
    canPark: z.boolean(),
    canSetTracking: z.boolean(),
  })
  .meta({ id: 'MountStatus' });

export const focusPointSchema = z
  .strictObject({ position: z.number(), hfr: z.number() })
  .meta({ id: 'FocusPoint' });

const focuserStatusSchema = z
  .object({
    position: readingSchema,
    temperatureC: readingSchema,
    moving: z.boolean(),
    autofocusing: z.boolean(),
    autofocusPoints: z
      .array(focusPointSchema)
      .max(200)
      .describe('Of the running autofocus, else of the latest one'),
    autofocusResult: focusPointSchema.nullable(),
  })
  .meta({ id: 'FocuserStatus' });

const filterWheelStatusSchema = z
  .object({
    filterId: z.int().nullable(),
    filters: z.array(z.object({ id: z.int(), name: nameSchema })).max(64),
    moving: z.boolean(),
  })
  .meta({ id: 'FilterWheelStatus' });

const guideStepSchema = z
  .object({
    raArcsec: readingSchema,
    decArcsec: readingSchema,
    dither: z.boolean(),
  })
  .meta({ id: 'GuideStep' });

const guiderStatusSchema = z
  .object({
    state: z
      .enum([
        'stopped',
        'looping',
        'calibrating',
        'guiding',
        'starLost',
        'paused',
      ])
      .nullable(),
    rmsTotalArcsec: readingSchema,
    rmsRaArcsec: readingSchema,
    rmsDecArcsec: readingSchema,
    steps: z.array(guideStepSchema).max(100).describe('Oldest first'),
  })
  .meta({ id: 'GuiderStatus' });

const rotatorStatusSchema = z
  .object({
    angleDeg: readingSchema,
    mechanicalAngleDeg: readingSchema,
    synced: z.boolean().describe('True when angleDeg is a sky position angle'),
    moving: z.boolean(),
  })
  .meta({ id: 'RotatorStatus' });

const flatPanelStatusSchema = z
  .object({
    lightOn: z.boolean(),
    brightness: readingSchema,
    minBrightness: readingSchema,
    maxBrightness: readingSchema,
    cover: z.enum(['open', 'closed', 'moving', 'error']).nullable(),
    canSwitchLight: z.boolean(),
    canMoveCover: z.boolean(),
  })
  .meta({ id: 'FlatPanelStatus' });

const safetyMonitorStatusSchema = z
  .object({ safe: z.boolean() })
  .meta({ id: 'SafetyMonitorStatus' });

const weatherStatusSchema = z
  .object({
    cloudCoverPercent: readingSchema,
    humidityPercent: readingSchema,
    temperatureC: readingSchema,
    dewPointC: readingSchema,
    skyTemperatureC: readingSchema,
    pressureHpa: readingSchema,
    windSpeedMps: readingSchema,
    windGustMps: readingSchema,
    skyQualityMag: readingSchema.describe('Magnitudes per square arcsecond'),
  })
  .meta({ id: 'WeatherStatus' });

const domeStatusSchema = z
  .object({ shutterOpen: z.boolean().nullable() })
  .meta({ id: 'DomeStatus' });

/** Builds the union of all device kinds; each member also has the fields of `extraShape`. */
export function createDeviceUnionSchema<Shape extends z.ZodRawShape>(
  extraShape: Shape,
) {
  const createMemberSchema = <Kind extends string, Status extends z.ZodType>(
    kind: Kind,
    status: Status,
  ) =>
    z.object({
      ...extraShape,
      kind: z.literal(kind),
      name: nameSchema,
      connected: z.boolean(),
      status: status.nullable().describe('Null while disconnected'),
    });

  return z.union([
    createMemberSchema('camera', cameraStatusSchema),
    createMemberSchema('mount', mountStatusSchema),
    createMemberSchema('focuser', focuserStatusSchema),
    createMemberSchema('filterwheel', filterWheelStatusSchema),
    createMemberSchema('guider', guiderStatusSchema),
    createMemberSchema('rotator', rotatorStatusSchema),
    createMemberSchema('flatpanel', flatPanelStatusSchema),
    createMemberSchema('safetymonitor', safetyMonitorStatusSchema),
    createMemberSchema('weather', weatherStatusSchema),
    createMemberSchema('dome', domeStatusSchema),
  ]);
}

export const deviceReadingSchema = z.discriminatedUnion(
  'kind',
  createDeviceUnionSchema({}).options,
);

export type DeviceKind = z.infer<typeof deviceKindSchema>;
export type DeviceReading = z.infer<typeof deviceReadingSchema>;
