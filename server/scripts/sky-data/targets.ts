import { readFileSync } from 'node:fs';

import type { SourceRecord } from './source-record.ts';

export function readTargets(): SourceRecord[] {
  return readFileSync(new URL('targets.txt', import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => {
      const [popularity, designation = '', ...commonNames] = line
        .split('|')
        .map((field) => field.trim());
      return {
        designations: [designation],
        popularity: Number(popularity),
        commonNames: commonNames.length > 0 ? commonNames : undefined,
      };
    });
}
