import { z } from 'zod';

import type { Rig } from '../rig.ts';
import { resetProgress } from '../sequencer/sequence-tree.ts';
import {
  getSequenceRoot,
  isSequenceRunning,
  loadSavedSequence,
  loadSequenceText,
  SKIP_TYPES,
  skipSequenceItems,
  startSequence,
} from '../sequencer/sequencer.ts';
import {
  buildSequenceJson,
  buildSequenceState,
} from '../sequencer/status-trees.ts';
import {
  booleanParameter,
  type Endpoints,
  parseParameters,
  RawReply,
  type RequestParameters,
} from './endpoint.ts';
import { Refusal } from './envelope.ts';

/** `load` refuses with this code, the other endpoints with 409. */
const LOAD_REFUSAL_CODE = 400;

function requireSequencer(rig: Rig, statusCode = 409): void {
  if (rig.faults.isSequencerInitializing)
    throw new Refusal(statusCode, 'Sequence is not initialized');
}

function requireIdleSequencer(rig: Rig, statusCode = 409): void {
  requireSequencer(rig, statusCode);
  if (isSequenceRunning(rig))
    throw new Refusal(statusCode, 'Sequence is already running');
}

export function loadPostedSequence(
  rig: Rig,
  _parameters: RequestParameters,
  body: string,
): string {
  requireIdleSequencer(rig, LOAD_REFUSAL_CODE);
  loadSequenceText(rig, body);
  return 'Sequence updated';
}

export const SEQUENCE_ENDPOINTS: Endpoints = {
  '/sequence/list-available': (rig) => Object.keys(rig.settings.savedSequences),

  '/sequence/load': (rig, parameters) => {
    const { sequenceName } = parseParameters(parameters, {
      sequenceName: z.string(),
    });
    requireIdleSequencer(rig, LOAD_REFUSAL_CODE);
    if (!Object.hasOwn(rig.settings.savedSequences, sequenceName))
      throw new Refusal(LOAD_REFUSAL_CODE, 'Sequence not found');
    loadSavedSequence(rig, sequenceName);
    return 'Sequence updated';
  },

  '/sequence/start': (rig, parameters) => {
    const { skipValidation } = parseParameters(parameters, {
      skipValidation: booleanParameter,
    });
    requireIdleSequencer(rig);
    startSequence(rig, skipValidation);
    return 'Sequence started';
  },

  '/sequence/stop': (rig) => {
    requireSequencer(rig);
    rig.nina.sequenceRun?.stop.abort();
    return 'Sequence stopped';
  },

  '/sequence/reset': (rig) => {
    requireSequencer(rig);
    resetProgress(getSequenceRoot(rig));
    return 'Sequence reset';
  },

  '/sequence/skip': (rig, parameters) => {
    const { type } = parseParameters(parameters, { type: z.enum(SKIP_TYPES) });
    requireSequencer(rig);
    if (!isSequenceRunning(rig)) throw new Refusal(409, 'Sequence not running');
    skipSequenceItems(rig, type);
    return 'Skipped';
  },

  '/sequence/json': (rig) => {
    requireSequencer(rig);
    return buildSequenceJson(getSequenceRoot(rig));
  },

  '/sequence/state': (rig) => {
    requireSequencer(rig);
    if (rig.faults.failsSequenceState)
      return new RawReply('application/json', '');
    return buildSequenceState(rig, getSequenceRoot(rig));
  },
};
