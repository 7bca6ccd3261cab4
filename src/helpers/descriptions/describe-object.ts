import type { CatalogObject } from '@/api/types.gen';
import type { FieldOfView } from '@/astronomy/field-of-view';
import {
  formatQuantity,
  UNKNOWN_VALUE,
} from '@/helpers/formatting/format-number';

/** Sizes below this get a decimal. */
const MIN_WHOLE_ARCMIN = 10;

/** The designations that the name does not already show, the best known first. */
export const listOtherDesignations = ({ name, designations }: CatalogObject) =>
  designations.filter((designation) => designation !== name);

/** "178′ × 70′" or "1.3′". */
export const formatObjectSize = ({
  sizeArcmin,
  minorSizeArcmin,
}: CatalogObject) => {
  if (sizeArcmin === null) return UNKNOWN_VALUE;
  const fractionDigits = sizeArcmin < MIN_WHOLE_ARCMIN ? 1 : 0;
  const axes = [sizeArcmin, minorSizeArcmin ?? sizeArcmin].map((arcmin) =>
    formatQuantity(arcmin, '′', fractionDigits),
  );
  return [...new Set(axes)].join(' × ');
};

/** "3.4° × 2.2°" or "0.69° × 0.52°". */
export const formatFieldOfView = ({ widthDeg, heightDeg }: FieldOfView) => {
  const fractionDigits = Math.min(widthDeg, heightDeg) < 1 ? 2 : 1;
  return [widthDeg, heightDeg]
    .map((sideDeg) => formatQuantity(sideDeg, '°', fractionDigits))
    .join(' × ');
};
