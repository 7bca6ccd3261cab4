/** An object that N.I.N.A. deserializes by its .NET type. The order of its keys matters. */
export interface TypedObject {
  $type: string;
  [property: string]: unknown;
}

export interface Instruction {
  /** Type name below `NINA.Sequencer.`, or a full name with its assembly. */
  type: string;
  properties?: Record<string, unknown>;
  /** On failure, skips the rest of the parent container. */
  isRequired?: boolean;
}

export type Condition = Pick<Instruction, 'type' | 'properties'>;

export interface SequenceTrigger extends Condition {
  instructions?: Instruction[];
}

export interface Container extends Instruction {
  name: string | null;
  items: (Instruction | Container)[];
  conditions?: Condition[];
  triggers?: SequenceTrigger[];
}

type Reference = { $ref: string } | null;

const ERROR_BEHAVIORS = { continue: 0, skipContainer: 1 };

export function qualifyType(type: string): string {
  return type.includes(',') ? type : `NINA.Sequencer.${type}, NINA.Sequencer`;
}

function isTypedObject(value: unknown): value is TypedObject {
  return typeof value === 'object' && value !== null && '$type' in value;
}

/** Adds what N.I.N.A.'s loader needs and does not infer: ids, parents, strategies and runners. */
class SequenceWriter {
  private idCount = 0;

  writeItem(item: Instruction | Container, parent: Reference): object {
    const node = this.writeObject(item.type, item.properties);
    return {
      ...node,
      ...('items' in item && this.writeContents(item, { $ref: node.$id })),
      Parent: parent,
      ErrorBehavior: item.isRequired
        ? ERROR_BEHAVIORS.skipContainer
        : ERROR_BEHAVIORS.continue,
      Attempts: 1,
    };
  }

  private writeContents(container: Container, parent: Reference) {
    const { name, conditions = [], items, triggers = [] } = container;
    return {
      Strategy: {
        $type: qualifyType('Container.ExecutionStrategy.SequentialStrategy'),
      },
      Name: name,
      Conditions: {
        ...this.writeListHeader('Conditions.ISequenceCondition'),
        $values: conditions.map(({ type, properties }) => ({
          ...this.writeObject(type, properties),
          Parent: parent,
        })),
      },
      IsExpanded: true,
      Items: {
        ...this.writeListHeader('SequenceItem.ISequenceItem'),
        $values: items.map((item) => this.writeItem(item, parent)),
      },
      Triggers: {
        ...this.writeListHeader('Trigger.ISequenceTrigger'),
        $values: triggers.map((trigger) => this.writeTrigger(trigger, parent)),
      },
    };
  }

  private writeTrigger(trigger: SequenceTrigger, parent: Reference) {
    const runner = {
      type: 'Container.SequentialContainer',
      name: null,
      items: trigger.instructions ?? [],
    };
    return {
      ...this.writeObject(trigger.type, trigger.properties),
      Parent: parent,
      TriggerRunner: this.writeItem(runner, null),
    };
  }

  private writeListHeader(elementType: string) {
    return this.writeObject(
      `System.Collections.ObjectModel.ObservableCollection\`1[[${qualifyType(elementType)}]], System.ObjectModel`,
    );
  }

  private writeObject(type: string, properties: Record<string, unknown> = {}) {
    const node: TypedObject & { $id: string } = {
      $id: String(++this.idCount),
      $type: qualifyType(type),
    };
    for (const [name, value] of Object.entries(properties)) {
      node[name] = isTypedObject(value)
        ? this.writeObject(value.$type, value)
        : value;
    }
    return node;
  }
}

/** Returns the text of a file for N.I.N.A.'s advanced sequencer. */
export function serializeSequence(root: Container): string {
  return JSON.stringify(new SequenceWriter().writeItem(root, null));
}
