/** Bundles the connector into one file that needs only Node. An argument overrides the output path. */
import { join } from 'node:path';

import { build } from 'esbuild';

import { CONNECTOR_BUNDLE_PATH } from '../src/rigs/connector-bundle.ts';

/** The bundled CommonJS packages expect these names, which an ES module lacks. */
const COMMONJS_GLOBALS = `
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __filename = import.meta.filename;
const __dirname = import.meta.dirname;
`;

await build({
  entryPoints: [join(import.meta.dirname, '../src/connector/main.ts')],
  outfile: process.argv[2] ?? CONNECTOR_BUNDLE_PATH,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  banner: { js: COMMONJS_GLOBALS.trim() },
  // Optional native accelerators of ws, which works without them.
  external: ['bufferutil', 'utf-8-validate'],
  logLevel: 'warning',
});
