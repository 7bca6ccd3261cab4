import { z } from 'zod';

import type {
  ExposureRow,
  SequenceOptions,
  SequenceTarget,
} from '@/api/types.gen';
import { zExposureRow, zSequenceOptions, zSequenceTarget } from '@/api/zod.gen';
import type { useForm } from '@/hooks/use-form';

import { createOptionalNumberSchema, getRange } from './field-schemas';
import { parseClockTime } from './parse-clock-time';
import { createNumberSchema } from './parse-number';

const MIN_EXPOSURE_SEC = 0.001;

const exposureRowSchema = z.object({
  filter: z.string().transform((filter) => filter.trim() || null),
  exposureSec: createNumberSchema({
    ...getRange(zExposureRow.shape.exposureSec),
    min: MIN_EXPOSURE_SEC,
  }),
  count: createNumberSchema(getRange(zExposureRow.shape.count)),
  gain: createOptionalNumberSchema(
    getRange(zExposureRow.shape.gain.unwrap()),
    null,
  ),
});

const optionsSchema = z.object({
  coolingTempC: createOptionalNumberSchema(
    getRange(zSequenceOptions.shape.coolingTempC.unwrap()),
    null,
  ),
  ditherEveryFrames: createOptionalNumberSchema(
    getRange(zSequenceOptions.shape.ditherEveryFrames),
    0,
  ),
  autofocus: z.boolean(),
  minAltitudeDeg: createOptionalNumberSchema(
    getRange(zSequenceOptions.shape.minAltitudeDeg),
    0,
  ),
  endTime: z
    .string()
    .refine(
      (text) => text.trim() === '' || parseClockTime(text) !== null,
      'Enter a time such as 04:30',
    )
    .transform(parseClockTime),
});

export const sequenceFormSchema = z.object({
  name: z.string().trim(),
  targets: z.array(
    zSequenceTarget.extend({ exposures: z.array(exposureRowSchema) }),
  ),
  options: optionsSchema,
});

export type SequenceFormValues = z.input<typeof sequenceFormSchema>;
export type SequenceContent = z.output<typeof sequenceFormSchema>;
export type TargetValues = SequenceFormValues['targets'][number];
export type SequenceForm = ReturnType<
  typeof useForm<SequenceFormValues, SequenceContent>
>;

export const createExposureValues = ({
  filter,
  exposureSec,
  count,
  gain,
}: ExposureRow) => ({
  filter: filter ?? '',
  exposureSec: String(exposureSec),
  count: String(count),
  gain: String(gain ?? ''),
});

export const createTargetValues = (target: SequenceTarget): TargetValues => ({
  ...target,
  exposures: target.exposures.map(createExposureValues),
});

const createOptionValues = (options: SequenceOptions) => ({
  coolingTempC: String(options.coolingTempC ?? ''),
  ditherEveryFrames: String(options.ditherEveryFrames || ''),
  autofocus: options.autofocus,
  minAltitudeDeg: String(options.minAltitudeDeg),
  endTime: options.endTime ?? '',
});

export const createSequenceFormValues = ({
  name,
  targets,
  options,
}: SequenceContent): SequenceFormValues => ({
  name,
  targets: targets.map(createTargetValues),
  options: createOptionValues(options),
});

/** The name of a sequence whose name field is blank. */
export const getDefaultName = (targets: { name: string }[]) =>
  targets[0]?.name ?? 'Untitled sequence';
