import { describe, expect, it } from 'vitest';

import { DAY_MS, formatInstant, getZonedInstant } from '../../../lib/time.js';
import { planRefresh } from './plan-refresh.js';

const NOW = Date.parse('2027-02-01T12:00Z');

function getIntervalDays(kind, dates, policy = {}) {
  const { refreshAt } = planRefresh({ kind, dates, alertDates: [] }, policy, NOW);
  return refreshAt && (refreshAt - NOW) / DAY_MS;
}

function getConfirmAt(alertDates, now = NOW) {
  return planRefresh({ kind: 'author', dates: [], alertDates }, { minIntervalMs: 7 * DAY_MS }, now)
    .confirmAt;
}

describe('the routine refresh', () => {
  it.each([
    ['game', ['2027-06-01'], 1],
    ['movie', ['2027-01-20'], 1],
    ['game', ['2029-12-31'], 7],
    ['game', [], 7],
    ['event', [null], 7],
    ['movie', ['2026-09-01'], 7],
    ['tv', ['2019-05-01', null], 7],
    ['tv', ['2019-05-01'], 30],
    ['artist', [], 1],
    ['music', ['2027-01-29'], 1],
    ['music', ['2027-01-20'], null],
    ['book', ['2027-01-30', null], null],
    ['book', ['2027-01-30', '2027-09-14'], 1],
    ['event', ['2027-01-30'], null],
  ])('of a %s dated %j has an interval in days of %s', (kind, dates, expected) => {
    expect(getIntervalDays(kind, dates)).toBe(expected);
  });

  it('stays within the provider’s interval limits', () => {
    expect(getIntervalDays('author', [], { minIntervalMs: 7 * DAY_MS })).toBe(7);
    expect(getIntervalDays('game', [], { maxIntervalMs: DAY_MS })).toBe(1);
  });
});

describe('the confirmation', () => {
  it('precedes the start of the date in the first time zone', () => {
    expect(getConfirmAt(['2027-02-05'])).toBeLessThan(
      getZonedInstant('2027-02-05', 0, 'Pacific/Kiritimati'),
    );
  });

  it('happens twice for each date', () => {
    const alertDates = ['2027-02-12', '2027-02-05'];
    const instants = [];
    for (let now = getConfirmAt(alertDates); now; now = getConfirmAt(alertDates, now)) {
      instants.push(formatInstant(now).slice(5, 13));
    }

    expect(instants).toEqual(['02-04T06', '02-05T02', '02-11T06', '02-12T02']);
  });
});
