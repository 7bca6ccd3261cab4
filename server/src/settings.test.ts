import { expect, it } from 'vitest';

import { parseSettings } from './settings.ts';

const DATABASE_URL = 'postgres://127.0.0.1/culmina';

it('needs only DATABASE_URL', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({
    port: 4400,
    accessRequestsEnabled: false,
    accountQuotaBytes: null,
  });
});

it('treats an empty value as unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' }).port).toBe(4400);
});

it('lists every invalid setting', () => {
  expect(() =>
    parseSettings({ PORT: 'eighty', NOTIFICATIONS_ENABLED: 'perhaps' }),
  ).toThrow(/DATABASE_URL.*PORT.*NOTIFICATIONS_ENABLED/s);
});
