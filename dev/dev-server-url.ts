const DEFAULT_SERVER_PORT = '4400';

/** The dev server stands in for the hosted service. */
export const getDevServerUrl = (hostname: string) =>
  `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? DEFAULT_SERVER_PORT}`;
