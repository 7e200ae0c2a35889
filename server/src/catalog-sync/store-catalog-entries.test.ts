import { expect, it } from 'vitest';

import { followTarget } from '../../test/factories.js';
import { startWithUsers } from '../../test/social.js';
import { buildCreator, buildId, buildItem } from '../../test/stub-catalog.js';
import { storeSummaries } from './store-catalog-entries.js';

const externalIds = [buildId('first'), buildId('second')];
const buildBook = (ids) => buildItem('book', 'Tides', { externalIds: ids });
const buildAuthor = (ids) => buildCreator('author', 'Ines Vale', { externalIds: ids });

it.each([
  ['an item', buildBook, buildBook(externalIds)],
  ['a creator', buildAuthor, buildAuthor(externalIds)],
  [
    'a credited creator',
    buildAuthor,
    buildItem('book', 'Salt', { creators: [buildAuthor(externalIds)] }),
  ],
])(
  'replans a follower’s alerts after the merge of %s',
  async (_description, buildEntry, linkingEntry) => {
    const [user] = await startWithUsers('Maya');
    const { context } = user.server;
    const { database } = context;
    const entries = externalIds.map((externalId) => buildEntry([externalId]));
    const [, duplicate] = await storeSummaries(context, 'stub', [
      ...entries,
      buildItem('book', 'Salt'),
    ]);
    await followTarget(user, duplicate).expect(204);
    await database.runWriteTransaction(() =>
      database.models.User.update({ nextAlertAt: Number.MAX_SAFE_INTEGER }, { where: {} }),
    );

    await storeSummaries(context, 'stub', [linkingEntry]);

    const { nextAlertAt } = await database.models.User.findByPk(user.id);
    expect(nextAlertAt).toBeLessThan(context.clock.getNow());
  },
);
