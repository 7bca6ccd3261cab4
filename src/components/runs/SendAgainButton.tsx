import { useState } from 'react';

import { useIsSequenceRunning } from '@/actions/nights';
import { useSendSequence, useSequences } from '@/actions/sequences';
import type { Run, Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { InlineMessage } from '@/components/InlineMessage';
import { SendSheet } from '@/components/sequence/SendSheet';
import { isSequenceActive } from '@/helpers/descriptions/describe-sequence';

interface Props {
  run: Run;
}

/** Retries a step that failed on the rig, as a new run. Renders nothing once the sequence cannot be sent. */
export const SendAgainButton = ({ run }: Props) => {
  const { data: sequences = [] } = useSequences();
  const isSequenceRunning = useIsSequenceRunning();
  const sendControl = useSendSequence();
  const [selectedSequence, setSelectedSequence] = useState<Sequence | null>(
    null,
  );
  const sequence = sequences.find(({ id }) => id === run.sequenceId);

  if (!sequence || sequence.state === 'draft') return null;
  if (isSequenceActive(sequence))
    return (
      <InlineMessage
        tone="success"
        message="Sent again. Tonight shows the new run."
      />
    );

  return (
    <>
      <Button
        label="Send again"
        variant="secondary"
        icon="send"
        isBusy={sendControl.isRunning}
        isDisabled={sendControl.isDisabled || isSequenceRunning}
        onPress={() => setSelectedSequence(sequence)}
      />
      <CommandFailureCard command={sendControl} />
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
