import { z } from 'zod';

import {
  createListSchema,
  flagSchema,
  numberSchema,
  textSchema,
} from './values.schemas.ts';

/** A disconnected device reports zeros that mean nothing, so it parses as null. */
function createDeviceSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .object({ Connected: z.literal(true), Name: textSchema, ...shape })
    .nullable()
    .catch(null);
}

const filterSchema = z.object({ Id: z.int(), Name: textSchema });
const guideErrorSchema = z.object({ Arcseconds: numberSchema }).nullish();

export const equipmentSchema = z
  .object({
    Camera: createDeviceSchema({
      Temperature: numberSchema,
      TemperatureSetPoint: numberSchema,
      CoolerOn: flagSchema,
      CoolerPower: numberSchema,
      CanSetTemperature: flagSchema,
      IsExposing: flagSchema,
      ExposureEndTime: textSchema,
      XSize: numberSchema,
      YSize: numberSchema,
      PixelSize: numberSchema,
      SensorType: textSchema,
      Gain: numberSchema,
      Offset: numberSchema,
      BinX: numberSchema,
    }),
    Mount: createDeviceSchema({
      RightAscension: numberSchema,
      Declination: numberSchema,
      EquatorialSystem: textSchema,
      Altitude: numberSchema,
      Azimuth: numberSchema,
      TrackingEnabled: flagSchema,
      TrackingMode: textSchema,
      AtPark: flagSchema,
      Slewing: flagSchema,
      CanPark: flagSchema,
      CanSetTrackingEnabled: flagSchema,
      SideOfPier: textSchema,
      TimeToMeridianFlip: numberSchema,
      SiteLatitude: numberSchema,
      SiteLongitude: numberSchema,
      SiteElevation: numberSchema,
    }),
    Focuser: createDeviceSchema({
      Position: numberSchema,
      Temperature: numberSchema,
      IsMoving: flagSchema,
      IsSettling: flagSchema,
    }),
    FilterWheel: createDeviceSchema({
      SelectedFilter: filterSchema.nullable().catch(null),
      AvailableFilters: createListSchema(filterSchema),
      IsMoving: flagSchema,
    }),
    Guider: createDeviceSchema({
      State: textSchema,
      RMSError: z
        .object({
          RA: guideErrorSchema,
          Dec: guideErrorSchema,
          Total: guideErrorSchema,
        })
        .nullish(),
    }),
    Rotator: createDeviceSchema({
      Position: numberSchema,
      MechanicalPosition: numberSchema,
      Synced: flagSchema,
      IsMoving: flagSchema,
    }),
    FlatDevice: createDeviceSchema({
      CoverState: textSchema,
      LightOn: flagSchema,
      Brightness: numberSchema,
      MinBrightness: numberSchema,
      MaxBrightness: numberSchema,
      SupportsOpenClose: flagSchema,
      SupportsOnOff: flagSchema,
    }),
    SafetyMonitor: createDeviceSchema({ IsSafe: flagSchema }),
    WeatherData: createDeviceSchema({
      CloudCover: numberSchema,
      Humidity: numberSchema,
      Temperature: numberSchema,
      DewPoint: numberSchema,
      SkyTemperature: numberSchema,
      Pressure: numberSchema,
      WindSpeed: numberSchema,
      WindGust: numberSchema,
      SkyQuality: numberSchema,
    }),
    Dome: createDeviceSchema({ ShutterStatus: textSchema }),
  })
  .transform((info) => ({
    camera: info.Camera,
    mount: info.Mount,
    focuser: info.Focuser,
    filterwheel: info.FilterWheel,
    guider: info.Guider,
    rotator: info.Rotator,
    flatpanel: info.FlatDevice,
    safetymonitor: info.SafetyMonitor,
    weather: info.WeatherData,
    dome: info.Dome,
  }));

export const guideGraphSchema = z.object({
  RMS: z.object({ Scale: numberSchema }).nullish(),
  GuideSteps: createListSchema(
    z.object({
      RADistanceRaw: numberSchema,
      DECDistanceRaw: numberSchema,
      Dither: numberSchema,
    }),
  ),
});

const focusMeasurementSchema = z.object({
  Position: numberSchema,
  Value: numberSchema,
});

export const autofocusReportSchema = z.object({
  Timestamp: textSchema,
  Filter: textSchema,
  Temperature: numberSchema,
  Duration: textSchema,
  CalculatedFocusPoint: focusMeasurementSchema.nullish(),
  MeasurePoints: createListSchema(focusMeasurementSchema),
});

/** Each device is null while it is disconnected. */
export type Equipment = z.infer<typeof equipmentSchema>;
export type DeviceInfo<Kind extends keyof Equipment> = NonNullable<
  Equipment[Kind]
>;
export type GuideGraph = z.infer<typeof guideGraphSchema>;
export type AutofocusReport = z.infer<typeof autofocusReportSchema>;
