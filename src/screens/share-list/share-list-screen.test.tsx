import { createShareLink } from '../../../test/support/factories/social';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const SHARE_LINK = createShareLink({ categories: ['book'] });

const app = setUpScreens();

beforeEach(() =>
  app.renderScreen('ShareList', { responses: { 'GET /share-link': { shareLink: SHARE_LINK } } }),
);

it('sends, copies and opens the same link', async () => {
  const { url } = SHARE_LINK;

  for (const name of ['Send link', 'Copy link', 'View shared list']) await pressButton(name);

  expect(app.services.textSharing.sharedTexts).toEqual([expect.stringContaining(url)]);
  expect(app.services.textSharing.copiedTexts).toEqual([url]);
  expect(app.services.browser.openUrl).toHaveBeenCalledWith(url);
});

it('adds a chosen category to the link', async () => {
  app.api.setResponses({ 'PATCH /share-link': createShareLink({ categories: ['book', 'tv'] }) });

  await pressControl('checkbox', 'TV');

  await app.api.waitForRequest('PATCH /share-link');
  expect(app.api.listRequests('PATCH /share-link')[0].body).toEqual({
    categoryChanges: { tv: true },
  });
});
