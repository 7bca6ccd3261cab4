import { useState } from 'react';

import type { Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { SequenceRow } from './SequenceRow';

const PAGE_ROW_COUNT = 20;

interface Props {
  title?: string;
  sequences: Sequence[];
  /** Further rows are behind "Show more", so that Best tonight stays within reach. */
  initialRowCount: number;
  isSendDisabled: boolean;
  onSend: (sequence: Sequence) => void;
}

/** Renders nothing without `sequences`. */
export const SequenceGroup = ({
  title,
  sequences,
  initialRowCount,
  ...rowProps
}: Props) => {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextRowCount = Math.min(sequences.length - rowCount, PAGE_ROW_COUNT);
  if (sequences.length === 0) return null;

  return (
    <>
      {title && <SectionHeader title={title} />}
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
    </>
  );
};
