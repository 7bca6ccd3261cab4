/** Fails when a bundle that `expo export --source-maps` wrote holds dev code, a test login or an analytics package. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import accounts from './accounts.json';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/?(dev|e2e|server)\//,
  /\.test\.tsx?$/,
  /node_modules\/[^/]*(analytics|amplitude|appsflyer|bugsnag|datadog|expo-insights|firebase|mixpanel|posthog|segment|sentry)/,
];
const TEST_LOGIN_VALUES = Object.values(accounts).flatMap(
  ({ email, password }) => [email, password],
);

const findSourceMapPath = (platform: string) => {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) =>
    name.endsWith('.map'),
  );
  if (!fileName) throw new Error(`No source map in ${bundleDirectory}`);
  return path.join(bundleDirectory, fileName);
};

for (const platform of PLATFORMS) {
  const sourceMapPath = findSourceMapPath(platform);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const bundle = readFileSync(sourceMapPath.replace(/\.map$/, ''));

  const findings = [
    ...sources.filter((source) =>
      FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
    ),
    ...TEST_LOGIN_VALUES.filter((value) => bundle.includes(value)),
  ];
  console.log(
    `${platform}: ${sources.length} modules, forbidden content: ${findings.join(', ') || 'none'}`,
  );
  if (findings.length > 0) process.exitCode = 1;
}
