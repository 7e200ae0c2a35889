import { CATEGORIES } from '@/lib/api/generated/constants.gen';

import {
  formatInviteExpiry,
  formatSharedCategories,
  formatShortName,
  formatTogetherStatus,
} from './friends';

describe('formatShortName', () => {
  it.each([
    ['Mary Anne Featherstonehaugh', 'Mary Anne Featherstonehaugh'],
    ['Maximiliana Wolfeschlegelsteinhausen de la Fuente', 'Maximiliana'],
    ['Dr. Mary Anne Featherstonehaugh-Cholmondeley', 'Dr. Mary Anne'],
    ['Wolfeschlegelsteinhausen de la Fuente', 'Wolfeschlegelsteinhausen'],
    ['🎬'.repeat(20), '🎬'.repeat(20)],
  ])('formats %s as %s', (displayName, expected) => {
    expect(formatShortName({ displayName })).toBe(expected);
  });
});

describe('formatSharedCategories', () => {
  it.each([
    [[], 'nothing yet'],
    [['book', 'tv'], 'TV and Books'],
    [['tv', 'movie', 'book', 'music', 'game'], 'all but Events'],
    [CATEGORIES, 'everything'],
  ])('formats %j as "%s"', (categories, expected) => {
    expect(formatSharedCategories(categories)).toBe(expected);
  });
});

describe('formatInviteExpiry', () => {
  it.each([
    ['2027-01-08', 'Expires in 12 days'],
    ['2027-01-19', 'Expires tomorrow'],
    ['2027-01-20', 'Expires today'],
    ['2027-01-21', 'Expired'],
  ])('on %s returns "%s"', (today, expected) => {
    const expiresAt = new Date(2027, 0, 20, 12).toISOString();

    expect(formatInviteExpiry(expiresAt, today)).toBe(expected);
  });
});

describe('formatTogetherStatus', () => {
  it.each([
    [true, true, 'On for both of you'],
    [true, false, 'Waiting for Sam to turn it on'],
    [false, true, 'Sam has turned it on'],
    [false, false, 'Works when you both turn it on'],
  ])(
    'describes hasUserConsent %s and hasFriendConsent %s',
    (hasUserConsent, hasFriendConsent, expected) => {
      expect(formatTogetherStatus('Sam', hasUserConsent, hasFriendConsent)).toBe(expected);
    },
  );
});
