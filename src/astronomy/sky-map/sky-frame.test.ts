import { BUNDLED_TARGETS } from '@/helpers/bundled-targets';

import { createHorizon } from '../horizon';
import { findTappedObjectId, MARKER_RADII_PT } from './annotation-layout';
import { createLevelAttitude } from './attitude';
import { computeInitialDirection } from './initial-direction';
import {
  computeLocalSky,
  listSkyAnnotations,
  locateDirection,
} from './local-sky';
import { createSkyCamera, projectDirection } from './projection';
import { MAX_SKY_ZOOM, MIN_SKY_ZOOM, projectSkyFrame } from './sky-frame';
import { createStarCatalog } from './star-catalog';
import { listTargetAnnotations } from './target-annotations';
import { convertHorizontalToVector, transformVector } from './vector';

/** After dusk, with a waxing crescent in the south-west. */
const OBSERVATION = {
  site: { lat: 48, lon: 11 },
  timeMs: Date.parse('2026-10-17T17:30:00Z'),
};
const HORIZON = createHorizon(5);
const VIEWPORT = { width: 390, height: 844 };
const CENTER = { x: 195, y: 422 };
const HEADER = { left: 0, top: 0, right: 390, bottom: 100 };

const catalog = createStarCatalog();
const localSky = computeLocalSky(OBSERVATION, HORIZON);
const annotations = listSkyAnnotations(
  OBSERVATION,
  localSky,
  HORIZON,
  listTargetAnnotations(
    [],
    BUNDLED_TARGETS.map((target) => ({ target })),
  ),
).map((annotation) => ({
  ...annotation,
  labelWidthPt: 7 * annotation.label.length,
  labelHeightPt: 12,
}));

const buildCamera = (direction, zoom = 1, viewport = VIEWPORT) =>
  createSkyCamera(
    createLevelAttitude(direction),
    zoom,
    viewport,
    localSky.localBasis,
  );

const buildFrame = (direction, zoom) =>
  projectSkyFrame(buildCamera(direction, zoom), catalog, {
    localSky,
    annotations,
    obstacles: [HEADER],
  });

const buildFrameAround = (name) =>
  buildFrame(
    locateDirection(
      localSky,
      annotations.find(({ label }) => label === name).direction,
    ),
  );

const projectHorizontal = (camera, direction) =>
  projectDirection(
    camera,
    transformVector(localSky.localBasis, convertHorizontalToVector(direction)),
  );

const isOverlapping = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const isAtCenter = ({ x, y }) => Math.hypot(x - CENTER.x, y - CENTER.y) < 0.5;

describe('the projection', () => {
  it('shows east to the right of north, and higher altitudes above', () => {
    const point = projectHorizontal(buildCamera({ azDeg: 0, altDeg: 20 }), {
      azDeg: 10,
      altDeg: 30,
    });

    expect(point.x).toBeGreaterThan(CENTER.x);
    expect(point.y).toBeLessThan(CENTER.y);
  });

  it.each([
    ['Vega', { mag: 0, color: 'starBlue' }],
    ['Arcturus', { mag: expect.closeTo(0), color: 'starOrange' }],
    ['Altair', { mag: 1, color: 'starWhite' }],
  ])('draws %s by its magnitude and colour', (name, expectedLayer) => {
    const layer = buildFrameAround(name).starLayers.find(({ points }) =>
      points.some(isAtCenter),
    );

    expect(layer).toMatchObject(expectedLayer);
  });

  it('joins a constellation’s lines to its stars', () => {
    expect(
      buildFrameAround('Deneb').constellationLines.flat().some(isAtCenter),
    ).toBe(true);
  });

  it('shows more of the Milky Way in Cygnus than in Ursa Major', () => {
    const countPoints = (name) =>
      buildFrameAround(name).milkyWayLayers.flatMap(({ points }) => points)
        .length;

    expect(countPoints('Deneb')).toBeGreaterThan(5 * countPoints('Alioth'));
  });

  it.each([
    [80, false],
    [0, false],
    [-20, true],
    [-90, true],
  ])(
    'finds the ground’s side of the horizon at altitude %d°',
    (altDeg, isGroundInside) => {
      expect(buildFrame({ azDeg: 70, altDeg }).horizon.isGroundInside).toBe(
        isGroundInside,
      );
    },
  );
});

describe('the moon', () => {
  const { moonOutline } = buildFrameAround('Moon');

  it('is lit on the side of the sun, which has set to its right', () => {
    expect(moonOutline.reduce((sum, { x }) => sum + x, 0)).toBeGreaterThan(0);
  });

  it('is lit over the illuminated fraction of its disc', () => {
    const area = moonOutline.reduce(
      (sum, { x, y }, index) =>
        sum +
        (moonOutline.at(index - 1).x * y - moonOutline.at(index - 1).y * x) / 2,
      0,
    );

    expect(area / (Math.PI * MARKER_RADII_PT.moon ** 2)).toBeCloseTo(
      localSky.moon.illumination,
    );
  });
});

describe('labels', () => {
  const directions = [15, 50, 85].flatMap((altDeg) =>
    [0, 90, 180, 270].map((azDeg) => ({ altDeg, azDeg })),
  );

  it.each([MIN_SKY_ZOOM, 1, 2, MAX_SKY_ZOOM])(
    'overlap neither each other nor a control at zoom %d',
    (zoom) => {
      const views = directions.map((direction) => [
        HEADER,
        ...buildFrame(direction, zoom).annotations.flatMap(
          ({ labelBounds }) => labelBounds ?? [],
        ),
      ]);

      const overlapping = views.flatMap((bounds) =>
        bounds.filter((first, index) =>
          bounds.slice(0, index).some((second) => isOverlapping(first, second)),
        ),
      );

      expect(views.flat().length).toBeGreaterThan(directions.length);
      expect(overlapping).toEqual([]);
    },
  );
});

describe('a tap', () => {
  const placed = buildFrameAround('M31').annotations;

  it.each([
    ['beside the marker', { x: CENTER.x + 15, y: CENTER.y - 15 }],
    ['on the label', { x: CENTER.x + 10, y: CENTER.y + 25 }],
  ])('%s finds the target', (_position, point) => {
    expect(findTappedObjectId(placed, point)).toBe('M31');
  });

  it('on empty sky finds nothing', () => {
    expect(findTappedObjectId(placed, { x: 195, y: 20 })).toBeUndefined();
  });
});

describe.each([VIEWPORT, { width: 844, height: 390 }])(
  'the initial view in %j',
  (viewport) => {
    it.each([10, 45, 89])(
      'shows a subject at altitude %d° clear of the edges',
      (altDeg) => {
        const subject = { azDeg: 120, altDeg };

        const { y } = projectHorizontal(
          buildCamera(
            computeInitialDirection(subject, HORIZON, viewport),
            1,
            viewport,
          ),
          subject,
        );

        expect(Math.abs(y / viewport.height - 0.5)).toBeLessThan(0.3);
      },
    );
  },
);
