import { useMemo, useState } from 'react';

import { estimateSchedule } from '@/astronomy/schedule';
import { TextField } from '@/components/TextField';
import { formatSpan } from '@/helpers/descriptions/describe-night';
import { MAX_NAME_LENGTH } from '@/helpers/parsing/field-schemas';
import {
  getDefaultName,
  type SequenceForm,
  sequenceFormSchema,
  type SequenceFormValues,
} from '@/helpers/parsing/sequence-form';
import { usePlanningNight } from '@/hooks/use-planning-night';

import { OptionsSection } from './OptionsSection';
import { ScheduleCard } from './ScheduleCard';
import { TargetsSection } from './TargetsSection';

/** Keeps the estimate on screen while a field is empty or half typed. */
const useLastValidContent = (values: SequenceFormValues) => {
  const content = useMemo(
    () => sequenceFormSchema.safeParse(values).data,
    [values],
  );
  const [lastValidContent, setLastValidContent] = useState(content);
  if (content && content !== lastValidContent) setLastValidContent(content);
  return lastValidContent;
};

interface Props {
  form: SequenceForm;
}

export const SequenceFields = ({ form }: Props) => {
  const planning = usePlanningNight();
  const content = useLastValidContent(form.values);
  const schedule = planning && content && estimateSchedule(content, planning);
  const targetHours = schedule
    ? schedule.targets.map(
        ({ span }) => span && formatSpan(span, planning.night),
      )
    : [];

  return (
    <>
      {schedule && (
        <ScheduleCard
          targets={content.targets}
          schedule={schedule}
          planning={planning}
        />
      )}
      <TextField
        label="Name"
        placeholder={getDefaultName(form.values.targets)}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <TargetsSection form={form} targetHours={targetHours} />
      <OptionsSection form={form} />
    </>
  );
};
