import type {
  EquatorialCoordinates,
  ExposurePlan,
} from '../simulator.types.ts';
import {
  buildContainer,
  buildNode,
  buildTrigger,
  serializeSequence,
  type UnlinkedNode,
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

export function buildSmartExposure({
  filter,
  exposureSec,
  count,
  imageType = 'LIGHT',
}: ExposurePlan): UnlinkedNode {
  return buildContainer('SequenceItem.Imaging.SmartExposure', {
    Name: 'Smart Exposure',
    Conditions: [buildNode('Conditions.LoopCondition', { Iterations: count })],
    Items: [
      buildNode('SequenceItem.FilterWheel.SwitchFilter', {
        Filter: filter === null ? null : { _name: filter, _position: -1 },
      }),
      buildNode('SequenceItem.Imaging.TakeExposure', {
        ExposureTime: exposureSec,
        ImageType: imageType,
      }),
    ],
    Triggers: [
      buildTrigger(
        buildNode('Trigger.Guider.DitherAfterExposures', { AfterExposures: 1 }),
        [buildNode('SequenceItem.Guider.Dither')],
      ),
    ],
  });
}

export function buildTargetContainer(
  target: NamedTarget,
  items: UnlinkedNode[],
  conditions: UnlinkedNode[] = [],
): UnlinkedNode {
  return buildContainer('Container.DeepSkyObjectContainer', {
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
      buildTrigger(buildNode('Trigger.MeridianFlip.MeridianFlipTrigger')),
    ],
    start: [buildNode('SequenceItem.Telescope.UnparkScope')],
    targets: [
      buildTargetContainer(target, [
        buildNode('SequenceItem.Platesolving.Center', { Inherited: true }),
        buildNode('SequenceItem.Autofocus.RunAutofocus'),
        buildNode('SequenceItem.Guider.StartGuiding'),
        ...exposures.map(buildSmartExposure),
      ]),
    ],
    end: parksAtEnd ? [buildNode('SequenceItem.Telescope.ParkScope')] : [],
  });
}
