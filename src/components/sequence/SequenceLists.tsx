import { router } from 'expo-router';
import { useState } from 'react';

import { useRig } from '@/actions/rig';
import { useSendSequence } from '@/actions/sequences';
import type { Sequence } from '@/api/types.gen';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { NoticeCard } from '@/components/NoticeCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSequenceGroups } from '@/hooks/sequence/use-sequence-groups';

import { SendSheet } from './SendSheet';
import { SequenceGroup } from './SequenceGroup';

interface Props {
  sequences: Sequence[];
}

export const SequenceLists = ({ sequences }: Props) => {
  const isRigUnpaired = useRig().data?.state === 'unpaired';
  const sendControl = useSendSequence();
  const [selectedSequence, setSelectedSequence] = useState<Sequence | null>(
    null,
  );
  const { group, groupOptions, selectGroup, listSequences } =
    useSequenceGroups(sequences);
  const listedSequences = listSequences(group);

  return (
    <>
      {groupOptions.length > 1 && (
        <SegmentedControl
          options={groupOptions}
          value={group}
          onChange={selectGroup}
        />
      )}
      <CommandFailureCard command={sendControl} />
      {listedSequences.length === 0 ? (
        <NoticeCard
          icon="playlist-star"
          title="No sequence is ready"
          message="Pick a target below, or search for one, and add it to a sequence."
        />
      ) : (
        <SequenceGroup
          key={group}
          sequences={listedSequences}
          isSendDisabled={sendControl.isDisabled || sendControl.isRunning}
          onSend={setSelectedSequence}
        />
      )}
      {isRigUnpaired && listSequences('ready').length > 0 && (
        <NoticeCard
          icon="telescope"
          title="Connect your telescope to send"
          message="Pair the computer that runs N.I.N.A."
          onPress={() => router.push('/rig')}
        />
      )}
      {selectedSequence && (
        <SendSheet
          key={selectedSequence.id}
          sequence={selectedSequence}

          onSelectSequence={setSelectedSequence}
          onClose={() => setSelectedSequence(null)}
        />
      )}
    </>
  );
};
