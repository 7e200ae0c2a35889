import { parsePartialDate, type PartialDate } from '../../lib/partial-date.js';
import { MONTH_NAMES } from '../../lib/time.js';

const DATE_PATTERNS = [
  /^(?<monthName>[a-z]{3,})\.?,? (?:(?<day>\d{1,2})(?:st|nd|rd|th)?,? )?(?<year>\d{4})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)? (?<monthName>[a-z]{3,})\.?,? (?<year>\d{4})$/,
];

function parseEnglishDate(text: string): PartialDate | null {
  const { year, monthName, day } =
    DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean) ?? {};
  if (!year || !monthName) return null;

  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
  const fields = day ? [year, month, day] : [year, month];
  return parsePartialDate(fields.map((field) => field.padStart(2, '0')).join('-'));
}

/** Parses the free text of `publish_date`. Text in an unknown format yields only its year. */
export function parsePublishDate(text: string): PartialDate | null {
  const date = parsePartialDate(text) ?? parseEnglishDate(text.toLowerCase());
  // Imported records use 1 January when only the year is known.
  if (date && !date.date.endsWith('-01-01')) return date;
  return parsePartialDate(/(?<!\d)\d{4}(?!\d)/.exec(text)?.[0]);
}
