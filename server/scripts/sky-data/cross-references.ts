import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parseDesignations } from './designations.ts';
import type { SourceRecord } from './source-record.ts';

const SUPPORTED_VERSION = '3.16';
const INTEGER_BYTES = 4;
const DOUBLE_BYTES = 8;
const NUMBERED_CATALOGS =
  'NGC IC M C B Sh2 vdB RCW LDN LBN Cr Mel PGC UGC'.split(' ');
const TEXT_DESIGNATION_COUNT = 7;

/** Sequential reader of a Qt data stream. */
class DataStream {
  private readonly buffer: Buffer;
  private offset = 0;

  constructor(buffer: Buffer) {
    this.buffer = buffer;
  }

  hasBytes(): boolean {
    return this.offset < this.buffer.length;
  }

  readBytes(byteCount: number): Buffer {
    this.offset += byteCount;
    return this.buffer.subarray(this.offset - byteCount, this.offset);
  }

  readInteger(): number {
    return this.readBytes(INTEGER_BYTES).readInt32BE();
  }

  /** A length of −1 marks a null string. */
  readString(): string {
    return this.readBytes(Math.max(0, this.readInteger()))
      .swap16()
      .toString('utf16le');
  }
}

/**
 * Reads which catalogue numbers denote the same object, and nothing else, from Stellarium's catalog.dat.
 * A number that covers several objects stays with the first, so that those objects are not merged.
 */
export function readCrossReferences(catalogPath: string): SourceRecord[] {
  const stream = new DataStream(gunzipSync(readFileSync(catalogPath)));
  const version = stream.readString();
  if (version !== SUPPORTED_VERSION) {
    throw new Error(
      `${catalogPath} has format version ${version}; expected ${SUPPORTED_VERSION}`,
    );
  }
  stream.readString(); // Edition

  const usedDesignations = new Set<string>();
  const records: SourceRecord[] = [];
  while (stream.hasBytes()) {
    const designations = readDesignations(stream).filter(
      (designation) => !usedDesignations.has(designation),
    );
    for (const designation of designations) usedDesignations.add(designation);
    records.push({ designations });
  }
  return records;
}

function readDesignations(stream: DataStream): string[] {
  stream.readBytes(2 * INTEGER_BYTES + 4 * DOUBLE_BYTES); // Identifier, position, magnitudes, type
  stream.readString(); // Morphology
  stream.readBytes(INTEGER_BYTES + 8 * DOUBLE_BYTES); // Axes, angle, redshift, parallax, distance
  const designations = NUMBERED_CATALOGS.flatMap((catalogName) => {
    const number = stream.readInteger();
    return number === 0 ? [] : `${catalogName} ${number}`;
  });
  stream.readString(); // Cederblad
  stream.readBytes(2 * INTEGER_BYTES); // Arp, Vorontsov-Velyaminov
  for (let index = 0; index < TEXT_DESIGNATION_COUNT; index++)
    stream.readString();
  stream.readBytes(5 * INTEGER_BYTES); // Five minor catalogues
  // Some IC numbers listed with an NGC object belong to its companions.
  const isNgcObject = designations[0]?.startsWith('NGC');
  return parseDesignations(
    designations.filter(
      (designation) => !(isNgcObject && designation.startsWith('IC')),
    ),
  );
}
