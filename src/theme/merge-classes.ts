import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from './tokens';

/** Joins class names, skips falsy ones, and lets a later class override an earlier one. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});
