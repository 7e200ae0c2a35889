export interface Locale {
  /** An IANA time zone. */
  timeZone: string;
  /** An ISO 3166-1 alpha-2 code. */
  region: string;
  /** An ISO 639 code. */
  language: string;
}

export interface DeviceLocale {
  getLocale(): Locale;
}
