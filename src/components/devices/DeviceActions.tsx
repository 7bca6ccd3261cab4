import type { ReactNode } from 'react';

import { useIsSequenceRunning } from '@/actions/nights';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

interface Props {
  title?: string;
  children: ReactNode;
}

/** The controls of a device. The rig refuses most of them during a sequence, so the header mentions one. */
export const DeviceActions = ({ title = 'Actions', children }: Props) => {
  const isSequenceRunning = useIsSequenceRunning();

  return (
    <>
      <SectionHeader
        title={title}
        detail={isSequenceRunning ? 'In use by the sequence' : undefined}
        detailColor="textMuted"
      />
      <RowGroup>{children}</RowGroup>
    </>
  );
};
