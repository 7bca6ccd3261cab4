import { Metric } from './Metric';

interface Props {
  label: string;
  /** A formatted right ascension or declination. */
  coordinate: string;
}

/** Shows the seconds in the small type of a unit, so that three metrics fit a row on a phone. */
export const CoordinateMetric = ({ label, coordinate }: Props) => {
  const spaceIndex = coordinate.lastIndexOf(' ');

  return (
    <Metric
      label={label}
      value={coordinate.slice(0, spaceIndex)}
      unit={coordinate.slice(spaceIndex + 1)}
    />
  );
};
