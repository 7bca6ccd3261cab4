import type { ScreenPoint } from '../astronomy.types';
import { MARKER_RADII_PT, placeAnnotations } from './annotation-layout';
import {
  computeScalePtPerDeg,
  projectDirection,
  projectHorizon,
  projectPolylines,
  projectVisiblePoints,
  type SkyCamera,
} from './projection';
import type {
  LocalSky,
  MeasuredAnnotation,
  Rectangle,
  SkyFrame,
  StarCatalog,
} from './sky-map.types';

export const MIN_SKY_ZOOM = 0.55;
export const MAX_SKY_ZOOM = 8;

/** The faintest star at zoom 1, and the magnitudes that each doubling of the zoom adds. */
const BASE_LIMITING_MAG = 6.2;
const MAG_PER_ZOOM_DOUBLING = 1.2;

const STAR_MARGIN_PT = 8;
/** A blurred Milky Way point reaches this many grid spacings. */
const MILKY_WAY_REACH = 2.5;
const MOON_OUTLINE_POINT_COUNT = 40;

interface SkyScene {
  localSky: LocalSky;
  /** Most important first. */
  annotations: MeasuredAnnotation[];
  /** The areas that controls cover. */
  obstacles: Rectangle[];
}

/** The sunward half of the limb, closed by the terminator's half ellipse. */
const projectMoonOutline = (camera: SkyCamera, moon: LocalSky['moon']) => {
  'worklet';
  const center = projectDirection(camera, moon.direction);
  const sunward = projectDirection(camera, moon.sunwardDirection);
  const sunAngleRad = Math.atan2(sunward.y - center.y, sunward.x - center.x);
  const axisX = MARKER_RADII_PT.moon * Math.cos(sunAngleRad);
  const axisY = MARKER_RADII_PT.moon * Math.sin(sunAngleRad);
  const points: ScreenPoint[] = [];

  for (let index = 0; index < MOON_OUTLINE_POINT_COUNT; index += 1) {
    const angleRad = (2 * Math.PI * index) / MOON_OUTLINE_POINT_COUNT;
    const cosine = Math.cos(angleRad);
    const along = cosine > 0 ? cosine : cosine * (2 * moon.illumination - 1);
    const across = Math.sin(angleRad);
    points.push({
      x: along * axisX - across * axisY,
      y: along * axisY + across * axisX,
    });
  }
  return points;
};

export const projectSkyFrame = (
  camera: SkyCamera,
  catalog: StarCatalog,
  { localSky, annotations, obstacles }: SkyScene,
): SkyFrame => {
  'worklet';
  const { zoom } = camera;
  const limitingMag =
    BASE_LIMITING_MAG + MAG_PER_ZOOM_DOUBLING * Math.log2(zoom);
  const milkyWaySpacingPt =
    catalog.milkyWaySpacingDeg * computeScalePtPerDeg(camera, zoom);

  return {
    zoom,
    starLayers: catalog.starLayers
      .filter(({ mag }) => mag <= limitingMag)
      .map(({ mag, color, vectors }) => ({
        mag,
        color,
        points: projectVisiblePoints(camera, vectors, STAR_MARGIN_PT),
      })),
    milkyWayLayers: catalog.milkyWayLayers.map(({ level, vectors }) => ({
      level,
      points: projectVisiblePoints(
        camera,
        vectors,
        milkyWaySpacingPt * MILKY_WAY_REACH,
      ),
    })),
    milkyWaySpacingPt,
    constellationLines: projectPolylines(camera, catalog.constellationLines),
    altitudeCircles: localSky.altitudeCircles.map((vectors) =>
      projectVisiblePoints(camera, vectors, Infinity),
    ),
    horizon: projectHorizon(camera, localSky.horizonVectors),
    moonOutline: projectMoonOutline(camera, localSky.moon),
    annotations: placeAnnotations(camera, annotations, obstacles),
  };
};
