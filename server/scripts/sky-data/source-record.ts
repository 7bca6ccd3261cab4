import type { ObjectKind } from '../../src/catalog/object-kinds.ts';
import type { SkyPosition } from '../../src/sky-image/render/vector.ts';

/** Major axis and, if known, minor axis. */
export type AxesArcmin = [major: number, minor?: number];

/** What one source says about one object. Records that share a designation describe the same object. */
export interface SourceRecord {
  designations: string[];
  commonNames?: string[];
  kind?: ObjectKind;
  spiralStage?: number;
  position?: SkyPosition;
  mag?: number;
  axesArcmin?: AxesArcmin;
  positionAngleDeg?: number;
  popularity?: number;
}

export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
