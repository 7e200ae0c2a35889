import { describe, expect, it } from 'vitest';

import { getAuthorKey, getTitleKey } from './identity.js';

describe('book identity', () => {
  it.each([
    'SALT LINE',
    'The Salt Line: A Novel',
    'The Salt Line (Coast Trilogy #1)',
    'The Salt Line: Book One of the Coast Trilogy',
    'The Salt Line 10th Anniversary Edition',
  ])('treats %j as an edition of "The Salt Line"', (title) => {
    expect(getTitleKey(title)).toBe(getTitleKey('The Salt Line'));
  });

  it.each([
    ['Coast: The Salt Line', 'Coast: Dry Country'],
    ['Coast: The Salt Line, a Novel', 'Coast: Dry Country, a Novel'],
    ['Coast (Volume 1)', 'Coast (Volume 2)'],
    ['Coast: Book One', 'Coast: Book Two'],
  ])('keeps %j apart from %j', (title, otherTitle) => {
    expect(getTitleKey(title)).not.toBe(getTitleKey(otherTitle));
  });

  it.each(['R. K. Vale', 'R.K. Vale', 'RK Valé'])('normalizes the author %j', (name) => {
    expect(getAuthorKey(name)).toBe('rk vale');
  });
});
