export const DEFAULT_NINA_URL = 'http://127.0.0.1:1888';

/** Returns the address without a trailing slash. The scheme is required: a guess could expose the token. */
export function parseServerUrl(address: string): string {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error(
      `The server address must start with https:// or http://, but it is "${address}".`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Returns the origin. Accepts `host:port` and the `/v2/api` address that the plugin displays. */
export function parseNinaUrl(address: string): string {
  const fullAddress = address.includes('://')
    ? address
    : `http://${address.trim()}`;
  const url = URL.canParse(fullAddress) ? new URL(fullAddress) : null;
  if (url?.protocol !== 'http:') {
    throw new Error(
      `N.I.N.A.'s address must look like ${DEFAULT_NINA_URL}, but it is "${address}".`,
    );
  }
  return url.origin;
}
