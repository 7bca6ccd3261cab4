import cors from 'cors';

const PREFLIGHT_MAX_AGE_SEC = 7200;

/** Lets the browser preview call the API from another origin. A phone needs no CORS. */
export const previewCors = cors({ maxAge: PREFLIGHT_MAX_AGE_SEC });
