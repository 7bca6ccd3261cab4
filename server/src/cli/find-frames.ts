import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join, parse, sep } from 'node:path';

import pLimit from 'p-limit';

import { getFilterBand } from '../imaging/develop/filter-bands.ts';
import { parseFrameType } from '../imaging/formats/frame-keywords.ts';
import { readFrameHeader } from '../imaging/formats/read-frame.ts';
import type { FrameFile, FrameType } from '../imaging/frame.types.ts';
import { catchUnreadable, isFailure } from '../imaging/frame-samples.ts';

interface UnreadableFile {
  id: string;
  frameType: FrameType;
  reason: string;
}

const FRAME_FILE_PATTERN = /\.(fits?|fts|fz|xisf)$/i;
/** A Synology NAS keeps a directory named after each file in "@eaDir". */
const HIDDEN_NAME_PATTERN = /^(\.|@eaDir$)/;
const WORD_SEPARATOR = /[\s_.-]+/;
/** "2026-04-23", "night1" and "300s" sort frames by something other than the filter. */
const SESSION_PATTERN = /^\d|\d{3}|night|session|day|east|west/i;
const LUMINANCE_PATTERN = /^(l|lum|luminance|clear)$/i;
const OPEN_FILE_LIMIT = 16;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Innermost first. */
function listDirectoryNames(file: string): string[] {
  return dirname(file) === '.' ? [] : dirname(file).split(sep).reverse();
}

function inferFrameType(file: string): FrameType {
  return (
    listDirectoryNames(file)
      .map(parseFrameType)
      .find((frameType) => frameType !== null) ?? 'light'
  );
}

/** `getFilterBand` gives L for every label that it does not know. */
function isKnownFilter(name: string): boolean {
  return getFilterBand(name) !== 'L' || LUMINANCE_PATTERN.test(name);
}

/** A single lowercase letter, as in "light_b", is more often a counter than a filter. */
function findFilterWord(name: string): string | null {
  return (
    name
      .split(WORD_SEPARATOR)
      .find((word) => isKnownFilter(word) && !/^[a-z]$/.test(word)) ?? null
  );
}

/** Accepts "Ha/lights", "lights/Ha_300s", "lights_Ha" and, for other filters, "lights/L-eXtreme". */
function inferDirectoryFilter(file: string): string | null {
  const names = listDirectoryNames(file);
  for (const name of names) {
    if (parseFrameType(name) || SESSION_PATTERN.test(name)) {
      const word = findFilterWord(name);
      if (word) return word;
    } else if (isKnownFilter(name)) {
      return name;
    }
  }
  const [name = '', parentName = ''] = names;
  const isFilterName =
    parseFrameType(parentName) &&
    !parseFrameType(name) &&
    !SESSION_PATTERN.test(name);
  return isFilterName ? name : null;
}

/** File names count only if they give a filter to every mono light that still lacks one. */
function applyFileNameFilters(frames: FrameFile[]): FrameFile[] {
  const isUnfilteredMono = ({ header }: FrameFile) =>
    !header.filter && !header.bayerPattern && header.channelCount === 1;
  const inferFilter = ({ id }: FrameFile) => findFilterWord(parse(id).name);
  const lights = frames.filter(({ header }) => header.frameType === 'light');
  if (!lights.filter(isUnfilteredMono).every(inferFilter)) return frames;
  return frames.map((frame) =>
    isUnfilteredMono(frame)
      ? { ...frame, header: { ...frame.header, filter: inferFilter(frame) } }
      : frame,
  );
}

function isVisibleFrameFile(file: string): boolean {
  return (
    FRAME_FILE_PATTERN.test(file) &&
    !file.split(sep).some((name) => HIDDEN_NAME_PATTERN.test(name))
  );
}

/** The output of an earlier development may lie below the input directory. */
function isStackedMaster({ id, header }: FrameFile): boolean {
  return header.frameType === 'light' && basename(id).startsWith('master-');
}

function compareCaptureOrder(first: FrameFile, second: FrameFile): number {
  return (
    nameCollator.compare(
      first.header.observedAt ?? '',
      second.header.observedAt ?? '',
    ) || nameCollator.compare(first.id, second.id)
  );
}

async function readFrameFile(
  directory: string,
  id: string,
): Promise<FrameFile | UnreadableFile> {
  const path = join(directory, id);
  const header = await catchUnreadable(readFrameHeader(path));
  if (isFailure(header))
    return { id, frameType: inferFrameType(id), reason: header.reason };

  const frameType = header.frameType ?? inferFrameType(id);
  return {
    id,
    path,
    header: {
      ...header,
      frameType,
      filter: header.filter ?? inferDirectoryFilter(id),
    },
  };
}

/**
 * The frames below `directory` in capture order, each with its relative path as `id`.
 * A type or filter that the header lacks is taken from that path.
 */
export async function findFrames(
  directory: string,
): Promise<{ frames: FrameFile[]; unreadableFiles: UnreadableFile[] }> {
  const stats = await stat(directory).catch(() => null);
  if (!stats?.isDirectory()) throw new Error(`${directory} is not a directory`);

  const limit = pLimit(OPEN_FILE_LIMIT);
  const files = (await readdir(directory, { recursive: true })).filter(
    isVisibleFrameFile,
  );
  const results = await Promise.all(
    files.map((file) => limit(readFrameFile, directory, file)),
  );
  const frames = results
    .filter((result) => 'header' in result)
    .filter((frame) => !isStackedMaster(frame));
  return {
    frames: applyFileNameFilters(frames).sort(compareCaptureOrder),
    unreadableFiles: results.filter((result) => 'reason' in result),
  };
}
