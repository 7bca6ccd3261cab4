import { z } from 'zod';

import type { NinaClient } from './nina-client.ts';

/** Added `/equipment/info` and `/sequence/skip`. */
const MIN_PLUGIN_VERSION = '2.2.15.0';

/** Throws when the plugin is too old; otherwise resolves with the version of N.I.N.A. itself. */
export async function checkVersions(nina: NinaClient): Promise<string> {
  const version = await nina.requestJson('/version', z.string());
  if (version.localeCompare(MIN_PLUGIN_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(
      `The Advanced API plugin is version ${version}. Update it to ${MIN_PLUGIN_VERSION} or later in N.I.N.A.`,
    );
  }
  return nina.requestJson('/version/nina', z.string());
}
