import { useActiveDevelopments } from '@/actions/developments';
import { useRun } from '@/actions/runs';
import type { FinishedImage } from '@/api/types.gen';
import { InlineMessage } from '@/components/InlineMessage';
import { NoticeCard } from '@/components/NoticeCard';
import { DevelopmentCard } from '@/components/runs/DevelopmentCard';
import { openRun } from '@/helpers/navigation/gallery-routes';

interface Props {
  image: FinishedImage;
}

/** The progress of Develop again, its failure, or why it is unavailable. */
export const DevelopmentStatus = ({ image }: Props) => {
  const { data: run } = useRun(image.runId);
  const development = useActiveDevelopments().data?.find(
    ({ imageId }) => imageId === image.id,
  );

  if (development) return <DevelopmentCard development={development} />;
  if (run?.originalBytes === 0)
    return (
      <InlineMessage message="Its originals were deleted, so this image can’t be developed again." />
    );

  if (!image.failureMessage) return null;
  return (
    <NoticeCard
      tone="error"
      title="Developing failed"
      message={image.failureMessage}
      onPress={() => openRun(image.runId)}
    />
  );
};
