import { useTimeZone } from '@/actions/site';
import { Button } from '@/components/Button';
import { RunImages } from '@/components/runs/RunImages';
import { Sheet } from '@/components/Sheet';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatNightName, formatTime } from '@/helpers/formatting/format-time';
import { openRun } from '@/helpers/navigation/gallery-routes';

import { EventDetail, type SheetEvent } from './EventDetail';

interface Props {
  event: SheetEvent;
  onClose: () => void;
}

export const EventSheet = ({ event, onClose }: Props) => {
  const timeZone = useTimeZone();
  const runId = 'runId' in event.payload ? event.payload.runId : null;

  return (
    <Sheet
      isOpen
      title={event.summary}
      subtitle={joinDetails(
        formatNightName(event.nightDate),
        formatTime(event.at, timeZone),
      )}
      onClose={onClose}
      footer={
        runId !== null && (
          <Button
            label="Open the run log"
            variant="secondary"
            icon="format-list-checks"
            onPress={() => openRun(runId)}
          />
        )
      }
    >
      <EventDetail event={event} />
      {event.type === 'info' && runId !== null && <RunImages runId={runId} />}
    </Sheet>
  );
};
