import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import privateNetworks from './private-networks.json';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const MAX_ADDRESS_LENGTH = 300;
const PRIVATE_RANGES = {
  private: privateNetworks.addressRanges.map((range) =>
    ipaddr.parseCIDR(range),
  ),
};

const INVALID_ADDRESS_MESSAGE = 'Enter an address such as astro-pc.local:4400';

export const SERVER_MODE_LABELS = { hosted: 'Hosted', self: 'Own server' };

const isPrivateHost = (hostname: string) => {
  const host = hostname.toLowerCase().replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host))
    return (
      ipaddr.subnetMatch(ipaddr.process(host), PRIVATE_RANGES) === 'private'
    );
  // A name without a dot resolves only on the local network.
  return (
    !host.includes('.') ||
    privateNetworks.domains.some((domain) => host.endsWith(`.${domain}`))
  );
};

const getDefaultScheme = (address: string) =>
  isPrivateHost(new URL(`http://${address}`).hostname) ? 'http://' : 'https://';

/** Null unless `address` is an HTTP address. Without a scheme, a private host gets http and any other https. */
const parseAddress = (address: string) => {
  try {
    const defaultScheme = SCHEME_PATTERN.test(address)
      ? ''
      : getDefaultScheme(address);
    const url = new URL(defaultScheme + address);
    return ['http:', 'https:'].includes(url.protocol) &&
      !url.username &&
      !url.password
      ? url
      : null;
  } catch {
    return null;
  }
};

/** Turns a typed server address into a base URL without a trailing slash. */
export const serverUrlSchema = z
  .string()
  .trim()
  .min(1, 'Enter your server’s address')
  .max(MAX_ADDRESS_LENGTH, INVALID_ADDRESS_MESSAGE)
  .transform(parseAddress)
  .pipe(z.instanceof(URL, { error: INVALID_ADDRESS_MESSAGE }))
  .refine(
    (url) => url.protocol === 'https:' || isPrivateHost(url.hostname),
    'Use https. Plain http works only on your own network.',
  )
  .transform(
    (url) => url.origin.toLowerCase() + url.pathname.replace(/\/+$/, ''),
  );

/** "astro-pc.local:4400". */
export const formatServerAddress = (serverUrl: string) =>
  serverUrl.replace(SCHEME_PATTERN, '');
