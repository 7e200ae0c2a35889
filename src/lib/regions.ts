import { getCountryDataList, type TCountryCode } from 'countries-list';

import { compareText } from './format/text';
import { normalizeText } from './text-filter';

interface Region {
  /** An ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  /** The English name, the native name, aliases and codes, as `normalizeText` returns them. */
  searchTerms: string[];
}

/** countries-list spells these English names without their diacritics. */
const NAME_OVERRIDES: Partial<Record<TCountryCode, string>> = {
  AX: 'Åland',
  BL: 'Saint Barthélemy',
  CW: 'Curaçao',
  RE: 'Réunion',
  ST: 'São Tomé and Príncipe',
};

const REGIONS: Region[] = getCountryDataList().map(({ iso2, iso3, name, native, alias = [] }) => ({
  code: iso2,
  name: NAME_OVERRIDES[iso2] ?? name,
  searchTerms: [name, native, iso2, iso3, ...alias].map(normalizeText),
}));

export function getRegionName(code: string): string {
  return REGIONS.find((region) => region.code === code)?.name ?? code;
}

/** Returns the matching regions by name, after exact matches and then `selectedCode`. */
export function searchRegions(query: string, selectedCode: string): Region[] {
  const text = normalizeText(query);
  return REGIONS.filter(({ searchTerms }) => searchTerms.some((term) => term.includes(text))).sort(
    (left, right) =>
      Number(right.searchTerms.includes(text)) - Number(left.searchTerms.includes(text)) ||
      Number(right.code === selectedCode) - Number(left.code === selectedCode) ||
      compareText(left.name, right.name),
  );
}
