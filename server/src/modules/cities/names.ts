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

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Gives "St. Louis", "Saint Louis" and "stlouis" the same key. */
export function createSearchKey(name: string): string {
  return normalizeText(name)
    .replace(/\bsaint\b/g, 'st')
    .replaceAll(' ', '');
}

export function formatArea({ countryCode, adminCode }: AreaCodes): string {
  const subdivisionName = SUBDIVISION_NAMES[countryCode]?.[adminCode]?.[0];
  return [subdivisionName, countryNames.of(countryCode)].filter(Boolean).join(', ');
}

/** Whether the search key `areaKey` starts a name of the subdivision, the country or both. */
export function isAreaMatch({ countryCode, adminCode }: AreaCodes, areaKey: string): boolean {
  if (areaKey === '') return true;
  const subdivisionNames = ['', ...(SUBDIVISION_NAMES[countryCode]?.[adminCode] ?? [])];
  const countries = [countryCode, countryNames.of(countryCode), COUNTRY_ABBREVIATIONS[countryCode]];
  return subdivisionNames.some((subdivision) =>
    countries.some((country = '') =>
      createSearchKey(`${subdivision} ${country}`).startsWith(areaKey),
    ),
  );
}
