import { matchesFilter } from './text-filter';

it.each([
  ['Café Mañana', 'cafe manana'],
  ['Søren Ødegaard Trio', 'soren odegaard'],
  ['Sorry I’m Early', "sorry i'm early"],
  ['Fourth Floor Walk-Up', 'walkup'],
  ['Proof & Butter', ' BUTTER and proof '],
  ['進撃の巨人', '巨人'],
])('matches %s with "%s"', (text, filter) => {
  expect(matchesFilter(text, filter)).toBe(true);
});

it('requires every word of the filter', () => {
  expect(matchesFilter('The Salt Line', 'salt road')).toBe(false);
});
