import type { FrameInspection, ImagingEngine } from '../engine.types.ts';
import { readFrameHeader } from '../formats/read-frame.ts';
import type { FrameHeader } from '../frame.types.ts';
import { catchUnreadable, countSamples, isFailure } from '../frame-samples.ts';
import type { WorkerPool } from '../worker-pool.ts';

interface InspectionRequest {
  path: string;
  header: FrameHeader;
  /** Set when a batch takes the request. */
  inspection?: Promise<FrameInspection>;
}

/** Frames that wait for the shared memory at the same time are inspected as one parallel batch. */
export function createFrameInspector(
  pool: WorkerPool,
): ImagingEngine['inspectFrame'] {
  const waitingRequests = new Set<InspectionRequest>();

  const inspectBatch = async (arrays: Float32Array[]): Promise<void> => {
    const inspections = [...waitingRequests]
      .filter(({ header }) => countSamples(header) === arrays[0]!.length)
      .slice(0, arrays.length)
      .map((request, index) => {
        waitingRequests.delete(request);
        request.inspection = pool.runTask('inspectFrame', {
          ...request,
          samples: arrays[index]!,
        });
        return request.inspection;
      });
    await Promise.allSettled(inspections);
  };

  return async (path) => {
    const header = await catchUnreadable(readFrameHeader(path));
    if (isFailure(header)) return { isReadable: false, reason: header.reason };

    const request: InspectionRequest = { path, header };
    waitingRequests.add(request);
    // Turns come in the order of `waitingRequests`, so a request that still waits heads its batch.
    await pool.withSharedArrays(
      { length: countSamples(header) },
      async (arrays) => {
        if (waitingRequests.has(request)) await inspectBatch(arrays);
      },
    );
    return request.inspection!;
  };
}
