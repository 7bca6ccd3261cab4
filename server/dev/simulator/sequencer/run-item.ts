import { getErrorMessage } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { runInterruptible } from '../time/cancellation.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import { canContinue, watchConditions } from './check-conditions.ts';
import { applyErrorBehavior, reportFailure } from './failures.ts';
import type {
  Container,
  Instruction,
  Item,
  Status,
  Trigger,
} from './sequence.types.ts';
import {
  listAncestors,
  listBehaviorIssues,
  resetProgress,
  skipItem,
} from './sequence-tree.ts';

/** Keeps a loop of instructions that finish at once from blocking the event loop. */
const LOOP_DELAY_SEC = 0.1;

/** Reports a failure of `task` and resolves with its status. A cancellation rejects. */
async function runAttempt(
  rig: Rig,
  entity: Instruction | Trigger,
  signal: AbortSignal,
  task: () => void | Promise<void>,
): Promise<Status> {
  try {
    const issues = listBehaviorIssues(rig, entity.behavior);
    if (issues.length > 0) throw new Error(issues.join(', '));
    await task();
    return 'FINISHED';
  } catch (error) {
    signal.throwIfAborted();
    reportFailure(rig, entity, getErrorMessage(error));
    return 'FAILED';
  }
}

async function runInstruction(
  rig: Rig,
  instruction: Instruction,
  signal: AbortSignal,
): Promise<Status> {
  const { behavior } = instruction;
  if (behavior.isSkipped) return 'SKIPPED';

  const attemptCount =
    listBehaviorIssues(rig, behavior).length > 0 ? 1 : instruction.attemptCount;
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    const status = await runAttempt(rig, instruction, signal, () =>
      behavior.execute(signal),
    );
    if (status === 'FINISHED') return status;
  }
  applyErrorBehavior(instruction);
  return 'FAILED';
}

async function runTrigger(
  rig: Rig,
  trigger: Trigger,
  signal: AbortSignal,
): Promise<void> {
  const { behavior, runner } = trigger;
  const executeRunner = async () => {
    if (!runner) return;
    resetProgress(runner);
    await runItem(rig, runner, signal);
  };
  trigger.status = 'RUNNING';
  try {
    trigger.status = await runAttempt(
      rig,
      trigger,
      signal,
      () => behavior.execute?.(signal) ?? executeRunner(),
    );
  } catch (error) {
    trigger.status = 'CREATED';
    throw error;
  }
}

function findNextItem(rig: Rig, container: Container): Item | undefined {
  const item = container.items.find(({ status }) => status === 'CREATED');
  return item && canContinue(rig, container, item) ? item : undefined;
}

async function runPass(
  rig: Rig,
  container: Container,
  signal: AbortSignal,
): Promise<void> {
  const triggers = listAncestors(container).flatMap(
    (ancestor) => ancestor.triggers,
  );
  for (
    let item = findNextItem(rig, container);
    item;
    item = findNextItem(rig, container)
  ) {
    signal.throwIfAborted();
    for (const trigger of triggers) {
      if (trigger.behavior.isDue(item)) await runTrigger(rig, trigger, signal);
    }
    await runItem(rig, item, signal);
  }
  container.passCount++;
  for (const { behavior } of container.conditions) {
    if (behavior.loop) behavior.loop.CompletedIterations++;
  }
}

async function runSequentially(
  rig: Rig,
  container: Container,
  signal: AbortSignal,
): Promise<void> {
  while (findNextItem(rig, container)) {
    await runPass(rig, container, signal);
    if (!canContinue(rig, container)) break;
    container.items.forEach(resetProgress);
    await waitSimulatedTime(rig, LOOP_DELAY_SEC, signal);
  }
  container.items
    .filter(({ status }) => status === 'CREATED')
    .forEach(skipItem);
}

async function runInParallel(
  rig: Rig,
  container: Container,
  signal: AbortSignal,
): Promise<void> {
  await Promise.allSettled(
    container.items.map((item) => runItem(rig, item, signal)),
  );
  signal.throwIfAborted();
}

/** A container finishes even when its children fail or it is interrupted. */
async function runContainer(
  rig: Rig,
  container: Container,
  outerSignal: AbortSignal,
): Promise<Status> {
  const runChildren =
    container.type === 'Container.ParallelContainer'
      ? runInParallel
      : runSequentially;
  container.passCount = 0;
  container.interruption = new AbortController();
  const stopWatching = watchConditions(rig, container);
  try {
    await runInterruptible(container.interruption, outerSignal, (signal) =>
      runChildren(rig, container, signal),
    );
    return 'FINISHED';
  } finally {
    stopWatching();
  }
}

/** Runs `item` if it is `CREATED`. A cancellation returns it to that status, so a later start resumes it. */
export async function runItem(
  rig: Rig,
  item: Item,
  outerSignal: AbortSignal,
): Promise<void> {
  if (item.status !== 'CREATED') return;

  item.status = 'RUNNING';
  item.skip = new AbortController();
  try {
    await runInterruptible(item.skip, outerSignal, async (signal) => {
      item.status = await (item.kind === 'container'
        ? runContainer(rig, item, signal)
        : runInstruction(rig, item, signal));
    });
  } catch (error) {
    item.status = 'CREATED';
    throw error;
  }
}
