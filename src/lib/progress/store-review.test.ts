import { getCurrentItem } from './current-item';
import { requestReviewIfFinished } from './store-review';

jest.mock('./current-item');

/** Finishes or marks a show once in each of `appVersions`, and returns the number of requests. */
async function countRequests(appVersions: string[], isFinished: boolean) {
  getCurrentItem.mockReturnValue({ progress: { isFinished } });
  const values = new Map();
  const storage = {
    getItem: (key) => values.get(key),
    setItem: (key, value) => values.set(key, value),
  };
  const storeReview = { requestReview: jest.fn() };
  for (const appVersion of appVersions) {
    await requestReviewIfFinished({ services: { appVersion, storage, storeReview } }, 'show');
  }
  return storeReview.requestReview.mock.calls.length;
}

it('does not request a review for an unfinished show', async () => {
  expect(await countRequests(['1.0.0'], false)).toBe(0);
});

it('requests a review once per app version', async () => {
  expect(await countRequests(['1.0.0', '1.0.0', '1.1.0'], true)).toBe(2);
});
