import { describe, expect, it } from 'vitest';

import { buildFrameHeader } from './frame-keywords.ts';

function buildHeader(keywords, geometry = {}) {
  return buildFrameHeader(
    { width: 4, height: 4, channelCount: 1, ...geometry },
    new Map(Object.entries(keywords)),
  );
}

describe('buildFrameHeader', () => {
  it.each([
    [
      {},
      {
        frameType: null,
        gain: null,
        exposureSec: null,
        observedAt: null,
        isBottomUp: false,
      },
    ],
    [
      { GAIN: '0', 'CCD-TEMP': '0.0', ROTATOR: '0' },
      { gain: 0, sensorTempC: 0, rotatorDeg: 0 },
    ],
    [{ 'CCD-TEMP': 'NaN' }, { sensorTempC: null }],
    [{ EXPOSURE: '1.8D2' }, { exposureSec: 180 }],
    [{ EXPTIME: '0,5' }, { exposureSec: 0.5 }],
    [{ IMAGETYP: 'Light Frame' }, { frameType: 'light' }],
    [{ FRAME: 'Offset' }, { frameType: 'bias' }],
    [{ IMAGETYP: 'DARKFLAT' }, { frameType: 'dark', isMaster: false }],
    [{ IMAGETYP: 'Master Flat' }, { frameType: 'flat', isMaster: true }],
    [{ IMAGETYP: 'Dark', STACKCNT: '20' }, { isMaster: true }],
    [{ IMAGETYP: 'Light', STACKCNT: '20' }, { isMaster: false }],
    [
      { OBJECT: 'Unknown', FILTER: 'None' },
      { targetName: null, filter: null },
    ],
    [
      { 'DATE-OBS': '2026-10-10T22:10:00.1234567' },
      { observedAt: '2026-10-10T22:10:00.123Z' },
    ],
    [
      { 'DATE-OBS': '2026-10-10 23:50:00+02:00' },
      { observedAt: '2026-10-10T21:50:00.000Z' },
    ],
    [
      { 'DATE-OBS': '2026-10-10', 'TIME-OBS': '22:10:00' },
      { observedAt: '2026-10-10T22:10:00.000Z' },
    ],
    [{ 'DATE-OBS': '01/02/26' }, { observedAt: null }],
  ])('reads %j as %j', (keywords, expected) => {
    expect(buildHeader(keywords)).toMatchObject(expected);
  });

  it.each([
    [{ XBAYROFF: '1' }, {}, 'GRBG'],
    [{ YBAYROFF: '1' }, {}, 'GBRG'],
    [{ XBAYROFF: '-1', YBAYROFF: '3' }, {}, 'BGGR'],
    [{ ROWORDER: 'BOTTOM-UP', YBAYROFF: '1' }, {}, 'RGGB'],
    [{ ROWORDER: 'BOTTOM-UP' }, { height: 5 }, 'RGGB'],
    [{}, { channelCount: 3 }, null],
  ])(
    'resolves RGGB with %j and geometry %j to %s',
    (keywords, geometry, expected) => {
      expect(
        buildHeader({ BAYERPAT: 'RGGB', ...keywords }, geometry).bayerPattern,
      ).toBe(expected);
    },
  );
});
