import type { MeasuredLight } from '../frames/frame-rows.repository.ts';
import type { RejectionCause } from '../imaging/frame.types.ts';
import { formatCount, formatList } from '../text/format-text.ts';

type RejectedLight = Pick<MeasuredLight, 'number' | 'rejection'>;

const MAX_LISTED_FRAME_COUNT = 4;

const MIXED_WORDING = {
  adjective: 'poor',
  symptom: 'fewer or softer stars than the rest',
};

const CAUSE_WORDINGS: Partial<Record<RejectionCause, typeof MIXED_WORDING>> = {
  cloud: { adjective: 'cloudy', symptom: 'far fewer stars than the rest' },
  trailed: { adjective: 'trailed', symptom: 'trailed stars' },
  defocused: {
    adjective: 'out-of-focus',
    symptom: 'much larger stars than the rest',
  },
  starless: { adjective: 'starless', symptom: 'no stars' },
};

function selectWording(lights: RejectedLight[]): typeof MIXED_WORDING {
  const [cause, ...otherCauses] = new Set(
    lights.flatMap(({ rejection }) => rejection?.cause ?? []),
  );
  if (!cause || otherCauses.length > 0) return MIXED_WORDING;
  return CAUSE_WORDINGS[cause] ?? MIXED_WORDING;
}

function formatFrameNumbers(numbers: number[]): string {
  if (numbers.length === 1) return `Frame ${numbers.join()}`;
  if (numbers.length <= MAX_LISTED_FRAME_COUNT)
    return `Frames ${formatList(numbers.map(String))}`;
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  return last - first + 1 === numbers.length
    ? `Frames ${first} to ${last}`
    : formatCount(numbers.length, 'frame');
}

/** "Frames 31 and 32 of Heart Nebula show far fewer stars than the rest." */
export function formatRejectedLights(
  lights: RejectedLight[],
  targetName: string,
): string {
  const frames = formatFrameNumbers(lights.map(({ number }) => number));
  return `${frames} of ${targetName} ${lights.length === 1 ? 'shows' : 'show'} ${selectWording(lights).symptom}.`;
}

/** "Leave 2 cloudy frames out?" */
export function formatLeaveOutQuestion(lights: RejectedLight[]): string {
  return `Leave ${formatCount(lights.length, `${selectWording(lights).adjective} frame`)} out?`;
}
