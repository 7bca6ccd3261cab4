export const SEND_ERROR_TRIGGER_TYPE =
  'ninaAPI.SequenceItems.SendErrorTrigger, ninaAPI';

const LIST_ELEMENT_NAMES = {
  Items: 'SequenceItem.ISequenceItem',
  Conditions: 'Conditions.ISequenceCondition',
  Triggers: 'Trigger.ISequenceTrigger',
};

export type ListName = keyof typeof LIST_ELEMENT_NAMES;

/** Returns the `$type` of a name such as `Conditions.LoopCondition`. */
export function formatSequencerType(name: string): string {
  return `NINA.Sequencer.${name}, NINA.Sequencer`;
}

/** The inverse of `formatSequencerType`; empty for a type of another assembly. */
export function parseSequencerType(type: string): string {
  return /^NINA\.Sequencer\.([\w.]+), NINA\.Sequencer$/.exec(type)?.[1] ?? '';
}

export function formatListType(listName: ListName): string {
  const elementType = formatSequencerType(LIST_ELEMENT_NAMES[listName]);
  return `System.Collections.ObjectModel.ObservableCollection\`1[[${elementType}]], System.ObjectModel`;
}
