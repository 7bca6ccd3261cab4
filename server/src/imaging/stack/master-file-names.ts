const UNFILTERED_LABEL = 'unfiltered';
const MAX_LABEL_LENGTH = 48;
const UNSAFE_CHARACTERS = /[^\p{L}\p{N}+_-]+/gu;

/** One safe file name per filter label, distinct even on a file system that ignores case. */
export function createMasterFileNames(filters: (string | null)[]): string[] {
  const usedNames = new Set<string>();
  return filters.map((filter) => {
    const label = (filter ?? UNFILTERED_LABEL)
      .slice(0, MAX_LABEL_LENGTH)
      .replace(UNSAFE_CHARACTERS, '_');
    let name = `master-${label}.fits`;
    for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++)
      name = `master-${label}-${suffix}.fits`;
    usedNames.add(name.toLowerCase());
    return name;
  });
}
