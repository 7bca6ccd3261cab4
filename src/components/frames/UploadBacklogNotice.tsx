import { useRig } from '@/actions/rig';
import { NoticeCard } from '@/components/NoticeCard';
import { formatBytes, formatCount } from '@/helpers/formatting/format-number';

/** A smaller backlog is the ordinary upload of the latest frames. */
const MIN_BACKLOG_FRAME_COUNT = 3;

/** Explains unchecked frames on a slow link. */
export const UploadBacklogNotice = () => {
  const connector = useRig().data?.connector;
  if (!connector || connector.backlogFrameCount < MIN_BACKLOG_FRAME_COUNT)
    return null;

  return (
    <NoticeCard
      icon="cloud-upload-outline"
      title={`${formatCount(connector.backlogFrameCount, 'original')} still on the rig`}
      message={`${formatBytes(connector.backlogBytes)} to upload. Each frame is checked as it arrives.`}
    />
  );
};
