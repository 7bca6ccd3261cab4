import { useState } from 'react';

import type { Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';

import { SequenceRow } from './SequenceRow';

/** Further rows are behind "Show more", so that Best tonight stays on the first screen. */
const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface Props {
  sequences: Sequence[];
  isSendDisabled: boolean;
  onSend: (sequence: Sequence) => void;
}

export const SequenceGroup = ({ sequences, ...rowProps }: Props) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(sequences.length - rowCount, PAGE_ROW_COUNT);

  return (
    <RowGroup>
      {sequences.slice(0, rowCount).map((sequence) => (
        <SequenceRow key={sequence.id} sequence={sequence} {...rowProps} />
      ))}
      {nextRowCount > 0 && (
        <Button
          label={`Show ${nextRowCount} more`}
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
};
