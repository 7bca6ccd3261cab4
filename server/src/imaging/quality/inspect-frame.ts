import type { FrameInspection } from '../engine.types.ts';
import type { FrameHeader } from '../frame.types.ts';
import { isFailure, readFrameInto } from '../frame-samples.ts';
import { measureFrame } from '../stars/measure-frame.ts';

interface InspectFrameTask {
  path: string;
  header: FrameHeader;
  /** Receives the pixels. */
  samples: Float32Array;
}

export async function inspectFrame({
  path,
  header,
  samples,
}: InspectFrameTask): Promise<FrameInspection> {
  const image = await readFrameInto({ path, header }, samples);
  if (isFailure(image)) return { isReadable: false, reason: image.reason };
  return {
    isReadable: true,
    header,
    measurement: measureFrame(image, header.bayerPattern !== null),
  };
}
