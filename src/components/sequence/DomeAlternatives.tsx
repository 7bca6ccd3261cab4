import { useSequences } from '@/actions/sequences';
import type { Sequence } from '@/api/types.gen';
import { InlineMessage } from '@/components/InlineMessage';
import { NoticeCard } from '@/components/NoticeCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

interface Props {
  /** The message of the dome check. */
  message: string;
  onSelect: (sequence: Sequence) => void;
}

export const DomeAlternatives = ({ message, onSelect }: Props) => {
  const { data: sequences = [] } = useSequences();
  const savedSequences = sequences.filter(({ origin }) => origin === 'nina');

  return (
    <>
      <NoticeCard
        tone="warning"
        title="A dome or roof is connected"
        message={message}
      />
      {savedSequences.length === 0 ? (
        <InlineMessage message="Save a sequence that opens it in N.I.N.A., and you can send that one from here." />
      ) : (
        <RowGroup className="bg-inset">
          {savedSequences.map((sequence) => (
            <Row
              key={sequence.id}
              title={sequence.name}
              subtitle="Saved in N.I.N.A."
              accessibilityLabel={`Send ${sequence.name} instead`}
              onPress={() => onSelect(sequence)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
