import { createInviteLink } from '../../test/support/friends';
import { expect, test } from '../support/fixtures';

test('sign-in-links', async ({ app, page }) => {
  await app.launch();
  await app.openLink('morrow://invite?token=unknown');
  await expect(page.getByText('Invite no longer valid')).toBeVisible();
  await app.saveScreenshots('sign-in-invalid-invite');

  const { token } = await createInviteLink(await app.createAccount({ displayName: 'Priya' }));
  await app.openLink(`morrow://invite?token=${token}`);
  await expect(page.getByText('Priya invited you')).toBeVisible();
  await app.saveScreenshots('sign-in-invited');

  const failRequests = await app.holdRequests('/**');
  await app.openLink('morrow://sign-in?token=unknown');
  await app.saveScreenshots('sign-in-redeeming');

  failRequests();
  await expect(page.getByText('Couldn’t sign you in')).toBeVisible();
  await app.saveScreenshots('sign-in-failed');
});

test('switch-account', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://sign-in?token=unknown');
  await expect(page.getByText('Sign in with this link?')).toBeVisible();
  await app.saveScreenshots('switch-account');
});
