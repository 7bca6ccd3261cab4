import createLimiter, { type LimitFunction } from 'p-limit';

import type { Rig } from '../rig.ts';
import type {
  EquatorialCoordinates,
  SimulatorSettings,
  SlewTarget,
} from '../simulator.types.ts';
import { wrapPositive } from '../sky/angles.ts';
import {
  convertToJ2000,
  getHourAngleHours,
  getLocalSiderealHours,
} from '../sky/coordinates.ts';

const SIDEREAL_HOUR_MS = 3_590_170;

type PierSide = 'pierEast' | 'pierWest';
export type TrackingMode = 'Sidereal' | 'Lunar' | 'Solar' | 'King' | 'Stopped';

const TRACKING_RATES: TrackingMode[] = ['Sidereal', 'Lunar', 'Solar', 'King'];

export interface MountState {
  /** Coordinates of date, as they were at `positionAt`. */
  position: EquatorialCoordinates;
  positionAt: Date;
  trackingMode: TrackingMode;
  isParked: boolean;
  isAtHome: boolean;
  pierSide: PierSide;
  /** Progress of `makeFlipDue`. `done` keeps the new pier side until the next target. */
  forcedFlip: 'none' | 'due' | 'done';
  slewDurationSec: number;
  /** The slew in progress; its destination is in coordinates of date. */
  slew: { destination: EquatorialCoordinates; stop: AbortController } | null;
  queueSlew: LimitFunction;
  lastSlewTarget: SlewTarget | null;
}

/** Returns a position of date at `poleDistanceDeg` from the visible pole, counterweight down. */
export function getPolePosition(
  settings: SimulatorSettings,
  poleDistanceDeg = 0,
): EquatorialCoordinates {
  const hemisphereSign = settings.site.latitudeDeg < 0 ? -1 : 1;
  return {
    raHours: wrapPositive(getLocalSiderealHours(settings) + 6, 24),
    decDeg: hemisphereSign * (90 - poleDistanceDeg),
  };
}

export function createMountState(settings: SimulatorSettings): MountState {
  return {
    position: getPolePosition(settings),
    positionAt: settings.clock.now(),
    trackingMode: 'Stopped',
    isParked: settings.equipment.startsParked,
    isAtHome: !settings.equipment.startsParked,
    pierSide: 'pierWest',
    forcedFlip: 'none',
    slewDurationSec: 30,
    slew: null,
    queueSlew: createLimiter(1),
    lastSlewTarget: null,
  };
}

export function isTracking({ mount }: Rig): boolean {
  return mount.trackingMode !== 'Stopped';
}

/** The right ascension of a mount that does not track grows with sidereal time. */
export function getJnowPosition(rig: Rig): EquatorialCoordinates {
  const { position, positionAt } = rig.mount;
  if (isTracking(rig)) return position;

  const driftHours =
    (rig.settings.clock.now().getTime() - positionAt.getTime()) /
    SIDEREAL_HOUR_MS;
  return {
    raHours: wrapPositive(position.raHours + driftHours, 24),
    decDeg: position.decDeg,
  };
}

export function getJ2000Position(rig: Rig): EquatorialCoordinates {
  return convertToJ2000(rig.settings, getJnowPosition(rig));
}

export function setJnowPosition(
  { mount, settings }: Rig,
  position: EquatorialCoordinates,
): void {
  mount.position = position;
  mount.positionAt = settings.clock.now();
}

/** Every number from 4 up stops tracking. */
export function getTrackingMode(modeNumber: number): TrackingMode {
  return TRACKING_RATES[modeNumber] ?? 'Stopped';
}

export function applyTrackingMode(rig: Rig, mode: TrackingMode): void {
  setJnowPosition(rig, getJnowPosition(rig));
  rig.mount.trackingMode = mode;
}

export function getNaturalPierSide(
  rig: Rig,
  jnow: EquatorialCoordinates,
): PierSide {
  return getHourAngleHours(rig.settings, jnow) < 0 ? 'pierWest' : 'pierEast';
}
