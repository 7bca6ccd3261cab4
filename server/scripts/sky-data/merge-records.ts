import type { SourceRecord } from './source-record.ts';

/**
 * Merges records that share a designation, directly or through other records.
 * Each field comes from the first record that has it, and objects keep the order of their first records.
 */
export function mergeRecords(records: SourceRecord[]): SourceRecord[] {
  const findRoot = groupDesignations(records);
  const mergedRecords = new Map<string, SourceRecord>();
  for (const record of records) {
    const [designation] = record.designations;
    if (designation === undefined) continue;
    const root = findRoot(designation);
    const earlierRecord = mergedRecords.get(root) ?? { designations: [] };
    mergedRecords.set(root, {
      ...Object.fromEntries(
        Object.entries(record).filter(([, value]) => value !== undefined),
      ),
      ...earlierRecord,
      designations: [
        ...new Set([...earlierRecord.designations, ...record.designations]),
      ],
    });
  }
  return [...mergedRecords.values()];
}

/** Union–find over designations. Returns the function that finds a designation's representative. */
function groupDesignations(
  records: SourceRecord[],
): (designation: string) => string {
  const parents = new Map<string, string>();
  const findRoot = (designation: string): string => {
    const parent = parents.get(designation);
    return parent === undefined ? designation : findRoot(parent);
  };
  for (const { designations } of records) {
    const [root = '', ...otherRoots] = new Set(designations.map(findRoot));
    for (const otherRoot of otherRoots) parents.set(otherRoot, root);
  }
  return findRoot;
}
