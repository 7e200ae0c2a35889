import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { previewInvite } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';

for (const theme of ['dark', 'light']) {
  test(`the invite QR code decodes to a valid invite in the ${theme} theme`, async ({
    app,
    page,
  }) => {
    const inviter = await app.createAccount({ theme });
    const { client } = await app.createAccount();
    await app.launchSignedIn(inviter.email);
    await app.openLink('morrow://friends');
    for (const name of ['Show QR', 'Show my code']) {
      await page.getByRole('button', { name, exact: true }).click();
    }

    // Retries until the sheet has finished moving.
    await expect(async () => {
      const { data: pixels, width, height } = PNG.sync.read(await page.screenshot());
      const token = new URL(decodeQrCode(pixels, width, height).data).searchParams.get('token');
      const { data: preview } = await previewInvite({ client, query: { token } });
      expect(preview.inviter.id).toBe(inviter.id);
    }).toPass({ timeout: 15_000 });
  });
}
