import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../device-locale';

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export const systemLocale: DeviceLocale = {
  getLocale() {
    const [{ regionCode, languageCode }] = getLocales();
    const [{ timeZone }] = getCalendars();
    return {
      timeZone: timeZone ?? 'UTC',
      // regionCode can name an area instead of a country, such as 419 for Latin America.
      region: regionCode && COUNTRY_CODE_PATTERN.test(regionCode) ? regionCode : 'US',
      language: languageCode ?? 'en',
    };
  },
};
