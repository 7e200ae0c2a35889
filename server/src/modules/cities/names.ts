import { normalizeText } from '../../lib/text.js';
import subdivisions from './subdivisions.json' with { type: 'json' };

/** GeoNames codes. */
export interface AreaCodes {
  countryCode: string;
  adminCode: string;
}

/** By country and admin code: the name, then its abbreviation. */
const SUBDIVISION_NAMES: Record<string, Record<string, string[]>> = subdivisions;
const COUNTRY_ABBREVIATIONS: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };
const WORDS_BY_ABBREVIATION = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);
/** The second letter of "ae", "oe", "ue" and "aa", which stand for ä, ö, ü and å. */
const TRANSLITERATION_PATTERN = /(?<=[aou])e|(?<=a)a/g;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Equal for "St. Louis" and "Saint Louis", "Muenster" and "Münster", "The Bronx" and "Bronx". */
export function listSearchWords(name: string): string[] {
  return normalizeText(name)
    .split(' ')
    .filter((word) => word !== '' && word !== 'the')
    .map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word.replace(TRANSLITERATION_PATTERN, ''));
}

export function formatArea({ countryCode, adminCode }: AreaCodes): string {
  const subdivisionName = SUBDIVISION_NAMES[countryCode]?.[adminCode]?.[0];
  return [subdivisionName, countryNames.of(countryCode)].filter(Boolean).join(', ');
}

/** Whether `areaKey`, search words without spaces, starts a name of the subdivision, the country or both. */
export function isAreaMatch({ countryCode, adminCode }: AreaCodes, areaKey: string): boolean {
  if (areaKey === '') return true;
  const subdivisionNames = ['', ...(SUBDIVISION_NAMES[countryCode]?.[adminCode] ?? [])];
  const countries = [countryCode, countryNames.of(countryCode), COUNTRY_ABBREVIATIONS[countryCode]];
  return subdivisionNames.some((subdivision) =>
    countries.some((country = '') =>
      listSearchWords(`${subdivision} ${country}`).join('').startsWith(areaKey),
    ),
  );
}
