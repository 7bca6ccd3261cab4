import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';

import {
  OBJECTS_FILE_URL,
  STARS_FILE_URL,
} from '../../src/catalog/catalog.repository.ts';
import { buildCatalog } from './build-catalog.ts';
import { listNamedStars, readStars } from './celestial-stars.ts';
import { readCrossReferences } from './cross-references.ts';
import { readOpenNgc } from './open-ngc.ts';
import {
  buildConstellations,
  buildMapStars,
  buildMilkyWay,
} from './sky-map.ts';

const APP_ASSET_DIRECTORY_URL = new URL(
  '../../../assets/sky/',
  import.meta.url,
);

function writeServerFile(fileUrl: URL, content: unknown): void {
  writeFileSync(fileUrl, gzipSync(JSON.stringify(content), { level: 9 }));
}

function writeAppAsset(fileName: string, content: unknown): void {
  writeFileSync(
    new URL(fileName, APP_ASSET_DIRECTORY_URL),
    `${JSON.stringify(content)}\n`,
  );
}

const { values: paths } = parseArgs({
  options: {
    'open-ngc': { type: 'string', default: '/usr/share/kstars/OpenNGC.kscat' },
    'cross-references': {
      type: 'string',
      default: '/usr/share/stellarium/nebulae/default/catalog.dat',
    },
  },
});

const mapStars = readStars(6);
const entries = buildCatalog({
  openNgc: readOpenNgc(paths['open-ngc']),
  crossReferences: readCrossReferences(paths['cross-references']),
  namedStars: listNamedStars(mapStars),
});
const targets = entries
  .filter((entry) => entry.popularity > 0)
  .map(({ kind, spiralStage, ...target }) => target);

writeServerFile(OBJECTS_FILE_URL, entries);
writeServerFile(
  STARS_FILE_URL,
  readStars(8).map((star) => star.row),
);
writeAppAsset('targets.json', targets);
writeAppAsset('stars.json', buildMapStars(mapStars));
writeAppAsset('constellations.json', buildConstellations());
writeAppAsset('milky-way.json', buildMilkyWay());
console.log(
  `Wrote ${entries.length} objects, ${targets.length} targets and ${mapStars.length} map stars.`,
);
