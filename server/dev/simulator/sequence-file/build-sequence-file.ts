import type {
  EquatorialCoordinates,
  ExposurePlan,
} from '../simulator.types.ts';
import {
  draftContainer,
  type DraftNode,
  draftNode,
  draftTrigger,
  serializeSequence,
} from './file-nodes.ts';
import { writeCoordinates } from './input-coordinates.ts';

interface NamedTarget extends EquatorialCoordinates {
  targetName: string;
}

interface SequenceFileOptions extends NamedTarget {
  exposures: ExposurePlan[];
  /** True by default. */
  parksAtEnd?: boolean;
}

export function draftSmartExposure({
  filter,
  exposureSec,
  count,
  imageType = 'LIGHT',
}: ExposurePlan): DraftNode {
  return draftContainer('SequenceItem.Imaging.SmartExposure', {
    Name: 'Smart Exposure',
    Conditions: [draftNode('Conditions.LoopCondition', { Iterations: count })],
    Items: [
      draftNode('SequenceItem.FilterWheel.SwitchFilter', {
        Filter: filter === null ? null : { _name: filter, _position: -1 },
      }),
      draftNode('SequenceItem.Imaging.TakeExposure', {
        ExposureTime: exposureSec,
        ImageType: imageType,
      }),
    ],
    Triggers: [
      draftTrigger(
        draftNode('Trigger.Guider.DitherAfterExposures', { AfterExposures: 1 }),
        [draftNode('SequenceItem.Guider.Dither')],
      ),
    ],
  });
}

export function draftTarget(
  target: NamedTarget,
  items: DraftNode[],
  conditions: DraftNode[] = [],
): DraftNode {
  return draftContainer('Container.DeepSkyObjectContainer', {
    Name: target.targetName,
    Target: {
      TargetName: target.targetName,
      PositionAngle: 0,
      InputCoordinates: writeCoordinates(target),
    },
    Conditions: conditions,
    Items: items,
  });
}

/** Returns the text of a one-target sequence such as a user saves in N.I.N.A. */
export function buildSequenceFile({
  exposures,
  parksAtEnd = true,
  ...target
}: SequenceFileOptions): string {
  return serializeSequence({
    triggers: [
      draftTrigger(draftNode('Trigger.MeridianFlip.MeridianFlipTrigger')),
    ],
    start: [draftNode('SequenceItem.Telescope.UnparkScope')],
    targets: [
      draftTarget(target, [
        draftNode('SequenceItem.Platesolving.Center', { Inherited: true }),
        draftNode('SequenceItem.Autofocus.RunAutofocus'),
        draftNode('SequenceItem.Guider.StartGuiding'),
        ...exposures.map(draftSmartExposure),
      ]),
    ],
    end: parksAtEnd ? [draftNode('SequenceItem.Telescope.ParkScope')] : [],
  });
}
