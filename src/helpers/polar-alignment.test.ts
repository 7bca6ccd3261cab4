import { formatPolarError } from './polar-alignment';

it.each([
  [0, '0″'],
  [0.7, '42″'],
  [0.999, '1′ 00″'],
  [4.2, '4′ 12″'],
  [59.999, '1° 00′'],
  [119.7, '2° 00′'],
])('formats %d arcminutes as %s', (errorArcmin, expectedText) => {
  expect(formatPolarError(errorArcmin)).toBe(expectedText);
});
