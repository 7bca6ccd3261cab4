import type {
  ExposureSettings,
  ExposureTarget,
} from '../images/exposure.types.ts';
import type { Rig } from '../rig.ts';
import type { ContainerType } from '../sequence-file/parse-sequence-file.ts';
import type { FileNode } from '../sequence-file/read-file-json.ts';
import type { DeviceKind } from '../simulator.types.ts';

export type Status = 'CREATED' | 'RUNNING' | 'FINISHED' | 'FAILED' | 'SKIPPED';

/** What one `$type` of instruction, condition or trigger has besides its actions. */
export interface Behavior {
  /** In English. */
  name: string;
  /** Validation fails while one of these is disconnected. */
  devices?: DeviceKind[];
  listIssues?: () => string[];
  /** Returns the keys that `/sequence/json` adds to `Name` and `Status`. */
  getProgressFields?: () => Record<string, unknown>;
}

export interface InstructionActions {
  execute: (signal: AbortSignal) => void | Promise<void>;
  isSkipped?: boolean;
  exposure?: ExposureSettings;
}

export interface ConditionActions {
  isMet: (nextExposureSec: number) => boolean;
  /** A condition on the sky or on safety also interrupts the running instruction. */
  subject?: 'sky' | 'safety';
  loop?: { Iterations: number; CompletedIterations: number };
}

export interface TriggerActions {
  isDue: (nextItem: Item) => boolean;
  /** Runs in place of the trigger's `TriggerRunner`. */
  execute?: (signal: AbortSignal) => Promise<void>;
  onFailure?: (entityName: string, message: string) => void;
}

/** Keyed by type name. A factory throws when a property of `node` is invalid. */
export type BehaviorFactories<Actions> = Record<
  string,
  (node: FileNode, rig: Rig, parent: Container | null) => Behavior & Actions
>;

export interface Entity {
  name: string;
  status: Status;
  parent: Container | null;
  /** Null for the placeholder of an unknown node. */
  fileNode: FileNode | null;
}

interface ItemBase extends Entity {
  attemptCount: number;
  errorBehavior: number;
  /** Aborting it ends the running item as `SKIPPED`. */
  skip?: AbortController;
}

export interface Instruction extends ItemBase {
  kind: 'instruction';
  behavior: Behavior & InstructionActions;
}

export interface Container extends ItemBase {
  kind: 'container';
  type: ContainerType;
  target: ExposureTarget | null;
  items: Item[];
  conditions: Condition[];
  triggers: Trigger[];
  passCount: number;
  /** Aborting it ends the running container as `FINISHED`. */
  interruption?: AbortController;
}

export type Item = Instruction | Container;

export interface Condition extends Entity {
  behavior: Behavior & ConditionActions;
}

export interface Trigger extends Entity {
  behavior: Behavior & TriggerActions;
  runner: Container | null;
}
