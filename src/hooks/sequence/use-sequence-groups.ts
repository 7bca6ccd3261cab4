import { useState } from 'react';

import type { Sequence } from '@/api/types.gen';
import { isSequenceActive } from '@/helpers/descriptions/describe-sequence';

const GROUP_OPTIONS = [
  { value: 'ready', label: 'Ready' },
  { value: 'drafts', label: 'Drafts' },
  { value: 'savedInNina', label: 'In N.I.N.A.' },
] as const;

type Group = (typeof GROUP_OPTIONS)[number]['value'];

const getGroup = (sequence: Sequence): Group => {
  if (sequence.state === 'draft') return 'drafts';
  return sequence.origin === 'app' || isSequenceActive(sequence)
    ? 'ready'
    : 'savedInNina';
};

/** Splits `sequences` into groups. The selection follows a sequence that joins Ready or Drafts. */
export const useSequenceGroups = (sequences: Sequence[]) => {
  const [selectedGroup, selectGroup] = useState<Group>('ready');
  const [previousSequences, setPreviousSequences] = useState(sequences);

  if (sequences !== previousSequences) {
    const previousGroupsById = new Map(
      previousSequences.map((sequence) => [sequence.id, getGroup(sequence)]),
    );
    const movedSequence = sequences.find(
      (sequence) =>
        getGroup(sequence) !== 'savedInNina' &&
        getGroup(sequence) !== previousGroupsById.get(sequence.id),
    );
    if (movedSequence) selectGroup(getGroup(movedSequence));
    setPreviousSequences(sequences);
  }

  const listSequences = (group: Group) =>
    sequences.filter((sequence) => getGroup(sequence) === group);
  const groupOptions = GROUP_OPTIONS.filter(
    ({ value }) => value === 'ready' || listSequences(value).length > 0,
  );
  const group =
    groupOptions.find(({ value }) => value === selectedGroup)?.value ?? 'ready';

  return { group, groupOptions, selectGroup, listSequences };
};
