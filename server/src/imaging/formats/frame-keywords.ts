import { DateTime } from 'luxon';

import type { FrameHeader, FrameType } from '../frame.types.ts';
import { isBayerPattern, resolveBayerPattern } from './bayer-pattern.ts';
import type { Geometry, Keywords } from './formats.types.ts';
import { getNumber, getText } from './keyword-values.ts';

const FRAME_TYPE_KEYWORDS = [
  'IMAGETYP',
  'FRAMETYP',
  'FRAME',
  'OBSTYPE',
  'SUB_TYPE',
];

/** The first match wins: a "dark flat" is a dark, and a "twilight flat" is a flat. */
const FRAME_TYPE_PATTERNS: [FrameType, RegExp][] = [
  ['dark', /dark/i],
  ['bias', /bias|offset|zero/i],
  ['flat', /flat/i],
  ['light', /light|object|science/i],
];

/** What capture programs write for a name that was never set. */
const PLACEHOLDER_PATTERN = /^(unknown|none|null|n\/a|no ?filter|-+)$/i;

export function parseFrameType(text: string): FrameType | null {
  return (
    FRAME_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null
  );
}

/** Maps the keyword dialects of capture and processing programs to one header. */
export function buildFrameHeader(
  geometry: Geometry,
  keywords: Keywords,
): FrameHeader {
  const isBottomUp = /^bottom/i.test(getText(keywords, 'ROWORDER') ?? '');
  return {
    ...geometry,
    ...classifyFrame(keywords),
    bayerPattern: resolveBayerPattern(keywords, geometry, isBottomUp),
    isBottomUp,
    targetName: getName(keywords, 'OBJECT', 'OBJNAME', 'FIELD'),
    filter: getFilter(keywords),
    exposureSec: getNumber(keywords, 'EXPTIME', 'EXPOSURE'),
    observedAt: getObservedAt(keywords),
    cameraName: getName(keywords, 'INSTRUME', 'CAMERA'),
    binning: getNumber(keywords, 'XBINNING', 'CCDXBIN', 'BINNING'),
    gain: getNumber(keywords, 'GAIN', 'ISOSPEED', 'ISO'),
    offset: getNumber(keywords, 'OFFSET', 'BLKLEVEL'),
    readoutMode: getText(keywords, 'READOUTM', 'READMODE'),
    sensorTempC: getNumber(
      keywords,
      'CCD-TEMP',
      'CCD_TEMP',
      'CCDTEMP',
      'TEMPERAT',
      'CAMTEMP',
    ),
    focusPos: getNumber(keywords, 'FOCPOS', 'FOCUSPOS'),
    rotatorDeg: getNumber(keywords, 'ROTATOR', 'ROTATANG'),
  };
}

function classifyFrame(
  keywords: Keywords,
): Pick<FrameHeader, 'frameType' | 'isMaster'> {
  const typeText = getText(keywords, ...FRAME_TYPE_KEYWORDS) ?? '';
  const frameType = parseFrameType(typeText);
  const combinedCount = getNumber(keywords, 'STACKCNT', 'NCOMBINE') ?? 1;
  const isCombined = /master/i.test(typeText) || combinedCount > 1;
  return { frameType, isMaster: isCombined && frameType !== 'light' };
}

function getName(keywords: Keywords, ...names: string[]): string | null {
  const text = getText(keywords, ...names);
  return text === null || PLACEHOLDER_PATTERN.test(text) ? null : text;
}

function getFilter(keywords: Keywords): string | null {
  const filter = getName(keywords, 'FILTER', 'FILTNAME');
  return filter === null || isBayerPattern(filter.toUpperCase())
    ? null
    : filter;
}

/** A time without a zone is UTC. Older programs split it into DATE-OBS and TIME-OBS. */
function getObservedAt(keywords: Keywords): string | null {
  const date = getText(keywords, 'DATE-OBS', 'DATE-BEG')?.replace(' ', 'T');
  if (date === undefined) {
    return null;
  }
  const time = getText(keywords, 'TIME-OBS', 'UT-START');
  const timestamp =
    time === null || date.includes('T') ? date : `${date}T${time}`;
  return DateTime.fromISO(timestamp, { zone: 'utc' }).toISO();
}
