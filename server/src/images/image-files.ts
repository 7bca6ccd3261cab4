import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import type { DevelopResult } from '../imaging/engine.types.ts';
import { deletePath } from '../storage/file-system.ts';
import type { FinishedImage } from './images.schemas.ts';

type Download = FinishedImage['downloads'][number];

export interface ImageFile extends Pick<
  Download,
  'format' | 'filter' | 'sizeBytes'
> {
  /** Within the directory of the image's version. */
  name: string;
}

export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';
export const JPEG_FILE_NAME = 'image.jpg';
const TIFF_FILE_NAME = 'image.tif';

const MAX_NAME_PART_LENGTH = 40;

export function getImageFileUrl(
  image: { id: string; version: string },
  fileName: string,
): string {
  return `/api/images/${image.id}/files/${image.version}/${encodeURIComponent(fileName)}`;
}

/** "C-2025-A6-2026-10-10-Ha.fits": only letters, digits and hyphens before the extension. */
export function createDownloadName(
  image: Pick<FinishedImage, 'target' | 'nightDate'>,
  file: ImageFile,
): string {
  const parts = [image.target, image.nightDate, file.filter ?? ''].map((part) =>
    part.slice(0, MAX_NAME_PART_LENGTH),
  );
  const words =
    parts
      .join(' ')
      .replaceAll(/['’]/g, '')
      .match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  return words.join('-') + path.extname(file.name);
}

export function listDevelopedFiles(
  outputDirectory: string,
  { masters }: DevelopResult,
): Promise<ImageFile[]> {
  const files: Omit<ImageFile, 'sizeBytes'>[] = [
    { format: 'jpeg', filter: null, name: JPEG_FILE_NAME },
    { format: 'tiff', filter: null, name: TIFF_FILE_NAME },
    ...masters.map(({ filter, fileName }) => ({
      format: 'fits' as const,
      filter,
      name: fileName,
    })),
  ];
  return Promise.all(
    files.map(async (file) => ({
      ...file,
      sizeBytes: (await stat(path.join(outputDirectory, file.name))).size,
    })),
  );
}

/** Deletes replaced versions, and whatever an interrupted development left behind. */
export async function deleteOtherVersions(
  imageDirectory: string,
  currentVersion: string | null,
): Promise<void> {
  if (!currentVersion) return deletePath(imageDirectory);
  for (const version of await readdir(imageDirectory))
    if (version !== currentVersion)
      await deletePath(path.join(imageDirectory, version));
}
