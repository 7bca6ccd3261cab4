import type { ScreenPoint } from '../astronomy.types';
import type { Basis, Vector } from './vector';

export type StarColor = 'starBlue' | 'starWhite' | 'starYellow' | 'starOrange';

/** Packed vertices, which all lie within `radiusRad` of `center`. */
export interface Polyline {
  vectors: Float32Array;
  center: Vector;
  radiusRad: number;
}

/** The part of the map that depends on neither site nor time. Typed arrays hold packed J2000 unit vectors. */
export interface StarCatalog {
  /** Brightest first. */
  starLayers: { mag: number; color: StarColor; vectors: Float32Array }[];
  /** `level` runs from 1 (faint) to 5. */
  milkyWayLayers: { level: number; vectors: Float32Array }[];
  milkyWaySpacingDeg: number;
  constellationLines: Polyline[];
}

export type AnnotationKind =
  | 'telescope'
  | 'compass'
  | 'sun'
  | 'moon'
  | 'planet'
  | 'target'
  | 'star'
  | 'constellation';

/** A label on the sky, with the marker of its kind. */
export interface Annotation {
  kind: AnnotationKind;
  label: string;
  /** J2000. */
  direction: Vector;
  /** The catalogue object that a tap opens. */
  objectId?: string;
  /** Hidden at a smaller zoom. */
  minZoom?: number;
}

export interface MeasuredAnnotation extends Annotation {
  labelWidthPt: number;
  labelHeightPt: number;
}

/** The part of the map that depends on site and time. Every vector is J2000. */
export interface LocalSky {
  /** East, north and up. */
  localBasis: Basis;
  /** A closed line, by increasing azimuth. */
  horizonVectors: Float32Array;
  altitudeCircles: Float32Array[];
  moon: {
    direction: Vector;
    /** Slightly off `direction`, towards the sun. */
    sunwardDirection: Vector;
    illumination: number;
  };
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PlacedAnnotation extends ScreenPoint {
  annotation: MeasuredAnnotation;
  /** Null for a marker whose label has no room. */
  labelBounds: Rectangle | null;
}

/** Everything that one frame draws, in screen coordinates. */
export interface SkyFrame {
  zoom: number;
  starLayers: { mag: number; color: StarColor; points: ScreenPoint[] }[];
  milkyWayLayers: { level: number; points: ScreenPoint[] }[];
  milkyWaySpacingPt: number;
  constellationLines: ScreenPoint[][];
  altitudeCircles: ScreenPoint[][];
  horizon: { points: ScreenPoint[]; isGroundInside: boolean };
  /** The outline of the moon's lit part, relative to the moon's centre. */
  moonOutline: ScreenPoint[];
  annotations: PlacedAnnotation[];
}
