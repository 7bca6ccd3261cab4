import type { Run } from '@/api/types.gen';
import { Row } from '@/components/Row';
import { Thumbnail } from '@/components/Thumbnail';
import { formatBytes, joinDetails } from '@/helpers/formatting/format-number';
import { formatNightDate } from '@/helpers/formatting/format-time';

import { DeleteRowButton } from './DeleteRowButton';

interface Props {
  run: Run;
  isDeleting: boolean;
  onDelete: () => void;
}

export const RunOriginalsRow = ({ run, isDeleting, onDelete }: Props) => {
  const hasOriginals = run.originalBytes > 0;
  const isInUse = run.state === 'running';

  return (
    <Row
      leading={<Thumbnail url={run.thumbUrl} />}
      title={run.name}
      subtitle={joinDetails(
        formatNightDate(run.nightDate),
        hasOriginals ? formatBytes(run.originalBytes) : 'No originals',
      )}
      value={isInUse ? 'In use' : undefined}
      action={
        hasOriginals &&
        !isInUse && (
          <DeleteRowButton
            accessibilityLabel={`Delete the originals of ${run.name}`}
            isDeleting={isDeleting}
            onPress={onDelete}
          />
        )
      }
    />
  );
};
