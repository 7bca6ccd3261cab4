import { buildSequenceFile } from '../dev/simulator/sequence-file/build-sequence-file.ts';
import { M31 } from '../dev/simulator/test-simulator.ts';

const exposures = [{ filter: 'L', exposureSec: 60, count: 2 }];

/** Two sequences of a user's own, for the simulator's `savedSequences`. */
export const SAVED_SEQUENCES = {
  Parking: buildSequenceFile({ ...M31, exposures, parksAtEnd: true }),
  'Not parking': buildSequenceFile({ ...M31, exposures, parksAtEnd: false }),
};
