import { searchRegions } from './regions';

it.each([
  [' germany ', 'DE'],
  ['osterreich', 'AT'],
  ['U.K.', 'GB'],
  ['us', 'US'],
  ['newzealand', 'NZ'],
])('ranks the match of "%s" first', (query, expectedCode) => {
  expect(searchRegions(query, 'AU')[0].code).toBe(expectedCode);
});

it('lists the selected region first and the others by name', () => {
  const names = searchRegions('', 'GB').map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(['United Kingdom', 'Afghanistan']);
});

it.each(['aland', 'Åland'])('returns the name with its diacritics for "%s"', (query) => {
  expect(searchRegions(query, 'GB')[0].name).toBe('Åland');
});
