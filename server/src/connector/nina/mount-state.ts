import { convertToJ2000, type EquatorialPosition } from '../sky/coordinates.ts';
import type { DeviceInfo } from './equipment.schemas.ts';

type Mount = DeviceInfo<'mount'>;

/** The mount's position in J2000. Most mounts report coordinates of date. */
export function getMountPosition(
  mount: Mount,
  time: Date,
): EquatorialPosition | null {
  const { RightAscension: raHours, Declination: decDeg } = mount;
  if (raHours === null || decDeg === null || Math.abs(decDeg) > 90) return null;
  return mount.EquatorialSystem === 'J2000'
    ? { raHours, decDeg }
    : convertToJ2000({ raHours, decDeg }, time);
}

export function getPierSide(mount: Mount | null): 'east' | 'west' | 'unknown' {
  if (mount?.SideOfPier === 'pierEast') return 'east';
  return mount?.SideOfPier === 'pierWest' ? 'west' : 'unknown';
}

/** Some drivers keep `Slewing` set while they are parked. */
export function isMountSlewing(mount: Mount): boolean {
  return mount.Slewing && !mount.AtPark;
}

/** A mount that cannot park counts as parked once it stands still. */
export function isMountParked(mount: Mount): boolean {
  return mount.CanPark
    ? mount.AtPark
    : !mount.TrackingEnabled && !mount.Slewing;
}
