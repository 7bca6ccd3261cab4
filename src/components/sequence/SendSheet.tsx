import { useState } from 'react';

import { useSendChecks, useSendSequence } from '@/actions/sequences';
import type { DevelopLevel, SendCheck, Sequence } from '@/api/types.gen';
import { estimateSchedule } from '@/astronomy/schedule';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DevelopLevelPicker } from '@/components/DevelopLevelPicker';
import { InlineMessage } from '@/components/InlineMessage';
import { Sheet } from '@/components/Sheet';
import {
  describeScheduleEnd,
  describeScheduleShortfall,
  formatFrames,
} from '@/helpers/descriptions/describe-sequence';
import { DEVELOP_LEVELS } from '@/helpers/descriptions/develop-levels';
import { joinDetails } from '@/helpers/formatting/format-number';
import { useDisclosure } from '@/hooks/use-disclosure';
import {
  type PlanningNight,
  usePlanningNight,
} from '@/hooks/use-planning-night';

import { DomeAlternatives } from './DomeAlternatives';
import { SendChecks } from './SendChecks';

const describeForecast = (
  { targets, options }: Sequence,
  planning: PlanningNight | null,
) => {
  if (!options)
    return { summary: 'Runs as saved in N.I.N.A.', shortfall: null };
  if (!planning) return { summary: formatFrames(targets), shortfall: null };
  const schedule = estimateSchedule({ targets, options }, planning);
  return {
    summary: joinDetails(
      formatFrames(targets),
      describeScheduleEnd(schedule, planning.night),
    ),
    shortfall: describeScheduleShortfall(schedule),
  };
};

const describeEffect = (
  { targets }: Sequence,
  developLevel: DevelopLevel,
  ignoreIssues: boolean,
) => {
  const action =
    targets.length > 0
      ? `slew to ${targets.map(({ name }) => name).join(', then ')} and capture`
      : 'run it as saved, which may move the mount';
  const issueNote = ignoreIssues ? ', in spite of the issues it found' : '';
  return `N.I.N.A. will ${action}${issueNote}. The frames are developed at level ${DEVELOP_LEVELS[developLevel].title}.`;
};

/** N.I.N.A. itself lets the user start in spite of its validation issues. */
const isValidationIssue = ({ subject, status }: SendCheck) =>
  subject === 'validation' && status === 'warning';

interface Props {
  sequence: Sequence;
  onSelectSequence: (sequence: Sequence) => void;
  onClose: () => void;
}

export const SendSheet = ({ sequence, onSelectSequence, onClose }: Props) => {
  const [developLevel, setDevelopLevel] = useState(
    sequence.developLevel ?? 'standard',
  );
  const sendControl = useSendSequence();
  const confirmation = useDisclosure();
  const { summary, shortfall } = describeForecast(sequence, usePlanningNight());
  const {
    data: checks = [],
    isFetching,
    error,
    refetch,
  } = useSendChecks(sequence.id);

  const domeCheck = checks.find(
    ({ subject, status }) => subject === 'dome' && status !== 'passed',
  );
  const ignoreIssues = checks.some(isValidationIssue);
  const isBlocked = checks.some(({ status }) => status === 'blocked');

  const sendSequence = () => {
    sendControl.sendCommand({ id: sequence.id, developLevel, ignoreIssues });
    onClose();
  };

  return (
    <>
      <Sheet
        isOpen
        title={`Send ${sequence.name}`}
        subtitle={summary}
        onClose={onClose}
        footer={
          <Button
            label={ignoreIssues ? 'Send anyway' : 'Send to N.I.N.A.'}
            icon="send"
            isDisabled={sendControl.isDisabled || isFetching || isBlocked}
            isBusy={sendControl.isRunning}
            onPress={confirmation.openModal}
          />
        }
      >
        {domeCheck && (
          <DomeAlternatives
            message={domeCheck.message}

            onSelect={onSelectSequence}
          />
        )}
        <DevelopLevelPicker value={developLevel} onChange={setDevelopLevel} />
        {shortfall && <InlineMessage tone="warning" message={shortfall} />}
        {sendControl.isDisabled ? (
          <InlineMessage
            tone="error"
            message="The rig cannot be reached at the moment."
          />
        ) : (
          <SendChecks
            checks={checks.filter((check) => check !== domeCheck)}
            isChecking={isFetching}
            error={error}
            onRetry={refetch}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={confirmation.isOpen}
        title={`Start ${sequence.name}?`}
        message={describeEffect(sequence, developLevel, ignoreIssues)}
        confirmLabel="Start sequence"
        onConfirm={sendSequence}
        onClose={confirmation.closeModal}
      />
    </>
  );
};
