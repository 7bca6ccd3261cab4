export const SERVER_VERSION = '1.0.0';

/** Incremented when the API gains something that an app may depend on. */
export const API_VERSION = 1;
