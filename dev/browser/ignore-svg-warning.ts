/**
 * In a browser, react-native-svg passes the origin of the progress ring to React DOM as
 * `transform-origin`. The attribute works, but React's warning opens the error overlay.
 */
export const ignoreSvgOriginWarning = () => {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.includes('transform-origin')) logError(...values);
  };
};
