import { normalizeText } from '../../../lib/text.js';
import subdivisions from './subdivisions.json' with { type: 'json' };

/** GeoNames codes. */
export interface AreaCodes {
  countryCode: string;
  adminCode: string;
}

/** By country and admin code: the name, then its abbreviation. */
const SUBDIVISION_NAMES: Record<string, Record<string, string[]>> = subdivisions;
const COUNTRY_ABBREVIATIONS: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };

/** Each replacement gives another way in which users type a name. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/^The /, ''],
  [/\bSaint(e?)\b/, 'St$1'],
  [/\bSt(e?)(?=[. -])/, 'Saint$1'],
  [/\bFort\b/, 'Ft'],
  [/\bMount\b/, 'Mt'],
  // In decomposed text, these match ä, ö, ü and å.
  [/([aou])\u0308/gi, '$1e'],
  [/a\u030a/gi, 'aa'],
  [/ø/gi, 'oe'],
];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Returns `name` and its variants, such as "muenster" for "Münster", as normalized text. */
export function listSpellings(name: string): string[] {
  const spellings = new Set([name.normalize('NFD')]);
  for (const [pattern, replacement] of SPELLING_RULES) {
    for (const spelling of [...spellings]) spellings.add(spelling.replace(pattern, replacement));
  }
  return [...spellings].map(normalizeText);
}

export function formatArea({ countryCode, adminCode }: AreaCodes): string {
  const subdivisionName = SUBDIVISION_NAMES[countryCode]?.[adminCode]?.[0];
  return [subdivisionName, countryNames.of(countryCode)].filter(Boolean).join(', ');
}

/** Whether `areaKey`, normalized text without spaces, starts a name of the subdivision, the country or both. */
export function isAreaMatch({ countryCode, adminCode }: AreaCodes, areaKey: string): boolean {
  if (areaKey === '') return true;
  const subdivisionNames = ['', ...(SUBDIVISION_NAMES[countryCode]?.[adminCode] ?? [])];
  const countries = [countryCode, countryNames.of(countryCode), COUNTRY_ABBREVIATIONS[countryCode]];
  return subdivisionNames.some((subdivision) =>
    countries.some((country = '') =>
      normalizeText(`${subdivision} ${country}`).replaceAll(' ', '').startsWith(areaKey),
    ),
  );
}
