import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { HistoryImage } from '../images/image-history.ts';
import { renderScaledImage, renderThumbnail } from '../images/image-preview.ts';
import type { Rig } from '../rig.ts';
import {
  booleanParameter,
  type Endpoints,
  integerParameter,
  numberParameter,
  parseParameters,
  RawReply,
  type RequestParameters,
} from './endpoint.ts';
import { Refusal } from './envelope.ts';

const PREVIEW_PARAMETERS = {
  stream: booleanParameter,
  resize: booleanParameter,
  scale: numberParameter,
  quality: integerParameter,
};

/** `imageType` renumbers the images within the filtered list. */
function listImages(
  rig: Rig,
  { imageType }: RequestParameters,
): HistoryImage[] {
  return rig.nina.images.filter(
    ({ entry }) => !imageType || entry.ImageType === imageType,
  );
}

/** Without `index`, returns the latest image. */
function findImage(
  images: HistoryImage[],
  parameters: RequestParameters,
): HistoryImage | undefined {
  const { index } = parseParameters(parameters, {
    index: z.coerce
      .number()
      .int()
      .default(images.length - 1),
  });
  return images[index];
}

function requireImage(
  images: HistoryImage[],
  parameters: RequestParameters,
): HistoryImage {
  const image = findImage(images, parameters);
  if (!image) throw new Refusal(400, 'Index out of range');
  return image;
}

async function readRawFits(image: HistoryImage): Promise<string> {
  if (!image.path.endsWith('.fits'))
    throw new Refusal(400, 'Image is not a FITS file');
  return readFile(image.path, 'base64');
}

/** Of `size`, only the width counts. */
async function readPreview(
  image: HistoryImage,
  parameters: RequestParameters,
): Promise<RawReply | string> {
  const { stream, resize, scale, quality } = parseParameters(
    parameters,
    PREVIEW_PARAMETERS,
  );
  const getScale = (frameWidthPx: number) => {
    if (!resize) return 1;
    return parameters.size
      ? Number.parseInt(parameters.size, 10) / frameWidthPx
      : scale;
  };
  const jpegQuality = quality > 0 ? Math.min(quality, 100) : null;
  const bytes = await renderScaledImage(image.path, getScale, jpegQuality);
  if (!stream) return bytes.toString('base64');
  return new RawReply(jpegQuality === null ? 'image/png' : 'image/jpeg', bytes);
}

export const IMAGE_ENDPOINTS: Endpoints = {
  '/image-history': (rig, parameters) => {
    const { all, count } = parseParameters(parameters, {
      all: booleanParameter,
      count: booleanParameter,
    });
    const images = listImages(rig, parameters);
    if (count) return images.length;
    return (all ? images : [requireImage(images, parameters)]).map(
      ({ entry }) => entry,
    );
  },

  '/image/thumbnail/:index': async (rig, parameters) => {
    if (rig.nina.images.length === 0)
      throw new Refusal(400, 'No thumbnails available');
    const image = findImage(listImages(rig, parameters), parameters);
    if (!image)
      throw new Error(
        `Thumbnail index ${String(parameters.index)} is out of range`,
      );
    return new RawReply('image/jpeg', await renderThumbnail(image.path));
  },

  '/image/:index': (rig, parameters) => {
    const images = listImages(rig, parameters);
    if (images.length === 0) throw new Refusal(500, 'No images available');
    const image = requireImage(images, parameters);
    // The parameter's presence counts, not its value.
    return 'raw_fits' in parameters
      ? readRawFits(image)
      : readPreview(image, parameters);
  },
};
