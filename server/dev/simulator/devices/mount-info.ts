import { DEGREES_PER_HOUR } from '../../../src/sky-image/render/vector.ts';
import type { Rig } from '../rig.ts';
import type { EquatorialCoordinates } from '../simulator.types.ts';
import { formatDegrees, formatHours } from '../sky/angles.ts';
import {
  convertToHorizontal,
  convertToJ2000,
  getLocalSiderealHours,
} from '../sky/coordinates.ts';
import { getRigTime } from '../time/rig-time.ts';
import { getHoursToFlip } from './meridian-flip.ts';
import { getJnowPosition, isTracking } from './mount-state.ts';

export function buildCoordinatesInfo(
  { raHours, decDeg }: EquatorialCoordinates,
  epoch: 'JNOW' | 'J2000',
) {
  return {
    RA: raHours,
    RAString: formatHours(raHours),
    RADegrees: raHours * DEGREES_PER_HOUR,
    Dec: decDeg,
    DecString: formatDegrees(decDeg),
    Epoch: epoch,
  };
}

function buildMountCoordinates({ settings }: Rig, jnow: EquatorialCoordinates) {
  const epoch = settings.equipment.mountEpoch;
  return buildCoordinatesInfo(
    epoch === 'JNOW' ? jnow : convertToJ2000(settings, jnow),
    epoch,
  );
}

function buildPointingInfo(rig: Rig) {
  const position = getJnowPosition(rig);
  const coordinates = buildMountCoordinates(rig, position);
  const { altitudeDeg, azimuthDeg } = convertToHorizontal(
    rig.settings,
    position,
  );
  return {
    EquatorialSystem: coordinates.Epoch,
    RightAscension: coordinates.RA,
    RightAscensionString: coordinates.RAString,
    Declination: coordinates.Dec,
    DeclinationString: coordinates.DecString,
    Coordinates: coordinates,
    Altitude: altitudeDeg,
    AltitudeString: formatDegrees(altitudeDeg),
    Azimuth: azimuthDeg,
    AzimuthString: formatDegrees(azimuthDeg),
  };
}

export function buildMountInfo(rig: Rig) {
  const { mount, settings, faults } = rig;
  return {
    ...buildPointingInfo(rig),
    Name: 'Simulated mount',
    TargetCoordinates: mount.slew
      ? buildMountCoordinates(rig, mount.slew.destination)
      : undefined,
    Slewing:
      mount.slew !== null ||
      (mount.isParked && faults.reportsSlewingWhenParked === true),
    SiderealTime: getLocalSiderealHours(settings),
    TimeToMeridianFlip: getHoursToFlip(rig),
    SideOfPier: mount.pierSide,
    TrackingEnabled: isTracking(rig),
    TrackingMode: mount.trackingMode,
    TrackingModes: ['Sidereal', 'Lunar', 'Solar', 'King', 'Stopped'],
    TrackingRate: {},
    AtPark: mount.isParked,
    AtHome: mount.isAtHome,
    SiteLatitude: settings.site.latitudeDeg,
    SiteLongitude: settings.site.longitudeDeg,
    SiteElevation: settings.site.elevationM,
    CanPark: settings.equipment.canPark,
    CanFindHome: true,
    CanSetTrackingEnabled: true,
    CanSlew: true,
    AlignmentMode: 'GermanPolar',
    PrimaryAxisRates: [{}],
    SecondaryAxisRates: [{}],
    UTCDate: getRigTime(rig).toUTC().toFormat("yyyy-MM-dd'T'HH:mm:ss"),
  };
}
