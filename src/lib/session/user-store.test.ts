import { createUser } from '../../../test/support/factories/accounts';
import { createMemoryStorage } from '../../../test/support/simulated-device';
import { loadUserStore } from './user-store';

it.each([
  [undefined, ['movie', 'game']],
  [[], []],
])('loads the stored restrictedCategories %j as %j', async (restrictedCategories, expected) => {
  const json = JSON.stringify({ serverUser: createUser({ restrictedCategories }) });

  const userStore = await loadUserStore({
    storage: createMemoryStorage(new Map([['user', json]])),
  });

  expect(userStore.getState().serverUser).toEqual(createUser({ restrictedCategories: expected }));
});
