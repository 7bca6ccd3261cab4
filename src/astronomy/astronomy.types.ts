/** A position on the sky; J2000 unless a name says "of date". */
export interface Equatorial {
  /** From 0 to 24, growing eastwards. */
  raHours: number;
  /** North positive. */
  decDeg: number;
}

/** A direction from the site, without refraction. */
export interface Horizontal {
  /** Positive above the mathematical horizon. */
  altDeg: number;
  /** From 0 to 360, east of true north. */
  azDeg: number;
}

export interface Geographic {
  /** Degrees, north positive. */
  lat: number;
  /** Degrees, east positive. */
  lon: number;
}

export interface ObservingSite extends Geographic {
  /** IANA name. */
  timeZone: string;
}

/** Every `…Ms` instant in this directory counts milliseconds since the Unix epoch. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface AltitudeSample {
  timeMs: number;
  altDeg: number;
}

/** In points; x grows to the right and y downwards. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In points. */
export interface ViewportSize {
  width: number;
  height: number;
}
