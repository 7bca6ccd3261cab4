import { toSearchKey } from '../../src/catalog/search-key.ts';
import { readConstellationNames } from './celestial-files.ts';
import { listDesignationSpellings } from './designations.ts';

const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';
const GREEK_LETTER_NAMES =
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma tau upsilon phi chi psi omega'.split(
    ' ',
  );
const GENITIVES_BY_ABBREVIATION = readConstellationNames('gen');

/** Builds `CatalogEntry.searchKeys`. */
export function buildSearchKeys(
  designations: string[],
  commonNames: string[],
): string {
  const nameSpellings = commonNames
    .flatMap(listNameSpellings)
    .flatMap(listBayerSpellings);
  const fullSpellings = [
    ...designations
      .flatMap(listDesignationSpellings)
      .flatMap(listBayerSpellings),
    ...nameSpellings,
  ];
  const weakSpellings = [
    ...nameSpellings.flatMap(listWordSuffixes),
    ...commonNames.flatMap((name) => [
      `the ${name}`,
      `${designations[0] ?? ''} ${name}`,
    ]),
  ];
  return [
    `|${toUniqueKeys(fullSpellings).join('|')}|`,
    ...toUniqueKeys(weakSpellings),
  ].join(' ');
}

/** "Bode's Galaxy" is also typed as "Bode Galaxy", "Bode's" and "Bode". */
function listNameSpellings(name: string): string[] {
  const bareName = name.replace(/^The /, '');
  return [bareName, bareName.replace("'s", '')].flatMap((spelling) => [
    spelling,
    spelling.replace(/ (Nebula|Galaxy|Galaxies|Cluster)$/, ''),
  ]);
}

/** "α1 Cen" is also typed as "alpha Cen" and "alpha Centauri". */
function listBayerSpellings(text: string): string[] {
  const latinText = text.replace(
    /([α-ω])\d?/g,
    (_match, letter: string) =>
      GREEK_LETTER_NAMES[GREEK_LETTERS.indexOf(letter)] ?? letter,
  );
  if (latinText === text) return [text];
  return [
    text,
    latinText,
    latinText.replace(
      /\w+/g,
      (word) => GENITIVES_BY_ABBREVIATION.get(word) ?? word,
    ),
  ];
}

function listWordSuffixes(name: string): string[] {
  const words = name.split(/[ -]/);
  return words.slice(1).map((_word, index) => words.slice(index + 1).join(' '));
}

function toUniqueKeys(spellings: string[]): string[] {
  return [...new Set(spellings.map(toSearchKey))];
}
