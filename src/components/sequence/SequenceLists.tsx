import { router } from 'expo-router';
import { useState } from 'react';

import { useRig } from '@/actions/rig';
import { useSendSequence } from '@/actions/sequences';
import type { Sequence } from '@/api/types.gen';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { NoticeCard } from '@/components/NoticeCard';
import { isSequenceActive } from '@/helpers/describe-sequence';

import { SendSheet } from './SendSheet';
import { SequenceGroup } from './SequenceGroup';

const STATE_ORDER: Sequence['state'][] = [
  'running',
  'sent',
  'ready',
  'failed',
  'done',
];

const groupSequences = (sequences: Sequence[]) => ({
  ready: sequences
    .filter((sequence) =>
      sequence.origin === 'app'
        ? sequence.state !== 'draft'
        : isSequenceActive(sequence),
    )
    .sort(
      (first, second) =>
        STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state),
    ),
  drafts: sequences.filter(({ state }) => state === 'draft'),
  savedInNina: sequences.filter(
    (sequence) => sequence.origin === 'nina' && !isSequenceActive(sequence),
  ),
});

interface Props {
  sequences: Sequence[];
}

export const SequenceLists = ({ sequences }: Props) => {
  const isRigUnpaired = useRig().data?.state === 'unpaired';
  const sendCommand = useSendSequence();
  const [selectedSequence, setSelectedSequence] = useState<Sequence | null>(
    null,
  );
  const { ready, drafts, savedInNina } = groupSequences(sequences);
  const sendProps = {
    isSendDisabled: sendCommand.isDisabled || sendCommand.isRunning,
    onSend: setSelectedSequence,
  };

  return (
    <>
      <CommandFailureCard command={sendCommand} />
      {ready.length === 0 && (
        <NoticeCard
          icon="playlist-star"
          title="No sequence is ready"
          message="Pick a target below, or search for one, and add it to a sequence."
        />
      )}
      <SequenceGroup sequences={ready} initialRowCount={3} {...sendProps} />
      {ready.length > 0 && isRigUnpaired && (
        <NoticeCard
          icon="telescope"
          title="Connect your telescope to send"
          message="Pair the computer that runs N.I.N.A."
          onPress={() => router.push('/rig')}
        />
      )}
      <SequenceGroup
        title="Drafts"
        sequences={drafts}
        initialRowCount={2}
        {...sendProps}
      />
      <SequenceGroup
        title="Saved in N.I.N.A."
        sequences={savedInNina}
        initialRowCount={2}
        {...sendProps}
      />
      {selectedSequence && (
        <SendSheet
          key={selectedSequence.id}
          sequence={selectedSequence}
          savedSequences={savedInNina}
          sendCommand={sendCommand}
          onSelectSequence={setSelectedSequence}
          onClose={() => setSelectedSequence(null)}
        />
      )}
    </>
  );
};
