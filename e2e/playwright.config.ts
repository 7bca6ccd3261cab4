import { defineConfig } from '@playwright/test';
import which from 'which';

const MINUTE_MS = 60_000;

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  // Subpixel antialiasing would add green and blue to red text.
  '--disable-lcd-text',
  '--font-render-hinting=none',
  // Skia needs WebGL, also on a machine without a GPU.
  '--enable-unsafe-swiftshader',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}

export default defineConfig({
  globalSetup: './harness/serve-preview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  retries: 0,
  timeout: 5 * MINUTE_MS,
  expect: { timeout: MINUTE_MS },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Differs from the test site's Europe/Berlin, in which the app must show its times.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: MINUTE_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    {
      name: 'benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 20 * MINUTE_MS,
      workers: 1,
    },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 20 * MINUTE_MS,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
