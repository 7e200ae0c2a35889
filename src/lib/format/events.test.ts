import { createDateContext } from './dates';
import { formatEventDetails } from './events';

const context = createDateContext('2027-01-09', 'GB', true);
const now = new Date('2027-01-09T09:00').getTime();

function createSale(localTime: string) {
  return { onSaleAt: new Date(localTime).toISOString() };
}

it.each([
  ['Leeds · 12 km', createSale('2027-01-09T08:00')],
  ['Leeds · on sale today 10:00', createSale('2027-01-09T10:00')],
  ['Leeds · on sale Fri 10:00', createSale('2027-01-15T10:00')],
  ['Leeds · on sale 16 Jan, 10:00', createSale('2027-01-16T10:00')],
  ['Leeds', { distanceKm: null }],
  [
    'Leeds · presale Tue 10:00',
    {
      ...createSale('2027-01-15T10:00'),
      presales: [{ name: 'Fan presale', startsAt: new Date('2027-01-12T10:00').toISOString() }],
    },
  ],
  ['Leeds · Cancelled', { lifecycle: 'canceled' }],
  ['12 Mar 2028 · Leeds · 12 km', { nextRelease: { date: '2028-03-12', datePrecision: 'day' } }],
  ['Date TBA · Leeds · 12 km', { nextRelease: { date: null, datePrecision: null } }],
])('formats "%s"', (expected, fields) => {
  const nextRelease = { date: '2027-03-12', datePrecision: 'day' };
  const event = {
    city: 'Leeds',
    distanceKm: 12,
    onSaleAt: null,
    presales: [],
    nextRelease,
    ...fields,
  };

  expect(formatEventDetails(event, now, context)).toBe(expected);
});
