interface CatalogPrefix {
  /** As displayed, with its separator. */
  prefix: string;
  /** Other spellings that users type. */
  aliases: string[];
}

/** The included catalogues, in the order in which an object's designations are listed. */
const CATALOG_PREFIXES: CatalogPrefix[] = [
  { prefix: 'M', aliases: ['Messier'] },
  { prefix: 'NGC ', aliases: [] },
  { prefix: 'IC ', aliases: [] },
  { prefix: 'C', aliases: ['Caldwell'] },
  { prefix: 'Sh2-', aliases: ['Sharpless'] },
  { prefix: 'B', aliases: ['Barnard'] },
  { prefix: 'vdB ', aliases: ['van den Bergh'] },
  { prefix: 'LBN ', aliases: [] },
  { prefix: 'LDN ', aliases: [] },
  { prefix: 'RCW ', aliases: [] },
  { prefix: 'Mel ', aliases: ['Melotte'] },
  { prefix: 'Cr ', aliases: ['Collinder'] },
];

/** Converts designations such as "M 31" and "Sh2 129" to display form, and drops those of other catalogues. */
export function parseDesignations(texts: string[]): string[] {
  return texts.flatMap((text) => {
    const [, catalogName = '', number = ''] =
      /^(\w+) (\d+[A-Z]?)$/.exec(text) ?? [];
    const catalog = CATALOG_PREFIXES.find(
      ({ prefix }) =>
        prefix.replace(/[ -]$/, '').toLowerCase() === catalogName.toLowerCase(),
    );
    return catalog ? [catalog.prefix + number] : [];
  });
}

export function compareByCatalog(first: string, second: string): number {
  return getCatalogIndex(first) - getCatalogIndex(second);
}

export function listDesignationSpellings(designation: string): string[] {
  const { prefix, aliases } = CATALOG_PREFIXES[
    getCatalogIndex(designation)
  ] ?? { prefix: '', aliases: [] };
  return [
    designation,
    ...aliases.map((alias) => alias + designation.slice(prefix.length)),
    // With fewer digits, the key of "Sharpless 2-40" would equal that of "Sharpless 240".
    designation.replace(/^Sh(?=2-\d{3})/, 'Sharpless'),
  ];
}

/** Designations of other catalogues sort last. */
function getCatalogIndex(designation: string): number {
  const designationPrefix = designation.replace(/\d+[A-Z]?$/, '');
  const index = CATALOG_PREFIXES.findIndex(
    ({ prefix }) => prefix === designationPrefix,
  );
  return index === -1 ? CATALOG_PREFIXES.length : index;
}
