import { create } from 'zustand';

import type { SequenceTarget } from '@/api/types.gen';

export type Framing = Pick<
  SequenceTarget,
  'centerRa' | 'centerDec' | 'rotationDeg'
>;

interface ReframingState {
  /** Writes a new framing into the sequence editor that opened Framing. */
  applyFraming: ((framing: Framing) => void) | null;
}

export const useReframingStore = create<ReframingState>(() => ({
  applyFraming: null,
}));
