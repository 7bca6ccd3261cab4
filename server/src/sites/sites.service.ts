import lookUpTimeZone from '@photostructure/tz-lookup';

import type { DatabaseContext } from '../context.ts';
import type { RigProfile } from '../rig-protocol/profile.schemas.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { findSite, upsertSite } from './sites.repository.ts';
import {
  type SiteInput,
  siteInputSchema,
  type SiteSetting,
} from './sites.schemas.ts';

export async function getSiteSetting(
  { database }: DatabaseContext,
  accountId: string,
): Promise<SiteSetting> {
  return { site: await findSite(database, accountId) };
}

export async function saveSite(
  { database }: DatabaseContext,
  accountId: string,
  input: SiteInput,
): Promise<SiteSetting> {
  const site = { ...input, timeZone: lookUpTimeZone(input.lat, input.lon) };
  await upsertSite(database, accountId, site);
  await publishMessage(database, { accountId, topic: 'site' });
  // The time zone decides which night is current.
  await publishMessage(database, { accountId, topic: 'night' });
  return { site };
}

/** Makes a valid `rigSite` the account's site, unless the account has one. */
export async function adoptRigSite(
  context: DatabaseContext,
  accountId: string,
  rigSite: RigProfile['site'],
): Promise<void> {
  const input = siteInputSchema.safeParse({ ...rigSite, source: 'rig' }).data;
  if (input && !(await findSite(context.database, accountId)))
    await saveSite(context, accountId, input);
}
