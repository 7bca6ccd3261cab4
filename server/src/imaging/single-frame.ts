import { demosaicImage } from './demosaic.ts';
import { renderPreview } from './develop/render-preview.ts';
import type { FrameInspection, PreviewRequest } from './engine.types.ts';
import { readFrame } from './formats/read-frame.ts';
import { catchUnreadable, isFailure } from './frame-samples.ts';
import { createScratchArray } from './scratch-array.ts';
import { measureFrame } from './stars/measure-frame.ts';

const getPlaneArray = createScratchArray();

const allocatePlane = (
  sampleCount: number,
  channelIndex: number,
): Float32Array =>
  channelIndex === 0
    ? getPlaneArray(sampleCount)
    : new Float32Array(sampleCount);

export const inspectFrame = async (
  framePath: string,
): Promise<FrameInspection> => {
  const frame = await catchUnreadable(readFrame(framePath, allocatePlane));
  if (isFailure(frame)) return { isReadable: false, reason: frame.reason };
  const { header, image } = frame;
  return {
    isReadable: true,
    header,
    measurement: measureFrame(image, header.bayerPattern !== null),
  };
};

export const renderFramePreview = async ({
  framePath,
  ...output
}: PreviewRequest): Promise<void> => {
  const { header, image } = await readFrame(framePath, allocatePlane);
  await renderPreview({
    ...output,
    image: header.bayerPattern
      ? demosaicImage(image, header.bayerPattern)
      : image,
    isBottomUp: header.isBottomUp,
  });
};
