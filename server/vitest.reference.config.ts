import { defineConfig } from 'vitest/config';

/** Tests on third-party data below REFERENCE_DATA_DIRECTORY (`frames/`, `nina-samples/`). */
export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.reference.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 240_000, interval: 100 } },
  },
});
