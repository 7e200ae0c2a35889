import type { Request } from 'express';

import type { Locale } from '../modules/accounts/users/schemas.js';

const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2})?$/i;

/** The time zone that most of each region's population lives in. */
const TIME_ZONES_BY_REGION: Record<string, string> = {
  AR: 'America/Buenos_Aires',
  AT: 'Europe/Vienna',
  AU: 'Australia/Sydney',
  BE: 'Europe/Brussels',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CH: 'Europe/Zurich',
  CN: 'Asia/Shanghai',
  DE: 'Europe/Berlin',
  DK: 'Europe/Copenhagen',
  ES: 'Europe/Madrid',
  FI: 'Europe/Helsinki',
  FR: 'Europe/Paris',
  GB: 'Europe/London',
  IE: 'Europe/Dublin',
  IN: 'Asia/Calcutta',
  IT: 'Europe/Rome',
  JP: 'Asia/Tokyo',
  KR: 'Asia/Seoul',
  MX: 'America/Mexico_City',
  NG: 'Africa/Lagos',
  NL: 'Europe/Amsterdam',
  NO: 'Europe/Oslo',
  NZ: 'Pacific/Auckland',
  PH: 'Asia/Manila',
  PL: 'Europe/Warsaw',
  PT: 'Europe/Lisbon',
  SE: 'Europe/Stockholm',
  SG: 'Asia/Singapore',
  US: 'America/New_York',
  ZA: 'Africa/Johannesburg',
};

/** Derives a new account's defaults from `Accept-Language`; the welcome step confirms them. */
export function getDefaultLocale(request: Request): Locale {
  const tag = request.acceptsLanguages().find((candidate) => LANGUAGE_TAG_PATTERN.test(candidate));
  const locale = new Intl.Locale(tag ?? 'en').maximize();
  // The likely region of a language such as Esperanto is the numeric code for the world.
  const region = locale.region?.length === 2 ? locale.region : 'US';
  return { language: locale.language, region, timeZone: TIME_ZONES_BY_REGION[region] ?? 'UTC' };
}
