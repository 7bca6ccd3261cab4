import { join } from 'node:path';

import type {
  ImagingEngine,
  StackRequest,
} from '../src/imaging/engine.types.ts';
import type {
  FrameHeader,
  LinearImage,
  MeasuredFrame,
} from '../src/imaging/frame.types.ts';
import { readMasters } from '../src/imaging/stack/read-masters.ts';
import { measureFrame } from '../src/imaging/stars/measure-frame.ts';
import { createHeader, writeFrame } from './star-frames.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** A stack in a directory that is removed when the calling test ends. */
export async function createTestStack(engine: ImagingEngine) {
  const directory = await createTemporaryDirectory();
  const stackDirectory = join(directory, 'stack');
  const masterDirectory = join(directory, 'masters');
  let frameCount = 0;

  const saveFrame = async (
    image: LinearImage,
    overrides?: Partial<FrameHeader>,
  ): Promise<MeasuredFrame> => {
    const id = `frame-${++frameCount}`;
    const path = join(directory, `${id}.fits`);
    const header = createHeader(overrides);
    await writeFrame(path, image);
    return {
      id,
      path,
      header,
      measurement: measureFrame(image, header.bayerPattern !== null),
    };
  };

  return {
    directory,
    stackDirectory,
    masterDirectory,
    saveFrame,
    saveFrames: (images: LinearImage[], overrides?: Partial<FrameHeader>) =>
      Promise.all(images.map((image) => saveFrame(image, overrides))),
    updateStack: (lights: MeasuredFrame[], overrides?: Partial<StackRequest>) =>
      engine.updateStack({
        stackDirectory,
        masterDirectory,
        lights,
        calibrationFrames: [],
        ...overrides,
      }),
    readImages: async () =>
      (await readMasters(stackDirectory)).masters.map(({ image }) => image),
  };
}
