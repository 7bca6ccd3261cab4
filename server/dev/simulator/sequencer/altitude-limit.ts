import { z } from 'zod';

import type { Rig } from '../rig.ts';
import { inputCoordinatesSchema } from '../sequence-file/input-coordinates.ts';
import type { FileNode } from '../sequence-file/read-file-json.ts';
import {
  convertToHorizontal,
  convertToJnow,
  getHorizonAltitudeDeg,
} from '../sky/coordinates.ts';
import type { Container } from './sequence.types.ts';
import { findTarget } from './sequence-tree.ts';

const nodeSchema = z.object({
  Data: z
    .object({
      Coordinates: inputCoordinatesSchema,
      Offset: z.number().default(0),
    })
    .prefault({}),
});

/** Reads the `Data` that altitude waits and conditions share. A parent's target replaces its coordinates. */
export function readAltitudeLimit(
  node: FileNode,
  { settings }: Rig,
  parent: Container | null,
) {
  const { Coordinates, Offset: offsetDeg } = nodeSchema.parse(node).Data;
  const getPosition = () =>
    convertToHorizontal(
      settings,
      convertToJnow(settings, findTarget(parent) ?? Coordinates),
    );
  return {
    isRising: () => getPosition().azimuthDeg < 180,
    isAboveOffset: () => getPosition().altitudeDeg >= offsetDeg,
    isAboveHorizon: () => {
      const { altitudeDeg, azimuthDeg } = getPosition();
      return (
        altitudeDeg >= getHorizonAltitudeDeg(settings, azimuthDeg) + offsetDeg
      );
    },
    getProgressFields: () => ({
      Altitude: offsetDeg,
      CurrentAltitude: Number(getPosition().altitudeDeg.toFixed(2)),
      ExpectedTime: '--',
    }),
  };
}
