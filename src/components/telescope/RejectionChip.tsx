import type { Frame } from '@/api/types.gen';
import { DotChip } from '@/components/DotChip';
import { describeQuality } from '@/components/frames/frame-quality';

interface Props {
  frame: Frame;
}

/** Says why a frame was flagged; renders nothing for any other frame. */
export const RejectionChip = ({ frame }: Props) =>
  frame.qualityStatus === 'rejected' && (
    <DotChip {...describeQuality(frame)} className="max-w-full self-start" />
  );
