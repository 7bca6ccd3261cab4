import { DIAL_RADIUS, DialLabel, getDialPoint } from './Dial';

const LABEL_RADIUS = DIAL_RADIUS + 7.5;
const DIRECTIONS_DEG = { N: 0, E: 90, S: 180, W: 270 };

export const CompassLabels = () =>
  Object.entries(DIRECTIONS_DEG).map(([text, angleDeg]) => (
    <DialLabel
      key={text}
      text={text}
      {...getDialPoint(angleDeg, LABEL_RADIUS)}
    />
  ));
