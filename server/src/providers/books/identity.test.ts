import { describe, expect, it } from 'vitest';

import { getAuthorKey, isSameAuthor } from './authors.js';
import { getTitleKey, joinSubtitle } from './identity.js';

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

  it.each([
    ['A Novel', 'Coast'],
    ['Coast', 'Coast'],
    ['Large Print', 'Coast'],
    ['An Inspector Vale Mystery', 'Coast'],
    ['The Salt Archive Book One', 'Coast'],
    ['How the Sea Made Us', 'Coast'],
    ['The perfect escapist summer read to curl up with this year', 'Coast'],
    ['Volume 2', 'Coast: Volume 2'],
    ['The Drowned Gate', 'Coast: The Drowned Gate'],
    ['The Drowned Gate: A Novel', 'Coast: The Drowned Gate'],
  ])('titles "Coast" with the subtitle %j as %j', (subtitle, expected) => {
    expect(joinSubtitle('Coast', subtitle)).toBe(expected);
  });

  it.each([
    ['Ada Vale', true],
    ['Ada Mary Vale', true],
    ['Ada M. Vale, PhD', true],
    ['Ada K. Vale', false],
    ['Jo M. Vale', false],
  ])('takes %j for "Ada M. Vale": %s', (name, expected) => {
    expect(isSameAuthor(name, 'Ada M. Vale')).toBe(expected);
  });

  it.each(['R. K. Vale', 'R.K. Vale', 'RK Valé'])('normalizes the author %j', (name) => {
    expect(getAuthorKey(name)).toBe('rk vale');
  });
});
