import { DAY_MS, formatInstant, MONTH_NAMES } from '../../../lib/time.js';

/** A calendar day, an instant, or the reason why the text is neither. */
type ParsedDate =
  { day: string } | { instant: number } | { problem: 'date_ambiguous' | 'date_unreadable' };

export type DateOrder = 'day_first' | 'month_first';

type DayParts = [year: string, month: string, day: string];

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_PATTERN =
  /(?:t|,? (?:at )?)(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))? ?(?<period>[ap]m)? ?(?<zone>z|utc|gmt|[+-]\d\d:?\d\d)?$/;
/** A spreadsheet cell without a date format shows the days since this instant. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const SERIAL_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
/** A numeric date that starts a CSV cell and ends in its year. */
const CELL_DATE_PATTERN = /(?<=^|[,;\t"])(\d\d?)[/-](\d\d?)[/-](?:\d\d){1,2}\b/gm;
const MAX_TEXT_LENGTH = 60;
const MIN_YEAR = 1900;
/** A two-digit year from here on is in the 1900s. */
const CENTURY_PIVOT = 70;

function formatDay([yearText, monthText, dayText]: DayParts): string | null {
  if (!/^(?:\d\d){1,2}$/.test(yearText)) return null;
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const monthIndex = /^[a-z]{3}/.test(monthText)
    ? MONTH_NAMES.findIndex((name) => name.startsWith(monthText))
    : Number(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const isValid = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(dayText);
  return isValid && year >= MIN_YEAR ? date.toISOString().slice(0, 10) : null;
}

/** Returns every day that `text` can mean, the day-first reading before the month-first one. */
function listReadings(text: string): string[] {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/, '')
    .split(/[ ,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];

  const orders: DayParts[] = /^\d{4}$/.test(first)
    ? [[first, second, third]]
    : [
        [third, second, first],
        [third, first, second],
      ];
  // No locale puts the month first in a numeric date with full stops.
  const possibleOrders = /^\d+\. ?\d+\./.test(text) ? orders.slice(0, 1) : orders;
  return [...new Set(possibleOrders.map(formatDay))].filter((day) => day !== null);
}

function formatSerialDate(text: string): string {
  const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
  return formatInstant(SERIAL_EPOCH + seconds * 1000).replace('Z', '');
}

/** A spreadsheet writes all dates of a file in one order, which a day after the 12th reveals. */
export function findDateOrder(csvText: string): DateOrder | undefined {
  const dates = [...csvText.matchAll(CELL_DATE_PATTERN)];
  const isDayFirst = dates.some(([, first]) => Number(first) > MONTH_NAMES.length);
  const isMonthFirst = dates.some(([, , second]) => Number(second) > MONTH_NAMES.length);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? 'day_first' : 'month_first';
}

/** Reads the spellings of trackers and spreadsheets. A time without a zone is UTC. */
export function parseDate(dateText: string, dateOrder?: DateOrder): ParsedDate {
  if (dateText.length > MAX_TEXT_LENGTH) return { problem: 'date_unreadable' };
  const text = dateText
    .replace(SERIAL_PATTERN, formatSerialDate)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '');
  const readings = listReadings(text.replace(TIME_PATTERN, ''));
  const day = readings.at(dateOrder === 'month_first' ? -1 : 0);
  if (!day) return { problem: 'date_unreadable' };
  if (readings.length > 1 && !dateOrder) return { problem: 'date_ambiguous' };

  const {
    hour = '0',
    minute = '00',
    second = '00',
    period,
    zone,
  } = TIME_PATTERN.exec(text)?.groups ?? {};
  const hourOfDay = period ? (Number(hour) % 12) + (period === 'pm' ? 12 : 0) : Number(hour);
  const offset = zone && /\d/.test(zone) ? zone : 'Z';
  const instant = Date.parse(
    `${day}T${String(hourOfDay).padStart(2, '0')}:${minute}:${second}${offset}`,
  );
  if (Number.isNaN(instant)) return { problem: 'date_unreadable' };
  // A spreadsheet appends midnight to a day.
  return !zone && instant === Date.parse(day) ? { day } : { instant };
}
