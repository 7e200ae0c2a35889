import { isCaughtUpOfferAvailable } from './episodes';

describe('isCaughtUpOfferAvailable', () => {
  const show = { isFollowed: true, coViewers: [], progress: { airedCount: 8, watchedCount: 0 } };

  it('is true for a followed, aired show without marks', () => {
    expect(isCaughtUpOfferAvailable(show)).toBe(true);
  });

  it.each([
    ['co-viewers', { coViewers: [{ id: 'robin' }] }],
    ['no follow', { isFollowed: false }],
    ['a mark', { progress: { airedCount: 8, watchedCount: 1 } }],
    ['no aired episode', { progress: { airedCount: 0, watchedCount: 0 } }],
  ])('is false for a show with %s', (_name, fields) => {
    expect(isCaughtUpOfferAvailable({ ...show, ...fields })).toBe(false);
  });
});
