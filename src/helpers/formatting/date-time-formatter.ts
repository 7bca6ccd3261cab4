// Constructing a formatter takes milliseconds on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export const getDateTimeFormatter = (
  options: Intl.DateTimeFormatOptions,
  timeZone: string,
) => {
  const cacheKey = timeZone + JSON.stringify(options);
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
  formatterCache.set(cacheKey, formatter);
  return formatter;
};
