import { screen, waitFor } from '@testing-library/react-native';

import { createAccountAtLimit, fetchUser } from './billing';
import { enterText } from './interactions';

export async function waitForServerUser(account, expectedFields) {
  await waitFor(async () => expect(await fetchUser(account)).toMatchObject(expectedFields));
}

export async function searchAtLimit(app) {
  const account = await createAccountAtLimit(app);
  await app.launchSignedIn(account.email);
  await enterText('Quick Add', 'second witness');
  await screen.findByLabelText('Follow The Second Witness');
  return account;
}
