import type {
  CatalogObject,
  ExposureRow,
  RigProfile,
  SequenceOptions,
  SequenceTarget,
} from '@/api/types.gen';
import type { Framing } from '@/stores/reframing.store';

export const MAX_TARGET_COUNT = 20;
export const MAX_EXPOSURE_ROW_COUNT = 20;

export const UNFILTERED_EXPOSURE: ExposureRow = {
  filter: null,
  exposureSec: 120,
  count: 60,
  gain: null,
};

const DEFAULT_OPTIONS: SequenceOptions = {
  coolingTempC: -10,
  ditherEveryFrames: 3,
  autofocus: true,
  minAltitudeDeg: 20,
  endTime: null,
};

const EMISSION_TYPE_PATTERN = /emission|planetary|supernova/i;

/** Fewer filters than this make no colour image. */
const MIN_COLOR_FILTER_COUNT = 2;

const NARROWBAND_PRESETS = [
  { namePattern: /^h[\s_-]?(a|α)/i, exposureSec: 300, count: 12 },
  { namePattern: /^o[\s_-]?(iii|3)/i, exposureSec: 300, count: 12 },
  { namePattern: /^s[\s_-]?(ii|2)/i, exposureSec: 300, count: 12 },
];

const BROADBAND_PRESETS = [
  { namePattern: /^(l|lum|luminance)$/i, exposureSec: 120, count: 30 },
  { namePattern: /^(r|red)$/i, exposureSec: 120, count: 10 },
  { namePattern: /^(g|green)$/i, exposureSec: 120, count: 10 },
  { namePattern: /^(b|blue)$/i, exposureSec: 120, count: 10 },
];

const matchPresets = (
  presets: typeof BROADBAND_PRESETS,
  filters: string[],
): ExposureRow[] =>
  presets.flatMap(({ namePattern, exposureSec, count }) => {
    const filter = filters.find((name) => namePattern.test(name));
    return filter ? { filter, exposureSec, count, gain: null } : [];
  });

/** Narrowband for an emission object, else LRGB, as far as a mono camera has the filters. */
const suggestExposures = (
  object: CatalogObject,
  profile: RigProfile | null,
) => {
  const filters =
    profile && !profile.optics.isColorSensor ? profile.filters : [];
  const narrowbandRows = matchPresets(NARROWBAND_PRESETS, filters);
  if (
    EMISSION_TYPE_PATTERN.test(object.type) &&
    narrowbandRows.length >= MIN_COLOR_FILTER_COUNT
  )
    return narrowbandRows;

  const broadbandRows = matchPresets(BROADBAND_PRESETS, filters);
  return broadbandRows.length > 0 ? broadbandRows : [UNFILTERED_EXPOSURE];
};

/** Without a `framing`, the target is centred with north up. */
export const createDefaultTarget = (
  object: CatalogObject,
  profile: RigProfile | null,
  framing: Framing = {
    centerRa: object.raHours,
    centerDec: object.decDeg,
    rotationDeg: 0,
  },
): SequenceTarget => ({
  objectId: object.id,
  name: object.name,
  centerRa: framing.centerRa,
  centerDec: framing.centerDec,
  rotationDeg: framing.rotationDeg,
  exposures: suggestExposures(object, profile),
});

export const createDefaultOptions = (horizonAltDeg = 0): SequenceOptions => ({
  ...DEFAULT_OPTIONS,
  minAltitudeDeg: Math.max(DEFAULT_OPTIONS.minAltitudeDeg, horizonAltDeg),
});
