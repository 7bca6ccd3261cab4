import { emitEvent, startTask } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { serializeSequence } from '../sequence-file/file-nodes.ts';
import { parseSequenceFile } from '../sequence-file/parse-sequence-file.ts';
import { runInterruptible } from '../time/cancellation.ts';
import { runItem } from './run-item.ts';
import type { Container, Item } from './sequence.types.ts';
import {
  flattenItems,
  hasValidationIssues,
  skipItem,
} from './sequence-tree.ts';

export const SKIP_TYPES = ['CurrentItems', 'ToImaging', 'ToEnd'] as const;

type SkipType = (typeof SKIP_TYPES)[number];

const SKIPPED_ITEM_SELECTORS: Record<SkipType, (root: Container) => Item[]> = {
  CurrentItems: (root) =>
    flattenItems(root).filter(
      ({ kind, status }) => kind === 'instruction' && status === 'RUNNING',
    ),
  ToImaging: (root) => root.items.slice(0, 1),
  ToEnd: (root) => root.items.slice(0, 2),
};

function createEmptyRoot(rig: Rig): Container {
  return parseSequenceFile(rig, serializeSequence({}));
}

function wrapInRoot(rig: Rig, container: Container): Container {
  const root = createEmptyRoot(rig);
  const targetArea = root.items[1] as Container;
  targetArea.items.push(container);
  container.parent = targetArea;
  return root;
}

export function getSequenceRoot(rig: Rig): Container {
  return rig.nina.sequence?.root ?? createEmptyRoot(rig);
}

export function isSequenceRunning(rig: Rig): boolean {
  return rig.nina.sequenceRun !== null;
}

export function loadSequenceText(rig: Rig, text: string): void {
  const root = parseSequenceFile(rig, text);
  if (root.type !== 'Container.SequenceRootContainer')
    throw new Error(`Unable to cast ${root.type} to SequenceRootContainer`);
  rig.nina.sequence = { root, text };
}

export function loadSavedSequence(rig: Rig, name: string): void {
  const text = rig.settings.savedSequences[name];
  if (text === undefined)
    throw new Error(`savedSequences has no key "${name}"`);

  const container = parseSequenceFile(rig, text);
  const isRoot = container.type === 'Container.SequenceRootContainer';
  rig.nina.sequence = {
    root: isRoot ? container : wrapInRoot(rig, container),
    text,
  };
}

/** The dialog is modal: only the user at the rig closes it, and `stop` does not. */
async function askToIgnoreIssues({ nina }: Rig): Promise<boolean> {
  nina.validationDialog.setHeld(true);
  const isAccepted = await nina.validationDialog.waitForRelease(
    nina.exit.signal,
  );
  nina.validationDialog.setHeld(false);
  return isAccepted === true;
}

export function startSequence(rig: Rig, skipsValidation: boolean): void {
  const root = getSequenceRoot(rig);
  const stop = new AbortController();
  emitEvent(rig, 'SEQUENCE-STARTING');
  const end = startTask(rig, async (exitSignal) => {
    await runInterruptible(stop, exitSignal, async (signal) => {
      const needsAnswer = !skipsValidation && hasValidationIssues(rig, root);
      if (!needsAnswer || (await askToIgnoreIssues(rig)))
        await runItem(rig, root, signal);
    }).finally(() => {
      rig.nina.sequenceRun = null;
    });
    emitEvent(rig, 'SEQUENCE-FINISHED');
  });
  rig.nina.sequenceRun = { stop, end };
}

export function skipSequenceItems(rig: Rig, type: SkipType): void {
  SKIPPED_ITEM_SELECTORS[type](getSequenceRoot(rig)).forEach(skipItem);
}
