import { useTimeZone } from '@/actions/site';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { joinDetails } from '@/helpers/format-number';
import { formatNightName, formatTime } from '@/helpers/format-time';
import { openRun } from '@/helpers/gallery-routes';

import { EventDetail, type SheetEvent } from './EventDetail';

interface Props {
  event: SheetEvent;
  onClose: () => void;
}

export const EventSheet = ({ event, onClose }: Props) => {
  const timeZone = useTimeZone();
  const runId = 'runId' in event.payload ? event.payload.runId : null;

  const openRunLog = (id: string) => {
    onClose();
    openRun(id);
  };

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
            onPress={() => openRunLog(runId)}
          />
        )
      }
    >
      <EventDetail event={event} />
    </Sheet>
  );
};
