import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { previewInvite } from '@/lib/api/generated';

import { clickButton } from './support/interactions';
import { completeLayout } from './support/page-clock';
import { expect, test } from './support/shared-page';

test('the invite QR code decodes to a valid invite in both themes', async ({ app, page }) => {
  const { client } = await app.createAccount();
  const inviter = await app.launchSignedIn();
  await app.openLink('morrow://friends');
  await clickButton(page, 'Show QR');
  await completeLayout(page);
  await clickButton(page, 'Show my code');

  for (const theme of ['dark', 'light']) {
    await page.evaluate((themeName) => devControls.setTheme(themeName), theme);
    // Retries until the invite is created.
    await expect(async () => {
      await completeLayout(page);
      const { data: pixels, width, height } = PNG.sync.read(await page.screenshot());
      const token = new URL(decodeQrCode(pixels, width, height).data).searchParams.get('token');
      const { data: preview } = await previewInvite({ client, query: { token } });
      expect(preview.inviter.id).toBe(inviter.id);
    }).toPass({ timeout: 30_000 });
  }
});
