import { z } from 'zod';

/** How far N.I.N.A.'s histories have been read. Indexes hold only until N.I.N.A. exits. */
export const historyCursorsSchema = z.object({
  /** Identifies the N.I.N.A. process; empty before the first contact. */
  applicationStart: z.string().default(''),
  /** The pairing that the indexes belong to. */
  pairedAtMs: z.number().default(0),
  eventIndex: z.number().default(0),
  imageIndex: z.number().default(0),
  /** The devices whose next disconnect event is news. */
  connectedKinds: z.array(z.string()).default([]),
  /** The reported plate solves that are still within reach of a log read. */
  plateSolveKeys: z.array(z.string()).default([]),
});

export type HistoryCursors = z.infer<typeof historyCursorsSchema>;
