import { formatCategoryList } from './categories';
import { formatCount, formatList, getInitials, joinDetails } from './text';

it.each([
  [0, '0 episodes'],
  [1, '1 episode'],
  [8, '8 episodes'],
])('formatCount(%i) returns %s', (count, expected) => {
  expect(formatCount(count, 'episode')).toBe(expected);
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['Sam'], 'Sam'],
    [['Sam', 'Noor'], 'Sam and Noor'],
    [['Sam', 'Noor', 'Jonas'], 'Sam, Noor and Jonas'],
  ])('joins %j', (names, expected) => {
    expect(formatList(names)).toBe(expected);
  });

  it('counts the names after maxCount', () => {
    expect(formatList(['Sam', 'Noor', 'Jonas', 'Priya'], 2)).toBe('Sam, Noor and 2 others');
  });
});

it('lists categories in display order', () => {
  expect(formatCategoryList(['book', 'tv'])).toBe('TV and Books');
});

it('omits empty details', () => {
  expect(joinDetails(2027, null, '', false, 'Adventure')).toBe('2027 · Adventure');
});

it.each([
  ['The Paper Satellites', 2, 'PS'],
  ['  søren  ødegaard trio', 2, 'SØ'],
  ['𠮷田', 1, '𠮷'],
  ['Theo', 1, 'T'],
  ['Ash & Ivy', 2, 'AI'],
  ['“Big Sam” Okafor', 2, 'BS'],
  ['E\u0301lodie', 1, 'E\u0301'],
  ['🇳🇴', 1, '🇳🇴'],
  ['', 1, ''],
])('getInitials(%j, %i) returns %j', (name, maxCount, expected) => {
  expect(getInitials(name, maxCount)).toBe(expected);
});
