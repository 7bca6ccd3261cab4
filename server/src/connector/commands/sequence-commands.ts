import type { SequenceValidation } from '../../rig-protocol/commands.schemas.ts';
import type {
  SequencePlan,
  SequenceSource,
} from '../../rig-protocol/sequence-plan.schemas.ts';
import { NinaUnreachableError } from '../nina/nina-errors.ts';
import { fetchSequenceState, fetchSequenceTree } from '../nina/nina-queries.ts';
import {
  isPlanLoaded,
  listPlanIssues,
} from '../nina/sequence-file/check-sequence.ts';
import { generatePlanSequence } from '../nina/sequence-file/generate-sequence.ts';
import {
  isGeneratedSequence,
  isSequenceEmpty,
  isSequenceRunning,
  listIssues,
} from '../nina/sequence-tree.ts';
import {
  loadSavedSequence,
  loadSequenceFile,
  startLoadedSequence,
} from '../nina/sequencer.ts';
import { waitForDelay } from '../support/trigger.ts';
import type { CommandContext, RequestOf } from './command-context.ts';
import { CommandError } from './command-errors.ts';

const MAX_ISSUE_COUNT = 100;

/** Loads the plan's file and reads it back. Resolves with the issues that Culmina itself finds. */
async function loadPlan(
  context: CommandContext,
  plan: SequencePlan,
): Promise<string[]> {
  const { runtime, nina, profile } = context.rig;
  const equipment = await context.getInitialEquipment();
  const { site, horizon } = await profile.refreshProfile();
  const setup = {
    equipment,
    site,
    hasCustomHorizon: horizon.length > 0,
    now: runtime.clock.now(),
    utcOffsetMinutes: profile.utcOffsetMinutes,
  };
  await loadSequenceFile(
    nina,
    generatePlanSequence(plan, setup),
    context.signal,
  );
  const tree = await fetchSequenceTree(nina);
  if (!tree || !isPlanLoaded(plan, tree)) {
    throw new CommandError(
      'failed',
      'N.I.N.A. did not load the whole sequence, so it was not started.',
    );
  }
  return listPlanIssues(plan, setup);
}

async function loadSource(
  context: CommandContext,
  source: SequenceSource,
): Promise<string[]> {
  if (source.origin === 'app') return loadPlan(context, source.plan);
  await loadSavedSequence(context.rig.nina, source.name, context.signal);
  return [];
}

/** N.I.N.A.'s issues come first. */
async function validateLoadedSequence(
  { rig, signal }: CommandContext,
  planIssues: string[],
): Promise<SequenceValidation> {
  await waitForDelay(rig.runtime.timings.validationDelayMs, signal);
  const state = await fetchSequenceState(rig.nina);
  const ninaIssues = state ? listIssues(state) : [];
  return {
    isSkipped: state === null,
    issues: [...ninaIssues, ...planIssues].slice(0, MAX_ISSUE_COUNT),
  };
}

/** Loading replaces the open sequence without a question, so a user's own is left alone. */
export async function validateSequence(
  context: CommandContext,
  { source }: RequestOf<'validateSequence'>,
): Promise<SequenceValidation> {
  const { rig, concurrentTypes } = context;
  const tree = await fetchSequenceTree(rig.nina);
  const isInUse =
    isSequenceRunning(tree) ||
    concurrentTypes.includes('startSequence') ||
    concurrentTypes.includes('endNight');
  const isReplaceable =
    tree !== null && (isSequenceEmpty(tree) || isGeneratedSequence(tree));
  if (isInUse || !isReplaceable) return { isSkipped: true, issues: [] };
  return validateLoadedSequence(context, await loadSource(context, source));
}

async function startRun(
  context: CommandContext,
  { runId, source }: RequestOf<'startSequence'>,
) {
  const { runtime, nina, activity, captureState } = context.rig;
  const targetNames =
    source.origin === 'app' ? source.plan.targets.map(({ name }) => name) : [];
  try {
    await activity.synchronize(() =>
      captureState.update({ expectedRun: { runId, targetNames } }),
    );
    await startLoadedSequence(nina, context.signal).catch((error: unknown) => {
      // Without a reply the sequence may still have started; its event tells.
      if (!(error instanceof NinaUnreachableError)) throw error;
    });
    await activity.synchronize();
    await context.confirmState({
      isDone: () => captureState.value.expectedRun === null,
      failure: 'N.I.N.A. did not start the sequence.',
    });
  } finally {
    // After a shutdown, the next connector process finds out whether the run began.
    if (!runtime.signal.aborted)
      await captureState.update({ expectedRun: null });
  }
}

export async function startSequence(
  context: CommandContext,
  request: RequestOf<'startSequence'>,
) {
  const planIssues = await loadSource(context, request.source);
  if (!request.ignoreIssues) {
    const validation = await validateLoadedSequence(context, planIssues);
    const { issues } = validation;
    const source = issues.length > planIssues.length ? 'nina' : 'culmina';
    if (issues.length > 0)
      throw new CommandError('refused', issues.join('\n'), {
        source,
        validation,
      });
  }
  await startRun(context, request);
}
