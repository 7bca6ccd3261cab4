import { networkInterfaces } from 'node:os';

import DEV_ACCOUNTS from '../../dev/accounts.json' with { type: 'json' };
import type { RunningServer } from '../src/server.ts';

const LABEL_WIDTH = 20;

function listServerUrls({ port, context }: RunningServer): string[] {
  const { host } = context.settings;
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return (host === '0.0.0.0' ? addresses : [host]).map(
    (address) => `http://${address}:${port}`,
  );
}

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatBanner(
  server: RunningServer,
  simulatorUrl: string,
): string {
  return [
    '\nCulmina is running. Ctrl+C stops it.\n',
    ...listServerUrls(server).map((url) => formatRow('Server', url)),
    formatRow('N.I.N.A. simulator', simulatorUrl),
    ...Object.values(DEV_ACCOUNTS).map(({ email, password }) =>
      formatRow('Test login', `${email} / ${password}`),
    ),
    '',
  ].join('\n');
}
